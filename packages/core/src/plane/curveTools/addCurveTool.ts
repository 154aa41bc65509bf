import { formatSource } from '../../expression/formatSource';
import type { Parameter } from '../../expression/parameter';
import { createNumber } from '../../expression/syntaxTree';
import { traceRow, type AnalysisContext } from '../../graph/analysis/rowAnalysis';
import { findExplicitCurve } from '../../graph/calculus/rowArea';
import type { CurveToolKind } from '../../graph/curveTools/toolSliders';
import { evaluateGraph, type EvaluatedRow } from '../../graph/evaluateGraph';
import { isTransformable } from '../../graph/transform/transformForm';
import type { Interval } from '../../math/interval';
import { roundToStep } from '../../math/rounding';
import type { Point } from '../../math/vector';
import type { View2d, Viewport } from '../../math/viewport';
import type { PlaneContent } from '../planeContent';
import { getAxisStep } from './axisScale';
import { createToolSlider, updateRowTools } from './curveToolEdits';

// In steps of `getAxisStep`, so that new sliders and bounds suit the current zoom.
const SLIDER_RADIUS_STEP_COUNT = 50;
const UNIT_STEP_COUNT = 10;

const STRETCH_SETTINGS = { value: 1, min: 0.1, max: 5, step: 0.1 };
/** A full turn in steps of 3°, starting at 45°. */
const PATH_STEP_COUNT = 120;
const PATH_START_FRACTION = 1 / 8;

export function canAddCurveTool(evaluatedRow: EvaluatedRow, kind: CurveToolKind): boolean {
  switch (kind) {
    case 'transform':
      return isTransformable(evaluatedRow.form);
    case 'tangent':
      return evaluatedRow.result.kind === 'curve';
    case 'area':
      return findExplicitCurve(evaluatedRow) !== undefined;
  }
}

function getAxisSliderSettings(value: number, center: number, step: number): Partial<Parameter> {
  const radius = SLIDER_RADIUS_STEP_COUNT * step;
  const min = Math.min(roundToStep(center - radius, UNIT_STEP_COUNT * step), value);
  const max = Math.max(roundToStep(center + radius, UNIT_STEP_COUNT * step), value);
  return { value, min, max, step };
}

/** A range such as 0 to a may be empty for now, which a slider cannot be. */
function getPathSliderSettings({ min, max }: Interval): Partial<Parameter> {
  const value = min + PATH_START_FRACTION * (max - min);
  const step = (max - min) / PATH_STEP_COUNT;
  return step > 0 ? { value, min, max, step } : {};
}

/** Returns a visible point of the curve with a round coordinate: x = 1 in the default view. */
function findStartPoint(evaluatedRow: EvaluatedRow, context: AnalysisContext): Point {
  const { viewport } = context;
  const unitX = UNIT_STEP_COUNT * getAxisStep(viewport, 'x');
  const unitY = UNIT_STEP_COUNT * getAxisStep(viewport, 'y');
  const target = {
    x: roundToStep(viewport.centerX + unitX, unitX),
    y: roundToStep(viewport.centerY + unitY, unitY),
  };
  return traceRow(evaluatedRow, target, context) ?? target;
}

/** The subscripts leave a, b, h and k free for the user's own formulas. */
function addTransform(content: PlaneContent, rowId: string, view: View2d): PlaneContent {
  const stretchY = createToolSlider(content, 'a_1', STRETCH_SETTINGS);
  const stretchX = createToolSlider(content, 'b_1', STRETCH_SETTINGS);
  const shiftX = createToolSlider(
    content,
    'h_1',
    getAxisSliderSettings(0, 0, getAxisStep(view, 'x')),
  );
  const shiftY = createToolSlider(
    content,
    'k_1',
    getAxisSliderSettings(0, 0, getAxisStep(view, 'y')),
  );
  const sliderNames = {
    stretchX: stretchX.name,
    stretchY: stretchY.name,
    shiftX: shiftX.name,
    shiftY: shiftY.name,
  };
  const sliders = [stretchY, stretchX, shiftX, shiftY];
  return updateRowTools(
    content,
    rowId,
    { transform: { reflection: 'none', sliderNames } },
    sliders,
  );
}

function addTangent(
  content: PlaneContent,
  evaluatedRow: EvaluatedRow,
  context: AnalysisContext,
): PlaneContent {
  const { row, result } = evaluatedRow;
  const { viewport } = context;
  const point = findStartPoint(evaluatedRow, context);
  const name = findExplicitCurve(evaluatedRow)?.variableName ?? 'x';
  const step = getAxisStep(viewport, name);
  const center = name === 'x' ? viewport.centerX : viewport.centerY;
  const settings =
    result.kind === 'curve' && result.curve.kind === 'parametric'
      ? getPathSliderSettings(result.curve.range)
      : getAxisSliderSettings(roundToStep(point[name], step), center, step);
  const slider = createToolSlider(content, 'p', settings);
  const tangent = { sliderName: slider.name, preferredY: point.y };
  return updateRowTools(content, row.id, { tangent }, [slider]);
}

function addArea(
  content: PlaneContent,
  evaluatedRow: EvaluatedRow,
  context: AnalysisContext,
): PlaneContent {
  const name = findExplicitCurve(evaluatedRow)?.variableName ?? 'x';
  const unit = UNIT_STEP_COUNT * getAxisStep(context.viewport, name);
  const center = findStartPoint(evaluatedRow, context)[name];
  const formatBound = (position: number): string =>
    formatSource(createNumber(roundToStep(position, unit)));
  const bounds = { min: formatBound(center - unit), max: formatBound(center + unit) };
  return updateRowTools(content, evaluatedRow.row.id, { area: { bounds } });
}

/** Returns `content` itself when the row has the tool already, or no slider can be added. */
export function addCurveTool(
  content: PlaneContent,
  rowId: string,
  kind: CurveToolKind,
  viewport: Viewport,
): PlaneContent {
  const graph = evaluateGraph(content);
  const evaluatedRow = graph.rows.find(({ row }) => row.id === rowId);
  if (evaluatedRow === undefined || evaluatedRow.row[kind] !== undefined) return content;

  const context: AnalysisContext = { graph, viewport, quality: 'rest' };
  switch (kind) {
    case 'transform':
      return addTransform(content, rowId, viewport);
    case 'tangent':
      return addTangent(content, evaluatedRow, context);
    case 'area':
      return addArea(content, evaluatedRow, context);
  }
}
