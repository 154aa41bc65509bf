import { clampNumber } from '../math/scalar';
import { snapToStep, type Parameter } from './parameter';

export const ANIMATION_FRAME_MS = 1000 / 30;
const MIN_SWEEP_DURATION_MS = 2000;
const MAX_SWEEP_DURATION_MS = 8000;

/**
 * Returns the value `elapsedMs` after play was pressed at `parameter.value`. It advances one step
 * per frame, unless a sweep from min to max would then be too quick to follow or too slow to see.
 */
export function getAnimatedValue(parameter: Parameter, elapsedMs: number): number {
  const { value, min, max, step, playback } = parameter;
  const rangeWidth = max - min;
  const stepCount = rangeWidth / step;
  const sweepDurationMs = clampNumber(
    stepCount * ANIMATION_FRAME_MS,
    MIN_SWEEP_DURATION_MS,
    MAX_SWEEP_DURATION_MS,
  );
  const sweepCount = (value - min) / rangeWidth + elapsedMs / sweepDurationMs;

  // A loop is longer than a sweep by the step from max back to min.
  const halfStep = 0.5 / Math.max(stepCount, 1);
  const fraction =
    playback === 'loop'
      ? ((sweepCount + halfStep) % (1 + 2 * halfStep)) - halfStep
      : 1 - Math.abs((sweepCount % 2) - 1);
  return snapToStep(parameter, min + fraction * rangeWidth);
}
