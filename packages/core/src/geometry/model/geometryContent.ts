import * as z from 'zod';
import type { Parameter } from '../../expression/parameter';
import type { GeometryObject } from './geometryObject';

export const MAX_DECIMAL_COUNT = 5;
export const MAX_FORCE_UNIT_LENGTH = 8;

export const geometrySettingsSchema = z.strictObject({
  /** Angles show one decimal fewer. */
  decimalCount: z.int().min(0).max(MAX_DECIMAL_COUNT),
  isSnappingEnabled: z.boolean(),
  forceUnit: z.string().max(MAX_FORCE_UNIT_LENGTH),
  /** Force units per world unit. It is shared by all forces, so that their arrows add up. */
  forceScale: z.number().positive(),
});

export type GeometrySettings = Readonly<z.infer<typeof geometrySettingsSchema>>;

export const DEFAULT_GEOMETRY_SETTINGS: GeometrySettings = {
  decimalCount: 2,
  isSnappingEnabled: true,
  forceUnit: 'N',
  forceScale: 10,
};

/** The part of a plane document that geometry reads and edits. */
export interface GeometryContent {
  readonly parameters: readonly Parameter[];
  readonly objects: readonly GeometryObject[];
  readonly settings: { readonly geometry: GeometrySettings };
}
