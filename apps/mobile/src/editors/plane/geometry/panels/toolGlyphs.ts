import type { ToolId } from '@app/core/geometry/tools/catalog/toolCatalog';

/** SVG path data on a 24 × 24 grid. */
interface ToolGlyph {
  readonly lines?: string;
  readonly dashedLines?: string;
  /** Zero-length subpaths, which a wide round stroke draws as dots. */
  readonly dots?: string;
}

const CIRCLE = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0 -18 0';

export const TOOL_GLYPHS: Readonly<Record<ToolId, ToolGlyph>> = {
  drag: { lines: 'M4 4L11 21L13.5 13.5L21 11Z' },
  point: { lines: 'M9.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0', dots: 'M12 12h0' },
  coordinates: { lines: 'M4 3V20H21', dashedLines: 'M4 8H16V20', dots: 'M16 8h0' },
  segment: { lines: 'M5 19L19 5', dots: 'M5 19h0M19 5h0' },
  line: { lines: 'M2 22L22 2', dots: 'M8 16h0M16 8h0' },
  ray: { lines: 'M5 19L22 2', dots: 'M5 19h0M14 10h0' },
  vector: { lines: 'M5 19L20 4M12 4H20V12', dots: 'M5 19h0' },
  circle: { lines: CIRCLE, dots: 'M12 12h0M18.4 5.6h0' },
  polygon: { lines: 'M4 20L10 4L21 17Z', dots: 'M4 20h0M10 4h0M21 17h0' },
  angle: { lines: 'M16 4L3 20H21M12 20A9 9 0 0 0 8.7 13' },
  text: { lines: 'M5 7V4H19V7M12 4V20M9 20H15' },
  midpoint: { lines: 'M3 21L21 3M5 15L9 19M15 5L19 9', dots: 'M12 12h0' },
  perpendicular: { lines: 'M2 19H22M11 2V22M11 14H16V19', dots: 'M11 7h0' },
  parallel: { lines: 'M2 15L17 2M7 22L22 9', dots: 'M9.5 8.5h0' },
  perpendicularBisector: { lines: 'M3 15H21M12 2V22M12 11H16V15', dots: 'M3 15h0M21 15h0' },
  angleBisector: { lines: 'M11 3L3 20H22', dashedLines: 'M3 20L20 9', dots: 'M3 20h0' },
  intersection: { lines: 'M3 20L21 4M3 6L21 18', dots: 'M12 12h0' },
  pointOnPath: { lines: 'M2 19Q12 -3 22 19', dots: 'M12 8h0' },
  tangents: { lines: 'M10 12a5 5 0 1 0 10 0a5 5 0 1 0 -10 0M21 3.7L3 12L21 20.3', dots: 'M3 12h0' },
  locus: { dashedLines: 'M3 20C5 2 12 22 19 6', lines: 'M19 6L21 19', dots: 'M19 6h0M21 19h0' },
  circleByRadius: { lines: `${CIRCLE}M12 12H21`, dots: 'M12 12h0' },
  circleThroughThreePoints: { lines: CIRCLE, dots: 'M12 3h0M4.2 16.5h0M19.8 16.5h0' },
  compass: { lines: 'M5 21L12 5L19 21M12 5V2M5 13Q12 19 19 13', dots: 'M12 6h0' },
  arc: { lines: 'M20 20A16 16 0 0 0 4 4', dashedLines: 'M4 4V20H20', dots: 'M4 4h0M20 20h0' },
  regularPolygon: { lines: 'M12 3L21.5 9.9L17.9 21H6.1L2.5 9.9Z', dots: 'M6.1 21h0M17.9 21h0' },
  segmentByLength: {
    lines: 'M4 17H20M4 5V11M20 5V11',
    dashedLines: 'M4 8H20',
    dots: 'M4 17h0M20 17h0',
  },
  angleBySize: {
    lines: 'M13 4L3 20H21M11 20A8 8 0 0 0 7.2 13.2M17 10a2 2 0 1 0 4 0a2 2 0 1 0 -4 0',
    dots: 'M3 20h0',
  },
  ellipse: { lines: 'M1.5 12a10.5 7 0 1 0 21 0a10.5 7 0 1 0 -21 0', dots: 'M7.5 12h0M16.5 12h0' },
  hyperbola: { lines: 'M3 3Q16 12 3 21M21 3Q8 12 21 21', dots: 'M4 12h0M20 12h0' },
  parabola: { lines: 'M4 2Q12 30 20 2M3 21H21', dots: 'M12 10h0' },
  length: { lines: 'M2 8H22V16H2ZM7 8V12M12 8V13M17 8V12' },
  calculation: { lines: 'M3 7H11M7 3V11M14 7H21M4 15L10 21M10 15L4 21M14 16H21M14 20H21' },
  relation: { lines: `${CIRCLE}M8 12L11 15L16 9` },
  reflect: { lines: 'M2 19L8 6V19ZM22 19L16 6V19Z', dashedLines: 'M12 2V22' },
  rotate: { lines: 'M4 15A8.5 8.5 0 1 0 5 7.5M4 3V8H9', dots: 'M12 12h0' },
  translate: { lines: 'M2 22V12L10 22ZM15 12V2L23 12Z', dashedLines: 'M2 12L15 2' },
  dilate: { lines: 'M3 21V13H11V21ZM14 10L21 3M16 3H21V8', dashedLines: 'M3 13V3H13M11 21H21V11' },
  force: { lines: 'M2 8H10V16H2ZM10 12H22M18 8L22 12L18 16' },
  forceAlongLine: { lines: 'M2 22L22 12M5 14L19 7M13 5L19 7L17 12', dots: 'M5 14h0' },
  resultant: { lines: 'M8 6L3 20H16M3 20L21 6M15 6H21L20 12' },
  resolve: { lines: 'M4 20L20 4M14 4H20V10', dashedLines: 'M4 4V20H20' },
};
