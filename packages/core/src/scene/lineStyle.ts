import * as z from 'zod';
import type { Stroke } from './sceneNode';
import { colorSchema, resolveContentColor, type SceneTheme } from './sceneTheme';

export const LINE_WIDTHS = { thin: 1.5, medium: 2.5, thick: 4 } as const;

/** The stored appearance of a curve or a geometry object. */
export const lineStyleSchema = z.strictObject({
  color: colorSchema,
  width: z.number().positive().max(20),
  dash: z.enum(['solid', 'dashed', 'dotted']),
});

export type LineStyle = Readonly<z.infer<typeof lineStyleSchema>>;

function getDashPattern({ dash, width }: LineStyle): readonly number[] | undefined {
  switch (dash) {
    case 'solid':
      return undefined;
    case 'dashed':
      return [2 + 2 * width, 2 + 2 * width];
    case 'dotted':
      return [0.1, 1 + 2 * width];
  }
}

export function createStroke(style: LineStyle, theme: SceneTheme): Stroke {
  return {
    color: resolveContentColor(style.color, theme),
    width: style.width,
    dashPattern: getDashPattern(style),
  };
}
