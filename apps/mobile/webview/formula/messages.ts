import { formulaLayoutSchema } from '@app/core/scene/formulaLayout';
import * as z from 'zod';

export interface TypesetRequest {
  readonly latex: string;
}

export const typesetResponseSchema = z.strictObject({
  latex: z.string(),
  layout: formulaLayoutSchema,
});

export type TypesetResponse = Readonly<z.infer<typeof typesetResponseSchema>>;
