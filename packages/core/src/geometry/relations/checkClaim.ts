import { range } from 'd3-array';
import type { Point } from '../../math/vector';
import { collectAncestorIds } from '../evaluation/dependencies';
import { evaluateWithObjects } from '../evaluation/evaluateFigure';
import { type Figure } from '../evaluation/figure';
import { findPartValue, type ObjectPart } from '../evaluation/objectPart';
import { getPolarPoint } from '../values/angles';
import { type GeometryValue } from '../values/geometryValue';
import { getLinePoint } from '../values/lines';
import { perturbObjects } from './perturbObjects';
import { RELATION_ERRORS, type Relation } from './relationErrors';

export interface Claim {
  readonly relation: Relation;
  /** Their points, in order, are the arguments of the relation. */
  readonly operands: readonly ObjectPart[];
}

/**
 * `inThisArrangement` is a theorem that depends on the order of the points: it holds in a drag
 * until, for example, a vertex crosses a chord and its angle becomes the supplement.
 */
export type ClaimStatus = 'always' | 'inThisArrangement' | 'onlyHere' | 'false' | 'undefined';

const TRIAL_COUNT = 40;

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

/** A numerical check, not a proof. Trials in which the claim is undefined are ignored. */
export function checkClaim(figure: Figure, claim: Claim): ClaimStatus {
  const error = getClaimError(figure, claim);
  if (Number.isNaN(error)) return 'undefined';
  if (error > ERROR_TOLERANCE) return 'false';

  const ancestorIds = collectAncestorIds(
    figure.objects,
    claim.operands.map(({ id }) => id),
  );
  const relevantFigure = evaluateWithObjects(
    figure,
    figure.objects.filter(({ id }) => ancestorIds.has(id)),
  );
  const hasCounterexample = (amplitude: number, tolerance: number): boolean =>
    range(TRIAL_COUNT).some((trialIndex) => {
      const objects = perturbObjects(relevantFigure, amplitude, trialIndex);
      return getClaimError(evaluateWithObjects(relevantFigure, objects), claim) > tolerance;
    });

  if (hasCounterexample(NEARBY_AMPLITUDE, ERROR_TOLERANCE)) return 'onlyHere';
  return hasCounterexample(DISTANT_AMPLITUDE, DISTANT_ERROR_TOLERANCE)
    ? 'inThisArrangement'
    : 'always';
}
