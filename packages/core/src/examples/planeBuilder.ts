import {
  addParameters,
  updateParameter,
  type ParameterChanges,
} from '../expression/parameterEdits';
import { addRow } from '../expression/rows/rowEdits';
import type { Edit } from '../editor/editorStore';
import { createFigureBuilder } from '../geometry/edits/figureBuilder';
import { parseFormula } from '../geometry/formulas/parseFormula';
import type { GeometryFormula } from '../geometry/model/geometryFormula';
import type { Construction, ObjectStyle } from '../geometry/model/geometryObject';
import { createExpressionRow } from '../graph/expressionRow';
import { evaluatePlane } from '../plane/evaluatePlane';
import type { PlaneContent } from '../plane/planeContent';
import { PLANE_LIST_RULES } from '../plane/planeListRules';
import type { LineStyle } from '../scene/lineStyle';

/** Applies the editors' edits one after another, as a user would. */
export interface PlaneBuilder {
  readonly getContent: () => PlaneContent;
  readonly applyEdit: (edit: Edit<PlaneContent>) => void;
  /** Returns the id of the new row. */
  readonly addExpression: (source: string, style?: Partial<LineStyle>) => string;
  /** Adds the slider if no expression has done so. */
  readonly setSlider: (name: string, changes: ParameterChanges) => void;
  /** `label` is also the object's id, so later objects list it in `parentIds`. */
  readonly addObject: (
    label: string,
    construction: Construction,
    style?: Partial<ObjectStyle>,
  ) => void;
  readonly addPoint: (label: string, x: number, y: number) => void;
  /** Throws when one of `sources` is invalid for the objects added so far. */
  readonly parseFormulas: (...sources: readonly string[]) => GeometryFormula[];
}

export function createPlaneBuilder(initialContent: PlaneContent): PlaneBuilder {
  let evaluation = evaluatePlane(initialContent);

  function applyEdit(edit: Edit<PlaneContent>): void {
    evaluation = evaluatePlane(edit(evaluation.content), {}, evaluation);
  }

  function addExpression(source: string, style?: Partial<LineStyle>): string {
    const { expressions } = evaluation.content;
    const row = createExpressionRow(`row-${expressions.length}`, source, expressions);
    const styledRow = { ...row, style: { ...row.style, ...style } };
    applyEdit((content) => addRow(content, styledRow, PLANE_LIST_RULES));
    return row.id;
  }

  function addObject(
    label: string,
    construction: Construction,
    style?: Partial<ObjectStyle>,
  ): void {
    const figureBuilder = createFigureBuilder(evaluation.figure, () => label);
    figureBuilder.addObject(construction, { label, style });
    applyEdit((content) => ({ ...content, objects: figureBuilder.getFigure().objects }));
  }

  function parseValidFormula(source: string): GeometryFormula {
    const formula = parseFormula(evaluation.figure, source);
    if (!formula.ok) throw new Error(`source "${source}" is invalid: ${formula.error}`);
    return formula.value;
  }

  return {
    getContent: () => evaluation.content,
    applyEdit,
    addExpression,
    setSlider: (name, changes) =>
      applyEdit((content) => updateParameter(addParameters(content, [name]), name, changes)),
    addObject,
    addPoint: (label, x, y) =>
      addObject(label, { kind: 'point', parentIds: [], position: { x, y } }),
    parseFormulas: (...sources) => sources.map(parseValidFormula),
  };
}
