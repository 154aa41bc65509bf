import { ORIGIN } from '../../math/vector';
import { getWorldBounds, type Viewport } from '../../math/viewport';
import type { FormulaLayout } from '../../scene/formulaLayout';
import { buildFormulaNode } from '../../scene/formulaNode';
import type { SceneNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import {
  FORMULA_FONT_SIZE,
  isHighlighterStroke,
  isInkItem,
  isTypedItem,
  type FormulaItem,
  type TextItem,
  type WhiteboardItem,
} from '../item';
import { findItemsInBounds } from '../itemBounds';
import { layoutText, TEXT_FONT_SIZE, TEXT_LINE_HEIGHT } from '../textLayout';
import { buildInkTiles } from './inkTiles';
import { buildItemGroup } from './itemGroup';
import { memoizePerKey } from './memoizePerKey';
import type { SceneResources } from './sceneResources';

const NO_BREAK_SPACE = '\u00A0';

const getTextNodes = memoizePerKey((item: TextItem, theme: SceneTheme): SceneNode[] =>
  layoutText(item).lines.map((line, index) => ({
    kind: 'text',
    id: `line-${index}`,
    // SVG collapses ordinary spaces, which would remove indentation.
    text: line.replace(/^\s|\s(?=\s)/g, NO_BREAK_SPACE),
    x: 0,
    y: index * TEXT_LINE_HEIGHT + TEXT_FONT_SIZE,
    font: 'sans',
    fontSize: TEXT_FONT_SIZE,
    color: resolveContentColor(item.color, theme),
    anchor: 'start',
  })),
);

const getFormulaNodes = memoizePerKey(
  ({ id, latex, color }: FormulaItem, layout: FormulaLayout | undefined, theme: SceneTheme) => [
    buildFormulaNode({
      id,
      latex,
      layout,
      topLeft: ORIGIN,
      fontSize: FORMULA_FONT_SIZE,
      color: resolveContentColor(color, theme),
      theme,
    }),
  ],
);

/** Draws the visible highlighter strokes, then text and formulas, then pen strokes and shapes. */
export function buildWritingNodes(
  items: readonly WhiteboardItem[],
  viewport: Viewport,
  { theme, formulaLayouts }: SceneResources,
): SceneNode[] {
  const visibleItems = findItemsInBounds(items, getWorldBounds(viewport));
  const inkItems = visibleItems.filter(isInkItem);
  const penItems = inkItems.filter((item) => !isHighlighterStroke(item));
  const typedNodes = visibleItems.filter(isTypedItem).map((item) => {
    const children =
      item.kind === 'text'
        ? getTextNodes(item, theme)
        : getFormulaNodes(item, formulaLayouts.get(item.latex), theme);
    return buildItemGroup(item, viewport, children);
  });

  return [
    ...buildInkTiles(inkItems.filter(isHighlighterStroke), viewport, theme),
    ...typedNodes,
    ...buildInkTiles(penItems, viewport, theme),
  ];
}
