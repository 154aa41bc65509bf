import { HIT_RADIUS_PX, type PointerSample, type PointerType } from '../../editor/pointerEvent';
import { expandBounds, getPointBounds, type Bounds } from '../../math/bounds';
import { getDistance, type Point } from '../../math/vector';
import { findItemsById, getItemIds } from '../edits';
import { findItemAtPoint } from '../hitTest';
import { createStrokeItem, type StrokeStyle } from '../ink';
import { isFigureItem, type Brush } from '../item';
import { MAX_STROKE_SAMPLE_COUNT, type StrokeSample } from '../strokeEncoding';
import { isWithinTapTolerance, type ToolContext, type ToolResult } from './toolContext';

/** Closer samples add sensor noise and file size, but no visible detail. */
const MIN_SAMPLE_DISTANCE_PX = 1.5;

export interface StrokeGesture {
  readonly kind: 'stroke';
  readonly style: StrokeStyle;
  readonly pointerType: PointerType;
  /** In world coordinates. */
  readonly samples: readonly StrokeSample[];
}

/** Each chunk begins with the last sample of the previous one, so that they join. */
export function splitSamples(
  samples: readonly StrokeSample[],
  maxSampleCount: number,
): StrokeSample[][] {
  const chunks = [samples.slice(0, maxSampleCount)];
  for (let start = maxSampleCount - 1; start < samples.length - 1; start += maxSampleCount - 1) {
    chunks.push(samples.slice(start, start + maxSampleCount));
  }
  return chunks;
}

export function getActiveStrokeBounds({ samples, style }: StrokeGesture): Bounds | undefined {
  const centerLineBounds = getPointBounds(samples);
  return centerLineBounds && expandBounds(centerLineBounds, style.width);
}

function toStrokeSample({ worldPoint, pressure }: PointerSample, brush: Brush): StrokeSample {
  return { x: worldPoint.x, y: worldPoint.y, pressure: brush === 'pen' ? pressure : undefined };
}

export function beginStroke(
  pointer: PointerSample,
  brush: Brush,
  { settings }: ToolContext,
): StrokeGesture {
  const style = { ...settings[brush], brush };
  const samples = [toStrokeSample(pointer, brush)];
  return { kind: 'stroke', style, pointerType: pointer.pointerType, samples };
}

export function extendStroke(
  gesture: StrokeGesture,
  pointers: readonly PointerSample[],
  { zoom }: ToolContext,
): StrokeGesture {
  const samples = gesture.samples.slice();
  for (const pointer of pointers) {
    const lastSample = samples[samples.length - 1] ?? pointer.worldPoint;
    if (getDistance(lastSample, pointer.worldPoint) * zoom >= MIN_SAMPLE_DISTANCE_PX) {
      samples.push(toStrokeSample(pointer, gesture.style.brush));
    }
  }
  return { ...gesture, samples };
}

/** Returns undefined when the tap should leave a dot. */
function getTapResult(
  worldPoint: Point,
  pointerType: PointerType,
  { items, selectedIds, zoom }: ToolContext,
): ToolResult | undefined {
  const isDismissingSelection = findItemsById(items, selectedIds).length > 0;
  if (isDismissingSelection) return {};
  if (pointerType === 'stylus') return undefined;

  // Nearby ink is found before the figure under it, so a decimal point is still written.
  const item = findItemAtPoint(items, worldPoint, HIT_RADIUS_PX / zoom);
  return item && isFigureItem(item) ? { selectedIds: getItemIds([item]) } : undefined;
}

export function finishStroke(
  { samples, style, pointerType }: StrokeGesture,
  context: ToolContext,
): ToolResult {
  const { items, zoom, createId } = context;
  const [start] = samples;
  const isTap = start && samples.every((sample) => isWithinTapTolerance(sample, start, zoom));
  const tapResult = isTap ? getTapResult(start, pointerType, context) : undefined;
  if (tapResult) return tapResult;

  const strokes = splitSamples(samples, MAX_STROKE_SAMPLE_COUNT).map((chunk) =>
    createStrokeItem(createId(), chunk, style),
  );
  return { items: items.concat(strokes) };
}
