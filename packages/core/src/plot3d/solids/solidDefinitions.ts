import type { Solid, SolidFieldName, SolidKind } from './solid';

const DIMENSION_LABELS: Readonly<Partial<Record<SolidFieldName, string>>> = {
  length: 'Length',
  width: 'Width',
  height: 'Height',
  radius: 'Radius',
  sideCount: 'Sides',
  sideLength: 'Side length',
  curve: 'Curve',
  rangeStart: 'From',
  rangeEnd: 'To',
  sweepDegrees: 'Sweep (°)',
};

interface SolidDefinition {
  readonly name: string;
  /** The point that the fields x, y and z position. A solid of revolution has none. */
  readonly positionLabel?: string;
  readonly dimensionNames: readonly SolidFieldName[];
  readonly defaultFormulas: Solid['formulas'];
}

const AT_ORIGIN = { x: '0', y: '0', z: '0' };

export const SOLID_DEFINITIONS: Readonly<Record<SolidKind, SolidDefinition>> = {
  cuboid: {
    name: 'Cuboid',
    positionLabel: 'Corner',
    dimensionNames: ['length', 'width', 'height'],
    defaultFormulas: { ...AT_ORIGIN, length: '3', width: '3', height: '3' },
  },
  prism: {
    name: 'Prism',
    positionLabel: 'Base',
    dimensionNames: ['sideCount', 'sideLength', 'height'],
    defaultFormulas: { ...AT_ORIGIN, sideCount: '3', sideLength: '4', height: '3' },
  },
  pyramid: {
    name: 'Pyramid',
    positionLabel: 'Base',
    dimensionNames: ['sideCount', 'sideLength', 'height'],
    defaultFormulas: { ...AT_ORIGIN, sideCount: '4', sideLength: '4', height: '3' },
  },
  cylinder: {
    name: 'Cylinder',
    positionLabel: 'Base',
    dimensionNames: ['radius', 'height'],
    defaultFormulas: { ...AT_ORIGIN, radius: '2', height: '3' },
  },
  cone: {
    name: 'Cone',
    positionLabel: 'Base',
    dimensionNames: ['radius', 'height'],
    defaultFormulas: { ...AT_ORIGIN, radius: '2', height: '3' },
  },
  sphere: {
    name: 'Sphere',
    positionLabel: 'Centre',
    dimensionNames: ['radius'],
    defaultFormulas: { ...AT_ORIGIN, radius: '2' },
  },
  revolution: {
    name: 'Revolution',
    dimensionNames: ['rangeStart', 'rangeEnd', 'sweepDegrees'],
    defaultFormulas: { curve: 'y=sqrt(x)', rangeStart: '0', rangeEnd: '3', sweepDegrees: '360' },
  },
};

export function getSolidFieldLabel(kind: SolidKind, fieldName: SolidFieldName): string {
  return DIMENSION_LABELS[fieldName] ?? `${SOLID_DEFINITIONS[kind].positionLabel} ${fieldName}`;
}

export function listSolidFieldNames(kind: SolidKind): SolidFieldName[] {
  return Object.keys(SOLID_DEFINITIONS[kind].defaultFormulas) as SolidFieldName[];
}

/** "Cuboid", or "Cuboid 2" for the second of its kind in `solids`. */
export function getSolidName(solids: readonly Solid[], solid: Solid): string {
  const { name } = SOLID_DEFINITIONS[solid.kind];
  const index = solids.filter(({ kind }) => kind === solid.kind).indexOf(solid);
  return index > 0 ? `${name} ${index + 1}` : name;
}
