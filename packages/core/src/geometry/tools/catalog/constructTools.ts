import { addIntersection, BRANCHES, listIntersections } from '../../edits/addIntersections';
import { collectAncestorIds } from '../../evaluation/dependencies';
import { findObject, findTypedValue, type Figure } from '../../evaluation/figure';
import { listIncidentPointIds } from '../../evaluation/incidence';
import { getTangentPoint } from '../../values/circles';
import {
  CIRCULAR_TYPES,
  INTERSECTABLE_TYPES,
  PATH_TYPES,
  POINT_TYPES,
} from '../../values/geometryValue';
import { findPointAt, listAxisCandidates, listPathsAt } from '../hitTest';
import { addSnappedPoint, snapAlongPath, snapToIntersection } from '../snapping';
import { createKindTool, type ConstructionTool } from './constructionTool';
import { addSegmentShortcut } from './segmentShortcut';

const SEGMENT_PROMPTS = ['Tap a segment or a point', 'Tap the other point'];
const POINT_AND_LINE_PROMPTS = ['Tap a point to pass through', 'Tap a line or a side'];

const intersection: ConstructionTool = {
  name: 'Intersection',
  steps: [
    { prompt: 'Tap a crossing, or a line or curve', types: INTERSECTABLE_TYPES },
    { prompt: 'Tap another line or curve', types: INTERSECTABLE_TYPES },
  ],
  tryShortcut: (builder, query) => {
    const { candidates, canvas, point } = query;
    const paths = listPathsAt(candidates, point, canvas.viewport);
    const axes = listPathsAt(listAxisCandidates(canvas), point, canvas.viewport);
    const snap = snapToIntersection(query, paths) ?? snapToIntersection(query, [...paths, ...axes]);
    if (snap) addSnappedPoint(builder, snap);
    return snap !== undefined;
  },
  construct: (builder, { parentIds: [firstId = '', secondId = ''], canvas }) => {
    const intersections = listIntersections(
      builder.getFigure(),
      { id: firstId },
      { id: secondId },
      canvas.viewport,
    );
    intersections.forEach((crossing) => addIntersection(builder, crossing));
    return intersections.length === 0 ? { notice: 'These don’t meet' } : undefined;
  },
};

const pointOnPath: ConstructionTool = {
  name: 'Point on path',
  steps: [{ prompt: 'Tap a line, circle, polygon or graph', types: PATH_TYPES }],
  // The point needs the position of the tap, so the shortcut handles every tap on a path.
  tryShortcut: (builder, { figure, canvas, candidates, point }) => {
    const path =
      listPathsAt(candidates, point, canvas.viewport)[0] ??
      listPathsAt(listAxisCandidates(canvas), point, canvas.viewport)[0];
    // Unlike a snapped point, this one is on the whole outline of a polygon and not on one side.
    const snap = path && snapAlongPath(figure, canvas, { id: path.id }, point);
    if (snap) addSnappedPoint(builder, snap);
    return snap !== undefined;
  },
  construct: () => {},
};

const tangents: ConstructionTool = {
  name: 'Tangents',
  steps: [
    { prompt: 'Tap a point', types: POINT_TYPES },
    { prompt: 'Tap a circle', types: CIRCULAR_TYPES },
  ],
  isOrderFree: true,
  construct: (builder, { parentIds }) => {
    const [pointId = '', circleId = ''] = parentIds;
    const figure = builder.getFigure();
    const point = findTypedValue(figure, pointId, POINT_TYPES);
    const circle = findTypedValue(figure, circleId, CIRCULAR_TYPES);
    if (!point || !circle || !getTangentPoint(point, circle, 1)) {
      return { notice: 'Choose a point on or outside the circle' };
    }

    const contactIds = listIncidentPointIds(figure, circleId).includes(pointId)
      ? [pointId]
      : BRANCHES.map((branch) => builder.addObject({ kind: 'tangentPoint', parentIds, branch }));
    contactIds.forEach((id) => builder.addObject({ kind: 'tangent', parentIds: [id, circleId] }));
    return undefined;
  },
};

/** The points on paths whose movement moves the point `id`. */
function listDriverIds(figure: Figure, id: string): string[] {
  return [...collectAncestorIds(figure.objects, [id])].filter(
    (ancestorId) => ancestorId !== id && findObject(figure, ancestorId)?.kind === 'pointOnPath',
  );
}

const locus: ConstructionTool = {
  ...createKindTool('locus', 'Locus', []),
  steps: [
    {
      prompt: 'Tap a point that depends on a point on a path',
      types: POINT_TYPES,
      canPick: (figure, id) => listDriverIds(figure, id).length > 0,
    },
    {
      prompt: 'Tap the point on a path that moves it',
      types: POINT_TYPES,
      canPick: (figure, id, picks) =>
        picks.every((pick) => listDriverIds(figure, pick.id).includes(id)),
    },
  ],
  tryShortcut: (builder, { figure, canvas, candidates, point }) => {
    const tracedPoint = findPointAt(candidates, point, canvas.viewport);
    const driverIds = tracedPoint ? listDriverIds(figure, tracedPoint.id) : [];
    if (tracedPoint === undefined || driverIds.length !== 1) return false;

    builder.addObject({ kind: 'locus', parentIds: [tracedPoint.id, ...driverIds] });
    return true;
  },
};

export const CONSTRUCT_TOOLS = {
  midpoint: addSegmentShortcut(createKindTool('midpoint', 'Midpoint', SEGMENT_PROMPTS)),
  perpendicular: {
    ...createKindTool('perpendicular', 'Perpendicular', POINT_AND_LINE_PROMPTS),
    isOrderFree: true,
  },
  parallel: {
    ...createKindTool('parallel', 'Parallel', POINT_AND_LINE_PROMPTS),
    isOrderFree: true,
  },
  perpendicularBisector: addSegmentShortcut(
    createKindTool('perpendicularBisector', 'Perpendicular bisector', SEGMENT_PROMPTS),
  ),
  angleBisector: createKindTool('angleBisector', 'Angle bisector', [
    'Tap a point on one arm',
    'Tap the vertex',
    'Tap a point on the other arm',
  ]),
  intersection,
  pointOnPath,
  tangents,
  locus,
} satisfies Record<string, ConstructionTool>;
