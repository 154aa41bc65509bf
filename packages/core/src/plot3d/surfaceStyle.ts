import { interpolateViridis } from 'd3-scale-chromatic';
import * as z from 'zod';
import { colorSchema } from '../scene/sceneTheme';

/** An absent option follows the kind of object, which changes as the user types. */
export const surfaceStyleSchema = z.strictObject({
  color: colorSchema,
  hasColorMap: z.boolean().optional(),
  opacity: z.number().min(0).max(1).optional(),
  hasMeshLines: z.boolean().optional(),
});

export type SurfaceStyle = Readonly<z.infer<typeof surfaceStyleSchema>>;
export type ResolvedStyle = Required<SurfaceStyle>;

/** A `line` is a curve or a point, which has only a colour. */
export type StyleKind = 'surface' | 'plane' | 'solid' | 'line';

export const OPACITIES = { clear: 0.1, translucent: 0.25, frosted: 0.6, opaque: 1 } as const;

const DEFAULT_OPTIONS: Record<StyleKind, Omit<ResolvedStyle, 'color'>> = {
  surface: { hasColorMap: true, opacity: OPACITIES.opaque, hasMeshLines: true },
  plane: { hasColorMap: false, opacity: OPACITIES.clear, hasMeshLines: false },
  solid: { hasColorMap: false, opacity: OPACITIES.translucent, hasMeshLines: false },
  line: { hasColorMap: false, opacity: OPACITIES.opaque, hasMeshLines: false },
};

export function resolveStyle(style: SurfaceStyle, kind: StyleKind): ResolvedStyle {
  return { ...DEFAULT_OPTIONS[kind], ...style };
}

const COLOR_MAP_STOP_COUNT = 9;

/** From a surface's lowest point to its highest. */
export const COLOR_MAP_STOPS: readonly string[] = Array.from(
  { length: COLOR_MAP_STOP_COUNT },
  (_, index) => interpolateViridis(index / (COLOR_MAP_STOP_COUNT - 1)),
);
