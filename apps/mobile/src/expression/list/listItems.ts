import type { Parameter } from '@app/core/expression/parameter';
import {
  listUsedParameterNames,
  resolveListRows,
  type ListContent,
  type ListRules,
  type RowOf,
} from '@app/core/expression/rows/rowEdits';

export type ListItem<Row> =
  | {
      readonly kind: 'row';
      readonly row: Row;
      readonly rowNumber: number;
      readonly latex: string | undefined;
    }
  | { readonly kind: 'slider'; readonly parameter: Parameter; readonly isUsed: boolean };

export function getItemKey(item: ListItem<{ readonly id: string }>): string {
  return item.kind === 'row' ? `row:${item.row.id}` : `slider:${item.parameter.name}`;
}

/** Puts each slider below the first row that uses it, and the remaining sliders at the end. */
export function buildListItems<Content extends ListContent>(
  content: Content,
  rules: ListRules<Content>,
): ListItem<RowOf<Content>>[] {
  const items: ListItem<RowOf<Content>>[] = [];
  const usedNames = new Set(listUsedParameterNames(content, rules));
  const unlistedParameters = new Map(
    content.parameters.map((parameter) => [parameter.name, parameter]),
  );

  function appendSlider(name: string): void {
    const parameter = unlistedParameters.get(name);
    if (parameter !== undefined) {
      items.push({ kind: 'slider', parameter, isUsed: usedNames.has(name) });
    }
    unlistedParameters.delete(name);
  }

  resolveListRows(content, rules).rows.forEach(({ row, resolved }, index) => {
    items.push({ kind: 'row', row, rowNumber: index + 1, latex: resolved.latex });
    resolved.parameterNames.forEach(appendSlider);
  });
  rules.listPanelSliderNames?.(content).forEach((name) => unlistedParameters.delete(name));
  content.parameters.forEach(({ name }) => appendSlider(name));
  return items;
}
