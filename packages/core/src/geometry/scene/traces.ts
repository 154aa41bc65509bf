import type { Point } from '../../math/vector';
import type { Figure } from '../evaluation/figure';

const MAX_TRACE_POINT_COUNT = 600;

export interface Trace {
  readonly objectId: string;
  readonly color: string;
  /** The most recent positions, oldest first. */
  readonly points: readonly Point[];
}

/** Appends the current position of each traced point. Returns `traces` itself if none moved. */
export function extendTraces(traces: readonly Trace[], figure: Figure): readonly Trace[] {
  const extendedTraces: Trace[] = [];
  figure.objects.forEach(({ id: objectId, style: { isTraced, color } }, index) => {
    if (!isTraced) return;

    const trace = traces.find((candidate) => candidate.objectId === objectId);
    const points = trace?.points ?? [];
    const last = points[points.length - 1];
    const value = figure.values[index];
    if (value?.type === 'point' && (value.x !== last?.x || value.y !== last.y)) {
      extendedTraces.push({
        objectId,
        color,
        points: [...points, value].slice(-MAX_TRACE_POINT_COUNT),
      });
    } else if (trace) {
      extendedTraces.push(trace);
    }
  });
  const isUnchanged =
    extendedTraces.length === traces.length &&
    extendedTraces.every((trace, index) => trace === traces[index]);
  return isUnchanged ? traces : extendedTraces;
}
