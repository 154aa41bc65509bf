import { addRow } from '../../expression/rows/rowEdits';
import { PLOT3D_LIST_RULES, type Plot3dContent } from '../../plot3d/plot3dContent';
import { createPlot3dRow } from '../../plot3d/plot3dEdits';

export function addExpression(content: Plot3dContent, source: string): Plot3dContent {
  const row = createPlot3dRow(content, `row-${content.expressions.length}`, source);
  return addRow(content, row, PLOT3D_LIST_RULES);
}
