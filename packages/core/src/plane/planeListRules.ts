import type { ListRules } from '../expression/rows/rowEdits';
import { countDependents } from '../geometry/edits/deleteObjects';
import { listFormulaParameterNames } from '../geometry/formulas/formulaParameters';
import { GRAPH_LIST_RULES } from '../graph/graphContent';
import type { PlaneContent } from './planeContent';

/** Row edits also keep the sliders that only geometry formulas use. */
export const PLANE_LIST_RULES: ListRules<PlaneContent> = {
  ...GRAPH_LIST_RULES,
  listOtherParameterNames: (content) => [
    ...GRAPH_LIST_RULES.listOtherParameterNames(content),
    ...listFormulaParameterNames(content.objects),
  ],
  hasDependents: ({ objects }, rowId) => countDependents(objects, rowId) > 0,
};
