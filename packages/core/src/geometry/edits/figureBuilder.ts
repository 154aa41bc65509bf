import type { CreateId } from '../../common/id';
import { evaluateWithObjects } from '../evaluation/evaluateFigure';
import type { Figure } from '../evaluation/figure';
import type { Construction, GeometryObject, ObjectStyle } from '../model/geometryObject';
import { parseLabel } from '../naming/labels';
import { createDefaultLabel, createDefaultStyle } from './objectDefaults';

interface Appearance {
  /** Replaced by an automatic label if it is invalid or in use. */
  readonly label?: string;
  readonly style?: Partial<ObjectStyle>;
}

/** Adds objects one at a time, each of which can read the values of those before it. */
export interface FigureBuilder {
  readonly getFigure: () => Figure;
  /** Returns the object's id. An object with the same construction is shown, not duplicated. */
  readonly addObject: (construction: Construction, appearance?: Appearance) => string;
  /** Adds a hidden object, or reuses an object with the same construction as it is. */
  readonly addAuxiliaryObject: (construction: Construction) => string;
}

function hasConstruction(object: GeometryObject, construction: Construction): boolean {
  if (object.kind !== construction.kind) return false;
  if (object.kind === 'segment' || object.kind === 'midpoint') {
    return construction.parentIds.every((id) => object.parentIds.includes(id));
  }
  return JSON.stringify(object) === JSON.stringify({ ...object, ...construction });
}

export function createFigureBuilder(initialFigure: Figure, createId: CreateId): FigureBuilder {
  let figure = initialFigure;

  /** Free objects and those with typed inputs, such as two equal forces, may be repeated. */
  function findDuplicate(construction: Construction): GeometryObject | undefined {
    if (construction.parentIds.length === 0 || construction.formulas) return undefined;
    return figure.objects.find((object) => hasConstruction(object, construction));
  }

  function appendObject(construction: Construction, { label = '', style }: Appearance): string {
    const parsedLabel = parseLabel(figure, label);
    const object = {
      id: createId(),
      label: parsedLabel.ok ? parsedLabel.value : createDefaultLabel(figure, construction),
      ...construction,
      style: { ...createDefaultStyle(figure, construction), ...style },
    };
    figure = evaluateWithObjects(figure, [...figure.objects, object]);
    return object.id;
  }

  function addObject(construction: Construction, appearance: Appearance = {}): string {
    const duplicate = findDuplicate(construction);
    if (duplicate === undefined) return appendObject(construction, appearance);

    if (duplicate.style.isHidden || appearance.style) {
      const style = { ...duplicate.style, isHidden: false, ...appearance.style };
      figure = evaluateWithObjects(
        figure,
        figure.objects.map((object) => (object === duplicate ? { ...object, style } : object)),
      );
    }
    return duplicate.id;
  }

  return {
    getFigure: () => figure,
    addObject,
    addAuxiliaryObject: (construction) =>
      findDuplicate(construction)?.id ?? appendObject(construction, { style: { isHidden: true } }),
  };
}
