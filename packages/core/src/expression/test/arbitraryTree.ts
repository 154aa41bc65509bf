import fc from 'fast-check';
import { BINARY_FUNCTIONS, UNARY_FUNCTIONS } from '../builtInFunctions';
import { createNumber, createVariable } from '../syntaxTree';

/** Trees over the variables x, a and v_10. */
export const arbitraryTree = fc.letrec((getArbitrary) => {
  const child = getArbitrary('tree');
  const leaf = fc.constantFrom(
    ...[0, 1, 2, 3, 0.5, -4, 2.5e-9].map(createNumber),
    ...['x', 'a', 'v_10'].map(createVariable),
    { kind: 'constant', name: 'pi' },
    { kind: 'constant', name: 'e' },
  );
  const binary = fc.record({
    kind: fc.constant('binary'),
    operator: fc.constantFrom(...'+-*/^'),
    left: child,
    right: child,
  });
  return {
    tree: fc.oneof(
      { maxDepth: 4 },
      leaf,
      { arbitrary: binary, weight: 5 },
      fc.record({ kind: fc.constant('negation'), operand: child }),
      fc.record({
        kind: fc.constant('call'),
        name: fc.constantFrom(...Object.keys(UNARY_FUNCTIONS)),
        operand: child,
      }),
      fc.record({
        kind: fc.constant('binaryCall'),
        name: fc.constantFrom(...Object.keys(BINARY_FUNCTIONS)),
        left: child,
        right: child,
      }),
    ),
  };
}).tree;
