import { parseFieldExpression } from '../../expression/numberInput';
import type { Reference } from '../../expression/parse';
import type { ExpressionNode } from '../../expression/syntaxTree';
import { listVariableNames } from '../../expression/traverse';
import type { GraphEvaluation } from '../../graph/evaluateGraph';
import type { GeometryFormula } from '../model/geometryFormula';
import type { GeometryObject } from '../model/geometryObject';

interface ParsedFormula {
  /** Undefined when a stored source does not parse. */
  readonly tree: ExpressionNode | undefined;
  /** Every name in the source, in order. */
  readonly occurrences: readonly Reference[];
  readonly parameterNames: readonly string[];
}

const parsedFormulas = new WeakMap<GeometryFormula, ParsedFormula>();

export function parseStoredFormula(formula: GeometryFormula): ParsedFormula {
  const cached = parsedFormulas.get(formula);
  if (cached) return cached;

  const variableNames = formula.references.map(({ name }) => name);
  const result = parseFieldExpression(formula.source, {
    variableNames,
    functionNames: formula.functionNames,
  });
  const occurrences = result.ok ? result.value.references : [];
  const parsed = {
    tree: result.ok ? result.value.tree : undefined,
    occurrences,
    parameterNames: occurrences
      .filter(({ kind, name }) => kind === 'variable' && !variableNames.includes(name))
      .map(({ name }) => name),
  };
  parsedFormulas.set(formula, parsed);
  return parsed;
}

/** The sliders that the formulas of `objects` use. A name may appear more than once. */
export function listFormulaParameterNames(objects: readonly GeometryObject[]): string[] {
  return objects
    .flatMap((object) => object.formulas ?? [])
    .flatMap((formula) => parseStoredFormula(formula).parameterNames);
}

/** Whether a slider or a function that `formula` uses differs between `a` and `b`. */
export function hasChangedScope(
  formula: GeometryFormula,
  a: GraphEvaluation,
  b: GraphEvaluation,
): boolean {
  const hasChangedValue = (name: string): boolean => a.scope.values[name] !== b.scope.values[name];

  function hasChangedFunction(name: string): boolean {
    const definition = a.functions.get(name);
    if (definition !== b.functions.get(name)) return true;
    return definition !== undefined && listVariableNames([definition.body]).some(hasChangedValue);
  }

  return (
    parseStoredFormula(formula).parameterNames.some(hasChangedValue) ||
    (formula.functionNames ?? []).some(hasChangedFunction)
  );
}
