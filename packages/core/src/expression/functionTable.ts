import type { Result } from '../common/result';
import type { AngleUnit } from './angleUnit';
import { differentiateExpression } from './derivative';
import { excludeCorners } from './derivativeDomain';
import { createVariable, type ExpressionNode, type UserCallNode } from './syntaxTree';
import { mapChildren, substituteVariables } from './traverse';
import { isTreeTooLarge, TREE_TOO_LARGE_MESSAGE } from './treeSize';

export interface FunctionDefinition {
  readonly parameterNames: readonly string[];
  /** Contains no `userCall`. Parameter `n` appears as the variable `getArgumentName(n)`. */
  readonly body: ExpressionNode;
}

export type FunctionTable = ReadonlyMap<string, FunctionDefinition>;

/** No typed name contains `#`, so the parameter of `g(a)` cannot capture a slider `a` inside `f`. */
function getArgumentName(index: number): string {
  return `#${index}`;
}

export function checkTreeSize(node: ExpressionNode): Result<ExpressionNode> {
  return isTreeTooLarge(node)
    ? { ok: false, error: TREE_TOO_LARGE_MESSAGE }
    : { ok: true, value: node };
}

/** `body` is that of a `FunctionDefinition`. */
export function substituteArguments(
  body: ExpressionNode,
  operands: readonly ExpressionNode[],
): ExpressionNode {
  const replacements = operands.map((operand, index) => [getArgumentName(index), operand] as const);
  return substituteVariables(body, Object.fromEntries(replacements));
}

function differentiateBody(
  body: ExpressionNode,
  derivativeOrder: number,
  angleUnit: AngleUnit,
): Result<ExpressionNode> {
  const variableName = getArgumentName(0);
  const derivatives: ExpressionNode[] = [];
  for (let order = 0; order < derivativeOrder; order += 1) {
    const derivative = differentiateExpression(
      derivatives[order - 1] ?? body,
      variableName,
      angleUnit,
    );
    if (isTreeTooLarge(derivative)) return { ok: false, error: TREE_TOO_LARGE_MESSAGE };
    derivatives.push(derivative);
  }
  return checkTreeSize(excludeCorners(body, derivatives, variableName));
}

function expandCall(
  { name, derivativeOrder, operands }: UserCallNode,
  functions: FunctionTable,
  angleUnit: AngleUnit,
): Result<ExpressionNode> {
  const definition = functions.get(name);
  if (definition === undefined) return { ok: false, error: `Fix the definition of ${name} first.` };

  const { parameterNames } = definition;
  if (operands.length !== parameterNames.length) {
    const valueCount =
      parameterNames.length === 1 ? 'one value' : `${parameterNames.length} values`;
    return {
      ok: false,
      error: `${name} takes ${valueCount}: ${name}(${parameterNames.join(', ')}).`,
    };
  }
  if (derivativeOrder > 0 && operands.length > 1) {
    return { ok: false, error: 'A prime needs a function of one variable.' };
  }

  const body = differentiateBody(definition.body, derivativeOrder, angleUnit);
  return body.ok ? checkTreeSize(substituteArguments(body.value, operands)) : body;
}

/** Replaces each `userCall` with the function's body, or its derivative. The error is for the user. */
export function expandFunctionCalls(
  root: ExpressionNode,
  functions: FunctionTable,
  angleUnit: AngleUnit,
): Result<ExpressionNode> {
  let failure: Result<ExpressionNode> | undefined;

  function expandNode(node: ExpressionNode): ExpressionNode {
    const expandedNode = mapChildren(node, expandNode);
    if (expandedNode.kind !== 'userCall' || failure !== undefined) return expandedNode;

    const expansion = expandCall(expandedNode, functions, angleUnit);
    if (expansion.ok) return expansion.value;
    failure = expansion;
    return node;
  }

  const expandedRoot = expandNode(root);
  return failure ?? checkTreeSize(expandedRoot);
}

/** Inline the calls in the returned `body` before the definition enters a `FunctionTable`. */
export function defineFunction(
  parameterNames: readonly string[],
  body: ExpressionNode,
): FunctionDefinition {
  const replacements = parameterNames.map(
    (name, index) => [name, createVariable(getArgumentName(index))] as const,
  );
  return { parameterNames, body: substituteVariables(body, Object.fromEntries(replacements)) };
}
