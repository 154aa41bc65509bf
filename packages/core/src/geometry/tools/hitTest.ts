import { least } from 'd3-array';
import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import { getDistance, subtractVectors, type Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { getScreenDistance } from '../../plot/screenPolyline';
import { isDraggablePoint } from '../edits/objectDefaults';
import { findValue, type Figure } from '../evaluation/figure';
import type { ObjectPart } from '../evaluation/objectPart';
import { measureValue } from '../measurements/measureValue';
import type { GeometryObject } from '../model/geometryObject';
import { ANGLE_RADIUS_PX } from '../scene/screenShapes';
import { getDirectionAngle, normalizeAngle } from '../values/angles';
import { AXES } from '../values/axes';
import {
  hasValueType,
  PATH_TYPES,
  type AngleValue,
  type GeometryValue,
  type PolygonValue,
  type ValueType,
} from '../values/geometryValue';
import { getCircleParameter, getPathPoint } from '../values/paths';
import { isInsidePolygon } from '../values/polygons';
import { projectOntoPath } from '../values/projection';
import type { ToolCanvas } from './toolCanvas';

/** Where objects overlap, these favour a point that can be dragged, and the shorter of two paths. */
const DEPENDENT_POINT_PENALTY_PX = 4;
const PATH_PENALTIES_PX: Partial<Record<ValueType, number>> = {
  segment: 1,
  polygon: 2,
  circle: 2,
  ray: 3,
  line: 3,
};

export interface Candidate {
  readonly id: string;
  readonly value: GeometryValue;
  /** Absent for an expression row or an axis. */
  readonly object?: GeometryObject;
}

/** The visible, defined objects and rows, topmost first. */
export function listCandidates(figure: Figure): Candidate[] {
  const rows = figure.graph.rows.flatMap(({ row: { id, isHidden } }) => {
    const value = isHidden ? undefined : findValue(figure, id);
    return value ? [{ id, value }] : [];
  });
  const objects = figure.objects.flatMap((object, index) => {
    const value = object.style.isHidden ? undefined : figure.values[index];
    return value ? [{ id: object.id, value, object }] : [];
  });
  return [...rows, ...objects].reverse();
}

/** Tools try these last, so that an axis never takes a tap from an object. */
export function listAxisCandidates({ hasAxes }: ToolCanvas): readonly Candidate[] {
  return hasAxes ? AXES : [];
}

export function findPointAt(
  candidates: readonly Candidate[],
  point: Point,
  viewport: Viewport,
  radiusPx = HIT_RADIUS_PX,
): Candidate | undefined {
  const getDistancePx = ({ value }: Candidate): number =>
    value.type === 'point' ? getScreenDistance(viewport, value, point) : Infinity;
  return least(
    candidates.filter((candidate) => getDistancePx(candidate) <= radiusPx),
    (candidate) =>
      getDistancePx(candidate) +
      (candidate.object && isDraggablePoint(candidate.object) ? 0 : DEPENDENT_POINT_PENALTY_PX),
  );
}

function getSideIndex({ vertices }: PolygonValue, pathParameter: number): number {
  return Math.min(Math.floor(pathParameter * vertices.length), vertices.length - 1);
}

/** Nearest first. A polygon is listed as its nearest side. */
export function listPathsAt(
  candidates: readonly Candidate[],
  point: Point,
  viewport: Viewport,
  radiusPx = HIT_RADIUS_PX,
): ObjectPart[] {
  const hits: { part: ObjectPart; rankPx: number }[] = [];
  candidates.forEach(({ id, value: path }) => {
    if (!hasValueType(path, PATH_TYPES)) return;

    const pathParameter = projectOntoPath(path, point, viewport);
    const distancePx = getScreenDistance(viewport, getPathPoint(path, pathParameter), point);
    if (Number.isNaN(distancePx) || distancePx > radiusPx) return;

    const sideIndex = path.type === 'polygon' ? getSideIndex(path, pathParameter) : undefined;
    const rankPx = distancePx + (PATH_PENALTIES_PX[path.type] ?? 0);
    hits.push({ part: { id, sideIndex }, rankPx });
  });
  return hits.sort((a, b) => a.rankPx - b.rankPx).map(({ part }) => part);
}

function isInsideAngleMarker(angle: AngleValue, point: Point, viewport: Viewport): boolean {
  const direction = getDirectionAngle(subtractVectors(point, angle.vertex));
  return (
    getScreenDistance(viewport, angle.vertex, point) <= ANGLE_RADIUS_PX + HIT_RADIUS_PX / 2 &&
    normalizeAngle(direction - angle.startAngle) <= angle.sweep
  );
}

/** The inside of a polygon always counts; that of a circle or an arc only when it is filled. */
function isInsideShape({ value, object }: Candidate, point: Point): boolean {
  if (value.type === 'polygon') return isInsidePolygon(value, point);
  if ((value.type !== 'circle' && value.type !== 'arc') || !object?.style.fillOpacity) return false;
  return getDistance(point, value.center) <= value.radius && getCircleParameter(value, point) <= 1;
}

export interface HitQuery {
  readonly point: Point;
  readonly viewport: Viewport;
  readonly types: readonly ValueType[];
  /** Reports the outline of a polygon as one side, and only its inside as the whole polygon. */
  readonly prefersSides?: boolean;
}

/** Points come before angles, angles before paths, and paths before the smallest enclosing shape. */
export function findPartAt(
  figure: Figure,
  { point, viewport, types, prefersSides = !types.includes('polygon') }: HitQuery,
  allCandidates: readonly Candidate[] = listCandidates(figure),
): ObjectPart | undefined {
  const acceptsSides = prefersSides && types.includes('segment');
  const candidates = allCandidates.filter(
    ({ value }) => types.includes(value.type) || (acceptsSides && value.type === 'polygon'),
  );
  const pointOrAngle =
    findPointAt(candidates, point, viewport) ??
    candidates.find(
      ({ value }) => value.type === 'angle' && isInsideAngleMarker(value, point, viewport),
    );
  if (pointOrAngle) return { id: pointOrAngle.id };

  const [nearestPath] = listPathsAt(candidates, point, viewport);
  if (nearestPath) return acceptsSides ? nearestPath : { id: nearestPath.id };

  const shape = least(
    candidates.filter(
      (candidate) => types.includes(candidate.value.type) && isInsideShape(candidate, point),
    ),
    ({ value }) => measureValue(value, figure.settings).area,
  );
  return shape && { id: shape.id };
}
