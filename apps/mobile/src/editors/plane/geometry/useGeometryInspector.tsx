import { findObject, type Figure } from '@app/core/geometry/evaluation/figure';
import { findConstructionTool } from '@app/core/geometry/tools/catalog/toolCatalog';
import { isFormOpen, listValidPicks, type ToolProgress } from '@app/core/geometry/tools/toolState';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePlaneSession } from '../planeSession';
import { ToolForm } from './forms/ToolForm';
import {
  useCommittedFigure,
  useGeometrySession,
  useToolProgress,
  useToolState,
} from './geometrySession';
import { ObjectInspector } from './inspector/ObjectInspector';
import { RelationPanel } from './inspector/RelationPanel';

function GeometryInspector(): ReactNode {
  const figure = useCommittedFigure();
  const { toolId, picks } = useToolProgress(figure);
  if (toolId === 'relation') return <RelationPanel />;

  const tool = findConstructionTool(toolId);
  if (tool) return <ToolForm key={toolId} tool={tool} />;

  const object = findObject(figure, picks[0]?.id);
  return object && <ObjectInspector key={object.id} object={object} />;
}

function hasInspector(figure: Figure, { toolId, picks }: ToolProgress): boolean {
  if (toolId === 'relation') return true;
  if (toolId === 'drag') return findObject(figure, picks[0]?.id) !== undefined;
  return isFormOpen(figure, { toolId, picks: listValidPicks(figure, picks) });
}

/** Returns what the current tool or selection shows in place of the panel's tabs, if anything. */
export function useGeometryInspector(): ReactElement | undefined {
  const { evaluateContent } = useGeometrySession();
  const toolId = useToolState((state) => state.toolId);
  const picks = useToolState((state) => state.picks);
  // Selects a boolean, so that an edit does not render the whole editor.
  const isShown = useStore(usePlaneSession().store, ({ history }) =>
    hasInspector(evaluateContent(history.present), { toolId, picks }),
  );
  return isShown ? <GeometryInspector /> : undefined;
}
