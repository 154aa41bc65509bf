import type { DocumentBody } from '../../document/documentBody';
import type { Point } from '../../math/vector';
import type { Size } from '../../math/viewport';
import { transformItem } from '../../whiteboard/edits';
import { createPlaneFigure } from '../../whiteboard/figures/figureItem';
import { createStrokeItem } from '../../whiteboard/ink';
import type { WhiteboardItem } from '../../whiteboard/item';
import { createFormulaDraft } from '../../whiteboard/tools/drafts';
import { DEFAULT_TOOL_SETTINGS } from '../../whiteboard/tools/toolSettings';
import { DEFAULT_WHITEBOARD_CONTENT } from '../../whiteboard/whiteboardContent';
import { DEFAULT_WHITEBOARD_VIEW, fitViewToItems } from '../../whiteboard/whiteboardView';
import type { Example } from '../example';
import { BLACK, BLUE, RED } from '../exampleStyles';
import { RATIONAL_FUNCTION } from '../graph/rationalFunction';
import { parsePoints } from './glyphs';
import { addPenPressure, layoutHandwriting, smoothPolyline } from './handwriting';

const FIGURE_SIZE: Size = { width: 340, height: 272 };
const FORMULA_SCALE = 0.72;

/** Each `size` is that of the typeset formula, so that building the board needs no typesetter. */
const FORMULAS = [
  { latex: 'y=\\frac{x^2-1}{x^2-3x+2}', x: 4, y: 50, size: { width: 190, height: 60 } },
  { latex: '=\\frac{(x-1)(x+1)}{(x-1)(x-2)}', x: 18, y: 104, size: { width: 199, height: 63 } },
  { latex: '=\\frac{x+1}{x-2},\\quad x\\ne1', x: 18, y: 160, size: { width: 199, height: 55 } },
];

/** The graph goes below the derivation or beside it. `insets` keep both clear of the toolbars. */
const TALL_LAYOUT = {
  graphPlacement: { x: 0, y: 214, scale: 1 },
  insets: { left: 16, right: 16, top: 64, bottom: 136 },
};
const WIDE_LAYOUT = {
  graphPlacement: { x: 276, y: 0, scale: 0.85 },
  insets: { left: 48, right: 72, top: 12, bottom: 76 },
};

function createPenStrokes(
  idPrefix: string,
  color: string,
  strokes: readonly Point[][],
): WhiteboardItem[] {
  const style = { ...DEFAULT_TOOL_SETTINGS.pen, brush: 'pen', color } as const;
  return strokes.map((points, index) =>
    createStrokeItem(`${idPrefix}-${index}`, addPenPressure(smoothPolyline(points)), style),
  );
}

function buildDerivation(): WhiteboardItem[] {
  const highlighter = { ...DEFAULT_TOOL_SETTINGS.highlighter, brush: 'highlighter' } as const;
  return [
    createStrokeItem('highlight', smoothPolyline(parsePoints('10,26 100,24 196,25')), highlighter),
    ...createPenStrokes(
      'title',
      BLACK,
      layoutHandwriting('Find the hole', { x: 8, y: 32, scale: 1.4 }),
    ),
    ...FORMULAS.map((formula, index) => ({
      ...createFormulaDraft(`formula-${index}`, BLACK),
      ...formula,
      scale: FORMULA_SCALE,
    })),
    ...createPenStrokes('cancellation', RED, [
      parsePoints('44,122 68,113 96,106'),
      parsePoints('43,148 70,139 95,133'),
      ...layoutHandwriting('cancel!', { x: 184, y: 96, scale: 1.05 }),
      parsePoints('216,105 203,121 176,127'),
      parsePoints('183,119 175,127 175,127 186,132'),
    ]),
  ];
}

/** In the figure's coordinates, where the hole is at (156, 184). */
function buildAnnotatedGraph(): WhiteboardItem[] {
  const source = { title: RATIONAL_FUNCTION.title, ...RATIONAL_FUNCTION.buildBody(FIGURE_SIZE) };
  return [
    createPlaneFigure('graph', source, FIGURE_SIZE),
    ...createPenStrokes('answer', RED, [
      parsePoints('164,172 150,171 141,183 148,197 164,197 171,184 163,173 153,169'),
      ...layoutHandwriting('(1, -2)', { x: 238, y: 216, scale: 1.1 }),
      parsePoints('230,208 204,204 178,192'),
      parsePoints('184,202 177,191 177,191 190,190'),
    ]),
    ...createPenStrokes('question', BLUE, [
      ...layoutHandwriting('Now try', { x: 14, y: 36, scale: 0.95 }),
      ...layoutHandwriting('a = 4', { x: 26, y: 68, scale: 0.95 }),
    ]),
  ];
}

function buildBody(canvasSize: Size): DocumentBody<'whiteboard'> {
  const { graphPlacement, insets } =
    canvasSize.width > canvasSize.height ? WIDE_LAYOUT : TALL_LAYOUT;
  const graphItems = buildAnnotatedGraph().map((item) => transformItem(item, graphPlacement));
  const items = [...buildDerivation(), ...graphItems];
  return {
    type: 'whiteboard',
    content: { ...DEFAULT_WHITEBOARD_CONTENT, items },
    view: fitViewToItems(items, { ...DEFAULT_WHITEBOARD_VIEW, ...canvasSize }, insets),
  };
}

export const WHITEBOARD_LESSON: Example = {
  type: 'whiteboard',
  title: 'A live board',
  hint: 'Tap the graph, then move its slider.',
  buildBody,
};
