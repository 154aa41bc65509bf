import type { Point } from '../../math/vector';
import { findValueType, type Figure } from '../evaluation/figure';
import type { ObjectPart } from '../evaluation/objectPart';
import { findConstructionTool, type ToolId } from './catalog/toolCatalog';
import type { Snap } from './snapping';
import { canCreatePoint, canFinish, listPendingSteps } from './toolSteps';

export interface ToolState {
  readonly toolId: ToolId;
  /** The parents chosen so far or, in the Drag and Check relation tools, the selection. */
  readonly picks: readonly ObjectPart[];
  /** Where the text or formula that is being typed will go. */
  readonly textPosition?: Point;
  /** Why the last tap was refused. */
  readonly notice?: string;
  /** Present while a finger places or drags a point. */
  readonly cursor?: {
    readonly fingerPoint: Point;
    readonly snap: Snap;
    readonly draggedId?: string;
  };
}

export interface ToolHint {
  readonly prompt: string;
  /** Present when the user can end the tool now. */
  readonly finishLabel?: string;
}

/** Undo can remove a picked object. The picks before it remain valid. */
export function listValidPicks(
  figure: Figure,
  picks: readonly ObjectPart[],
): readonly ObjectPart[] {
  const missingIndex = picks.findIndex(({ id }) => findValueType(figure, id) === undefined);
  return missingIndex === -1 ? picks : picks.slice(0, missingIndex);
}

export type ToolProgress = Pick<ToolState, 'toolId' | 'picks'>;

/** Whether the tool has all its parents and waits for typed inputs. */
export function isFormOpen(figure: Figure, { toolId, picks }: ToolProgress): boolean {
  const tool = findConstructionTool(toolId);
  return tool?.fields !== undefined && listPendingSteps(figure, tool, picks).length === 0;
}

/** Whether a touch on empty space would create a point. */
export function isPlacingPoint(figure: Figure, { toolId, picks }: ToolProgress): boolean {
  const tool = findConstructionTool(toolId);
  return tool !== undefined && listPendingSteps(figure, tool, picks).some(canCreatePoint);
}

/** Names the next step. Drag has no hint, and that of Check relation is in its panel. */
export function getToolHint(figure: Figure, { toolId, picks }: ToolProgress): ToolHint | undefined {
  if (toolId === 'text') return { prompt: 'Tap to add text or a formula' };

  const tool = findConstructionTool(toolId);
  if (tool === undefined) return undefined;

  const [step] = listPendingSteps(figure, tool, picks);
  if (step === undefined) return { prompt: 'Type, then tap ✓' };

  const hasCounter = tool.steps.length > 1 && tool.variableCount === undefined;
  return {
    prompt: hasCounter
      ? `${step.prompt} (${picks.length + 1}\u00A0of\u00A0${tool.steps.length})`
      : step.prompt,
    finishLabel: canFinish(tool, picks) ? tool.variableCount?.finishLabel : undefined,
  };
}
