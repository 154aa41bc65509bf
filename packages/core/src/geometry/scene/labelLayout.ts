import { createMemoizer, type Memoize } from '../../common/memoize';
import { containsPoint, expandBounds } from '../../math/bounds';
import { addVectors, ORIGIN } from '../../math/vector';
import { getScreenBounds, toScreenPoint, type Size, type Viewport } from '../../math/viewport';
import type { SceneFont } from '../../scene/sceneNode';
import { estimateTextWidth } from '../../scene/textWidth';
import type { Figure } from '../evaluation/figure';
import { isInEquilibrium } from '../measurements/equilibrium';
import { formatValue } from '../measurements/formatMeasure';
import type { GeometryObject } from '../model/geometryObject';
import { formatLabel } from '../naming/labels';
import { getPolarPoint } from '../values/angles';
import type { GeometryValue } from '../values/geometryValue';
import { getLabelAnchor } from './labelAnchor';
import { DEFAULT_LABEL_ANGLE, listLabelAngles } from './labelAngles';
import { getAutomaticOffset } from './labelOffset';
import { findFreeCenterY, type LabelBox } from './labelOverlap';

const NAME_FONT_SIZE = 19;
const VALUE_FONT_SIZE = 14;
/** More labels than this are illegible, and each is two native views. */
const MAX_LABEL_COUNT = 100;

interface LabelText extends Size {
  readonly text: string;
  readonly font: SceneFont;
  readonly fontSize: number;
}

export interface LabelLayout extends LabelText, LabelBox {
  readonly object: GeometryObject;
  readonly isPointLabel: boolean;
}

type MemoizeLayout = Memoize<GeometryObject, LabelLayout | undefined>;

/** One cache for each viewport, so that a hit test or an export does not evict the canvas's. */
const memoizeLayoutCache = createMemoizer<Viewport, MemoizeLayout>();
const memoizeName = createMemoizer<GeometryObject, LabelText>();
const memoizeMovedLayout = createMemoizer<LabelLayout, LabelLayout>();

function measureText(text: string, font: SceneFont, fontSize: number): LabelText {
  return { text, font, fontSize, width: estimateTextWidth(text, fontSize), height: fontSize };
}

function getLabelText(figure: Figure, object: GeometryObject, value: GeometryValue): LabelText {
  const { labelMode } = object.style;
  const name = memoizeName(object, [], () =>
    measureText(formatLabel(object.label), 'serifItalic', NAME_FONT_SIZE),
  );
  const valueText = labelMode === 'name' ? undefined : formatValue(value, figure.settings);
  if (valueText === undefined) return name;

  const separator = /^[\d−]/.test(valueText) ? ' = ' : ' ';
  const text = labelMode === 'both' ? name.text + separator + valueText : valueText;
  return measureText(text, value.type === 'angle' ? 'sansBold' : 'sans', VALUE_FONT_SIZE);
}

function layoutLabel(
  figure: Figure,
  object: GeometryObject,
  value: GeometryValue,
  viewport: Viewport,
  labelAngle: number,
): LabelLayout | undefined {
  const labelAnchor = getLabelAnchor(value, viewport, getPolarPoint(ORIGIN, 1, labelAngle));
  if (labelAnchor === undefined || isInEquilibrium(figure, object)) return undefined;

  const labelText = getLabelText(figure, object, value);
  const { text, font, fontSize, width, height } = labelText;
  const anchor = toScreenPoint(viewport, labelAnchor.position);
  const offset = object.style.labelOffset ?? getAutomaticOffset(labelAnchor, labelText, viewport);
  const center = addVectors(anchor, offset);
  if (!containsPoint(expandBounds(getScreenBounds(viewport), width), center)) return undefined;

  const isPointLabel = value.type === 'point';
  return { object, isPointLabel, text, font, fontSize, width, height, anchor, center };
}

/** A label that the user has positioned stays where it is. */
function resolveOverlap(layout: LabelLayout, earlierLayouts: readonly LabelLayout[]): LabelLayout {
  if (layout.object.style.labelOffset !== undefined) return layout;

  const y = findFreeCenterY(layout, earlierLayouts);
  if (y === layout.center.y) return layout;
  return memoizeMovedLayout(layout, [y], () => ({ ...layout, center: { x: layout.center.x, y } }));
}

/** The labels in view, earliest objects first. One that has not moved keeps its identity. */
export function listLabelLayouts(figure: Figure, viewport: Viewport): LabelLayout[] {
  const memoizeLayout = memoizeLayoutCache(viewport, [], createMemoizer);
  const labelAngles = listLabelAngles(figure);
  const layouts: LabelLayout[] = [];
  figure.objects.forEach((object, index) => {
    const value = figure.values[index];
    const { isHidden, labelMode } = object.style;
    if (value === undefined || isHidden || labelMode === 'none') return;
    if (layouts.length === MAX_LABEL_COUNT) return;

    const labelAngle = labelAngles[index] ?? DEFAULT_LABEL_ANGLE;
    const layout = memoizeLayout(object, [value, viewport, labelAngle], () =>
      layoutLabel(figure, object, value, viewport, labelAngle),
    );
    if (layout) layouts.push(resolveOverlap(layout, layouts));
  });
  return layouts;
}
