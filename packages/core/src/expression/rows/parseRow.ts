import type { Result } from '../../common/result';
import { isCoordinateName } from '../coordinates';
import { createFailure, type ExpressionError } from '../expressionError';
import { parseStatement, type Parsed } from '../parse';
import { createVariable, type Statement } from '../syntaxTree';
import { findFunctionHeader, type FunctionHeader } from './functionHeader';
import { unwrapSource } from './unwrapSource';

export interface RowSyntax extends Parsed<Statement> {
  /** Set for a function definition. `tree` is then its body, and `references` omits its parameters. */
  readonly header?: FunctionHeader;
}

/** `y(x)=`, `z(x,y)=` and `r(θ)=` mean `y=`, `z=` and `r=`. */
function isEquationHeader({ name, parameterNames }: FunctionHeader): boolean {
  if (name === 'r') return parameterNames.join() === 'θ';
  return isCoordinateName(name) && parameterNames.every(isCoordinateName);
}

/** Returns the name by which other rows can call the function that `source` defines. */
export function findFunctionName(source: string): string | undefined {
  const header = findFunctionHeader(unwrapSource(source));
  if (header === undefined || isEquationHeader(header)) return undefined;
  // `x(t)=5t` is drawn, but x stays a coordinate in the other rows.
  return isCoordinateName(header.name) ? undefined : header.name;
}

export function parseRowSource(
  typedSource: string,
  functionNames: readonly string[],
): Result<RowSyntax, ExpressionError> {
  const source = unwrapSource(typedSource);
  const header = findFunctionHeader(source);
  if (header === undefined) return parseStatement(source, { functionNames });

  // The padding keeps spans relative to `source`.
  const body = parseStatement(source.slice(header.span.end).padStart(source.length), {
    functionNames,
  });
  if (!body.ok) return body;

  const { tree } = body.value;
  if (tree.kind === 'tuple') return body;
  if (tree.kind === 'relation') {
    const span = { start: header.span.end, end: source.length };
    return createFailure('unexpectedToken', span, 'Put a condition in braces, as in f(x)=x {x>0}.');
  }
  if (isEquationHeader(header)) {
    const comparisons = [
      { operator: '=', left: createVariable(header.name), right: tree.expression },
    ] as const;
    const equation: Statement = { kind: 'relation', comparisons, restriction: tree.restriction };
    return { ok: true, value: { ...body.value, tree: equation } };
  }

  const references = body.value.references.filter(
    ({ name }) => !header.parameterNames.includes(name),
  );
  const coordinate = references.find(({ name }) => isCoordinateName(name));
  if (coordinate === undefined) return { ok: true, value: { tree, references, header } };
  const message = `${header.name} is a function of ${header.parameterNames.join(' and ')}, so it can’t use ${coordinate.name}.`;
  return createFailure('unknownName', coordinate.span, message);
}
