import { createMemoizer } from '../../common/memoize';
import type { Result } from '../../common/result';
import { isCoordinateName } from '../coordinates';
import type { ExpressionError } from '../expressionError';
import type { Reference } from '../parse';
import type { ExpressionNode, Statement } from '../syntaxTree';
import { findFunctionName, parseRowSource, type RowSyntax } from './parseRow';
import type { ListBoundNames, SourceRow } from './sourceRow';

/** A row such as `a=2` or `b=2a`. */
export interface Assignment {
  readonly name: string;
  readonly expression: ExpressionNode;
}

export interface ParsedRow {
  readonly row: SourceRow;
  readonly syntax: Result<RowSyntax, ExpressionError>;
  /** The function or constant that the row defines. A function keeps its name despite an error. */
  readonly definedName: string | undefined;
  readonly assignment: Assignment | undefined;
  /** References to sliders and to other rows. */
  readonly freeReferences: readonly Reference[];
}

const memoizeFunctionName = createMemoizer<SourceRow, string | undefined>();
const memoizeSyntax = createMemoizer<SourceRow, ParsedRow['syntax']>();

/** Returns the parts of an equation with one name on its left. */
export function matchAssignment(statement: Statement): Assignment | undefined {
  const equation = statement.kind === 'relation' ? statement.comparisons[0] : undefined;
  return equation?.operator === '=' && equation.left.kind === 'variable'
    ? { name: equation.left.name, expression: equation.right }
    : undefined;
}

function listFreeReferences(
  { tree, references }: RowSyntax,
  listBoundNames: ListBoundNames,
): Reference[] {
  const boundNames = listBoundNames(tree);
  return references.filter(({ kind, name }) => kind === 'function' || !boundNames.includes(name));
}

/** `r=2` is a circle, unless another row uses r as a slider. */
function findAssignment(
  { tree, references }: RowSyntax,
  listBoundNames: ListBoundNames,
  freeNames: ReadonlySet<string>,
): Assignment | undefined {
  const assignment = matchAssignment(tree);
  if (assignment === undefined || isCoordinateName(assignment.name)) return undefined;

  const boundNames = listBoundNames(tree);
  const isPlotted = references.some(
    ({ name }) => boundNames.includes(name) && !(name === assignment.name && freeNames.has(name)),
  );
  return isPlotted || tree.restriction.length > 0 ? undefined : assignment;
}

/** Parses each row with the names of the functions that the rows define. Memoized per row. */
export function parseRows(rows: readonly SourceRow[], listBoundNames: ListBoundNames): ParsedRow[] {
  const getFunctionName = (row: SourceRow): string | undefined =>
    memoizeFunctionName(row, [], () => findFunctionName(row.source));
  const functionNames = rows.flatMap((row) => getFunctionName(row) ?? []);

  const rowsWithSyntax = rows.map((row) => {
    const syntax = memoizeSyntax(row, functionNames, () =>
      parseRowSource(row.source, functionNames),
    );
    return {
      row,
      syntax,
      references: syntax.ok ? listFreeReferences(syntax.value, listBoundNames) : [],
    };
  });
  const freeNames = new Set(
    rowsWithSyntax.flatMap(({ references }) => references.map(({ name }) => name)),
  );

  return rowsWithSyntax.map(({ row, syntax, references }) => {
    const assignment = syntax.ok
      ? findAssignment(syntax.value, listBoundNames, freeNames)
      : undefined;
    const assignedReference = syntax.ok && assignment ? syntax.value.references[0] : undefined;
    return {
      row,
      syntax,
      definedName: assignment?.name ?? getFunctionName(row),
      assignment,
      freeReferences: references.filter((reference) => reference !== assignedReference),
    };
  });
}
