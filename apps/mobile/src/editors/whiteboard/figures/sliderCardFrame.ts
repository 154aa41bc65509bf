import { areBoundsOverlapping, type Bounds } from '@app/core/math/bounds';
import { clampNumber } from '@app/core/math/scalar';

const CARD_WIDTH_PX = 340;
const MIN_CARD_WIDTH_PX = 280;
const ROW_HEIGHT_PX = 54;
/** Half of a third row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 2.5;
/** Leaves the figure's resize handles free. */
const GAP_PX = 22;

interface CardFrame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/**
 * Puts the sliders below `figure`, else beside it, else over its lower edge, and always inside
 * `area`. Both are in screen pixels. Returns undefined when `figure` is outside `area`.
 */
export function getSliderCardFrame(
  figure: Bounds,
  area: Bounds,
  sliderCount: number,
): CardFrame | undefined {
  if (!areBoundsOverlapping(figure, area)) return undefined;

  const height = ROW_HEIGHT_PX * Math.min(sliderCount, MAX_VISIBLE_ROW_COUNT);
  const top = Math.min(figure.yMax + GAP_PX, area.yMax - height);
  const isCoveringFigure = top < figure.yMax;
  const rightWidth = Math.min(CARD_WIDTH_PX, area.xMax - figure.xMax - GAP_PX);
  const leftWidth = Math.min(CARD_WIDTH_PX, figure.xMin - area.xMin - GAP_PX);
  if (isCoveringFigure && rightWidth >= MIN_CARD_WIDTH_PX) {
    return { left: figure.xMax + GAP_PX, top, width: rightWidth, height };
  }
  if (isCoveringFigure && leftWidth >= MIN_CARD_WIDTH_PX) {
    return { left: figure.xMin - GAP_PX - leftWidth, top, width: leftWidth, height };
  }

  const width = Math.min(Math.max(CARD_WIDTH_PX, figure.xMax - figure.xMin), area.xMax - area.xMin);
  const left = clampNumber((figure.xMin + figure.xMax - width) / 2, area.xMin, area.xMax - width);
  return { left, top, width, height };
}
