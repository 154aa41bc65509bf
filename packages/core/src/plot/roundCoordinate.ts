const MAX_STEP_PX = 4;

/** Rounds to the largest power of ten that spans at most MAX_STEP_PX at `scale` pixels per unit. */
export function roundCoordinate(value: number, scale: number): number {
  const exponent = Math.floor(Math.log10(MAX_STEP_PX / scale));
  // Only a non-negative power of ten is exact: 3 / 10⁻⁵ would give 299999.99999999994.
  const power = 10 ** Math.abs(exponent);
  return exponent < 0 ? Math.round(value * power) / power : Math.round(value / power) * power;
}
