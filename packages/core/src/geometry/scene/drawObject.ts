import { containsPoint } from '../../math/bounds';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { PlotQuality } from '../../plot/plotQuality';
import { getPlotBounds, getScreenDistance } from '../../plot/screenPolyline';
import { formatCircle, formatPolygon, formatPolyline } from '../../scene/pathData';
import { CONTENT_COLORS } from '../../scene/sceneTheme';
import { isDraggablePoint } from '../edits/objectDefaults';
import type { Figure } from '../evaluation/figure';
import type { GeometryObject, ObjectStyle } from '../model/geometryObject';
import type { AngleValue, GeometryValue, LinearValue, PointValue } from '../values/geometryValue';
import { createSegment, getLinePoint } from '../values/lines';
import { listSides } from '../values/polygons';
import { listAngleArms, listVectorGuides } from './guides';
import type { PaintedShape } from './paintedShapes';
import { formatInterior, formatLinear, formatOutline } from './pathOutline';
import { formatEqualityMarks, getAngleOutline, getArrowhead } from './screenShapes';

const POINT_HALO_RADIUS_PX = 13;
// The line width is added to these.
const DRAGGABLE_POINT_RADIUS_PX = 3.75;
const DEPENDENT_POINT_RADIUS_PX = 2.25;
const ARROWHEAD_LENGTH_PX = 11;
const MIN_ARROW_LENGTH_PX = 1;

function drawPoint(object: GeometryObject, point: PointValue, viewport: Viewport): PaintedShape[] {
  const { style } = object;
  const center = toScreenPoint(viewport, point);
  if (!containsPoint(getPlotBounds(viewport), center)) return [];
  const drawDisc = (role: PaintedShape['role'], radiusPx: number): PaintedShape => ({
    role,
    style,
    pathData: formatCircle(center, radiusPx),
  });
  return isDraggablePoint(object)
    ? [
        drawDisc('pointHalo', POINT_HALO_RADIUS_PX),
        drawDisc('point', DRAGGABLE_POINT_RADIUS_PX + style.width),
      ]
    : [drawDisc('point', DEPENDENT_POINT_RADIUS_PX + style.width)];
}

function drawArrow(
  vector: LinearValue,
  style: ObjectStyle,
  shaftRole: 'outline' | 'guide',
  viewport: Viewport,
): PaintedShape[] {
  const tip = getLinePoint(vector, 1);
  const lengthPx = getScreenDistance(viewport, vector.origin, tip);
  if (lengthPx < MIN_ARROW_LENGTH_PX) return [];

  const base = getLinePoint(
    vector,
    Math.max(0, 1 - (ARROWHEAD_LENGTH_PX + style.width) / lengthPx),
  );
  const arrowhead = getArrowhead(toScreenPoint(viewport, base), toScreenPoint(viewport, tip));
  return [
    {
      role: shaftRole,
      style,
      pathData: formatLinear(createSegment(vector.origin, base), viewport),
    },
    { role: 'arrowhead', style, pathData: formatPolygon(arrowhead) },
  ];
}

function drawGuide(guide: LinearValue, style: ObjectStyle, viewport: Viewport): PaintedShape[] {
  return guide.type === 'vector'
    ? drawArrow(guide, { ...style, color: CONTENT_COLORS.gray.color }, 'guide', viewport)
    : [{ role: 'guide', style, pathData: formatLinear(guide, viewport) }];
}

function drawMarks(
  segments: readonly LinearValue[],
  style: ObjectStyle,
  viewport: Viewport,
): PaintedShape[] {
  return segments.map((segment, index) => ({
    role: 'mark',
    style,
    pathData: formatEqualityMarks(
      toScreenPoint(viewport, segment.origin),
      toScreenPoint(viewport, getLinePoint(segment, 1)),
      style.markCounts[index] ?? 0,
    ),
  }));
}

function drawAngle(angle: AngleValue, style: ObjectStyle, viewport: Viewport): PaintedShape[] {
  const vertex = toScreenPoint(viewport, angle.vertex);
  const outline = getAngleOutline(angle, viewport);
  const [chordStart = vertex, chordEnd = vertex] = outline.slice(
    Math.floor(outline.length / 2) - 1,
  );
  const marks = formatEqualityMarks(chordStart, chordEnd, style.markCounts[0] ?? 0);
  return [
    { role: 'fill', style, pathData: formatPolygon([vertex, ...outline]) },
    { role: 'outline', style, pathData: formatPolyline(outline) },
    { role: 'mark', style, pathData: marks },
  ];
}

export function drawObject(
  figure: Figure,
  object: GeometryObject,
  value: GeometryValue,
  viewport: Viewport,
  quality: PlotQuality,
): PaintedShape[] {
  const { style } = object;
  switch (value.type) {
    case 'number':
    case 'text':
      return [];
    case 'point':
      return drawPoint(object, value, viewport);
    case 'angle':
      return listAngleArms(figure, object, value)
        .flatMap((arm) => drawGuide(arm, style, viewport))
        .concat(drawAngle(value, style, viewport));
    case 'vector':
      return listVectorGuides(figure, object, value)
        .flatMap((guide) => drawGuide(guide, style, viewport))
        .concat(drawArrow(value, style, 'outline', viewport));
    default: {
      const shapes: PaintedShape[] = [
        { role: 'outline', style, pathData: formatOutline(value, viewport, quality) },
      ];
      if (style.fillOpacity > 0 && (value.type === 'polygon' || 'radius' in value)) {
        shapes.push({ role: 'fill', style, pathData: formatInterior(value, viewport) });
      }
      if (style.markCounts.length > 0 && (value.type === 'polygon' || value.type === 'segment')) {
        shapes.push(
          ...drawMarks(value.type === 'polygon' ? listSides(value) : [value], style, viewport),
        );
      }
      return shapes;
    }
  }
}
