import { findValueType, type Figure } from '../evaluation/figure';
import type { ObjectPart } from '../evaluation/objectPart';
import type { ConstructionTool, ToolStep } from './catalog/constructionTool';

export function canCreatePoint({ types, canPick }: ToolStep): boolean {
  return canPick === undefined && types.every((type) => type === 'point');
}

function doesPartFitStep(figure: Figure, { id, sideIndex }: ObjectPart, step: ToolStep): boolean {
  const type = sideIndex === undefined ? findValueType(figure, id) : 'segment';
  return type !== undefined && step.types.includes(type);
}

/** The steps that the next tap can take. There are none once the tool has all its parents. */
export function listPendingSteps(
  figure: Figure,
  { steps, isOrderFree, variableCount }: ConstructionTool,
  picks: readonly ObjectPart[],
): readonly ToolStep[] {
  if (isOrderFree) {
    return steps.filter((step) => !picks.some((part) => doesPartFitStep(figure, part, step)));
  }
  if (picks.length >= (variableCount?.maxCount ?? steps.length)) return [];

  const stepIndex = Math.min(picks.length, steps.length - 1);
  return steps.slice(stepIndex, stepIndex + 1);
}

export function sortPicksByStep(
  figure: Figure,
  { steps, isOrderFree }: ConstructionTool,
  picks: readonly ObjectPart[],
): readonly ObjectPart[] {
  if (!isOrderFree) return picks;
  return steps.flatMap((step) => picks.find((part) => doesPartFitStep(figure, part, step)) ?? []);
}

/** Whether the user may end a tool that takes a variable number of parents. */
export function canFinish(
  { variableCount }: ConstructionTool,
  picks: readonly ObjectPart[],
): boolean {
  return variableCount !== undefined && picks.length >= variableCount.minCount;
}

/** Whether one stroke, from the first point to the second, can take both steps. */
export function canDrawByDragging({
  steps,
  fields,
  variableCount,
  tryShortcut,
}: ConstructionTool): boolean {
  return (
    steps.length === 2 && steps.every(canCreatePoint) && !fields && !variableCount && !tryShortcut
  );
}
