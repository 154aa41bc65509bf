import { clampNumber } from '../../math/scalar';
import type { Point } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { FormulaLayout } from '../../scene/formulaLayout';
import { getFormulaSize } from '../../scene/formulaNode';
import { findItemAtPoint } from '../hitTest';
import { findInsertionPlacement } from '../insertion';
import {
  FORMULA_FONT_SIZE,
  isTypedItem,
  type FormulaItem,
  type TextItem,
  type TypedItem,
  type WhiteboardItem,
} from '../item';
import { createPlacement, IDENTITY_PLACEMENT } from '../placement';
import { TEXT_LINE_HEIGHT } from '../textLayout';
import type { ToolContext } from './toolContext';

const MIN_WRAP_WIDTH = 160;
const MAX_WRAP_WIDTH = 640;

/** Returns the text or formula at `worldPoint`, or else an empty text that starts there. */
export function getTextDraft(
  worldPoint: Point,
  { items, settings, zoom, createId }: ToolContext,
): TypedItem {
  const origin = { x: worldPoint.x, y: worldPoint.y - TEXT_LINE_HEIGHT / 2 / zoom };
  return (
    findItemAtPoint(items.filter(isTypedItem), worldPoint, 0) ?? {
      kind: 'text',
      id: createId(),
      text: '',
      color: settings.pen.color,
      wrapWidth: MAX_WRAP_WIDTH,
      ...createPlacement(origin, 1 / zoom),
    }
  );
}

/** A new text wraps at the right edge of `viewport`. An existing one keeps its width. */
export function completeTextDraft(draft: TextItem, text: string, viewport: Viewport): TextItem {
  if (draft.text !== '') return { ...draft, text };

  const availableWidth = viewport.width - toScreenPoint(viewport, draft).x;
  return { ...draft, text, wrapWidth: clampNumber(availableWidth, MIN_WRAP_WIDTH, MAX_WRAP_WIDTH) };
}

export function createFormulaDraft(id: string, color: string): FormulaItem {
  const size = { width: 0, height: 0 };
  return { kind: 'formula', id, latex: '', color, size, ...IDENTITY_PLACEMENT };
}

/** A new formula goes to a free part of `viewport`. An existing one keeps its placement. */
export function completeFormulaDraft(
  draft: FormulaItem,
  { latex, layout }: { readonly latex: string; readonly layout: FormulaLayout | undefined },
  items: readonly WhiteboardItem[],
  viewport: Viewport,
): FormulaItem {
  const size = getFormulaSize(latex, layout, FORMULA_FONT_SIZE);
  const formula = { ...draft, latex, size };
  return draft.latex === ''
    ? { ...formula, ...findInsertionPlacement(items, size, viewport) }
    : formula;
}
