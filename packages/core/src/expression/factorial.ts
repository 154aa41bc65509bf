/** 171! overflows a double. */
const MIN_OVERFLOW_ARGUMENT = 171;

/** From here on, the four terms of Stirling's series below are accurate to machine precision. */
const MIN_STIRLING_ARGUMENT = 25;

function approximateLargeFactorial(x: number): number {
  const correction = 1 / (12 * x) - 1 / (360 * x ** 3) + 1 / (1260 * x ** 5) - 1 / (1680 * x ** 7);
  return Math.sqrt(2 * Math.PI * x) * (x / Math.E) ** x * Math.exp(correction);
}

function getIntegerFactorial(integer: number): number {
  let product = 1;
  for (let factor = 2; factor <= integer; factor += 1) product *= factor;
  return product;
}

/** Returns Γ(x + 1), so that `y=x!` is a curve. NaN at negative integers. */
export function getFactorial(x: number): number {
  if (x >= MIN_OVERFLOW_ARGUMENT) return Infinity;
  if (Number.isInteger(x)) return x < 0 ? NaN : getIntegerFactorial(x);
  // Euler's reflection formula.
  if (x < 0) return (Math.PI * x) / (Math.sin(Math.PI * x) * getFactorial(-x));

  let shiftedX = x;
  let divisor = 1;
  while (shiftedX < MIN_STIRLING_ARGUMENT) {
    shiftedX += 1;
    divisor *= shiftedX;
  }
  return approximateLargeFactorial(shiftedX) / divisor;
}
