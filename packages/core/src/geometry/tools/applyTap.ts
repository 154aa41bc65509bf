import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import type { Point } from '../../math/vector';
import type { FigureBuilder } from '../edits/figureBuilder';
import { ensurePartObject } from '../edits/polygonParts';
import { isSamePart, type ObjectPart } from '../evaluation/objectPart';
import type { ConstructionTool, ToolInputs, ToolStep } from './catalog/constructionTool';
import { findPartAt, findPointAt, listAxisCandidates, listCandidates } from './hitTest';
import { addSnappedPoint, findSnap, snapToPoint, type Snap, type SnapQuery } from './snapping';
import type { ToolCanvas } from './toolCanvas';
import { canCreatePoint, canFinish, listPendingSteps, sortPicksByStep } from './toolSteps';

/** The tool's state after a tap. Any objects that the tap created are in the builder. */
export interface TapResult {
  readonly picks: readonly ObjectPart[];
  /** Where the tap put a point. */
  readonly snap?: Snap;
  /** Why the tap was refused. The builder's objects are then discarded. */
  readonly notice?: string;
}

const MISSED_TAP_NOTICE = 'Nothing to use there';

/** Constructs the tool's objects from its complete list of `picks`. */
export function completeConstruction(
  builder: FigureBuilder,
  tool: ConstructionTool,
  picks: readonly ObjectPart[],
  inputs: Omit<ToolInputs, 'parentIds'>,
): TapResult {
  const parentIds = sortPicksByStep(builder.getFigure(), tool, picks).map((part) =>
    ensurePartObject(builder, part),
  );
  return { picks: [], ...tool.construct(builder, { ...inputs, parentIds }) };
}

function findExistingPart(
  { figure, canvas: { viewport }, candidates, point }: SnapQuery,
  { types, canPick }: ToolStep,
  picks: readonly ObjectPart[],
): ObjectPart | undefined {
  // `canPick` walks the dependency graph, so it is called only for the points at `point`.
  const eligibleCandidates = canPick
    ? candidates.filter(
        (candidate) =>
          findPointAt([candidate], point, viewport) && canPick(figure, candidate.id, picks),
      )
    : candidates;
  const query = { point, viewport, types };
  // Prefer a line to the component that is drawn over it, whose length can fall to 0.
  const preferredPart = types.includes('line')
    ? findPartAt(
        figure,
        query,
        eligibleCandidates.filter(
          ({ object }) => object?.kind !== 'lineComponent' || object.isNormal,
        ),
      )
    : undefined;
  return preferredPart ?? findPartAt(figure, query, eligibleCandidates);
}

function findAxisAt(
  { figure, canvas, point }: SnapQuery,
  { types }: ToolStep,
): ObjectPart | undefined {
  return findPartAt(
    figure,
    { point, viewport: canvas.viewport, types },
    listAxisCandidates(canvas),
  );
}

/** Prefers an existing point, then any other existing object, then a new point, then an axis. */
function pickPart(
  builder: FigureBuilder,
  query: SnapQuery,
  steps: readonly ToolStep[],
  picks: readonly ObjectPart[],
): { readonly part?: ObjectPart; readonly snap?: Snap } {
  const objectStep = steps.find((step) => !canCreatePoint(step));
  const part = objectStep && findExistingPart(query, objectStep, picks);
  if (objectStep && !steps.some(canCreatePoint)) {
    return { part: part ?? findAxisAt(query, objectStep) };
  }
  if (part && !snapToPoint(query)) return { part };

  const snap = findSnap(query);
  return { part: { id: addSnappedPoint(builder, snap) }, snap };
}

/** The state machine of every construction tool: it takes one step for a tap at `point`. */
export function applyTap(
  builder: FigureBuilder,
  tool: ConstructionTool,
  picks: readonly ObjectPart[],
  canvas: ToolCanvas,
  point: Point,
): TapResult {
  const figure = builder.getFigure();
  const steps = listPendingSteps(figure, tool, picks);
  if (steps.length === 0) return { picks };

  const query = {
    figure,
    canvas,
    point,
    candidates: listCandidates(figure),
    radiusPx: HIT_RADIUS_PX,
  };
  if (picks.length === 0 && tool.tryShortcut?.(builder, query)) return { picks };

  const { part, snap } = pickPart(builder, query, steps, picks);
  if (part === undefined) return { picks, notice: MISSED_TAP_NOTICE };

  const nextPicks = [...picks, part];
  const isComplete = listPendingSteps(builder.getFigure(), tool, nextPicks).length === 0;
  const repeatedIndex = picks.findIndex((pick) => isSamePart(pick, part));
  const isClosingPolygon = repeatedIndex === 0 && snap !== undefined && canFinish(tool, picks);
  if (isClosingPolygon) {
    return { ...completeConstruction(builder, tool, picks, { canvas }), snap };
  }
  if (repeatedIndex >= 0 && !(isComplete && tool.canRepeatLastPick)) {
    return { picks: picks.filter((_, index) => index !== repeatedIndex), snap };
  }
  return isComplete && tool.fields === undefined
    ? { ...completeConstruction(builder, tool, nextPicks, { canvas }), snap }
    : { picks: nextPicks, snap };
}
