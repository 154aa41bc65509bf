import { RADIANS_PER_UNIT, type AngleUnit } from '@app/core/expression/angleUnit';
import { getUnitSymbol } from '@app/core/graph/scene/coordinateText';
import type { View2d } from '@app/core/math/viewport';
import type { PlaneEvaluation } from '@app/core/plane/evaluatePlane';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import type { PlaneSession } from '../planeSession';

function hasAngleAxis({ content, graph }: PlaneEvaluation): boolean {
  return (
    content.settings.axes.hasAngleTicks ||
    graph.rows.some(
      ({ result }) =>
        result.kind === 'curve' && getUnitSymbol(result.curve, 'x', 'degrees') === '°',
    )
  );
}

function convertXAxis(view: View2d, sourceUnit: AngleUnit, targetUnit: AngleUnit): View2d {
  const factor = RADIANS_PER_UNIT[sourceUnit] / RADIANS_PER_UNIT[targetUnit];
  return { ...view, centerX: view.centerX * factor, scaleX: view.scaleX / factor };
}

export function getDefaultView(evaluation: PlaneEvaluation): View2d {
  return hasAngleAxis(evaluation)
    ? convertXAxis(DEFAULT_PLANE_VIEW, 'radians', evaluation.content.settings.angleUnit)
    : DEFAULT_PLANE_VIEW;
}

/**
 * Keeps the same angles in view when the angle unit changes. It is a subscription because the view
 * is outside the undo history. Returns a function that stops it.
 */
export function syncViewWithAngleUnit({ store, evaluationStore }: PlaneSession): () => void {
  return store.subscribe(({ content, view }, previousState) => {
    const unit = content.settings.angleUnit;
    const previousUnit = previousState.content.settings.angleUnit;
    if (unit !== previousUnit && hasAngleAxis(evaluationStore.getState())) {
      store.setView(convertXAxis(view, previousUnit, unit));
    }
  });
}
