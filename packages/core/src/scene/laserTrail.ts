import type { Point } from '../math/vector';
import { formatCircle, formatPolyline } from './pathData';
import type { PathNode } from './sceneNode';

/** Legible on both light and dark backgrounds. */
const LASER_COLOR = '#FF2D3D';
const TRAIL_DURATION_MS = 700;
const TRAIL_STROKE = { color: LASER_COLOR, width: 5, opacity: 0.6 };
const GLOW_STROKE = { color: LASER_COLOR, width: 14, opacity: 0.25 };
const DOT_RADIUS_PX = 7;

/** A screen position of the laser pointer. */
export interface LaserSample extends Point {
  readonly timeMs: number;
}

/** Drops expired samples, except the last, which is the position of a resting finger. */
export function pruneLaserTrail(trail: readonly LaserSample[], nowMs: number): LaserSample[] {
  return trail.filter(
    ({ timeMs }, index) => nowMs - timeMs < TRAIL_DURATION_MS || index === trail.length - 1,
  );
}

export function buildLaserNodes(trail: readonly LaserSample[]): PathNode[] {
  const lastSample = trail[trail.length - 1];
  if (!lastSample) return [];

  const dot = formatCircle(lastSample, DOT_RADIUS_PX);
  return [
    { kind: 'path', id: 'trail', pathData: formatPolyline(trail), stroke: TRAIL_STROKE },
    { kind: 'path', id: 'dot', pathData: dot, stroke: GLOW_STROKE, fill: { color: LASER_COLOR } },
  ];
}
