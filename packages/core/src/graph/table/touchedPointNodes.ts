import { formatNumber } from '../../math/formatNumber';
import { clampNumber } from '../../math/scalar';
import type { Point } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { SceneNode, TextNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { estimateTextWidth } from '../../scene/textWidth';
import { buildDotNodes } from '../scene/dotNodes';
import { getTableColors } from './tableColors';

const HIGHLIGHT_RADIUS_PX = 30;
const HIGHLIGHT_OPACITY = 0.16;
const FONT_SIZE = 15;
/** Keeps the label clear of the finger. */
const LABEL_OFFSET_PX = 52;

/** Highlights the point under the pointer, and names its row and coordinates. */
export function buildTouchedPointNodes(
  point: Point,
  rowIndex: number,
  viewport: Viewport,
  theme: SceneTheme,
): SceneNode[] {
  const { x, y } = toScreenPoint(viewport, point);
  const text = `Row ${rowIndex + 1}: (${formatNumber(point.x)}, ${formatNumber(point.y)})`;
  const marginPx = (estimateTextWidth(text, FONT_SIZE) + FONT_SIZE) / 2;
  const fill = { color: getTableColors(theme).points, opacity: HIGHLIGHT_OPACITY };
  const label: TextNode = {
    kind: 'text',
    id: 'label',
    text,
    x: clampNumber(x, marginPx, viewport.width - marginPx),
    y: clampNumber(y - LABEL_OFFSET_PX, FONT_SIZE, viewport.height - FONT_SIZE),
    font: 'sansBold',
    fontSize: FONT_SIZE,
    color: theme.text,
    anchor: 'middle',
    haloColor: theme.background,
  };
  return [
    ...buildDotNodes('highlight', [point], { radiusPx: HIGHLIGHT_RADIUS_PX, fill }, viewport),
    label,
  ];
}
