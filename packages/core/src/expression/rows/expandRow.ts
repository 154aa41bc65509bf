import type { Result } from '../../common/result';
import type { AngleUnit } from '../angleUnit';
import { checkTreeSize, defineFunction, expandFunctionCalls } from '../functionTable';
import { applyRestriction, type ExpressionNode, type Statement } from '../syntaxTree';
import { mapStatement, substituteVariables } from '../traverse';
import type { RowSyntax } from './parseRow';
import type { Assignment } from './parseRows';
import type { Definitions, RowContent } from './resolvedRow';

interface Context extends Definitions {
  readonly angleUnit: AngleUnit;
}

function expandTree(node: ExpressionNode, context: Context): Result<ExpressionNode> {
  const inlined = expandFunctionCalls(node, context.functions, context.angleUnit);
  return inlined.ok
    ? checkTreeSize(substituteVariables(inlined.value, context.constants))
    : inlined;
}

function expandStatement(statement: Statement, context: Context): Result<RowContent> {
  let error: string | undefined;
  const expandedStatement = mapStatement(statement, (node) => {
    const expansion = expandTree(node, context);
    if (expansion.ok) return expansion.value;
    error ??= expansion.error;
    return node;
  });
  return error === undefined
    ? { ok: true, value: { kind: 'statement', statement: expandedStatement } }
    : { ok: false, error };
}

function expandFunction(
  parameterNames: readonly string[],
  body: ExpressionNode,
  context: Context,
): Result<RowContent> {
  const definition = defineFunction(parameterNames, body);
  const expansion = expandTree(definition.body, context);
  if (!expansion.ok) return expansion;
  return {
    ok: true,
    value: { kind: 'function', definition: { parameterNames, body: expansion.value } },
  };
}

function expandAssignment({ name, expression }: Assignment, context: Context): Result<RowContent> {
  const expansion = expandTree(expression, context);
  if (!expansion.ok) return expansion;
  return { ok: true, value: { kind: 'constant', name, expression: expansion.value } };
}

/** Inlines the functions and constants of `context` into one row. The error is for the user. */
export function expandRow(
  { tree, header }: RowSyntax,
  assignment: Assignment | undefined,
  context: Context,
): Result<RowContent> {
  if (header !== undefined && tree.kind === 'expression') {
    return expandFunction(
      header.parameterNames,
      applyRestriction(tree.expression, tree.restriction),
      context,
    );
  }
  return assignment === undefined
    ? expandStatement(tree, context)
    : expandAssignment(assignment, context);
}
