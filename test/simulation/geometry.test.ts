import { deleteWithDependents } from '@app/core/geometry/edits/deleteObjects';
import { describeObject } from '@app/core/geometry/naming/describeObject';
import { checkClaim } from '@app/core/geometry/relations/checkClaim';
import { listClaims } from '@app/core/geometry/relations/listClaims';
import { buildFigureNodes } from '@app/core/geometry/scene/buildFigureNodes';
import {
  createTestEditor,
  type Coordinates,
  type TestEditor,
} from '@app/core/geometry/test/testEditor';
import { TOOL_GROUPS } from '@app/core/geometry/tools/catalog/toolCatalog';
import { evaluatePlane } from '@app/core/plane/evaluatePlane';
import { EMPTY_GEOMETRY_CONTENT, planeContentSchema } from '@app/core/plane/planeContent';
import { LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import fc from 'fast-check';

const VIEWPORT = { centerX: 0, centerY: 0, scaleX: 36, scaleY: 36, width: 390, height: 450 };
const SCENE_OPTIONS = {
  viewport: VIEWPORT,
  theme: LIGHT_SCENE_THEME,
  formulaLayouts: new Map(),
  quality: 'interactive',
} as const;

// A small grid, so that taps often hit objects and figures are often degenerate.
const coordinate = fc.integer({ min: -3, max: 3 });
const position: fc.Arbitrary<Coordinates> = fc.tuple(coordinate, coordinate);
const formulaText = fc.constantFrom(
  '3',
  '4',
  '0',
  '-1',
  '90',
  'a',
  'AB',
  'AB/BC',
  '∠ABC',
  'u',
  '1E300',
  '(',
);

const toolAction = fc.record({
  type: fc.constant('tool'),
  toolId: fc.constantFrom(...new Set(Object.values(TOOL_GROUPS).flat())),
  taps: fc.array(position, { minLength: 1, maxLength: 5 }),
  texts: fc.tuple(formulaText, formulaText),
});
const action = fc.oneof(
  { weight: 8, arbitrary: toolAction },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('drag'), start: position, end: position }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('tap'), tap: position }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat(30) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('slide'), value: coordinate }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('undo', 'redo', 'reopen') }) },
);

type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

function applyAction(editor: TestEditor, step: Action) {
  switch (step.type) {
    case 'tool':
      editor.applyTool(step.toolId, ...step.taps);
      return editor.getToolState().textPosition
        ? editor.controller.insertText(step.texts[0], 'plain')
        : editor.submitForm(step.texts);
    case 'drag':
      return editor.dragObject(step.start, step.end);
    case 'tap':
      return editor.tapPoints(step.tap);
    case 'delete':
      return editor.store.commitEdit((content) =>
        deleteWithDependents(content, content.objects[step.index]?.id ?? ''),
      );
    case 'slide':
      return editor.setSlider('a', step.value);
    case 'undo':
      return editor.store.undoEdit();
    case 'redo':
      return editor.store.redoEdit();
    case 'reopen':
      return editor.reopenDocument();
  }
}

/** Calls `checkInvariant` after each step of random sequences. */
function checkSequences(checkInvariant: (editor: TestEditor) => void) {
  const property = fc.property(fc.array(action, { minLength: 25, maxLength: 40 }), (steps) => {
    const editor = createTestEditor(EMPTY_GEOMETRY_CONTENT, VIEWPORT);
    editor.addExpression('y=a*x^2-3');
    editor.addExpression('(a,3)');
    editor.applyTool('vector', [-3, 0], [0, 0], [3, -2], [3, 2]);
    for (const step of steps) {
      applyAction(editor, step);
      checkInvariant(editor);
    }
  });
  fc.assert(property, { numRuns: 8 });
}

test('the content stays valid, with no missing parent', () => {
  checkSequences((editor) => {
    expect(planeContentSchema.safeParse(editor.getContent()).error).toBeUndefined();
  });
});

test('labels stay unique', () => {
  checkSequences((editor) => {
    expect(new Set(editor.listLabels()).size).toBe(editor.listLabels().length);
  });
});

test('solving incrementally gives the values of a fresh evaluation', () => {
  checkSequences((editor) => {
    const expected = evaluatePlane(editor.getContent()).figure.values;

    expect(JSON.stringify(editor.getFigure().values)).toBe(JSON.stringify(expected));
  });
});

test('the canvas and the panels never show a non-finite number', () => {
  checkSequences((editor) => {
    const figure = editor.getFigure();
    const output = [
      buildFigureNodes(figure, SCENE_OPTIONS),
      editor.readPanel(),
      figure.objects.map((object) => describeObject(figure, object)),
      listClaims(figure, editor.getToolState().picks).map((claim) => checkClaim(figure, claim)),
    ];

    // JSON writes a non-finite number as null.
    expect(JSON.stringify(output)).not.toMatch(/NaN|Infinity|null/);
  });
});
