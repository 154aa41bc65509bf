import { ensureEndpoints } from '../../edits/polygonParts';
import { findObject } from '../../evaluation/figure';
import { findPartAt } from '../hitTest';
import { snapToPoint } from '../snapping';
import type { ConstructionTool } from './constructionTool';

/** Lets a tool that takes two points take both from one tap on a segment or a polygon's side. */
export function addSegmentShortcut(tool: ConstructionTool): ConstructionTool {
  return {
    ...tool,
    tryShortcut: (builder, query) => {
      const { figure, canvas, point } = query;
      const part = findPartAt(figure, { point, viewport: canvas.viewport, types: ['segment'] });
      if (part === undefined || snapToPoint(query)) return false;
      const hasEndpoints =
        part.sideIndex !== undefined || findObject(figure, part.id)?.kind === 'segment';
      if (!hasEndpoints) return false;

      tool.construct(builder, { parentIds: ensureEndpoints(builder, part), canvas });
      return true;
    },
  };
}
