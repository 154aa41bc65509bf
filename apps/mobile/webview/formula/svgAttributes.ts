import type { SceneFont } from '@app/core/scene/sceneNode';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';

/** MathJax's own element tree, which needs no DOM. */
export const adaptor = liteAdaptor();

/** Returns an empty string when the attribute is absent. */
export function getAttribute(element: LiteElement, name: string): string {
  return String(adaptor.getAttribute(element, name) ?? '');
}

/** Returns 0, the SVG default for coordinates and sizes, when the attribute is absent. */
export function getNumberAttribute(element: LiteElement, name: string): number {
  return parseFloat(getAttribute(element, name) || '0');
}

export function getNumberListAttribute(element: LiteElement, name: string): number[] {
  return (
    getAttribute(element, name)
      .match(/[^\s,]+/g)
      ?.map(Number) ?? []
  );
}

/** Returns the scene font nearest to the one that `element` sets, or undefined if it sets none. */
export function getFont(element: LiteElement): SceneFont | undefined {
  const getProperty = (name: string): string =>
    getAttribute(element, name) || adaptor.getStyle(element, name);
  if (getProperty('font-family') === '') return undefined;
  if (getProperty('font-weight') === 'bold') return 'sansBold';
  if (getProperty('font-style') === 'italic') return 'serifItalic';
  return getProperty('font-family') === 'serif' ? 'serif' : 'sans';
}
