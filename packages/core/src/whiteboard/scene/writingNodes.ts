import { createMemoizer } from '../../common/memoize';
import { ORIGIN } from '../../math/vector';
import { getWorldBounds, type Viewport } from '../../math/viewport';
import { buildFormulaNode } from '../../scene/formulaNode';
import type { SceneNode } from '../../scene/sceneNode';
import { resolveContentColor } from '../../scene/sceneTheme';
import {
  FORMULA_FONT_SIZE,
  isHighlighterStroke,
  isInkItem,
  isTypedItem,
  type TextItem,
  type TypedItem,
  type WhiteboardItem,
} from '../item';
import { findItemsInBounds } from '../itemBounds';
import { layoutText, TEXT_FONT_SIZE, TEXT_LINE_HEIGHT } from '../textLayout';
import { buildInkTiles } from './inkTiles';
import { buildItemGroup } from './itemGroup';
import type { SceneResources } from './sceneResources';

const NO_BREAK_SPACE = '\u00A0';

const memoizeTypedNodes = createMemoizer<TypedItem, SceneNode[]>();

function buildTextNodes(item: TextItem, color: string): SceneNode[] {
  return layoutText(item).lines.map((line, index) => ({
    kind: 'text',
    id: `line-${index}`,
    // SVG collapses ordinary spaces, which would remove indentation.
    text: line.replace(/^\s|\s(?=\s)/g, NO_BREAK_SPACE),
    x: 0,
    y: index * TEXT_LINE_HEIGHT + TEXT_FONT_SIZE,
    font: 'sans',
    fontSize: TEXT_FONT_SIZE,
    color,
    anchor: 'start',
  }));
}

function getTypedNodes(item: TypedItem, { theme, formulaLayouts }: SceneResources): SceneNode[] {
  const color = resolveContentColor(item.color, theme);
  if (item.kind === 'text') {
    return memoizeTypedNodes(item, [color], () => buildTextNodes(item, color));
  }

  const { id, latex } = item;
  const layout = formulaLayouts.get(latex);
  return memoizeTypedNodes(item, [layout, theme], () => [
    buildFormulaNode({
      id,
      latex,
      layout,
      color,
      theme,
      topLeft: ORIGIN,
      fontSize: FORMULA_FONT_SIZE,
    }),
  ]);
}

/** Draws the visible highlighter strokes, then text and formulas, then pen strokes and shapes. */
export function buildWritingNodes(
  items: readonly WhiteboardItem[],
  viewport: Viewport,
  resources: SceneResources,
): SceneNode[] {
  const { theme } = resources;
  const visibleItems = findItemsInBounds(items, getWorldBounds(viewport));
  const inkItems = visibleItems.filter(isInkItem);
  const penItems = inkItems.filter((item) => !isHighlighterStroke(item));
  const typedNodes = visibleItems
    .filter(isTypedItem)
    .map((item) => buildItemGroup(item, viewport, getTypedNodes(item, resources)));

  return [
    ...buildInkTiles(inkItems.filter(isHighlighterStroke), viewport, theme),
    ...typedNodes,
    ...buildInkTiles(penItems, viewport, theme),
  ];
}
