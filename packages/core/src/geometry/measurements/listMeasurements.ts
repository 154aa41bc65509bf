import { UNDEFINED_TEXT } from '../../math/formatNumber';
import { findValue, findValueType, type Figure } from '../evaluation/figure';
import { formatFormula, formatReference } from '../formulas/formatFormula';
import type { Measure } from '../model/geometryFormula';
import type { GeometryObject } from '../model/geometryObject';
import { findLabel, getDisplayName, listSidePointIds } from '../naming/objectNames';
import type { LinearValue, PolygonValue, ValueType } from '../values/geometryValue';
import { listInteriorAngles, listSides } from '../values/polygons';
import { findTriangleAngles, sumAngles } from './angleSums';
import { isInEquilibrium } from './equilibrium';
import { formatCoordinates, formatMeasure, formatValue, getUnitSuffix } from './formatMeasure';
import { measureValue } from './measureValue';

export interface Measurement {
  /** What is measured, where the name alone is ambiguous: "Area". */
  readonly caption?: string;
  readonly name: string;
  readonly valueText: string;
  readonly detailText?: string;
  /** How a formula refers to this measurement. */
  readonly formulaText?: string;
}

const CAPTIONED_MEASURES: Partial<Record<ValueType, readonly (readonly [Measure, string])[]>> = {
  line: [['slope', 'Slope']],
  ray: [['slope', 'Slope']],
  circle: [
    ['radius', 'Radius'],
    ['perimeter', 'Circumference'],
    ['area', 'Area'],
  ],
  arc: [
    ['radius', 'Radius'],
    ['perimeter', 'Arc length'],
    ['area', 'Sector area'],
  ],
  polygon: [
    ['perimeter', 'Perimeter'],
    ['area', 'Area'],
  ],
};

/** In the panel's order: calculations and angles, which the user adds to be read, come first. */
const MEASURED_TYPES: readonly ValueType[] = [
  'number',
  'angle',
  'vector',
  'polygon',
  'segment',
  'circle',
  'arc',
  'point',
  'line',
  'ray',
];

function getMeasurementName(figure: Figure, object: GeometryObject): string {
  const formula = object.kind === 'calculation' ? object.formulas?.[0] : undefined;
  if (formula) return formatFormula(figure, formula);

  const name = getDisplayName(figure, object.id);
  if (object.kind !== 'resultant') return name;
  return `${name} = ${object.parentIds.map((id) => getDisplayName(figure, id)).join(' + ')}`;
}

function describeVector(
  figure: Figure,
  object: GeometryObject,
  vector: LinearValue,
): Pick<Measurement, 'valueText' | 'detailText'> {
  const { settings } = figure;
  const measures = measureValue(vector, settings);
  const quantity = vector.isForce ? 'force' : 'length';
  const magnitude = formatMeasure(measures.size, quantity, settings);
  if (measures.direction === undefined || isInEquilibrium(figure, object)) {
    return { valueText: magnitude };
  }
  return {
    valueText: `${magnitude} at ${formatMeasure(measures.direction, 'angle', settings)}`,
    detailText: formatCoordinates(measures, settings) + getUnitSuffix(quantity, settings),
  };
}

function listSideLengths(
  figure: Figure,
  object: GeometryObject,
  polygon: PolygonValue,
): Measurement[] {
  const lengths = listSides(polygon).map((side) => formatValue(side, figure.settings) ?? '');
  if (object.kind !== 'polygon') {
    const name = getDisplayName(figure, object.id);
    return lengths.slice(0, 1).map((valueText) => ({ caption: 'Side', name, valueText }));
  }

  return lengths.map((valueText, sideIndex) => {
    const objectIds = listSidePointIds(object, sideIndex);
    const hasLabels = objectIds.every((id) => findLabel(figure, id));
    return {
      name: objectIds.map((id) => getDisplayName(figure, id)).join(''),
      valueText,
      formulaText: hasLabels
        ? formatReference(figure, { measure: 'distance', objectIds })
        : undefined,
    };
  });
}

/** The objects that have measurements, in the order of the panel. */
export function listMeasuredObjects(figure: Figure): GeometryObject[] {
  const visibleObjects = figure.objects.filter((object) => !object.style.isHidden);
  const valueTypes = visibleObjects.map((object) => findValueType(figure, object.id));
  return MEASURED_TYPES.flatMap((type) =>
    visibleObjects.filter((_, index) => valueTypes[index] === type),
  );
}

export function listMeasurements(figure: Figure, object: GeometryObject): Measurement[] {
  const { settings } = figure;
  const name = getMeasurementName(figure, object);
  const value = findValue(figure, object.id);
  if (value === undefined) return [{ name, valueText: UNDEFINED_TEXT }];

  const getFormulaText = (measure: Measure): string =>
    formatReference(figure, { measure, objectIds: [object.id] });
  const createAngleSum = (shapeName: string, degrees: number): Measurement => ({
    caption: 'Angle sum',
    name: shapeName,
    valueText: formatMeasure(degrees, 'angle', settings),
  });
  const measures = measureValue(value, settings);
  const valueText = formatValue(value, settings) ?? '';
  const size = { name, valueText, formulaText: getFormulaText('size') };
  const captioned = (CAPTIONED_MEASURES[value.type] ?? []).map(([measure, caption]) => ({
    caption,
    name,
    valueText: formatMeasure(measures[measure], 'number', settings),
    formulaText: getFormulaText(measure),
  }));

  switch (value.type) {
    case 'point':
      return [{ name, valueText }];
    case 'number':
      return [size];
    case 'segment':
      return [
        { ...size, detailText: `slope ${formatMeasure(measures.slope, 'number', settings)}` },
      ];
    case 'vector':
      return [{ ...size, ...describeVector(figure, object, value) }];
    case 'angle': {
      const triangle = findTriangleAngles(figure, object);
      return triangle ? [size, createAngleSum(triangle.name, sumAngles(triangle.angles))] : [size];
    }
    case 'polygon':
      return [
        createAngleSum(name, sumAngles(listInteriorAngles(value))),
        ...listSideLengths(figure, object, value),
        ...captioned,
      ];
    default:
      return captioned;
  }
}
