import type { SceneNode, TextNode } from './sceneNode';
import { serializeSvg } from './serializeSvg';

const LABEL: TextNode = {
  kind: 'text',
  id: 'label',
  text: 'A',
  x: 10,
  y: 20,
  font: 'sans',
  fontSize: 14,
  color: '#111827',
  anchor: 'start',
};

const CLIPPED_GROUP = {
  kind: 'group',
  id: 'figure',
  children: [],
  clipBounds: { xMin: 1, xMax: 4, yMin: 2, yMax: 8 },
} as const;

function serializeNodes(...nodes: SceneNode[]) {
  const layers = [{ id: 'layer', nodes }];
  return serializeSvg({ width: 200, height: 100, backgroundColor: '#FFFFFF', layers });
}

test.each([
  ['a<b & c>d', 'a&#60;b &#38; c&#62;d'],
  ['</text><script>', '&#60;/text&#62;&#60;script&#62;'],
  [`f'(x) "slope"`, `f'(x) &#34;slope&#34;`],
  ['&amp;', '&#38;amp;'],
  ['θ 📐', 'θ 📐'],
  ['a\u0000b\u000Bc\uD83D', 'abc'],
])('writes the label %j as the text %j', (text, expectedMarkup) => {
  expect(serializeNodes({ ...LABEL, text })).toContain(`>${expectedMarkup}</text>`);
});

test('escapes quotes in an attribute', () => {
  const image = { kind: 'image', id: 'photo', x: 0, y: 0, width: 1, height: 1 } as const;

  expect(serializeNodes({ ...image, uri: 'a" b="c' })).toContain('href="a&#34; b=&#34;c"');
});

test('converts stroke widths and dashes to the units of the path data', () => {
  const stroke = { color: '#2563EB', width: 2.5, dashPattern: [4, 3] };

  const svg = serializeNodes({ kind: 'path', id: 'line', pathData: 'M0 0L100 0', stroke });

  expect(svg).toMatch(/scale\(0\.1\).* stroke-width="25" stroke-dasharray="40,30" d="M0 0L100 0"/);
});

test('draws a halo behind its label', () => {
  const svg = serializeNodes({ ...LABEL, haloColor: '#FEFEFE' });

  expect(svg).toMatch(/stroke="#FEFEFE"[^>]*>A<\/text><text[^>]* fill="#111827">A</);
});

test('gives each clip path its own id', () => {
  const svg = serializeNodes({ ...CLIPPED_GROUP, children: [CLIPPED_GROUP] });

  // The third one clips the whole scene.
  expect(new Set(svg.match(/<clipPath id="[^"]+"/g)).size).toBe(3);
});

test('clips a group in the coordinates of its children', () => {
  const transform = { translateX: 5, translateY: 6, scale: 2 };

  const svg = serializeNodes({ ...CLIPPED_GROUP, transform });

  expect(svg).toMatch(/translate\(5 6\) scale\(2\)"><clipPath[^>]*><rect x="1" y="2" width="3"/);
});
