import type { AngleUnit } from '../../expression/angleUnit';
import { setParameterValue } from '../../expression/parameterEdits';
import { addRow } from '../../expression/rows/rowEdits';
import type { ParameterValues } from '../../expression/scope';
import { EMPTY_TABLE } from '../table/dataTable';
import { createExpressionRow } from '../expressionRow';
import { GRAPH_LIST_RULES, type GraphContent } from '../graphContent';

/** Adds a row for each of `sources`, with the ids row0, row1, …, then sets the sliders' `values`. */
export function createGraphContent(
  sources: readonly string[],
  values: ParameterValues = {},
  angleUnit: AngleUnit = 'radians',
): GraphContent {
  let content: GraphContent = {
    parameters: [],
    expressions: [],
    table: EMPTY_TABLE,
    settings: { angleUnit, isShowingMarkers: true },
  };
  for (const [index, source] of sources.entries()) {
    content = addRow(
      content,
      createExpressionRow(`row${index}`, source, content.expressions),
      GRAPH_LIST_RULES,
    );
  }
  for (const [name, value] of Object.entries(values)) {
    content = setParameterValue(content, name, value);
  }
  return content;
}
