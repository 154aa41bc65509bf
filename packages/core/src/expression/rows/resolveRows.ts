import { createMemoizer } from '../../common/memoize';
import type { AngleUnit } from '../angleUnit';
import { evaluateExpression } from '../compile';
import { getFullSpan, type ExpressionError } from '../expressionError';
import { formatLatex } from '../formatLatex';
import type { FunctionDefinition } from '../functionTable';
import type { Reference } from '../parse';
import type { Scope } from '../scope';
import { createVariable, type ExpressionNode } from '../syntaxTree';
import { findDefinitionError, mapNamesToRows } from './definingRows';
import { expandRow } from './expandRow';
import type { RowSyntax } from './parseRow';
import { parseRows, type ParsedRow } from './parseRows';
import type { Definitions, ResolvedRow, ResolvedRows, RowContent } from './resolvedRow';
import type { ListBoundNames, SourceRow } from './sourceRow';

/** `target` is the row that defines the name. It is undefined for a slider. */
interface Dependency {
  readonly name: string;
  readonly target: ResolvedRow | undefined;
}

const memoizeRow = createMemoizer<SourceRow, ResolvedRow>();
const memoizeRows = createMemoizer<readonly SourceRow[], ResolvedRows<SourceRow>>();

function collectDefinitions(dependencies: readonly Dependency[]): Definitions {
  const functions = new Map<string, FunctionDefinition>();
  const constants: Record<string, ExpressionNode> = {};
  for (const { name, target } of dependencies) {
    if (target?.content.kind === 'function') functions.set(name, target.content.definition);
    if (target?.content.kind === 'constant') constants[name] = target.content.expression;
  }
  return { functions, constants };
}

function formatRowLatex({ tree, header }: RowSyntax): string {
  if (header === undefined) return formatLatex(tree);
  const operands = header.parameterNames.map(createVariable);
  return `${formatLatex({ kind: 'userCall', name: header.name, derivativeOrder: 0, operands })}=${formatLatex(tree)}`;
}

function resolveContent(
  { row, syntax, assignment }: ParsedRow,
  dependencies: readonly (Dependency & Reference)[],
  angleUnit: AngleUnit,
): RowContent {
  if (row.source.trim() === '') return { kind: 'empty' };
  if (!syntax.ok) return { kind: 'error', error: syntax.error };

  const invalidDependency = dependencies.find(({ target }) => target?.content.kind === 'error');
  if (invalidDependency !== undefined) {
    const { name, span } = invalidDependency;
    const message = `Fix the definition of ${name} first.`;
    return { kind: 'error', error: { code: 'invalidDependency', span, message } };
  }

  const expansion = expandRow(syntax.value, assignment, {
    ...collectDefinitions(dependencies),
    angleUnit,
  });
  if (expansion.ok) return expansion.value;
  const span = getFullSpan(row.source);
  return { kind: 'error', error: { code: 'invalidDependency', span, message: expansion.error } };
}

function createResolvedRow(
  { syntax }: ParsedRow,
  content: RowContent,
  dependencies: readonly Dependency[],
): ResolvedRow {
  const names = dependencies.flatMap(({ name, target }) => target?.parameterNames ?? name);
  const latex = syntax.ok ? formatRowLatex(syntax.value) : undefined;
  return {
    content,
    latex,
    parameterNames: Array.from(new Set(names)),
    hasDependencies: dependencies.length > 0,
  };
}

function resolveInvalidDefinition(parsedRow: ParsedRow, error: ExpressionError): ResolvedRow {
  return memoizeRow(parsedRow.row, [parsedRow.syntax, error.message], () =>
    createResolvedRow(parsedRow, { kind: 'error', error }, []),
  );
}

function resolveParsedRows(
  parsedRows: readonly ParsedRow[],
  angleUnit: AngleUnit,
): ResolvedRows<SourceRow> {
  const definingRows = mapNamesToRows(parsedRows);
  const resolvedDefinitions = new Map<string, ResolvedRow>();

  function resolveName(name: string): ResolvedRow | undefined {
    const definingRow = definingRows.get(name);
    if (definingRow !== undefined && !resolvedDefinitions.has(name)) {
      resolvedDefinitions.set(name, resolveRow(definingRow));
    }
    return resolvedDefinitions.get(name);
  }

  /** The recursion ends because a row in a cycle returns before it resolves its dependencies. */
  function resolveRow(parsedRow: ParsedRow): ResolvedRow {
    const error = findDefinitionError(parsedRow, definingRows);
    if (error !== undefined) return resolveInvalidDefinition(parsedRow, error);

    const { row, syntax, definedName, freeReferences } = parsedRow;
    // Not `map`: Hermes allows only a few hundred nested calls of built-in functions.
    const targets: (ResolvedRow | undefined)[] = [];
    for (const { name } of freeReferences) targets.push(resolveName(name));
    return memoizeRow(row, [syntax, definedName, angleUnit, ...targets], () => {
      const dependencies = freeReferences.map((reference, index) => ({
        ...reference,
        target: targets[index],
      }));
      return createResolvedRow(
        parsedRow,
        resolveContent(parsedRow, dependencies, angleUnit),
        dependencies,
      );
    });
  }

  const definedNames = Array.from(definingRows.keys());
  return {
    rows: parsedRows.map((parsedRow) => ({ row: parsedRow.row, resolved: resolveRow(parsedRow) })),
    definedNames,
    ...collectDefinitions(definedNames.map((name) => ({ name, target: resolveName(name) }))),
  };
}

/**
 * Parses the rows and inlines the definitions that they use. The result is memoized by `rows`, and
 * a row's `resolved` keeps its identity until its text, or a definition that it uses, changes.
 */
export function resolveRows<Row extends SourceRow>(
  rows: readonly Row[],
  listBoundNames: ListBoundNames,
  angleUnit: AngleUnit,
): ResolvedRows<Row> {
  // The result holds the given row objects; only the shared cache forgets their type.
  return memoizeRows(rows, [listBoundNames, angleUnit], () =>
    resolveParsedRows(parseRows(rows, listBoundNames), angleUnit),
  ) as ResolvedRows<Row>;
}

/** Adds the value of each constant, such as `b=2a`, for formulas outside the rows. */
export function addConstantsToScope(scope: Scope, { constants }: Definitions): Scope {
  const values = { ...scope.values };
  for (const [name, expression] of Object.entries(constants)) {
    values[name] = evaluateExpression(expression, scope);
  }
  return { ...scope, values };
}
