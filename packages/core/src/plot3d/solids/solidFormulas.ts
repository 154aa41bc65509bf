import { createMemoizer } from '../../common/memoize';
import type { Result } from '../../common/result';
import type { AngleUnit } from '../../expression/angleUnit';
import { isCoordinateName } from '../../expression/coordinates';
import { createFailure, getFullSpan, type ExpressionError } from '../../expression/expressionError';
import { expandFunctionCalls, type FunctionTable } from '../../expression/functionTable';
import { parseFieldExpression } from '../../expression/numberInput';
import { parseStatement } from '../../expression/parse';
import { matchAssignment } from '../../expression/rows/parseRows';
import type { SymbolTable } from '../../expression/symbolTable';
import type { ExpressionNode, Statement } from '../../expression/syntaxTree';
import { hasVariable, listVariableNames } from '../../expression/traverse';
import type { PlaneAxis } from './revolution';
import type { Solid, SolidFieldName } from './solid';
import { listSolidFieldNames } from './solidDefinitions';

interface SolidFormula {
  readonly tree: ExpressionNode;
  /** The variable of a curve. A dimension has none. */
  readonly variable?: PlaneAxis;
}

type FormulaResult = Result<SolidFormula, ExpressionError>;

const memoizeVariableNames = createMemoizer<Solid, readonly string[]>();

/** Accepts `y=f(x)`, `x=g(y)` or the right side alone. */
function matchCurve(statement: Statement): SolidFormula | undefined {
  if (statement.kind === 'expression') {
    const tree = statement.expression;
    return { tree, variable: hasVariable(tree, 'y') ? 'y' : 'x' };
  }
  const assignment = matchAssignment(statement);
  if (assignment?.name === 'y') return { tree: assignment.expression, variable: 'x' };
  if (assignment?.name === 'x') return { tree: assignment.expression, variable: 'y' };
  return undefined;
}

function parseCurve(source: string, symbols: SymbolTable): FormulaResult {
  const parsed = parseStatement(source, symbols);
  if (!parsed.ok) return parsed;

  const statement = parsed.value.tree;
  const curve = statement.restriction.length === 0 ? matchCurve(statement) : undefined;
  const coordinates = listVariableNames(curve ? [curve.tree] : []).filter(isCoordinateName);
  if (curve && coordinates.every((name) => name === curve.variable)) {
    return { ok: true, value: curve };
  }

  const message = 'Type y in terms of x, as in y=sqrt(x), or x in terms of y.';
  return createFailure('unsupportedStatement', getFullSpan(source), message);
}

function parseDimension(source: string, symbols: SymbolTable): FormulaResult {
  const parsed = parseFieldExpression(source, symbols);
  if (!parsed.ok) return parsed;

  const coordinate = parsed.value.references.find(({ name }) => isCoordinateName(name));
  if (!coordinate) return { ok: true, value: { tree: parsed.value.tree } };
  const message = `Type a number or a slider’s letter instead of ${coordinate.name}.`;
  return createFailure('unknownName', coordinate.span, message);
}

/** Returns a tree over sliders and constants, with the document's `functions` inlined. */
export function parseSolidFormula(
  fieldName: SolidFieldName,
  source: string,
  functions: FunctionTable,
  angleUnit: AngleUnit,
): FormulaResult {
  const symbols = { functionNames: Array.from(functions.keys()) };
  const parsed =
    fieldName === 'curve' ? parseCurve(source, symbols) : parseDimension(source, symbols);
  if (!parsed.ok) return parsed;

  const inlined = expandFunctionCalls(parsed.value.tree, functions, angleUnit);
  return inlined.ok
    ? { ok: true, value: { ...parsed.value, tree: inlined.value } }
    : createFailure('invalidDependency', getFullSpan(source), inlined.error);
}

/** The sliders and constants that `solid` uses. */
export function listSolidVariableNames(
  solid: Solid,
  functions: FunctionTable,
  angleUnit: AngleUnit,
): readonly string[] {
  return memoizeVariableNames(solid, [functions, angleUnit], () => {
    const trees = listSolidFieldNames(solid.kind).flatMap((fieldName) => {
      const parsed = parseSolidFormula(
        fieldName,
        solid.formulas[fieldName] ?? '',
        functions,
        angleUnit,
      );
      return parsed.ok ? parsed.value.tree : [];
    });
    return listVariableNames(trees).filter((name) => !isCoordinateName(name));
  });
}
