import { ORIGIN, subtractVectors, type Point } from '../../math/vector';
import type { ShapeItem } from '../item';
import { createPlacement, toStoredPoint } from '../placement';
import { snapShapeDiagonal } from '../shape';
import { isWithinTapTolerance, type ToolContext, type ToolResult } from './toolContext';

export interface ShapeGesture {
  readonly kind: 'shape';
  readonly item: ShapeItem;
}

export function beginShape(worldPoint: Point, { settings, createId }: ToolContext): ShapeGesture {
  const { shape, pen } = settings;
  const placement = createPlacement(worldPoint, 1);
  return {
    kind: 'shape',
    item: { kind: 'shape', id: createId(), shape, end: ORIGIN, ...pen, ...placement },
  };
}

export function resizeShape({ item }: ShapeGesture, worldPoint: Point): ShapeGesture {
  const diagonal = snapShapeDiagonal(item.shape, subtractVectors(worldPoint, item));
  return { kind: 'shape', item: { ...item, end: toStoredPoint(diagonal) } };
}

export function finishShape({ item }: ShapeGesture, { items, zoom }: ToolContext): ToolResult {
  return isWithinTapTolerance(ORIGIN, item.end, zoom) ? {} : { items: items.concat(item) };
}
