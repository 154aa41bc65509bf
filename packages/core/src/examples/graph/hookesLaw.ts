import { changeTableFit, importTable } from '../../plane/tableEdits';
import { definePlaneExample } from '../planeExample';

const READINGS = {
  columnNames: { xName: 'Extension (m)', yName: 'Force (N)' },
  rows: [
    { x: 0.021, y: 0.5 },
    { x: 0.039, y: 1 },
    { x: 0.061, y: 1.5 },
    { x: 0.079, y: 2 },
    { x: 0.102, y: 2.5 },
    { x: 0.118, y: 3 },
  ],
};

export const HOOKES_LAW = definePlaneExample({
  type: 'graph',
  title: 'Hooke’s law',
  hint: 'Drag a point. The slope is the spring constant.',
  tabLabel: 'Table',
  worldBounds: { xMin: -0.02, xMax: 0.16, yMin: -0.6, yMax: 3.9 },
  isStretchable: true,
  buildContent: ({ applyEdit }) => {
    applyEdit((content) => importTable(content, READINGS));
    applyEdit((content) => changeTableFit(content, { model: 'linear' }));
  },
});
