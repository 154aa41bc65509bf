import { clampNumber } from '../math/scalar';
import {
  createParameter,
  MAX_PARAMETER_COUNT,
  validateParameterRange,
  type Parameter,
} from './parameter';

export interface ParameterContent {
  readonly parameters: readonly Parameter[];
}

export type ParameterChanges = Partial<Omit<Parameter, 'name' | 'isAutomatic'>>;

export function findParameter(content: ParameterContent, name: string): Parameter | undefined {
  return content.parameters.find((parameter) => parameter.name === name);
}

/** Adds a slider with the default settings for each of `names` that has none. */
export function addParameters<Content extends ParameterContent>(
  content: Content,
  names: readonly string[],
): Content {
  const addedParameters = Array.from(new Set(names))
    .filter((name) => findParameter(content, name) === undefined)
    .slice(0, MAX_PARAMETER_COUNT - content.parameters.length)
    .map((name) => createParameter(name, { isAutomatic: true }));
  if (addedParameters.length === 0) return content;
  return { ...content, parameters: [...content.parameters, ...addedParameters] };
}

/** Clamps the value to the new range. Changes that make the range invalid are ignored. */
export function updateParameter<Content extends ParameterContent>(
  content: Content,
  name: string,
  changes: ParameterChanges,
): Content {
  const current = findParameter(content, name);
  if (current === undefined) return content;

  const { value, min, max, step, playback } = { ...current, ...changes };
  if (Number.isNaN(value) || validateParameterRange({ min, max, step }) !== undefined) {
    return content;
  }

  const updated = { name, value: clampNumber(value, min, max), min, max, step, playback };
  const parameters = content.parameters.map((parameter) =>
    parameter === current ? updated : parameter,
  );
  return { ...content, parameters };
}

/** Widens the slider's range if `value` is outside it. */
export function setParameterValue<Content extends ParameterContent>(
  content: Content,
  name: string,
  value: number,
): Content {
  const current = findParameter(content, name);
  if (current === undefined || (current.value === value && !current.isAutomatic)) return content;

  const range = { min: Math.min(current.min, value), max: Math.max(current.max, value) };
  return updateParameter(content, name, { ...range, value });
}

export function deleteParameter<Content extends ParameterContent>(
  content: Content,
  name: string,
): Content {
  return {
    ...content,
    parameters: content.parameters.filter((parameter) => parameter.name !== name),
  };
}
