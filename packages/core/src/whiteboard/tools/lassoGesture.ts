import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import { getDistance, type Point } from '../../math/vector';
import { getItemIds } from '../edits';
import { findItemAtPoint, findItemsInLasso } from '../hitTest';
import { isWithinTapTolerance, type ToolContext, type ToolResult } from './toolContext';

const MIN_VERTEX_DISTANCE_PX = 4;

export interface LassoGesture {
  readonly kind: 'lasso';
  readonly worldPoints: readonly [Point, ...Point[]];
}

export function selectItemAtPoint(worldPoint: Point, { items, zoom }: ToolContext): ToolResult {
  const item = findItemAtPoint(items, worldPoint, HIT_RADIUS_PX / zoom);
  return { selectedIds: getItemIds(item === undefined ? [] : [item]) };
}

export function extendLasso(
  gesture: LassoGesture,
  worldPoint: Point,
  { zoom }: ToolContext,
): LassoGesture {
  const { worldPoints } = gesture;
  const lastPoint = worldPoints[worldPoints.length - 1] ?? worldPoint;
  if (getDistance(lastPoint, worldPoint) * zoom < MIN_VERTEX_DISTANCE_PX) return gesture;
  return { kind: 'lasso', worldPoints: [...worldPoints, worldPoint] };
}

export function finishLasso({ worldPoints }: LassoGesture, context: ToolContext): ToolResult {
  const [start] = worldPoints;
  const isTap = worldPoints.every((point) => isWithinTapTolerance(start, point, context.zoom));
  return isTap
    ? selectItemAtPoint(start, context)
    : { selectedIds: getItemIds(findItemsInLasso(context.items, worldPoints)) };
}
