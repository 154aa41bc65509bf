import { getFullSpan, type ExpressionError } from '../expressionError';
import type { Reference } from '../parse';
import type { ParsedRow } from './parseRows';

type DefiningRows = ReadonlyMap<string, ParsedRow>;

/** Maps each defined name to the first row that defines it. */
export function mapNamesToRows(parsedRows: readonly ParsedRow[]): DefiningRows {
  const definingRows = new Map<string, ParsedRow>();
  for (const parsedRow of parsedRows) {
    const { definedName } = parsedRow;
    if (definedName !== undefined && !definingRows.has(definedName)) {
      definingRows.set(definedName, parsedRow);
    }
  }
  return definingRows;
}

/** Returns the reference through which the row depends on its own definition. */
function findCircularReference(
  parsedRow: ParsedRow,
  definingRows: DefiningRows,
): Reference | undefined {
  const visitedNames = new Set<string>();

  function isCircular({ name }: Reference): boolean {
    if (name === parsedRow.definedName) return true;
    if (visitedNames.has(name)) return false;

    visitedNames.add(name);
    for (const reference of definingRows.get(name)?.freeReferences ?? []) {
      if (isCircular(reference)) return true;
    }
    return false;
  }
  return parsedRow.freeReferences.find(isCircular);
}

export function findDefinitionError(
  parsedRow: ParsedRow,
  definingRows: DefiningRows,
): ExpressionError | undefined {
  const { row, definedName } = parsedRow;
  if (definedName === undefined) return undefined;
  if (definingRows.get(definedName) !== parsedRow) {
    const message = `${definedName} is already defined in another row. Choose another name.`;
    return { code: 'duplicateDefinition', span: getFullSpan(row.source), message };
  }

  const reference = findCircularReference(parsedRow, definingRows);
  if (reference === undefined) return undefined;
  const message =
    reference.name === definedName
      ? `${definedName} can’t be defined using itself.`
      : `${definedName} and ${reference.name} are defined using each other. Change one of them.`;
  return { code: 'circularDefinition', span: reference.span, message };
}
