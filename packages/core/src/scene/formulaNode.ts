import type { Point } from '../math/vector';
import type { Size } from '../math/viewport';
import { resolveFormulaColor } from './formulaColor';
import { LAYOUT_FONT_SIZE, type FormulaLayout, type TypesetLayout } from './formulaLayout';
import {
  HALO_WIDTH_PX,
  type GroupNode,
  type PathNode,
  type SceneNode,
  type TextNode,
} from './sceneNode';
import type { SceneTheme } from './sceneTheme';

// The text that stands in for a missing or failed layout, in pixels at LAYOUT_FONT_SIZE.
const SOURCE_FONT_SIZE = 80;
const CAUSE_FONT_SIZE = 55;
const MAX_LINE_WIDTH = 1400;
const MAX_LINE_COUNT = 6;
const LINE_HEIGHT_EM = 1.3;
const CHARACTER_WIDTH_EM = 0.55;

export interface FormulaNodeOptions {
  readonly id: string;
  readonly latex: string;
  /** Undefined while `latex` is being typeset. */
  readonly layout: FormulaLayout | undefined;
  readonly topLeft: Point;
  readonly fontSize: number;
  /** The colour as drawn: see `resolveContentColor`. */
  readonly color: string;
  readonly theme: SceneTheme;
  readonly haloColor?: string;
}

interface SourceLine {
  readonly text: string;
  readonly fontSize: number;
  readonly y: number;
}

function wrapText(text: string, fontSize: number): string[] {
  const columnCount = Math.floor(MAX_LINE_WIDTH / (fontSize * CHARACTER_WIDTH_EM));
  // Break at the last space that fits, or inside a word that is longer than a line.
  const linePattern = new RegExp(`\\S.{0,${columnCount - 1}}(?=\\s|$)|\\S{${columnCount}}`, 'gu');
  const lines = text.match(linePattern) ?? [];
  return lines.length > MAX_LINE_COUNT ? [...lines.slice(0, MAX_LINE_COUNT - 1), '…'] : lines;
}

function layoutSource(latex: string, cause = ''): Size & { readonly lines: SourceLine[] } {
  const paragraphs = [
    { paragraph: latex, fontSize: SOURCE_FONT_SIZE },
    { paragraph: cause, fontSize: CAUSE_FONT_SIZE },
  ];
  const lines: SourceLine[] = [];
  let width = 0;
  let height = 0;
  for (const { paragraph, fontSize } of paragraphs) {
    for (const text of wrapText(paragraph, fontSize)) {
      lines.push({ text, fontSize, y: height + fontSize });
      width = Math.max(width, text.length * fontSize * CHARACTER_WIDTH_EM);
      height += fontSize * LINE_HEIGHT_EM;
    }
  }
  return { lines, width, height };
}

function buildSourceNodes(options: FormulaNodeOptions, cause: string | undefined): TextNode[] {
  return layoutSource(options.latex, cause).lines.map((line, index) => ({
    ...line,
    kind: 'text',
    id: `source-${index}`,
    x: 0,
    font: 'sans',
    anchor: 'start',
    color: cause === undefined ? options.color : options.theme.error,
    haloColor: options.haloColor,
  }));
}

function buildHaloNodes(
  layout: TypesetLayout,
  { haloColor, fontSize }: FormulaNodeOptions,
): PathNode[] {
  if (haloColor === undefined) return [];

  const stroke = { color: haloColor, width: (HALO_WIDTH_PX * LAYOUT_FONT_SIZE) / fontSize };
  return layout.paths.map(({ pathData }, index) => ({
    kind: 'path',
    id: `halo-${index}`,
    pathData,
    stroke,
  }));
}

function buildTypesetNodes(layout: TypesetLayout, options: FormulaNodeOptions): SceneNode[] {
  const { color, theme, haloColor } = options;
  const backgroundNodes = layout.backgrounds.map<PathNode>((background, index) => ({
    kind: 'path',
    id: `background-${index}`,
    pathData: background.pathData,
    fill: { color: background.color },
  }));
  const pathNodes = layout.paths.map<PathNode>((path, index) => ({
    kind: 'path',
    id: `glyphs-${index}`,
    pathData: path.pathData,
    fill: { color: resolveFormulaColor(path, color, theme) },
  }));
  const textNodes = layout.textRuns.map<TextNode>(
    ({ text, x, y, font, fontSize, ...paint }, index) => ({
      kind: 'text',
      id: `text-${index}`,
      text,
      x,
      y,
      font,
      fontSize,
      anchor: 'start',
      color: resolveFormulaColor(paint, color, theme),
      haloColor: paint.backgroundColor === undefined ? haloColor : undefined,
    }),
  );
  return [...buildHaloNodes(layout, options), ...backgroundNodes, ...pathNodes, ...textNodes];
}

/** Draws the source as text while `layout` is undefined, and in red with the cause on a failure. */
export function buildFormulaNode(options: FormulaNodeOptions): GroupNode {
  const { id, layout, topLeft, fontSize } = options;
  return {
    kind: 'group',
    id,
    transform: { translateX: topLeft.x, translateY: topLeft.y, scale: fontSize / LAYOUT_FONT_SIZE },
    children:
      layout?.kind === 'typeset'
        ? buildTypesetNodes(layout, options)
        : buildSourceNodes(options, layout?.cause),
  };
}

/** Returns the size of what `buildFormulaNode` draws, in the units of `fontSize`. */
export function getFormulaSize(
  latex: string,
  layout: FormulaLayout | undefined,
  fontSize: number,
): Size {
  const { width, height } =
    layout?.kind === 'typeset' ? layout : layoutSource(latex, layout?.cause);
  const scale = fontSize / LAYOUT_FONT_SIZE;
  return { width: width * scale, height: height * scale };
}
