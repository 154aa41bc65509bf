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
import { listLabelAngles } from './labelAngles';
import { layoutLabel, type LabelLayout } from './labelLayout';
import { mergeShapes, type PaintedShape } from './paintedShapes';
import { buildTextNodes, getTextBounds } from './textNodes';

export interface FigureSceneOptions {
  readonly viewport: Viewport;
  readonly theme: SceneTheme;
  readonly formulaLayouts: FormulaLayouts;
  readonly quality: PlotQuality;
}

/** From the centre of a capital letter down to the baseline. */
const BASELINE_OFFSET_EM = 0.35;
const NO_NODES: readonly SceneNode[] = [];

const memoizeShapes = createMemoizer<GeometryObject, readonly PaintedShape[]>();
const memoizeLabel = createMemoizer<GeometryObject, TextNode | undefined>();

function buildLabelNode(
  id: string,
  layout: LabelLayout,
  color: string,
  theme: SceneTheme,
): TextNode {
  const { text, font, fontSize, center } = layout;
  return {
    kind: 'text',
    id,
    text,
    x: center.x,
    y: center.y + BASELINE_OFFSET_EM * fontSize,
    font,
    fontSize,
    color,
    anchor: 'middle',
    haloColor: theme.background,
  };
}

/** An object whose value has kept its identity since the previous call is not drawn again. */
export function buildFigureNodes(
  figure: Figure,
  { viewport, theme, formulaLayouts, quality }: FigureSceneOptions,
): readonly SceneNode[] {
  if (figure.objects.length === 0) return NO_NODES;

  const labelAngles = listLabelAngles(figure);
  const shapes: PaintedShape[] = [];
  const textNodes: SceneNode[] = [];
  figure.objects.forEach((object, index) => {
    const value = figure.values[index];
    if (value === undefined || object.style.isHidden) return;

    if (object.kind === 'text') {
      const bounds = getTextBounds(object, viewport, formulaLayouts);
      if (!areBoundsOverlapping(bounds, getScreenBounds(viewport))) return;
      textNodes.push(...buildTextNodes(object, bounds, theme, formulaLayouts));
      return;
    }

    memoizeShapes(object, [value, viewport, quality], () =>
      drawObject(figure, object, value, viewport, quality),
    ).forEach((shape) => shapes.push(shape));
    if (object.style.labelMode === 'none') return;

    const labelAngle = labelAngles[index];
    const labelNode = memoizeLabel(object, [value, viewport, theme, labelAngle], () => {
      const layout = layoutLabel(figure, index, viewport, labelAngle);
      const color =
        value.type === 'point' ? theme.text : resolveContentColor(object.style.color, theme);
      return layout && buildLabelNode(object.id, layout, color, theme);
    });
    if (labelNode) textNodes.push(labelNode);
  });
  return [...mergeShapes(shapes, theme), ...textNodes];
}

/** The formulas that `buildFigureNodes` looks up in `formulaLayouts`. */
export function listFigureLatex(objects: readonly GeometryObject[]): string[] {
  return objects.flatMap((object) =>
    object.kind === 'text' && object.format === 'latex' ? [object.text] : [],
  );
}
