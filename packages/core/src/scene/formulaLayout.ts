import * as z from 'zod';
import { colorSchema } from './sceneTheme';

export const MAX_LATEX_LENGTH = 4000;

/** The LaTeX source of a formula, as a document stores it. */
export const latexSchema = z.string().min(1).max(MAX_LATEX_LENGTH);

/** A layout is measured in pixels at this font size, where one path unit is 1/1000 em. */
export const LAYOUT_FONT_SIZE = 100;

const formulaPaintSchema = z.strictObject({
  /** Set by `\color`. Absent for parts that take the colour of the formula. */
  color: colorSchema.optional(),
  /** The colour of the enclosing `\colorbox`. */
  backgroundColor: colorSchema.optional(),
});

const typesetLayoutSchema = z.strictObject({
  kind: z.literal('typeset'),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
  backgrounds: z.array(z.strictObject({ pathData: z.string(), color: colorSchema })),
  /** Filled outlines of glyphs and rules. */
  paths: z.array(formulaPaintSchema.extend({ pathData: z.string() })),
  /** Characters that the TeX font lacks, such as Chinese, which a system font draws. */
  textRuns: z.array(
    formulaPaintSchema.extend({
      text: z.string(),
      x: z.number(),
      y: z.number(),
      font: z.enum(['sans', 'sansBold', 'serif', 'serifItalic']),
      fontSize: z.number(),
    }),
  ),
});

export const formulaLayoutSchema = z.discriminatedUnion('kind', [
  typesetLayoutSchema,
  z.strictObject({ kind: z.literal('failure'), cause: z.string() }),
]);

export type FormulaPaint = Readonly<z.infer<typeof formulaPaintSchema>>;

/** The origin is the top left corner of the formula. */
export type TypesetLayout = Readonly<z.infer<typeof typesetLayoutSchema>>;

/** The outcome of typesetting. The `cause` of a failure is shown to the user. */
export type FormulaLayout = Readonly<z.infer<typeof formulaLayoutSchema>>;

/** Keyed by LaTeX source. A source that is still being typeset has no entry. */
export type FormulaLayouts = ReadonlyMap<string, FormulaLayout>;
