import type { Size } from '../math/viewport';
import type { Scene } from '../scene/sceneNode';
import { escapeXml, serializeSvg } from '../scene/serializeSvg';

const A4_PORTRAIT: Size = { width: 595, height: 842 };
const A4_LANDSCAPE: Size = { width: 842, height: 595 };

/** The picture's share of the page, in each direction. */
const PICTURE_FRACTION = 0.9;

export interface PrintPage {
  readonly html: string;
  /** In points of 1/72 inch. */
  readonly pageSize: Size;
}

/** Returns one A4 page, in the orientation of `scene`, that shows it as vector graphics. */
export function createPrintPage(scene: Scene, title: string): PrintPage {
  const pageSize = scene.width > scene.height ? A4_LANDSCAPE : A4_PORTRAIT;
  // Lengths are fractions of the page width: iOS and Android print a CSS pixel at different sizes.
  const widthPercent = 100 * PICTURE_FRACTION;
  const topMarginPercent = ((100 - widthPercent) / 2) * (pageSize.height / pageSize.width);
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeXml(title)}</title>
<style>
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0 }
body { margin: 0; padding-top: ${topMarginPercent}% }
svg { display: block; margin: auto; width: ${widthPercent}%; height: auto; aspect-ratio: ${pageSize.width} / ${pageSize.height} }
</style>
</head>
<body>${serializeSvg(scene)}</body>
</html>`;
  return { html, pageSize };
}
