import { range } from 'd3-array';
import { clipLineRange, clipPolygon, clipPolyline, type Polyline } from '../../math/clipping';
import { UNIT_INTERVAL } from '../../math/interval';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { PlotQuality } from '../../plot/plotQuality';
import { samplePath, type ParametricPath } from '../../plot/sampler/samplePath';
import { getPlotBounds } from '../../plot/screenPolyline';
import { formatCircle, formatPolygon, formatPolyline, formatSegment } from '../../scene/pathData';
import type { CircularValue, LinearValue, PathValue, PolygonValue } from '../values/geometryValue';
import { getLinePoint } from '../values/lines';
import { getParameterAtFraction, getParameterRange, getPathPoint } from '../values/paths';
import { getSignedArea, getVertex } from '../values/polygons';

/** A larger circle is sampled and clipped: the renderer would dash its whole circumference. */
const MAX_NATIVE_RADIUS_PX = 2000;

/** The sampler also probes each interval once, so a locus starts from 200 positions. */
const LOCUS_INTERVAL_COUNT = 100;
const CONIC_INTERVAL_COUNT = 32;
const FILL_CHORD_COUNT = 120;

/** Returns the visible branches of a curved path, in screen pixels. */
export function sampleCurve(path: PathValue, viewport: Viewport, quality: PlotQuality): Polyline[] {
  const parameterRange = getParameterRange(path);
  const isArbitrary = path.type === 'locus' || path.type === 'graph';
  const intervalCount = isArbitrary ? LOCUS_INTERVAL_COUNT : CONIC_INTERVAL_COUNT;
  const getPoint =
    'getPoint' in path ? path.getPoint : (parameter: number) => getPathPoint(path, parameter);
  const finitePath: ParametricPath = Number.isFinite(parameterRange.max)
    ? { range: parameterRange, getPoint }
    : {
        range: UNIT_INTERVAL,
        getPoint: (fraction) => getPoint(getParameterAtFraction(parameterRange, fraction)),
      };
  return samplePath({ ...finitePath, intervalCount }, viewport, quality);
}

export function formatLinear(line: LinearValue, viewport: Viewport): string {
  const origin = toScreenPoint(viewport, line.origin);
  const direction = {
    x: line.direction.x * viewport.scaleX,
    y: -line.direction.y * viewport.scaleY,
  };
  const visible = clipLineRange(
    origin,
    direction,
    getParameterRange(line),
    getPlotBounds(viewport),
  );
  if (visible === undefined) return '';

  const screenLine = { type: line.type, origin, direction };
  return formatSegment(
    getLinePoint(screenLine, visible.min),
    getLinePoint(screenLine, visible.max),
  );
}

function formatNativeCircle(path: PathValue, viewport: Viewport): string | undefined {
  if (path.type !== 'circle' || viewport.scaleX !== viewport.scaleY) return undefined;

  const radiusPx = path.radius * viewport.scaleX;
  if (radiusPx > MAX_NATIVE_RADIUS_PX) return undefined;
  return formatCircle(toScreenPoint(viewport, path.center), radiusPx);
}

/** Path data for the part of `path` that is in view. */
export function formatOutline(path: PathValue, viewport: Viewport, quality: PlotQuality): string {
  switch (path.type) {
    case 'line':
    case 'ray':
    case 'segment':
    case 'vector':
      return formatLinear(path, viewport);
    case 'polygon': {
      const ring = [...path.vertices, getVertex(path, 0)].map((vertex) =>
        toScreenPoint(viewport, vertex),
      );
      return clipPolyline(ring, getPlotBounds(viewport)).map(formatPolyline).join('');
    }
    default:
      return (
        formatNativeCircle(path, viewport) ??
        sampleCurve(path, viewport, quality).map(formatPolyline).join('')
      );
  }
}

/** Always counterclockwise, because opposite windings cancel where merged fills overlap. */
function getInteriorBoundary(shape: CircularValue | PolygonValue): Polyline {
  if (shape.type === 'polygon') {
    return getSignedArea(shape) < 0 ? [...shape.vertices].reverse() : shape.vertices;
  }
  const rim = range(FILL_CHORD_COUNT + 1).map((index) =>
    getPathPoint(shape, index / FILL_CHORD_COUNT),
  );
  return shape.type === 'arc' ? [shape.center, ...rim] : rim;
}

/** Path data for the inside of a polygon, a circle or the sector of an arc. */
export function formatInterior(shape: CircularValue | PolygonValue, viewport: Viewport): string {
  const nativeCircle = formatNativeCircle(shape, viewport);
  if (nativeCircle !== undefined) return nativeCircle;

  const boundary = getInteriorBoundary(shape).map((point) => toScreenPoint(viewport, point));
  return formatPolygon(clipPolygon(boundary, getPlotBounds(viewport)));
}
