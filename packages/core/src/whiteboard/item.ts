import * as z from 'zod';
import { idSchema } from '../common/id';
import { planeContentSchema } from '../plane/planeContent';
import { planeViewSchema } from '../plane/planeViewSchema';
import { cameraSchema } from '../plot3d/camera/camera';
import { plot3dContentSchema } from '../plot3d/plot3dContent';
import { latexSchema } from '../scene/formulaLayout';
import { colorSchema } from '../scene/sceneTheme';
import { coordinateSchema, lengthSchema, placementSchema } from './placement';
import { encodedSamplesSchema } from './strokeEncoding';

export const MAX_TEXT_LENGTH = 5000;
export const FORMULA_FONT_SIZE = 26;

const MAX_FIGURE_TITLE_LENGTH = 200;
/** The cost of plotting grows with a figure's size. Resizing changes only its scale. */
const MAX_FIGURE_SIDE = 2000;

const baseItemSchema = z.strictObject({ id: idSchema, ...placementSchema.shape });
const sizeSchema = z.strictObject({ width: lengthSchema, height: lengthSchema });
const inkStyleSchema = z.strictObject({ color: colorSchema, width: z.number().min(0.1).max(100) });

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

const figureSideSchema = z.number().min(1).max(MAX_FIGURE_SIDE);

/** A figure holds a copy of a document, so it does not change or vanish with the original. */
const baseFigureSchema = baseItemSchema.extend({
  title: z.string().max(MAX_FIGURE_TITLE_LENGTH),
  size: z.strictObject({ width: figureSideSchema, height: figureSideSchema }),
});

const planeFigureItemSchema = baseFigureSchema.extend({
  kind: z.literal('planeFigure'),
  type: z.enum(['graph', 'geometry']),
  content: planeContentSchema,
  view: planeViewSchema,
});

const plot3dFigureItemSchema = baseFigureSchema.extend({
  kind: z.literal('plot3dFigure'),
  type: z.literal('3d'),
  content: plot3dContentSchema,
  view: cameraSchema,
  /** The snapshot that the board shows. */
  assetHash: assetHashSchema,
});

/** Widths, sizes and points are in the item's local units: see `Placement`. */
export const whiteboardItemSchema = z.discriminatedUnion('kind', [
  // Compiled, because validating strokes is much of the time that a large board takes to open.
  z.compile(strokeItemSchema),
  shapeItemSchema,
  textItemSchema,
  formulaItemSchema,
  photoItemSchema,
  planeFigureItemSchema,
  plot3dFigureItemSchema,
]);

export type InkStyle = Readonly<z.infer<typeof inkStyleSchema>>;
export type StrokeItem = Readonly<z.infer<typeof strokeItemSchema>>;
export type ShapeItem = Readonly<z.infer<typeof shapeItemSchema>>;
export type TextItem = Readonly<z.infer<typeof textItemSchema>>;
export type FormulaItem = Readonly<z.infer<typeof formulaItemSchema>>;
export type PlaneFigureItem = Readonly<z.infer<typeof planeFigureItemSchema>>;
export type Plot3dFigureItem = Readonly<z.infer<typeof plot3dFigureItemSchema>>;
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

export type FigureItem = PlaneFigureItem | Plot3dFigureItem;

export function isFigureItem(item: WhiteboardItem): item is FigureItem {
  return item.kind === 'planeFigure' || item.kind === 'plot3dFigure';
}

/** Drawn below every other item, so that the user can write over it. */
export type MediaItem = Readonly<z.infer<typeof photoItemSchema>> | FigureItem;

export function isMediaItem(item: WhiteboardItem): item is MediaItem {
  return item.kind === 'photo' || isFigureItem(item);
}

export type TypedItem = TextItem | FormulaItem;

export function isTypedItem(item: WhiteboardItem): item is TypedItem {
  return item.kind === 'text' || item.kind === 'formula';
}
