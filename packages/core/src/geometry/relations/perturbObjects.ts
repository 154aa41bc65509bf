import { getPointBounds } from '../../math/bounds';
import { getModulo, toDegrees } from '../../math/scalar';
import { addVectors, scaleVector } from '../../math/vector';
import { findTypedValue, type Figure } from '../evaluation/figure';
import { measureValue } from '../measurements/measureValue';
import { createConstantFormula } from '../model/geometryFormula';
import type { GeometryObject } from '../model/geometryObject';
import { hasTipHandle } from '../tools/forceTip';
import { PATH_TYPES, type ParameterRange } from '../values/geometryValue';
import { getParameterRange } from '../values/paths';

/** An infinite range counts as this many times the distance of the parameter from 0, plus 1. */
const INFINITE_SPAN_FACTOR = 4;

/** Hashes `seed` to a number in [-1, 1), so that a check is repeatable. */
function getPseudorandomOffset(seed: number): number {
  return 2 * getModulo(Math.sin(seed + 1) * 1e5, 1) - 1;
}

function getFigureSize({ values }: Figure): number {
  const bounds = getPointBounds(values.filter((value) => value?.type === 'point'));
  const diagonal = bounds && Math.hypot(bounds.xMax - bounds.xMin, bounds.yMax - bounds.yMin);
  return diagonal || 1;
}

/** Reflects at the ends of `range`: clamping would make the point coincide with that end. */
function shiftParameter(parameter: number, range: ParameterRange, fraction: number): number {
  const { min, max, isClosed } = range;
  const span = Number.isFinite(max) ? max - min : INFINITE_SPAN_FACTOR * (1 + Math.abs(parameter));
  const shifted = parameter + fraction * span;
  if (isClosed) return shifted;
  if (shifted < min) return 2 * min - shifted;
  return shifted > max ? 2 * max - shifted : shifted;
}

/**
 * Moves everything that the Drag tool can move. `amplitude` is the largest displacement, as a
 * fraction of the size of the figure or of a path's range.
 */
export function perturbObjects(
  figure: Figure,
  amplitude: number,
  trialIndex: number,
): GeometryObject[] {
  const figureSize = getFigureSize(figure);
  return figure.objects.map((object, index) => {
    const seed = 2 * (trialIndex * figure.objects.length + index);
    const noise = {
      x: amplitude * getPseudorandomOffset(seed),
      y: amplitude * getPseudorandomOffset(seed + 1),
    };

    if (object.kind === 'point') {
      return { ...object, position: addVectors(object.position, scaleVector(noise, figureSize)) };
    }
    if (hasTipHandle(object)) {
      const { size = 0, direction = 0 } = measureValue(figure.values[index], figure.settings);
      const inputs = [size * (1 + noise.x), direction + toDegrees(Math.PI * noise.y)];
      return { ...object, formulas: inputs.map(String).map(createConstantFormula) };
    }
    const path = findTypedValue(figure, object.parentIds[0], PATH_TYPES);
    if (object.kind !== 'pointOnPath' || path === undefined) return object;
    const pathParameter = shiftParameter(object.pathParameter, getParameterRange(path), noise.x);
    return { ...object, pathParameter };
  });
}
