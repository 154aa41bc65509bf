import { greatest } from 'd3-array';
import { findValueType, type Figure } from '../evaluation/figure';
import { listLabeledRows, type LabeledId } from '../evaluation/rowValues';
import { CALLED_MEASURES, type FormulaReference, type Measure } from '../model/geometryFormula';
import type { GeometryObject } from '../model/geometryObject';
import { getObjectName } from '../naming/objectNames';
import type { ValueType } from '../values/geometryValue';

const SIZED_TYPES: readonly (ValueType | undefined)[] = ['segment', 'vector', 'angle', 'number'];
const CALL_PATTERN = /^([a-z]+)\s*\(([^()]+)\)/i;

/** Reads consecutive point labels from the start of `text`, taking the longest label each time. */
function readPoints(figure: Figure, text: string): LabeledId[] {
  const point = greatest(
    [...figure.objects, ...listLabeledRows(figure.graph)].filter(
      ({ id, label }) => text.startsWith(label) && findValueType(figure, id) === 'point',
    ),
    ({ label }) => label.length,
  );
  return point ? [point, ...readPoints(figure, text.slice(point.label.length))] : [];
}

function joinLabels(objects: readonly LabeledId[]): string {
  return objects.map(({ label }) => label).join('');
}

function createReference(
  name: string,
  measure: Measure,
  objects: readonly LabeledId[],
): FormulaReference {
  return { name, measure, objectIds: objects.map(({ id }) => id) };
}

function readCall(figure: Figure, text: string): FormulaReference | undefined {
  const [name = '', callName, argumentText = ''] = CALL_PATTERN.exec(text) ?? [];
  const measure = CALLED_MEASURES.find((candidate) => candidate === callName?.toLowerCase());
  if (measure === undefined) return undefined;

  const argument = argumentText.replace(/[\s,]/g, '');
  const object = figure.objects.find(({ label }) => label === argument);
  const objects = object ? [object] : readPoints(figure, argument);
  return createReference(name, measure, joinLabels(objects) === argument ? objects : []);
}

/** Reads `AB` or `∠ABC`. */
function readPointSequence(figure: Figure, text: string): FormulaReference | undefined {
  const prefix = text.startsWith('∠') ? '∠' : '';
  const pointCount = prefix === '' ? 2 : 3;
  const points = readPoints(figure, text.slice(prefix.length)).slice(0, pointCount);
  if (points.length < pointCount) return undefined;
  return createReference(prefix + joinLabels(points), prefix === '' ? 'distance' : 'angle', points);
}

/** A drawn angle may be reflex, so its name `∠ABC` refers to it and not to its three points. */
function listSizeReferences(figure: Figure, object: GeometryObject): FormulaReference[] {
  const valueType = findValueType(figure, object.id);
  if (!SIZED_TYPES.includes(valueType)) return [];

  const names = [
    object.label,
    ...(valueType === 'angle' ? [getObjectName(figure, object.id)] : []),
  ];
  return names.map((name) => createReference(name, 'size', [object]));
}

/**
 * Lists every measurement whose name occurs in `source`. Names may overlap: the parser then takes
 * the longest. Of two references with the same name, the first applies. A call whose argument
 * names nothing has no `objectIds`.
 */
export function findReferences(figure: Figure, source: string): FormulaReference[] {
  const sizeReferences = figure.objects
    .flatMap((object) => listSizeReferences(figure, object))
    .filter(({ name }) => source.includes(name));
  const otherReferences = source.split('').flatMap((_, offset) => {
    const text = source.slice(offset);
    return readCall(figure, text) ?? readPointSequence(figure, text) ?? [];
  });
  return [...sizeReferences, ...otherReferences];
}
