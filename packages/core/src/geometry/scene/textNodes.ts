import type { Bounds } from '../../math/bounds';
import { toScreenPoint, type Size, type Viewport } from '../../math/viewport';
import type { FormulaLayouts } from '../../scene/formulaLayout';
import { buildFormulaNode, getFormulaSize } from '../../scene/formulaNode';
import type { SceneNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import { estimateTextWidth } from '../../scene/textWidth';
import type { ObjectOfKind } from '../model/geometryObject';

export type TextObject = ObjectOfKind<'text'>;

const LINE_HEIGHT_EM = 1.3;

function getTextSize({ text, format, fontSize }: TextObject, layouts?: FormulaLayouts): Size {
  if (format === 'latex') return getFormulaSize(text, layouts?.get(text), fontSize);

  const lineWidths = text.split('\n').map((line) => estimateTextWidth(line, fontSize));
  return { width: Math.max(...lineWidths), height: lineWidths.length * fontSize * LINE_HEIGHT_EM };
}

/** In screen pixels. The object's position is the middle of the left edge. */
export function getTextBounds(
  object: TextObject,
  viewport: Viewport,
  layouts?: FormulaLayouts,
): Bounds {
  const { x, y } = toScreenPoint(viewport, object.position);
  const { width, height } = getTextSize(object, layouts);
  return { xMin: x, xMax: x + width, yMin: y - height / 2, yMax: y + height / 2 };
}

export function buildTextNodes(
  { id, text, format, fontSize, style }: TextObject,
  { xMin: x, yMin: y }: Bounds,
  theme: SceneTheme,
  layouts: FormulaLayouts,
): SceneNode[] {
  const paint = {
    fontSize,
    color: resolveContentColor(style.color, theme),
    haloColor: theme.background,
  };
  if (format === 'latex') {
    const layout = layouts.get(text);
    return [buildFormulaNode({ ...paint, id, latex: text, layout, topLeft: { x, y }, theme })];
  }
  return text.split('\n').map((line, lineIndex) => ({
    ...paint,
    kind: 'text',
    id: `${id}-${lineIndex}`,
    text: line,
    x,
    y: y + fontSize * (1 + lineIndex * LINE_HEIGHT_EM),
    font: 'sans',
    anchor: 'start',
  }));
}
