import type { CreateId } from '../../common/id';
import { HIT_RADIUS_PX, TAP_TOLERANCE_PX, type PointerSample } from '../../editor/pointerEvent';
import { getDistance } from '../../math/vector';
import { createFigureBuilder } from '../edits/figureBuilder';
import { findValueType, type Figure } from '../evaluation/figure';
import { isSamePart, type ObjectPart } from '../evaluation/objectPart';
import type { GeometryObject } from '../model/geometryObject';
import { LINEAR_TYPES } from '../values/geometryValue';
import { applyDrag } from './applyDrag';
import { applyTap } from './applyTap';
import type { ConstructionTool } from './catalog/constructionTool';
import { findConstructionTool } from './catalog/toolCatalog';
import { findDragToolHit, type DragToolHit } from './dragTool';
import { findPartAt } from './hitTest';
import { findLabelAt } from './hitTestText';
import type { ToolCanvas } from './toolCanvas';
import { isPlacingPoint, type ToolState } from './toolState';
import { canDrawByDragging } from './toolSteps';

/** A shorter stroke adjusts the first point of a segment; a longer one draws the segment. */
const MIN_DRAWING_STROKE_PX = 2 * HIT_RADIUS_PX;
const RELATION_OPERAND_TYPES = ['point', ...LINEAR_TYPES, 'angle', 'polygon'] as const;

export interface ToolContext {
  /** The committed figure, without the preview of the gesture in progress. */
  readonly figure: Figure;
  readonly state: ToolState;
  readonly canvas: ToolCanvas;
  readonly createId: CreateId;
}

/** One finger, from down until now. */
export interface Gesture {
  readonly start: PointerSample;
  /** Absent until the finger leaves the tap tolerance. */
  readonly end?: PointerSample;
  readonly hit?: DragToolHit;
  /** Whether the tool follows the finger. Otherwise a drag pans the view. */
  readonly isCaptured: boolean;
}

/** What lifting the finger would do. */
export interface ToolOutcome {
  readonly state: ToolState;
  readonly objects: readonly GeometryObject[];
}

export function startGesture(
  { figure, state, canvas }: ToolContext,
  start: PointerSample,
): Gesture {
  if (state.toolId !== 'drag') return { start, isCaptured: isPlacingPoint(figure, state) };

  const hit = findDragToolHit(figure, canvas, start);
  return { start, hit, isCaptured: hit?.drag !== undefined };
}

export function extendGesture(gesture: Gesture, sample: PointerSample): Gesture {
  const isTap =
    gesture.end === undefined &&
    getDistance(gesture.start.screenPoint, sample.screenPoint) <= TAP_TOLERANCE_PX;
  return isTap ? gesture : { ...gesture, end: sample };
}

function getDragOutcome(
  { figure, state, canvas }: ToolContext,
  { hit, end }: Gesture,
): ToolOutcome {
  const { toolId, picks } = state;
  if (hit?.drag === undefined || end === undefined) {
    return { objects: figure.objects, state: { toolId, picks: hit ? [{ id: hit.objectId }] : [] } };
  }

  const { objects, snap } = applyDrag(figure, canvas, hit.drag, end);
  const cursor = snap && { snap, fingerPoint: end.screenPoint, draggedId: hit.objectId };
  return { objects, state: { toolId, picks, cursor } };
}

function getConstructionOutcome(
  { figure, state, canvas, createId }: ToolContext,
  tool: ConstructionTool,
  { start, end = start }: Gesture,
): ToolOutcome {
  const builder = createFigureBuilder(figure, createId);
  const isDrawingStroke =
    state.picks.length === 0 &&
    canDrawByDragging(tool) &&
    getDistance(start.screenPoint, end.screenPoint) >= MIN_DRAWING_STROKE_PX;
  const earlierPicks = isDrawingStroke
    ? applyTap(builder, tool, [], canvas, start.worldPoint).picks
    : state.picks;

  const { picks, snap, notice } = applyTap(builder, tool, earlierPicks, canvas, end.worldPoint);
  const cursor = snap && { snap, fingerPoint: end.screenPoint };
  return {
    objects: builder.getFigure().objects,
    state: { toolId: state.toolId, picks, notice, cursor },
  };
}

function toggleRelationOperand(
  { figure, state: { picks }, canvas: { viewport } }: ToolContext,
  { worldPoint: point, screenPoint }: PointerSample,
): readonly ObjectPart[] {
  const hit = findPartAt(figure, {
    point,
    viewport,
    types: RELATION_OPERAND_TYPES,
    prefersSides: true,
  });
  // The marker of an angle is mostly within the hit radius of its vertex, so its label counts too.
  const labelId = findLabelAt(figure, screenPoint, viewport)?.object.id;
  const isOnAngleLabel =
    findValueType(figure, labelId) === 'angle' && findValueType(figure, hit?.id) !== 'point';
  const part = isOnAngleLabel && labelId !== undefined ? { id: labelId } : hit;
  if (part === undefined) return picks;

  const otherPicks = picks.filter((pick) => !isSamePart(pick, part));
  return otherPicks.length < picks.length ? otherPicks : [...picks, part];
}

/** A pure function of the gesture so far: it is previewed on each move and committed on up. */
export function getGestureOutcome(context: ToolContext, gesture: Gesture): ToolOutcome {
  const { toolId } = context.state;
  const tool = findConstructionTool(toolId);
  if (tool) return getConstructionOutcome(context, tool, gesture);
  if (toolId === 'drag') return getDragOutcome(context, gesture);

  const state =
    toolId === 'relation'
      ? { toolId, picks: toggleRelationOperand(context, gesture.start) }
      : { toolId, picks: [], textPosition: gesture.start.worldPoint };
  return { objects: context.figure.objects, state };
}
