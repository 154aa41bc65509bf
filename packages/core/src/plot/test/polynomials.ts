import fc from 'fast-check';

/** Sixths from −4 to 4, so that most of them are not exact in binary or in decimal. */
export const arbitraryRoot = fc.integer({ min: -24, max: 24 }).map((sixths) => sixths / 6);

/** Returns the source of (x − r₁)(x − r₂)…, expanded so that the tree does not reveal `roots`. */
export function formatPolynomial(roots: readonly number[]) {
  const coefficients = roots.reduce(
    (product, root) =>
      [0, ...product].map((shifted, power) => shifted - root * (product[power] ?? 0)),
    [1],
  );
  const terms = coefficients.map(
    (coefficient, power) => `(${String(coefficient).toUpperCase()})x^${power}`,
  );
  return `(${terms.join('+')})`;
}

export function matchNumbers(values: readonly number[]) {
  return [...values].sort((a, b) => a - b).map((value) => expect.closeTo(value, 6));
}

export const arbitraryRationalFunction = fc
  .tuple(
    fc.uniqueArray(arbitraryRoot, { minLength: 6, maxLength: 6 }),
    fc.nat(2),
    fc.nat(2),
    fc.nat(2),
    fc.nat(1),
  )
  .map(([positions, rootCount, holeCount, poleCount, doublePoleCount]) => {
    const roots = positions.slice(0, rootCount);
    const holes = positions.slice(2, 2 + holeCount);
    const poles = positions.slice(4, 4 + poleCount);
    const source = `y=${formatPolynomial([...roots, ...holes])}/${formatPolynomial([...poles, ...poles.slice(0, doublePoleCount), ...holes])}`;
    return { roots, holes, poles, source };
  });
