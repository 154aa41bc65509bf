import { cross } from 'd3-array';
import { cutSolid } from '../section/section';
import type { FigureGeometry, FigureObject } from './figure';
import type { KeyedCache } from '../keyedCache';
import type { SectionMeasurement } from './measurements';

/** Only this many pairs of a plane and a solid are cut, which bounds the work per frame. */
const MAX_SECTION_COUNT = 100;

export type SectionCache = KeyedCache<Extract<FigureGeometry, { kind: 'section' }> | undefined>;

interface BuiltSection {
  readonly object: FigureObject;
  readonly measurement: SectionMeasurement;
}

/** Cuts each solid of `objects` with each plane. A section has its plane's colour. */
export function buildSections(
  objects: readonly FigureObject[],
  cache: SectionCache,
): BuiltSection[] {
  const planes = objects.flatMap(({ id, geometry, style }) =>
    geometry.kind === 'plane' ? { planeId: id, plane: geometry.plane, style } : [],
  );
  const solids = objects.flatMap(({ id, geometry }) =>
    geometry.kind === 'solid' ? { solidId: id, solid: geometry.solid } : [],
  );

  const pairs = cross(planes, solids).slice(0, MAX_SECTION_COUNT);
  return pairs.flatMap(([{ planeId, plane, style }, { solidId, solid }]) => {
    const id = `${planeId}/${solidId}`;
    const geometry = cache.getValue(id, [plane, solid], () => {
      const section = cutSolid(solid, plane);
      return section && { kind: 'section', section, plane };
    });
    if (!geometry) return [];

    const { shapeName, area, perimeter } = geometry.section;
    return {
      object: { id, geometry, style },
      measurement: { planeId, solidId, shapeName, area, perimeter },
    };
  });
}
