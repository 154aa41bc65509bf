import type { AngleUnit } from '../../expression/angleUnit';
import { areBoundsOverlapping, type Bounds } from '../../math/bounds';
import { clampNumber } from '../../math/scalar';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { CurveDefinition } from '../../plot/curveDefinition';
import { toLine } from '../../plot/lineEquation';
import { findCurveMarkers } from '../../plot/markers/curveMarkers';
import type { PlotQuality } from '../../plot/plotQuality';
import { formatSegment } from '../../scene/pathData';
import type { SceneNode, TextNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { estimateTextWidth } from '../../scene/textWidth';
import { formatLineEquation, getUnitSymbol } from './coordinateText';
import { buildDotNodes } from './dotNodes';
import { clipLineToScreen } from './screenLine';

export interface GraphSceneOptions {
  readonly viewport: Viewport;
  readonly quality: PlotQuality;
  readonly theme: SceneTheme;
  /** Leaves out the tools' results, which would cover the graph. */
  readonly isThumbnail?: boolean;
}

export interface RowNodes {
  readonly nodes: readonly SceneNode[];
  /** The equations of asymptotes, which are laid out together with those of the other rows. */
  readonly equationNodes: readonly TextNode[];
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

/** Puts the equation beside the start of its segment, on the side that the line leaves free. */
function buildEquationNode(
  id: string,
  { equation, start, end }: AsymptoteSegment,
  color: string,
  { viewport, theme }: GraphSceneOptions,
): TextNode {
  const width = estimateTextWidth(equation, LABEL_FONT_SIZE) + LABEL_GAP_PX;
  const isFitting = start.x + LABEL_GAP_PX + width <= viewport.width;
  const isRising = end.y < start.y;
  const minY = LABEL_FONT_SIZE + LABEL_GAP_PX;
  const y = isRising ? start.y + LABEL_FONT_SIZE : start.y - LABEL_GAP_PX;
  return {
    kind: 'text',
    id,
    text: equation,
    x: isFitting ? start.x + LABEL_GAP_PX : start.x - width,
    y: clampNumber(y, minY, viewport.height - 2 * LABEL_GAP_PX),
    font: 'serifItalic',
    fontSize: LABEL_FONT_SIZE,
    color,
    anchor: 'start',
    haloColor: theme.background,
  };
}

/** Drops each equation that would overprint an earlier one, of the same row or of another. */
export function removeOverlappingEquations(nodes: readonly TextNode[]): TextNode[] {
  const keptNodes: TextNode[] = [];
  const keptBounds: Bounds[] = [];
  for (const node of nodes) {
    const { x, y, text, fontSize } = node;
    const xMax = x + estimateTextWidth(text, fontSize) + LABEL_GAP_PX;
    const bounds = { xMin: x, xMax, yMin: y - fontSize, yMax: y };
    if (keptBounds.some((other) => areBoundsOverlapping(bounds, other))) continue;

    keptNodes.push(node);
    keptBounds.push(bounds);
  }
  return keptNodes;
}

/** Returns a curve's asymptotes with their equations, and its open and closed circles. */
export function buildMarkerNodes(
  { id, curve, color }: { id: string; curve: CurveDefinition; color: string },
  angleUnit: AngleUnit,
  options: GraphSceneOptions,
): RowNodes {
  const { viewport, quality, theme } = options;
  const { asymptotes, holes, openEnds, closedPoints } = findCurveMarkers(curve, viewport, quality);
  const segments = asymptotes.flatMap((asymptote) => {
    const [start, end] = clipLineToScreen(toLine(asymptote), viewport);
    const unitSymbol = getUnitSymbol(curve, asymptote.subject, angleUnit);
    return start && end
      ? [{ equation: formatLineEquation(asymptote, unitSymbol), start, end }]
      : [];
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
  return {
    nodes: lineNodes.concat(
      buildDotNodes(`${id}:openPoints`, holes.concat(openEnds), openStyle, viewport),
      buildDotNodes(`${id}:closedPoints`, closedPoints, closedStyle, viewport),
    ),
    equationNodes: segments.map((segment, index) =>
      buildEquationNode(`${id}:equation${index}`, segment, color, options),
    ),
  };
}
