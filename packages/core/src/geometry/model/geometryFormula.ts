import * as z from 'zod';
import { idSchema } from '../../common/id';

export const MAX_FORMULA_LENGTH = 200;

/** Measures that are written as calls, such as `area(ABC)`. */
export const CALLED_MEASURES = [
  'angle',
  'area',
  'perimeter',
  'radius',
  'slope',
  'direction',
  'x',
  'y',
] as const;

const measureSchema = z.enum(['size', 'distance', ...CALLED_MEASURES]);

const formulaReferenceSchema = z.strictObject({
  /** The spelling in `source`. Renaming an object does not change it. */
  name: z.string().min(1).max(MAX_FORMULA_LENGTH),
  measure: measureSchema,
  objectIds: z.array(idSchema).min(1).max(MAX_FORMULA_LENGTH).readonly(),
});

/** A numeric input: an expression over sliders, functions and measurements of earlier objects. */
export const geometryFormulaSchema = z.strictObject({
  source: z.string().min(1).max(MAX_FORMULA_LENGTH),
  references: z.array(formulaReferenceSchema).max(MAX_FORMULA_LENGTH).readonly(),
  /** The document's functions that it calls, so that `f(2)` never becomes a product. */
  functionNames: z
    .array(z.string().min(1).max(MAX_FORMULA_LENGTH))
    .max(MAX_FORMULA_LENGTH)
    .readonly()
    .optional(),
});

export type Measure = z.infer<typeof measureSchema>;
export type FormulaReference = Readonly<z.infer<typeof formulaReferenceSchema>>;
export type GeometryFormula = Readonly<z.infer<typeof geometryFormulaSchema>>;

/** `source` is a plain number. */
export function createConstantFormula(source: string): GeometryFormula {
  return { source, references: [] };
}
