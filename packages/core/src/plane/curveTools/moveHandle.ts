import { least } from 'd3-array';
import { formatSource } from '../../expression/formatSource';
import { parseNumberInput } from '../../expression/numberInput';
import { snapToStep } from '../../expression/parameter';
import { findParameter, setParameterValue } from '../../expression/parameterEdits';
import { createNumber } from '../../expression/syntaxTree';
import { getKeyPoints, traceRow, type AnalysisContext } from '../../graph/analysis/rowAnalysis';
import { findNearestItem } from '../../graph/analysis/traceTool';
import type { Handle } from '../../graph/calculus/handles';
import { findTangent } from '../../graph/calculus/tangent';
import { parseRange } from '../../graph/rowRange';
import { formatExactNumber } from '../../math/formatExact';
import { roundToStep } from '../../math/rounding';
import type { Point } from '../../math/vector';
import { toScreenPoint } from '../../math/viewport';
import type { CoordinateName, CurveDefinition } from '../../plot/curveDefinition';
import { createParametrization, findNearestParameter } from '../../plot/keyPoints/parametrization';
import type { PlaneContent } from '../planeContent';
import { getAxisStep } from './axisScale';
import { updateArea, updateRowTools } from './curveToolEdits';

const SNAP_RADIUS_PX = 6;
const EXACT_FORM_TOLERANCE = 1e-11;

/** Returns the name that a drag of `handle` sets. A bound has one if its formula is one letter. */
export function getHandleSliderName({ kind, evaluatedRow: { row } }: Handle): string | undefined {
  if (kind === 'tangent') return row.tangent?.sliderName;

  const bound = row.area && parseRange(row.area.bounds)[kind];
  return bound?.kind === 'variable' ? bound.name : undefined;
}

/** Snaps to a root, an extremum or an intersection, and otherwise to a round number. */
function snapCoordinate(
  { evaluatedRow }: Handle,
  name: CoordinateName,
  target: Point,
  context: AnalysisContext,
): number {
  const step = getAxisStep(context.viewport, name);
  const getOffset = (position: number): number => Math.abs(position - target[name]);
  const keyPositions = getKeyPoints(evaluatedRow, context).map(({ point }) => point[name]);
  const nearest = least(keyPositions, getOffset) ?? NaN;
  return getOffset(nearest) < step ? nearest : roundToStep(target[name], step);
}

/** Returns "π/2" or "√2" where that is the value, so that an area between roots is exact. */
function formatBound(position: number): string {
  const text = formatExactNumber(position);
  const parsed = parseNumberInput(text);
  const isExact =
    parsed.ok && Math.abs(parsed.value - position) <= EXACT_FORM_TOLERANCE * Math.abs(position);
  return isExact ? text : formatSource(createNumber(position));
}

/** Returns the curve's variable near `target`, and for an implicit curve its y too. */
function findCurvePosition(
  handle: Handle,
  curve: CurveDefinition,
  target: Point,
  context: AnalysisContext,
): { readonly position: number; readonly preferredY?: number } {
  const { viewport } = context;
  switch (curve.kind) {
    case 'explicit': {
      // A tangent stops at the end of the visible curve, where it can still be dragged back.
      const tracedPoint =
        handle.kind === 'tangent' && traceRow(handle.evaluatedRow, target, context);
      return {
        position: snapCoordinate(handle, curve.variableName, tracedPoint || target, context),
      };
    }
    case 'parametric': {
      const path = createParametrization(curve, viewport, 'interactive');
      return { position: findNearestParameter(path, toScreenPoint(viewport, target), viewport) };
    }
    case 'implicit': {
      const tracedPoint = traceRow(handle.evaluatedRow, target, context) ?? handle.point;
      const keyPoints = getKeyPoints(handle.evaluatedRow, context);
      const roundX = roundToStep(tracedPoint.x, getAxisStep(viewport, 'x'));
      const snapped =
        findNearestItem(keyPoints, tracedPoint, SNAP_RADIUS_PX, context) ??
        findNearestItem(
          [findTangent(curve, roundX, tracedPoint.y)],
          tracedPoint,
          SNAP_RADIUS_PX,
          context,
        );
      const { x, y } = snapped?.point ?? tracedPoint;
      return { position: x, preferredY: y };
    }
  }
}

/** Moves `handle` toward the world point `target`. `context` is the graph before the drag. */
export function moveHandle(
  content: PlaneContent,
  handle: Handle,
  target: Point,
  context: AnalysisContext,
): PlaneContent {
  const { row, result } = handle.evaluatedRow;
  if (result.kind !== 'curve') return content;

  const { position, preferredY } = findCurvePosition(handle, result.curve, target, context);
  const slider = findParameter(content, getHandleSliderName(handle) ?? '');
  if (slider === undefined) {
    if (handle.kind === 'tangent' || row.area === undefined) return content;
    const bounds = { ...row.area.bounds, [handle.kind]: formatBound(position) };
    return updateArea(content, row.id, { bounds });
  }

  const value = result.curve.kind === 'parametric' ? snapToStep(slider, position) : position;
  const moved = setParameterValue(content, slider.name, value);
  if (preferredY === undefined) return moved;
  return updateRowTools(moved, row.id, { tangent: { sliderName: slider.name, preferredY } });
}
