import type { Size } from '../math/viewport';
import { estimateTextWidth } from '../scene/textWidth';
import type { TextItem } from './item';

export const TEXT_FONT_SIZE = 20;
export const TEXT_LINE_HEIGHT = 27;

/** A word with the spaces after it. A very long word, or Chinese text, breaks at any character. */
const WRAP_UNIT_PATTERN = /[!-\u2E7F]{1,24}\s*|[^]/gu;

export interface TextLayout extends Size {
  readonly lines: readonly string[];
}

function wrapParagraph(paragraph: string, wrapWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const unit of paragraph.match(WRAP_UNIT_PATTERN) ?? []) {
    if (line !== '' && estimateTextWidth((line + unit).trimEnd(), TEXT_FONT_SIZE) > wrapWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += unit;
  }
  return [...lines, line.trimEnd()];
}

/** The size is in the item's local units. */
export function layoutText({ text, wrapWidth }: TextItem): TextLayout {
  const lines = text.split(/\r\n?|\n/).flatMap((paragraph) => wrapParagraph(paragraph, wrapWidth));
  const width = Math.max(...lines.map((line) => estimateTextWidth(line, TEXT_FONT_SIZE)));
  return { lines, width, height: lines.length * TEXT_LINE_HEIGHT };
}
