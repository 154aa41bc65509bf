import { createParameter, MAX_PARAMETER_COUNT, type Parameter } from '../../expression/parameter';
import { findParameter } from '../../expression/parameterEdits';
import {
  findRow,
  listUsedParameterNames,
  resolveListRows,
  updateRow,
} from '../../expression/rows/rowEdits';
import type { AreaSettings, SumMethod } from '../../graph/calculus/calculusSettings';
import { listToolSliderNames, type CurveToolKind } from '../../graph/curveTools/toolSliders';
import type { ExpressionRow } from '../../graph/expressionRow';
import type { PlaneContent } from '../planeContent';
import { PLANE_LIST_RULES } from '../planeListRules';

const STRIP_COUNT_SETTINGS = { value: 4, min: 1, max: 50, step: 1 };

/** If `preferredName` is in use, the slider takes its letter with the first free subscript. */
export function createToolSlider(
  content: PlaneContent,
  preferredName: string,
  settings: Partial<Parameter>,
): Parameter {
  const { definedNames } = resolveListRows(content, PLANE_LIST_RULES);
  let name = preferredName;
  for (
    let subscript = 1;
    findParameter(content, name) || definedNames.includes(name);
    subscript++
  ) {
    name = `${preferredName.charAt(0)}_${subscript}`;
  }
  return createParameter(name, settings);
}

/** Deletes the tool sliders that `formerRow` had, unless something in `content` still uses them. */
export function deleteToolSliders(content: PlaneContent, formerRow: ExpressionRow): PlaneContent {
  const usedNames = listUsedParameterNames(content, PLANE_LIST_RULES).concat(
    content.expressions.flatMap(listToolSliderNames),
  );
  const unusedNames = listToolSliderNames(formerRow).filter((name) => !usedNames.includes(name));
  if (unusedNames.length === 0) return content;
  return {
    ...content,
    parameters: content.parameters.filter(({ name }) => !unusedNames.includes(name)),
  };
}

/** Returns `content` itself when `addedSliders` would take it past `MAX_PARAMETER_COUNT`. */
export function updateRowTools(
  content: PlaneContent,
  rowId: string,
  changes: Partial<Pick<ExpressionRow, CurveToolKind | 'isShowingSymmetry'>>,
  addedSliders: readonly Parameter[] = [],
): PlaneContent {
  const row = findRow(content, rowId);
  const parameters = content.parameters.concat(addedSliders);
  if (row === undefined || parameters.length > MAX_PARAMETER_COUNT) return content;

  const updated = updateRow<PlaneContent>(
    { ...content, parameters },
    rowId,
    changes,
    PLANE_LIST_RULES,
  );
  return deleteToolSliders(updated, row);
}

export function updateArea(
  content: PlaneContent,
  rowId: string,
  changes: Partial<AreaSettings>,
  addedSliders?: readonly Parameter[],
): PlaneContent {
  const area = findRow(content, rowId)?.area;
  if (area === undefined) return content;
  return updateRowTools(content, rowId, { area: { ...area, ...changes } }, addedSliders);
}

/** The first `method` adds the slider for the number of strips, and undefined removes it. */
export function setSumMethod(
  content: PlaneContent,
  rowId: string,
  method: SumMethod | undefined,
): PlaneContent {
  if (method === undefined) return updateArea(content, rowId, { sum: undefined });

  const sum = findRow(content, rowId)?.area?.sum;
  if (sum !== undefined) return updateArea(content, rowId, { sum: { ...sum, method } });

  const slider = createToolSlider(content, 'n', STRIP_COUNT_SETTINGS);
  return updateArea(content, rowId, { sum: { method, sliderName: slider.name } }, [slider]);
}
