import { createMemoizer } from '../../common/memoize';
import type { AngleUnit } from '../angleUnit';
import { evaluateExpression } from '../compile';
import { isCoordinateName } from '../coordinates';
import {
  addParameters,
  findParameter,
  setParameterValue,
  type ParameterContent,
} from '../parameterEdits';
import { tokenizeSource } from '../parser/tokenize';
import type { ResolvedRows } from './resolvedRow';
import { resolveRows } from './resolveRows';
import { MAX_ROW_COUNT, truncateSource, type ListBoundNames, type SourceRow } from './sourceRow';

export interface ListContent extends ParameterContent {
  readonly expressions: readonly SourceRow[];
}

export type RowOf<Content extends ListContent> = Content['expressions'][number];

/** What the edits need to know about one kind of document. */
export interface ListRules<Content> {
  readonly listBoundNames: ListBoundNames;
  readonly getAngleUnit: (content: Content) => AngleUnit;
  /** Names used by formulas outside the rows' text: ranges, radii, dimensions. */
  readonly listOtherParameterNames: (content: Content) => readonly string[];
  /** Sliders that another panel shows. The list has one only below a row whose text uses it. */
  readonly listPanelSliderNames?: (content: Content) => readonly string[];
  /** Whether something, such as a geometry object, refers to the row by its id. */
  readonly hasDependents?: (content: Content, rowId: string) => boolean;
}

const memoizeMentionedNames = createMemoizer<SourceRow, readonly string[]>();

export function resolveListRows<Content extends ListContent>(
  content: Content,
  rules: ListRules<Content>,
): ResolvedRows<RowOf<Content>> {
  return resolveRows(content.expressions, rules.listBoundNames, rules.getAngleUnit(content));
}

export function listUsedParameterNames<Content extends ListContent>(
  content: Content,
  rules: ListRules<Content>,
): string[] {
  const { rows, definedNames } = resolveListRows(content, rules);
  return rows
    .flatMap(({ resolved }) => resolved.parameterNames)
    .concat(rules.listOtherParameterNames(content))
    .filter((name) => !definedNames.includes(name) && !isCoordinateName(name));
}

function listMentionedNames(row: SourceRow): readonly string[] {
  return memoizeMentionedNames(row, [], () =>
    tokenizeSource(row.source, {}).flatMap((token) =>
      token.kind === 'variable' ? token.name : [],
    ),
  );
}

/** A row that does not parse creates no slider, but keeps those that it mentions. */
function listUnparsedNames({ rows }: ResolvedRows<SourceRow>): string[] {
  return rows
    .filter(({ resolved }) => resolved.latex === undefined)
    .flatMap(({ row }) => listMentionedNames(row));
}

/** Adds a slider for each name in use, and removes unused sliders that the user never adjusted. */
export function syncParameters<Content extends ListContent>(
  content: Content,
  rules: ListRules<Content>,
): Content {
  const usedNames = listUsedParameterNames(content, rules);
  const retainedNames = new Set([
    ...usedNames,
    ...listUnparsedNames(resolveListRows(content, rules)),
  ]);
  const parameters = content.parameters.filter(
    ({ name, isAutomatic }) => !isAutomatic || retainedNames.has(name),
  );
  const isUnchanged = parameters.length === content.parameters.length;
  return addParameters(isUnchanged ? content : { ...content, parameters }, usedNames);
}

export function canAddRow(content: ListContent): boolean {
  return content.expressions.length < MAX_ROW_COUNT;
}

export function findRow<Content extends ListContent>(
  content: Content,
  rowId: string,
): RowOf<Content> | undefined {
  return content.expressions.find(({ id }) => id === rowId);
}

/** Inserts `row` at `index`, by default at the end. Ignored when the list is full. */
export function addRow<Content extends ListContent>(
  content: Content,
  row: RowOf<Content>,
  rules: ListRules<Content>,
  index = content.expressions.length,
): Content {
  if (!canAddRow(content)) return content;
  const expressions = [...content.expressions];
  expressions.splice(index, 0, { ...row, source: truncateSource(row.source) });
  return syncParameters({ ...content, expressions }, rules);
}

export function duplicateRow<Content extends ListContent>(
  content: Content,
  rowId: string,
  copyId: string,
  rules: ListRules<Content>,
): Content {
  const row = findRow(content, rowId);
  if (row === undefined) return content;
  return addRow(content, { ...row, id: copyId }, rules, content.expressions.indexOf(row) + 1);
}

export function updateRow<Content extends ListContent>(
  content: Content,
  rowId: string,
  changes: Partial<RowOf<Content>>,
  rules: ListRules<Content>,
): Content {
  const row = findRow(content, rowId);
  if (row === undefined) return content;

  const updatedRow = { ...row, ...changes, source: truncateSource(changes.source ?? row.source) };
  const expressions = content.expressions.map((other) => (other === row ? updatedRow : other));
  return syncParameters({ ...content, expressions }, rules);
}

export function setRowSource<Content extends ListContent>(
  content: Content,
  rowId: string,
  source: string,
  rules: ListRules<Content>,
): Content {
  const row = findRow(content, rowId);
  if (row === undefined || row.source === source) return content;
  return updateRow(content, rowId, { ...row, source }, rules);
}

export function deleteRow<Content extends ListContent>(
  content: Content,
  rowId: string,
  rules: ListRules<Content>,
): Content {
  const expressions = content.expressions.filter(({ id }) => id !== rowId);
  return syncParameters({ ...content, expressions }, rules);
}

/** Replaces a row such as `a=2` with a slider at that value. Any other row is left as it is. */
export function convertRowToSlider<Content extends ListContent>(
  content: Content,
  rowId: string,
  rules: ListRules<Content>,
): Content {
  const resolved = resolveListRows(content, rules).rows.find(
    ({ row }) => row.id === rowId,
  )?.resolved;
  if (resolved?.content.kind !== 'constant' || resolved.hasDependencies) return content;
  if (rules.hasDependents?.(content, rowId)) return content;

  const { name, expression } = resolved.content;
  const value = evaluateExpression(expression, {
    values: {},
    angleUnit: rules.getAngleUnit(content),
  });
  const converted = setParameterValue(
    addParameters(deleteRow(content, rowId, rules), [name]),
    name,
    value,
  );
  // The row stays if the value is not finite or the document already has MAX_PARAMETER_COUNT sliders.
  return findParameter(converted, name)?.value === value ? converted : content;
}
