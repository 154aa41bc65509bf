import { range } from 'd3-array';
import { getPointBounds } from '../../math/bounds';
import { clampNumber, getModulo } from '../../math/scalar';
import type { Point } from '../../math/vector';
import { collectAncestorIds } from '../evaluation/dependencies';
import { withObjects } from '../evaluation/evaluateFigure';
import { findTypedValue, type Figure } from '../evaluation/figure';
import { findPartValue, type ObjectPart } from '../evaluation/objectPart';
import type { GeometryObject } from '../model/geometryObject';
import { getPolarPoint } from '../values/angles';
import { PATH_TYPES, type GeometryValue } from '../values/geometryValue';
import { getLinePoint } from '../values/lines';
import { getParameterRange } from '../values/paths';
import { RELATION_ERRORS, type Relation } from './relationErrors';

export interface Claim {
  readonly relation: Relation;
  /** Their points, in order, are the arguments of the relation. */
  readonly operands: readonly ObjectPart[];
}

/**
 * `nearby` holds after every small drag, but fails in some other arrangement, as when an angle
 * becomes its supplement.
 */
export type ClaimStatus = 'always' | 'nearby' | 'onlyHere' | 'false' | 'undefined';

export const TRIAL_COUNT = 40;

const ERROR_TOLERANCE = 1e-7;
/** A distant trial can be nearly degenerate, which magnifies rounding error. */
const DISTANT_ERROR_TOLERANCE = 1e-4;

// The largest displacements, as fractions of the size of the figure or of a path's range.
const NEARBY_AMPLITUDE = 0.002;
const DISTANT_AMPLITUDE = 0.5;

function listOperandPoints(value: GeometryValue): readonly Point[] {
  switch (value.type) {
    case 'point':
      return [value];
    case 'line':
    case 'ray':
    case 'segment':
    case 'vector':
      return [value.origin, getLinePoint(value, 1)];
    case 'polygon':
      return value.vertices;
    case 'angle':
      // Half angles are equal modulo 180° only if the angles are equal, reflex ones included.
      return [0, value.sweep / 2].flatMap((offset) => [
        value.vertex,
        getPolarPoint(value.vertex, 1, value.startAngle + offset),
      ]);
    default:
      return [];
  }
}

/** Returns NaN where an operand is undefined or degenerate. */
function getClaimError(figure: Figure, { relation, operands }: Claim): number {
  const values = operands.map((operand) => findPartValue(figure, operand));
  if (!values.every((value) => value !== undefined)) return NaN;
  return RELATION_ERRORS[relation](values.flatMap(listOperandPoints));
}

/** Hashes `seed` to a number in [-1, 1), so that a check is repeatable. */
function getNoise(seed: number): number {
  return 2 * getModulo(Math.sin(seed + 1) * 1e5, 1) - 1;
}

function getFigureSize({ values }: Figure): number {
  const bounds = getPointBounds(values.filter((value) => value?.type === 'point'));
  return bounds ? Math.hypot(bounds.xMax - bounds.xMin, bounds.yMax - bounds.yMin) : 0;
}

/** Moves every point that can be dragged. */
function perturbObjects(figure: Figure, amplitude: number, trial: number): GeometryObject[] {
  const maxOffset = amplitude * getFigureSize(figure);
  return figure.objects.map((object, index) => {
    const seed = 2 * (index * TRIAL_COUNT + trial);
    if (object.kind === 'point') {
      const x = object.position.x + maxOffset * getNoise(seed);
      const y = object.position.y + maxOffset * getNoise(seed + 1);
      return { ...object, position: { x, y } };
    }

    const path = findTypedValue(figure, object.parentIds[0], PATH_TYPES);
    if (object.kind !== 'pointOnPath' || path === undefined) return object;

    const { min, max, isClosed } = getParameterRange(path);
    const span = Number.isFinite(max - min) ? max - min : 4 * (1 + Math.abs(object.pathParameter));
    const parameter = object.pathParameter + amplitude * span * getNoise(seed);
    return { ...object, pathParameter: isClosed ? parameter : clampNumber(parameter, min, max) };
  });
}

/** A numerical check, not a proof. Trials in which the claim is undefined are ignored. */
export function checkClaim(figure: Figure, claim: Claim): ClaimStatus {
  const error = getClaimError(figure, claim);
  if (Number.isNaN(error)) return 'undefined';
  if (error > ERROR_TOLERANCE) return 'false';

  const ancestorIds = collectAncestorIds(
    figure.objects,
    claim.operands.map(({ id }) => id),
  );
  const relevantFigure = withObjects(
    figure,
    figure.objects.filter(({ id }) => ancestorIds.has(id)),
  );
  const hasCounterexample = (amplitude: number, tolerance: number): boolean =>
    range(TRIAL_COUNT).some((trial) => {
      const objects = perturbObjects(relevantFigure, amplitude, trial);
      return getClaimError(withObjects(relevantFigure, objects), claim) > tolerance;
    });

  if (hasCounterexample(NEARBY_AMPLITUDE, ERROR_TOLERANCE)) return 'onlyHere';
  return hasCounterexample(DISTANT_AMPLITUDE, DISTANT_ERROR_TOLERANCE) ? 'nearby' : 'always';
}
