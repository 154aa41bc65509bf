import { toSubscriptDigits } from '../../common/subscript';
import type { Solid, SolidKind } from './solid';
import type { SolidGeometry } from './solidGeometry';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWX';
const APEX_LETTER = 'V';
const POLYHEDRON_KINDS: readonly SolidKind[] = ['cuboid', 'prism', 'pyramid'];

/** Empty for the first polyhedron of `solids`, then ₂, ₃ and so on, so that labels are unique. */
export function getVertexSuffix(solids: readonly Solid[], solid: Solid): string {
  const index = solids.filter(({ kind }) => POLYHEDRON_KINDS.includes(kind)).indexOf(solid);
  return index > 0 ? toSubscriptDigits(String(index + 1)) : '';
}

export function listVertexLabels(
  kind: SolidKind,
  geometry: SolidGeometry,
  suffix: string,
): string[] {
  if (geometry.kind !== 'polyhedron') return [];

  const letters = LETTERS.slice(0, geometry.vertices.length).split('');
  if (kind === 'pyramid') letters[letters.length - 1] = APEX_LETTER;
  return letters.map((letter) => letter + suffix);
}
