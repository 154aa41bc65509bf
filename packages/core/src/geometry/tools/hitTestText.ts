import { least } from 'd3-array';
import { containsPoint, expandBounds } from '../../math/bounds';
import { getDistance, type Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';
import { listLabelLayouts, type LabelLayout } from '../scene/labelLayout';
import { getTextBounds } from '../scene/textNodes';
import type { ToolCanvas } from './toolCanvas';

const TEXT_MARGIN_PX = 12;

export function findLabelAt(
  figure: Figure,
  screenPoint: Point,
  viewport: Viewport,
): LabelLayout | undefined {
  const hits = listLabelLayouts(figure, viewport).filter(
    ({ center, width, height }) =>
      Math.abs(screenPoint.x - center.x) <= width / 2 + TEXT_MARGIN_PX &&
      Math.abs(screenPoint.y - center.y) <= height / 2 + TEXT_MARGIN_PX,
  );
  return least(hits, ({ center }) => getDistance(center, screenPoint));
}

export function findTextObjectAt(
  { objects }: Figure,
  screenPoint: Point,
  { viewport, formulaLayouts }: ToolCanvas,
): GeometryObject | undefined {
  return [...objects].reverse().find((object) => {
    if (object.kind !== 'text' || object.style.isHidden) return false;
    const bounds = getTextBounds(object, viewport, formulaLayouts);
    return containsPoint(expandBounds(bounds, TEXT_MARGIN_PX), screenPoint);
  });
}
