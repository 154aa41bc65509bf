import type { AngleUnit } from '../../expression/angleUnit';
import { areBoundsOverlapping, type Bounds } from '../../math/bounds';
import type { Line } from '../../math/line';
import { clampNumber } from '../../math/scalar';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { ExplicitCurve } from '../../plot/curveDefinition';
import { findCurveMarkers, type Asymptote } from '../../plot/markers/curveMarkers';
import type { PlotQuality } from '../../plot/plotQuality';
import { formatSegment } from '../../scene/pathData';
import type { SceneNode, TextNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { estimateTextWidth } from '../../scene/textWidth';
import { formatAsymptote, getUnitSymbol } from './coordinateText';
import { buildDotNodes } from './dotNodes';
import { clipLineToScreen } from './lineEquation';

export interface GraphSceneOptions {
  readonly viewport: Viewport;
  readonly quality: PlotQuality;
  readonly theme: SceneTheme;
}

interface AsymptoteSegment {
  readonly equation: string;
  /** The left end, or the bottom end of a vertical line. */
  readonly start: Point;
  readonly end: Point;
}

const CIRCLE_RADIUS_PX = 4;
const CIRCLE_STROKE_WIDTH = 2;
const ASYMPTOTE_STROKE = { width: 1.25, opacity: 0.7, dashPattern: [5, 5] };
const LABEL_FONT_SIZE = 14;
const LABEL_GAP_PX = 6;

function toLine({ subject, slope, intercept }: Asymptote): Line {
  return subject === 'y'
    ? { origin: { x: 0, y: intercept }, direction: { x: 1, y: slope } }
    : { origin: { x: intercept, y: 0 }, direction: { x: slope, y: 1 } };
}

/** Labels each segment near its start, unless the label would overlap an earlier one. */
function buildEquationNodes(
  id: string,
  segments: readonly AsymptoteSegment[],
  color: string,
  { viewport, theme }: GraphSceneOptions,
): TextNode[] {
  const nodes: TextNode[] = [];
  const labelBounds: Bounds[] = [];
  for (const { equation, start } of segments) {
    const width = estimateTextWidth(equation, LABEL_FONT_SIZE) + LABEL_GAP_PX;
    const isFitting = start.x + LABEL_GAP_PX + width <= viewport.width;
    const x = isFitting ? start.x + LABEL_GAP_PX : start.x - width;
    const y =
      clampNumber(start.y, LABEL_FONT_SIZE + 2 * LABEL_GAP_PX, viewport.height - LABEL_GAP_PX) -
      LABEL_GAP_PX;
    const bounds = { xMin: x, xMax: x + width, yMin: y - LABEL_FONT_SIZE, yMax: y };
    if (labelBounds.some((other) => areBoundsOverlapping(bounds, other))) continue;

    labelBounds.push(bounds);
    nodes.push({
      kind: 'text',
      id: `${id}:equation${nodes.length}`,
      text: equation,
      x,
      y,
      font: 'serifItalic',
      fontSize: LABEL_FONT_SIZE,
      color,
      anchor: 'start',
      haloColor: theme.background,
    });
  }
  return nodes;
}

/** Returns a curve's asymptotes with their equations, and its open and closed circles. */
export function buildMarkerNodes(
  { id, curve, color }: { id: string; curve: ExplicitCurve; color: string },
  angleUnit: AngleUnit,
  options: GraphSceneOptions,
): SceneNode[] {
  const { viewport, quality, theme } = options;
  const { asymptotes, holes, openEnds, closedPoints } = findCurveMarkers(curve, viewport, quality);
  const segments = asymptotes.flatMap((asymptote) => {
    const [start, end] = clipLineToScreen(toLine(asymptote), viewport);
    const unitSymbol = getUnitSymbol(curve, asymptote.subject, angleUnit);
    return start && end ? [{ equation: formatAsymptote(asymptote, unitSymbol), start, end }] : [];
  });
  const lineNode: SceneNode = {
    kind: 'path',
    id: `${id}:asymptotes`,
    pathData: segments.map(({ start, end }) => formatSegment(start, end)).join(''),
    stroke: { color, ...ASYMPTOTE_STROKE },
  };
  const stroke = { color, width: CIRCLE_STROKE_WIDTH };
  const openStyle = { radiusPx: CIRCLE_RADIUS_PX, stroke, fill: { color: theme.background } };
  const closedStyle = { radiusPx: CIRCLE_RADIUS_PX, stroke, fill: { color } };
  const lineNodes: SceneNode[] = segments.length > 0 ? [lineNode] : [];
  return lineNodes.concat(
    buildEquationNodes(id, segments, color, options),
    buildDotNodes(`${id}:openPoints`, holes.concat(openEnds), openStyle, viewport),
    buildDotNodes(`${id}:closedPoints`, closedPoints, closedStyle, viewport),
  );
}
