import type { PointerSample } from '../../editor/pointerEvent';
import { CONTENT_COLORS } from '../../scene/sceneTheme';
import type { EraserMode } from '../erase';
import type { Brush, InkStyle, ShapeKind } from '../item';

export type ToolName = 'select' | 'pen' | 'highlighter' | 'eraser' | 'shape' | 'text';

export interface ToolSettings {
  readonly tool: ToolName;
  /** Shapes share this style, and text and formulas share its colour. */
  readonly pen: InkStyle;
  readonly highlighter: InkStyle;
  readonly eraserMode: EraserMode;
  readonly eraserDiameterPx: number;
  readonly shape: ShapeKind;
  /** Whether fingers pan instead of drawing. Undefined until a stylus first touches the board. */
  readonly isPenOnly?: boolean;
}

interface NamedColor {
  readonly name: string;
  readonly color: string;
}

const YELLOW: NamedColor = { name: 'Yellow', color: '#FACC15' };

export const BRUSH_COLORS: Readonly<Record<Brush, readonly NamedColor[]>> = {
  pen: (['black', 'blue', 'red', 'green', 'orange'] as const).map((hue) => CONTENT_COLORS[hue]),
  highlighter: [
    YELLOW,
    { name: 'Green', color: '#22C55E' },
    { name: 'Blue', color: '#38BDF8' },
    { name: 'Pink', color: '#F472B6' },
  ],
};

export const BRUSH_WIDTHS = {
  pen: { small: 1.25, medium: 2.5, large: 6 },
  highlighter: { small: 12, medium: 22, large: 36 },
} as const;

export const ERASER_DIAMETERS_PX = { small: 12, medium: 28, large: 64 } as const;

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: 'pen',
  pen: { color: CONTENT_COLORS.black.color, width: BRUSH_WIDTHS.pen.medium },
  highlighter: { color: YELLOW.color, width: BRUSH_WIDTHS.highlighter.medium },
  eraserMode: 'whole',
  eraserDiameterPx: ERASER_DIAMETERS_PX.medium,
  shape: 'line',
};

export function isPanningPointer({ pointerType }: PointerSample, settings: ToolSettings): boolean {
  return settings.isPenOnly === true && pointerType === 'touch';
}
