import type { AngleUnit } from './angleUnit';

export type ParameterValues = Readonly<Record<string, number>>;

/** Everything besides its positional variables that the value of a tree depends on. */
export interface Scope {
  readonly values: ParameterValues;
  readonly angleUnit: AngleUnit;
}

export const EMPTY_SCOPE: Scope = { values: {}, angleUnit: 'radians' };
