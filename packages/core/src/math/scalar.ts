/** In radians. */
export const FULL_TURN = 2 * Math.PI;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The remainder with the sign of `divisor`, unlike `%`: `getModulo(-1, 3)` is 2. */
export function getModulo(dividend: number, divisor: number): number {
  return dividend - divisor * Math.floor(dividend / divisor);
}
