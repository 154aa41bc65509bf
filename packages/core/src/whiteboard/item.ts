import { z } from 'zod';
import { idSchema } from '../common/id';
import { latexSchema } from '../scene/formulaLayout';
import { colorSchema } from '../scene/sceneTheme';
import { coordinateSchema, lengthSchema, placementSchema } from './placement';
import { encodedSamplesSchema } from './strokeEncoding';

export const MAX_TEXT_LENGTH = 5000;
export const FORMULA_FONT_SIZE = 26;

const baseItemSchema = z.strictObject({ id: idSchema, ...placementSchema.shape });
const sizeSchema = z.strictObject({ width: lengthSchema, height: lengthSchema });
const inkStyleSchema = z.strictObject({ color: colorSchema, width: lengthSchema });

/** The SHA-256 of an image, in lower-case hexadecimal. */
const assetHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

const strokeItemSchema = baseItemSchema.extend({
  kind: z.literal('stroke'),
  brush: z.enum(['pen', 'highlighter']),
  ...inkStyleSchema.shape,
  ...encodedSamplesSchema.shape,
});

const shapeItemSchema = baseItemSchema.extend({
  kind: z.literal('shape'),
  shape: z.enum(['line', 'arrow', 'rectangle', 'ellipse', 'triangle', 'axes']),
  ...inkStyleSchema.shape,
  /** Where the drag that drew the shape ended. It began at the local origin. */
  end: z.strictObject({ x: coordinateSchema, y: coordinateSchema }),
});

const textItemSchema = baseItemSchema.extend({
  kind: z.literal('text'),
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  color: colorSchema,
  wrapWidth: lengthSchema,
});

const formulaItemSchema = baseItemSchema.extend({
  kind: z.literal('formula'),
  latex: latexSchema,
  color: colorSchema,
  /** Stored so that hit testing and culling need no layout. */
  size: sizeSchema,
});

const photoItemSchema = baseItemSchema.extend({
  kind: z.literal('photo'),
  assetHash: assetHashSchema,
  size: sizeSchema,
});

/** Widths, sizes and points are in the item's local units: see `Placement`. */
export const whiteboardItemSchema = z.discriminatedUnion('kind', [
  strokeItemSchema,
  shapeItemSchema,
  textItemSchema,
  formulaItemSchema,
  photoItemSchema,
]);

export type InkStyle = Readonly<z.infer<typeof inkStyleSchema>>;
export type StrokeItem = Readonly<z.infer<typeof strokeItemSchema>>;
export type ShapeItem = Readonly<z.infer<typeof shapeItemSchema>>;
export type TextItem = Readonly<z.infer<typeof textItemSchema>>;
export type FormulaItem = Readonly<z.infer<typeof formulaItemSchema>>;
export type PhotoItem = Readonly<z.infer<typeof photoItemSchema>>;
export type WhiteboardItem = Readonly<z.infer<typeof whiteboardItemSchema>>;
export type Brush = StrokeItem['brush'];
export type ShapeKind = ShapeItem['shape'];

/** What the pen, highlighter and shape tools draw, and what the eraser removes. */
export type InkItem = StrokeItem | ShapeItem;

export function isInkItem(item: WhiteboardItem): item is InkItem {
  return item.kind === 'stroke' || item.kind === 'shape';
}

export function isHighlighterStroke(item: WhiteboardItem): boolean {
  return item.kind === 'stroke' && item.brush === 'highlighter';
}

/** Drawn below every other item, so that the user can write over it. */
export type MediaItem = PhotoItem;

export function isMediaItem(item: WhiteboardItem): item is MediaItem {
  return item.kind === 'photo';
}

export type TypedItem = TextItem | FormulaItem;

export function isTypedItem(item: WhiteboardItem): item is TypedItem {
  return item.kind === 'text' || item.kind === 'formula';
}
