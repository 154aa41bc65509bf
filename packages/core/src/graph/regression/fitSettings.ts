import * as z from 'zod';

export const FIT_MODELS = [
  'linear',
  'proportional',
  'polynomial',
  'exponential',
  'power',
  'logarithmic',
] as const;

export const MIN_FIT_DEGREE = 2;
export const MAX_FIT_DEGREE = 10;

export const fitSettingsSchema = z.strictObject({
  model: z.enum(FIT_MODELS),
  /** Read only by the polynomial model, and kept while another model is selected. */
  degree: z.int().min(MIN_FIT_DEGREE).max(MAX_FIT_DEGREE),
  isShowingResiduals: z.boolean(),
});

export type FitSettings = Readonly<z.infer<typeof fitSettingsSchema>>;
export type FitModel = FitSettings['model'];

export const DEFAULT_FIT_SETTINGS: FitSettings = {
  model: 'linear',
  degree: MIN_FIT_DEGREE,
  isShowingResiduals: false,
};
