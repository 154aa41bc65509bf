import { least } from 'd3-array';
import type { Figure } from '../evaluation/figure';
import { findPartValue, type ObjectPart } from '../evaluation/objectPart';
import { getPartName } from '../naming/objectNames';
import { hasValueType, LINEAR_TYPES, type ValueType } from '../values/geometryValue';
import type { Claim } from './checkClaim';
import { RELATION_ERRORS, type Relation } from './relationErrors';

const SEGMENT_TYPES = ['segment', 'vector'] as const;

interface ClaimPattern {
  readonly relation: Relation;
  readonly types: readonly ValueType[];
  readonly minCount: number;
  readonly maxCount: number;
}

const CLAIM_PATTERNS: readonly ClaimPattern[] = [
  { relation: 'collinear', types: ['point'], minCount: 3, maxCount: Infinity },
  { relation: 'concyclic', types: ['point'], minCount: 4, maxCount: Infinity },
  { relation: 'similarTriangles', types: ['point'], minCount: 6, maxCount: 6 },
  { relation: 'concurrent', types: LINEAR_TYPES, minCount: 3, maxCount: Infinity },
  { relation: 'parallel', types: LINEAR_TYPES, minCount: 2, maxCount: Infinity },
  { relation: 'perpendicular', types: LINEAR_TYPES, minCount: 2, maxCount: 2 },
  { relation: 'equalLength', types: SEGMENT_TYPES, minCount: 2, maxCount: Infinity },
  { relation: 'equalRatio', types: SEGMENT_TYPES, minCount: 4, maxCount: 4 },
  { relation: 'equalAngle', types: ['angle'], minCount: 2, maxCount: Infinity },
  { relation: 'similarTriangles', types: ['polygon'], minCount: 2, maxCount: 2 },
];

/** Applies to a point and a segment, or to three points, of which the best candidate goes first. */
function findMidpointClaim(figure: Figure, selection: readonly ObjectPart[]): Claim | undefined {
  const points = selection.flatMap((part) => {
    const value = findPartValue(figure, part);
    return value?.type === 'point' ? [{ ...value, part }] : [];
  });
  const segments = selection.filter((part) =>
    hasValueType(findPartValue(figure, part), SEGMENT_TYPES),
  );
  if (points.length + segments.length < selection.length) return undefined;
  if (points.length + 2 * segments.length !== 3) return undefined;

  const orderings = points.map((point) => [point, ...points.filter((other) => other !== point)]);
  const ordering = least(orderings, RELATION_ERRORS.midpoint) ?? points;
  return { relation: 'midpoint', operands: [...ordering.map(({ part }) => part), ...segments] };
}

/** Lists the relations that apply to `selection`. */
export function listClaims(figure: Figure, selection: readonly ObjectPart[]): Claim[] {
  const values = selection.map((part) => findPartValue(figure, part));
  if (values.some((value) => value?.type === 'polygon' && value.vertices.length > 3)) return [];

  const claims = CLAIM_PATTERNS.filter(
    ({ types, minCount, maxCount }) =>
      values.length >= minCount &&
      values.length <= maxCount &&
      values.every((value) => hasValueType(value, types)),
  ).map(({ relation }) => ({ relation, operands: selection }));
  const midpointClaim = findMidpointClaim(figure, selection);
  return midpointClaim ? [...claims, midpointClaim] : claims;
}

/** States the claim in the words of a textbook. */
export function describeClaim(figure: Figure, { relation, operands }: Claim): string {
  const names = operands.map((operand) => getPartName(figure, operand));
  const halves = [names.slice(0, names.length / 2), names.slice(names.length / 2)];
  switch (relation) {
    case 'collinear':
    case 'concyclic':
    case 'concurrent':
    case 'parallel':
    case 'perpendicular':
      return `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]} are ${relation}`;
    case 'midpoint':
      return `${names[0]} is the midpoint of ${names.slice(1).join('')}`;
    case 'equalLength':
    case 'equalAngle':
      return names.join(' = ');
    case 'equalRatio':
      return halves.map((half) => half.join(' : ')).join(' = ');
    case 'similarTriangles':
      return `Triangles ${halves.map((half) => half.join('')).join(' and ')} are similar`;
  }
}
