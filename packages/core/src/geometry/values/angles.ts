import { FULL_TURN, getModulo } from '../../math/scalar';
import { subtractVectors, type Point, type Vector } from '../../math/vector';
import type { ObjectOfKind } from '../model/geometryObject';
import type { AngleValue } from './geometryValue';
import { hasDirection } from './lines';

/** Rounding error just below 0 must not wrap around to a full turn. */
const WRAP_TOLERANCE = 1e-10;

export type AngleMode = ObjectOfKind<'angle'>['angleMode'];

/** Returns the equivalent angle from 0 up to a full turn. */
export function normalizeAngle(angle: number): number {
  const remainder = getModulo(angle, FULL_TURN);
  return remainder > FULL_TURN - WRAP_TOLERANCE ? 0 : remainder;
}

export function getDirectionAngle(vector: Vector): number {
  return normalizeAngle(Math.atan2(vector.y, vector.x));
}

export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}

export function createAngle(
  a: Point,
  vertex: Point,
  b: Point,
  mode: AngleMode,
): AngleValue | undefined {
  const armA = subtractVectors(a, vertex);
  const armB = subtractVectors(b, vertex);
  if (!hasDirection(armA) || !hasDirection(armB)) return undefined;

  const startAngle = getDirectionAngle(armA);
  const sweep = normalizeAngle(getDirectionAngle(armB) - startAngle);
  const sweepMode = sweep > Math.PI ? 'reflex' : 'minor';
  return mode === 'counterclockwise' || mode === sweepMode
    ? { type: 'angle', vertex, startAngle, sweep }
    : { type: 'angle', vertex, startAngle: startAngle + sweep, sweep: FULL_TURN - sweep };
}
