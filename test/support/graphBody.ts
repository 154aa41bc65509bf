import type { DocumentBody } from '@app/core/document/documentBody';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { EMPTY_GRAPH_CONTENT, type PlaneContent } from '@app/core/plane/planeContent';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';

/** Returns a Graph document that has a row for each of `sources`, with the ids row0, row1, … */
export function createGraphBody(
  sources: readonly string[],
  changes: Partial<PlaneContent> = {},
): DocumentBody {
  const { parameters, expressions } = createGraphContent(sources);
  const content = { ...EMPTY_GRAPH_CONTENT, parameters, expressions, ...changes };
  return { type: 'graph', content, view: DEFAULT_PLANE_VIEW };
}
