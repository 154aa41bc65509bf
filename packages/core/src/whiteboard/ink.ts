import { ORIGIN } from '../math/vector';
import type { Brush, InkItem, InkStyle, StrokeItem } from './item';
import { applyPlacement, createPlacement } from './placement';
import { getShapePolylines } from './shape';
import { decodeSamples, encodeSamples, type StrokeSample } from './strokeEncoding';

export interface StrokeStyle extends InkStyle {
  readonly brush: Brush;
}

export function createStrokeItem(
  id: string,
  worldSamples: readonly StrokeSample[],
  { brush, color, width }: StrokeStyle,
  scale = 1,
): StrokeItem {
  const placement = createPlacement(worldSamples[0] ?? ORIGIN, scale);
  const localSamples = worldSamples.map(({ x, y, pressure }) => ({
    x: (x - placement.x) / scale,
    y: (y - placement.y) / scale,
    pressure,
  }));
  return { kind: 'stroke', id, brush, color, width, ...placement, ...encodeSamples(localSamples) };
}

/** Returns the centre lines of a stroke or a shape, in world coordinates. */
export function getInkPolylines(item: InkItem): StrokeSample[][] {
  if (item.kind === 'stroke') return [decodeSamples(item, item, item.scale)];
  return getShapePolylines(item).map((polyline) =>
    polyline.map((localPoint) => applyPlacement(item, localPoint)),
  );
}

/** Half of the line width, in world units. */
export function getInkRadius(item: InkItem): number {
  return (item.width * item.scale) / 2;
}
