import { evaluateExpression } from '../compile';
import { parseExpression, parseStatement, type ParseResult } from '../parse';
import type { ParameterValues } from '../scope';
import type { SymbolTable } from '../symbolTable';

function unwrapTree<Tree>(parsed: ParseResult<Tree>): Tree {
  if (!parsed.ok) throw new SyntaxError(parsed.error.message);
  return parsed.value.tree;
}

export function parseTree(source: string, symbols?: SymbolTable) {
  return unwrapTree(parseExpression(source, symbols));
}

export function parseStatementTree(source: string, symbols?: SymbolTable) {
  return unwrapTree(parseStatement(source, symbols));
}

export function evaluateSource(source: string, values: ParameterValues = {}) {
  return evaluateExpression(parseTree(source), { values, angleUnit: 'radians' });
}
