import { evaluateExpression } from '../../expression/compile';
import { expandFunctionCalls } from '../../expression/functionTable';
import type { Scope } from '../../expression/scope';
import { createNumber, type ExpressionNode } from '../../expression/syntaxTree';
import { mapChildren } from '../../expression/traverse';
import type { GraphEvaluation } from '../../graph/evaluateGraph';
import { findValue, type Figure } from '../evaluation/figure';
import { measurePoints, measureValue } from '../measurements/measureValue';
import type { FormulaReference, GeometryFormula } from '../model/geometryFormula';
import { parseStoredFormula } from './formulaParameters';

function evaluateReference(figure: Figure, { measure, objectIds }: FormulaReference): number {
  const values = objectIds.map((id) => findValue(figure, id));
  if (values.length === 1) return measureValue(values[0], figure.settings)[measure] ?? NaN;
  if (!values.every((value) => value?.type === 'point')) return NaN;
  return measurePoints(values, figure.settings)[measure] ?? NaN;
}

/** Replaces each call of a document's function by its value, which is the one on its graph. */
function evaluateCalls(node: ExpressionNode, scope: Scope, graph: GraphEvaluation): ExpressionNode {
  const call = mapChildren(node, (child) => evaluateCalls(child, scope, graph));
  if (call.kind !== 'userCall') return call;

  const operands = call.operands.map((operand) => createNumber(evaluateExpression(operand, scope)));
  const body = expandFunctionCalls({ ...call, operands }, graph.functions, graph.scope.angleUnit);
  return createNumber(body.ok ? evaluateExpression(body.value, graph.scope) : NaN);
}

/** Works in degrees, like every angle in geometry. The result is not finite where undefined. */
export function evaluateFormula(figure: Figure, formula: GeometryFormula): number {
  const { tree } = parseStoredFormula(formula);
  if (tree === undefined) return NaN;

  const values = { ...figure.graph.scope.values };
  for (const reference of formula.references) {
    values[reference.name] = evaluateReference(figure, reference);
  }
  const scope: Scope = { values, angleUnit: 'degrees' };
  const callFreeTree = formula.functionNames ? evaluateCalls(tree, scope, figure.graph) : tree;
  return evaluateExpression(callFreeTree, scope);
}
