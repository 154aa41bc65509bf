import { nice } from 'd3-array';
import { compileExpression } from '../../expression/compile';
import type { Parameter } from '../../expression/parameter';
import type { ParameterValues, Scope } from '../../expression/scope';
import type { Interval } from '../../math/interval';
import { clampNumber } from '../../math/scalar';
import { MAX_COORDINATE, validateAxisRange, type Plot3dSettings } from '../plot3dSettings';
import type { RowForm3d } from '../rows/classifyRow3d';
import { evaluatePlane } from '../rows/linearEquation';
import { compileTuple } from '../rows/rowGeometry';
import { buildSolid } from '../solids/buildSolid';
import { getIntervalLength, interpolateInterval, mergeIntervals } from '../space/box';
import type { FigureSubject } from './axisFrame';
import type { ClassifiedRow, Plot3dEvaluation } from './evaluation';
import { findHeightRange } from './heightRange';

const ROUNDING_STEP_COUNT = 12;
/** Keeps rounding error, as in 2.0000001, from extending a range by a whole step. */
const ROUNDING_TOLERANCE = 1e-3;

/** Extends `range` to round numbers. Returns undefined when no axis can have the result. */
export function roundAxisRange(range: Interval): Interval | undefined {
  const start = Math.max(range.min, -MAX_COORDINATE);
  const end = Math.min(range.max, MAX_COORDINATE);
  const tolerance = ROUNDING_TOLERANCE * (end - start);
  const [min, max] = nice(start + tolerance, end - tolerance, ROUNDING_STEP_COUNT);
  // Adding 0 turns −0, which JSON does not preserve, into 0.
  const rounded = { min: min + 0, max: max + 0 };
  return validateAxisRange(rounded) === undefined ? rounded : undefined;
}

function isShape(form: RowForm3d): boolean {
  if (form.kind === 'tuple') return form.variables.length === 2;
  return form.kind === 'implicit' || form.kind === 'inequality';
}

export function getFigureSubject({ rows, solids }: Plot3dEvaluation): FigureSubject {
  if (solids.length > 0 || rows.some(({ form }) => isShape(form))) return 'shapes';
  return rows.some(({ form }) => form.kind === 'explicit') ? 'graphs' : 'other';
}

/**
 * The values at which the automatic z range is fitted: each slider's nearest value to 1. A range
 * that followed the sliders would cancel their effect, and `z=a(x^2-y^2)` would never change shape.
 */
export function getReferenceValues(parameters: readonly Parameter[]): ParameterValues {
  return Object.fromEntries(
    parameters.map(({ name, min, max }) => [name, clampNumber(1, min, max)]),
  );
}

function getHalfWidth({ xRange, yRange }: Plot3dSettings): number {
  return Math.max(getIntervalLength(xRange), getIntervalLength(yRange)) / 2;
}

function findRowHeights(
  { row, form }: ClassifiedRow,
  settings: Plot3dSettings,
  scope: Scope,
): Interval | undefined {
  const { xRange, yRange } = settings;
  switch (form.kind) {
    case 'explicit': {
      const getHeight = compileExpression(form.height, ['x', 'y'], scope);
      return findHeightRange(
        ({ x, y }) => getHeight(interpolateInterval(xRange, x), interpolateInterval(yRange, y)),
        getHalfWidth(settings),
      );
    }
    case 'tuple': {
      const patch = compileTuple(form, row, scope);
      if (!patch.ok) return undefined;
      const { getPoint, uRange, vRange } = patch.value;
      return findHeightRange(
        ({ x, y }) => getPoint(interpolateInterval(uRange, x), interpolateInterval(vRange, y)).z,
        getHalfWidth(settings),
      );
    }
    case 'plane': {
      const height = evaluatePlane(form.field, scope)?.origin.z;
      return height === undefined ? undefined : { min: height, max: height };
    }
    default:
      return undefined;
  }
}

/** Fits graphs tightly. For other objects it is as tall as the x and y ranges are wide, or taller. */
export function findAutomaticZRange(
  evaluation: Plot3dEvaluation,
  settings: Plot3dSettings,
): Interval {
  const { rows, solids, functions, scope } = evaluation;
  const heights = [
    ...rows.flatMap((row) => findRowHeights(row, settings, scope) ?? []),
    ...solids.flatMap((solid) => {
      const geometry = buildSolid(solid, functions, scope);
      return geometry.ok ? geometry.value.box.z : [];
    }),
  ];
  const defaultRange = { min: -getHalfWidth(settings), max: getHalfWidth(settings) };
  if (heights.length === 0) return defaultRange;

  const objectRange = heights.reduce(mergeIntervals);
  const isGraph = getFigureSubject(evaluation) === 'graphs';
  const graphRange = isGraph ? roundAxisRange(objectRange) : undefined;
  return graphRange ?? roundAxisRange(mergeIntervals(defaultRange, objectRange)) ?? defaultRange;
}
