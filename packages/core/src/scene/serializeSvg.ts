import { getScreenBounds } from '../math/viewport';
import { PATH_UNITS_PER_PIXEL } from './pathData';
import {
  HALO_WIDTH_PX,
  type GroupNode,
  type PathNode,
  type Scene,
  type SceneFont,
  type SceneNode,
  type TextNode,
} from './sceneNode';

type Attributes = Readonly<Record<string, string | number | undefined>>;

const SANS_FAMILY = 'Helvetica, Arial, sans-serif';
const SERIF_FAMILY = 'Times New Roman, Times, serif';

const FONT_ATTRIBUTES: Readonly<Record<SceneFont, Attributes>> = {
  sans: { 'font-family': SANS_FAMILY },
  sansBold: { 'font-family': SANS_FAMILY, 'font-weight': 'bold' },
  serif: { 'font-family': SERIF_FAMILY },
  serifItalic: { 'font-family': SERIF_FAMILY, 'font-style': 'italic' },
};

/** XML 1.0 cannot represent control characters or lone surrogates, even as references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** The result is safe in element text and in double-quoted attributes of XML and HTML. */
export function escapeXml(text: string): string {
  return escapeMarkup(text.replace(NON_XML_CHARACTERS, ''));
}

function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatElement(name: string, attributes: Attributes, childMarkup = ''): string {
  const attributeMarkup = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([attribute, value]) => ` ${attribute}="${escapeMarkup(String(value))}"`)
    .join('');
  return `<${name}${attributeMarkup}>${childMarkup}</${name}>`;
}

function serializePath({ pathData, stroke, fill }: PathNode): string {
  return formatElement('path', {
    transform: `scale(${1 / PATH_UNITS_PER_PIXEL})`,
    fill: fill?.color ?? 'none',
    'fill-opacity': fill?.opacity,
    'fill-rule': fill?.rule,
    stroke: stroke?.color,
    'stroke-width': stroke && stroke.width * PATH_UNITS_PER_PIXEL,
    'stroke-opacity': stroke?.opacity,
    'stroke-linecap': stroke?.lineCap,
    'stroke-dasharray': stroke?.dashPattern?.map((length) => length * PATH_UNITS_PER_PIXEL).join(),
    d: pathData,
  });
}

function serializeText(node: TextNode): string {
  const attributes = {
    x: node.x,
    y: node.y,
    ...FONT_ATTRIBUTES[node.font],
    'font-size': node.fontSize,
    'text-anchor': node.anchor,
    'xml:space': 'preserve',
  };
  const text = escapeXml(node.text);
  const glyphs = formatElement('text', { ...attributes, fill: node.color }, text);
  if (node.haloColor === undefined) return glyphs;

  // A separate element, because Word and PowerPoint ignore `paint-order`.
  const haloAttributes = { fill: 'none', stroke: node.haloColor, 'stroke-width': HALO_WIDTH_PX };
  return formatElement('text', { ...attributes, ...haloAttributes }, text) + glyphs;
}

function serializeGroup({ children, transform, clipBounds }: GroupNode, elementId: string): string {
  let markup = serializeNodes(children, elementId);
  if (clipBounds !== undefined) {
    const { xMin, xMax, yMin, yMax } = clipBounds;
    const rectangle = { x: xMin, y: yMin, width: xMax - xMin, height: yMax - yMin };
    markup =
      formatElement('clipPath', { id: elementId }, formatElement('rect', rectangle)) +
      formatElement('g', { 'clip-path': `url(#${elementId})` }, markup);
  }
  if (transform === undefined) return markup;

  const { translateX, translateY, scale } = transform;
  const transformList = `translate(${translateX} ${translateY}) scale(${scale})`;
  return formatElement('g', { transform: transformList }, markup);
}

function serializeNode(node: SceneNode, elementId: string): string {
  switch (node.kind) {
    case 'path':
      return serializePath(node);
    case 'text':
      return serializeText(node);
    case 'group':
      return serializeGroup(node, elementId);
    case 'image': {
      const { x, y, width, height, uri } = node;
      const placement = { x, y, width, height, preserveAspectRatio: 'none' };
      return formatElement('image', { ...placement, 'xlink:href': uri });
    }
  }
}

/** Element ids are index paths, because a node's own id is unique only among its siblings. */
function serializeNodes(nodes: readonly SceneNode[], parentElementId: string): string {
  return nodes.map((node, index) => serializeNode(node, `${parentElementId}-${index}`)).join('\n');
}

/** Returns a self-contained SVG file, which is also valid inside HTML. */
export function serializeSvg({ width, height, backgroundColor, layers }: Scene): string {
  const rootAttributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
    width,
    height,
    viewBox: `0 0 ${width} ${height}`,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  const background = formatElement('rect', { width, height, fill: backgroundColor });
  const rootGroup: GroupNode = {
    kind: 'group',
    id: 'scene',
    children: layers.flatMap((layer) => layer.nodes),
    clipBounds: getScreenBounds({ width, height }),
  };
  return formatElement('svg', rootAttributes, background + serializeGroup(rootGroup, 'clip'));
}
