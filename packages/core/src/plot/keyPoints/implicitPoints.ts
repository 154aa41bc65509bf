import { compileExpression, type CompiledFunction } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import type { Polyline } from '../../math/clipping';
import { findRoots } from '../../math/roots';
import { clampNumber } from '../../math/scalar';
import {
  getCrossProduct,
  getDistance,
  interpolatePoints,
  type Point,
  type Vector,
} from '../../math/vector';
import { toWorldPoint, type Viewport } from '../../math/viewport';
import { COORDINATE_NAMES } from '../curveDefinition';
import { getEvaluationCost } from '../evaluationCost';
import { compileDerivative } from '../expressionRoots';

export interface ImplicitForm {
  readonly evaluate: CompiledFunction;
  readonly getGradient: (point: Point) => Vector;
  /** The result of `getEvaluationCost`. */
  readonly evaluationCost: number;
}

const MAX_PROJECTION_STEP_COUNT = 40;
const CONVERGED_STEP_PX = 1e-7;
const AXIS_TOLERANCE_PX = 1e-4;
const SAMPLE_SPACING_PX = 4;
const MIN_INTERVAL_COUNT = 32;
/** The budget for one search: the two forms' `evaluationCost` times the number of Newton steps. */
const MAX_SEARCH_COST = 1_500_000;
const UNDEFINED_POINT: Point = { x: NaN, y: NaN };

export function compileImplicitForm(tree: ExpressionNode): ImplicitForm {
  const getSlopeX = compileDerivative(tree, 'x', COORDINATE_NAMES);
  const getSlopeY = compileDerivative(tree, 'y', COORDINATE_NAMES);
  return {
    evaluate: compileExpression(tree, COORDINATE_NAMES),
    getGradient: ({ x, y }) => ({ x: getSlopeX(x, y), y: getSlopeY(x, y) }),
    evaluationCost: getEvaluationCost(tree),
  };
}

/** Moves `worldPoint` onto the curve by Newton's method. The result is NaN if that fails. */
export function projectOntoCurve(
  { evaluate, getGradient }: ImplicitForm,
  worldPoint: Point,
  { scaleX, scaleY }: Viewport,
): Point {
  let point = worldPoint;
  for (let count = 0; count < MAX_PROJECTION_STEP_COUNT; count++) {
    const value = evaluate(point.x, point.y);
    if (value === 0) return point;
    if (Number.isNaN(value)) break;

    // The step is perpendicular on screen, because the axes may have very different scales.
    const gradient = getGradient(point);
    const slopeX = gradient.x / scaleX;
    const slopeY = gradient.y / scaleY;
    const slope = Math.hypot(slopeX, slopeY);
    const stepPx = value / slope;
    point = {
      x: point.x - (stepPx * slopeX) / slope / scaleX,
      y: point.y - (stepPx * slopeY) / slope / scaleY,
    };
    if (Math.abs(stepPx) < CONVERGED_STEP_PX) return point;
  }
  return UNDEFINED_POINT;
}

function subdividePolyline(screenPolyline: Polyline): Polyline {
  return screenPolyline.flatMap((start, index) => {
    const end = screenPolyline[index + 1] ?? start;
    const length = Math.max(1, Math.ceil(getDistance(start, end) / SAMPLE_SPACING_PX));
    return Array.from({ length }, (_, part) => interpolatePoints(start, end, part / length));
  });
}

function snapToAxes({ x, y }: Point, { scaleX, scaleY }: Viewport): Point {
  return {
    x: Math.abs(x * scaleX) < AXIS_TOLERANCE_PX ? 0 : x,
    y: Math.abs(y * scaleY) < AXIS_TOLERANCE_PX ? 0 : y,
  };
}

/**
 * Returns the world points at which `other` is 0 along the plot of the implicit curve `form`.
 * Returns none when the search exceeds `MAX_SEARCH_COST`.
 */
export function findZerosAlongPlot(
  form: ImplicitForm,
  screenPolylines: readonly Polyline[],
  other: ImplicitForm,
  viewport: Viewport,
): Point[] {
  let remainingStepCount = MAX_SEARCH_COST / (form.evaluationCost + other.evaluationCost);
  const limitedForm: ImplicitForm = {
    ...form,
    evaluate: (x, y) => (remainingStepCount-- > 0 ? form.evaluate(x, y) : NaN),
  };
  const zeros = screenPolylines.map(subdividePolyline).flatMap((vertices) => {
    const segmentCount = vertices.length - 1;
    function getPoint(t: number): Point {
      const index = clampNumber(Math.floor(t), 0, segmentCount - 1);
      const start = vertices[index];
      const end = vertices[index + 1];
      if (!start || !end) return UNDEFINED_POINT;
      const screenPoint = interpolatePoints(start, end, t - index);
      return projectOntoCurve(limitedForm, toWorldPoint(viewport, screenPoint), viewport);
    }

    return findRoots({
      evaluate: (t) => {
        const { x, y } = getPoint(t);
        return other.evaluate(x, y);
      },
      evaluateDerivative: (t) => {
        const point = getPoint(t);
        return getCrossProduct(form.getGradient(point), other.getGradient(point));
      },
      range: { min: 0, max: segmentCount },
      intervalCount: Math.max(segmentCount, MIN_INTERVAL_COUNT),
    }).map((t) => snapToAxes(getPoint(t), viewport));
  });
  return remainingStepCount > 0 ? zeros : [];
}
