import { createMemoizer } from '../../common/memoize';
import { areBoundsOverlapping } from '../../math/bounds';
import { getScreenBounds, type Viewport } from '../../math/viewport';
import type { PlotQuality } from '../../plot/plotQuality';
import type { FormulaLayouts } from '../../scene/formulaLayout';
import type { SceneNode, TextNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import type { Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';
import { drawObject } from './drawObject';
import { listLabelLayouts, type LabelLayout } from './labelLayout';
import { mergeShapes, type PaintedShape } from './paintedShapes';
import { buildTextNodes, getTextBounds, type TextObject } from './textNodes';

export interface FigureSceneOptions {
  readonly viewport: Viewport;
  readonly theme: SceneTheme;
  readonly formulaLayouts: FormulaLayouts;
  readonly quality: PlotQuality;
}

/** From the centre of a capital letter down to the baseline. */
const BASELINE_OFFSET_EM = 0.35;

const memoizeObjectNodes = createMemoizer<Figure['values'], readonly SceneNode[]>();
const memoizeShapes = createMemoizer<GeometryObject, readonly PaintedShape[]>();
const memoizeLabel = createMemoizer<GeometryObject, TextNode>();

function buildLabelNode(layout: LabelLayout, theme: SceneTheme): TextNode {
  const { object, text, font, fontSize, center } = layout;
  return {
    kind: 'text',
    id: object.id,
    text,
    x: center.x,
    y: center.y + BASELINE_OFFSET_EM * fontSize,
    font,
    fontSize,
    color: layout.isPointLabel ? theme.text : resolveContentColor(object.style.color, theme),
    anchor: 'middle',
    haloColor: theme.background,
  };
}

function buildLabelNodes(figure: Figure, { viewport, theme }: FigureSceneOptions): TextNode[] {
  return listLabelLayouts(figure, viewport).map((layout) =>
    memoizeLabel(layout.object, [layout, theme], () => buildLabelNode(layout, theme)),
  );
}

function buildObjectNodes(figure: Figure, options: FigureSceneOptions): SceneNode[] {
  const { viewport, theme, quality } = options;
  const shapes = figure.objects.flatMap((object, index) => {
    const value = figure.values[index];
    if (value === undefined || object.style.isHidden) return [];
    return memoizeShapes(object, [value, viewport, quality], () =>
      drawObject(figure, object, value, viewport, quality),
    );
  });
  const pointShapes = shapes.filter(({ role }) => role === 'point');
  const otherShapes = shapes.filter(({ role }) => role !== 'point');

  // Points come last, so that the label of one never hides another.
  return [
    ...mergeShapes(otherShapes, theme),
    ...buildLabelNodes(figure, options),
    ...mergeShapes(pointShapes, theme),
  ];
}

function buildVisibleTextNodes(object: TextObject, options: FigureSceneOptions): SceneNode[] {
  const { viewport, theme, formulaLayouts } = options;
  const bounds = getTextBounds(object, viewport, formulaLayouts);
  const isVisible =
    !object.style.isHidden && areBoundsOverlapping(bounds, getScreenBounds(viewport));
  return isVisible ? buildTextNodes(object, bounds, theme, formulaLayouts) : [];
}

/** An object whose value has kept its identity since the previous call is not drawn again. */
export function buildFigureNodes(
  figure: Figure,
  options: FigureSceneOptions,
): readonly SceneNode[] {
  const { viewport, theme, quality } = options;
  const objectNodes = memoizeObjectNodes(figure.values, [viewport, theme, quality], () =>
    buildObjectNodes(figure, options),
  );
  const textNodes = figure.objects
    .filter((object) => object.kind === 'text')
    .flatMap((object) => buildVisibleTextNodes(object, options));
  return objectNodes.concat(textNodes);
}

/** The formulas that `buildFigureNodes` looks up in `formulaLayouts`. */
export function listFigureLatex(objects: readonly GeometryObject[]): string[] {
  return objects.flatMap((object) =>
    object.kind === 'text' && object.format === 'latex' ? [object.text] : [],
  );
}
