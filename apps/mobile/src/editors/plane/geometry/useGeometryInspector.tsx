import { findObject } from '@app/core/geometry/evaluation/figure';
import { findConstructionTool } from '@app/core/geometry/tools/catalog/toolCatalog';
import { isFormOpen } from '@app/core/geometry/tools/toolState';
import type { ReactElement } from 'react';
import { ToolForm } from './forms/ToolForm';
import { useCommittedFigure, useToolProgress } from './geometrySession';
import { ObjectInspector } from './inspector/ObjectInspector';
import { RelationPanel } from './inspector/RelationPanel';

/** Returns what the current tool or selection shows in place of the panel's tabs, if anything. */
export function useGeometryInspector(): ReactElement | undefined {
  const figure = useCommittedFigure();
  const progress = useToolProgress(figure);
  const { toolId, picks } = progress;
  if (toolId === 'relation') return <RelationPanel />;

  const tool = findConstructionTool(toolId);
  if (tool) return isFormOpen(figure, progress) ? <ToolForm key={toolId} tool={tool} /> : undefined;

  const object = findObject(figure, picks[0]?.id);
  return object && <ObjectInspector key={object.id} object={object} />;
}
