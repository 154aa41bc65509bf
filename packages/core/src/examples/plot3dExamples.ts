import { updateParameter } from '../expression/parameterEdits';
import { addRow } from '../expression/rows/rowEdits';
import { DEFAULT_CAMERA } from '../plot3d/camera/camera';
import {
  DEFAULT_PLOT3D_CONTENT,
  PLOT3D_LIST_RULES,
  type Plot3dContent,
} from '../plot3d/plot3dContent';
import {
  addSolid,
  addSweepSlider,
  createPlot3dRow,
  setSolidFormula,
  updateSettings,
  updateSolid,
} from '../plot3d/plot3dEdits';
import { OPACITIES } from '../plot3d/surfaceStyle';
import type { Example } from './example';
import { PURPLE } from './exampleStyles';

function addExpression(content: Plot3dContent, source: string): Plot3dContent {
  const row = createPlot3dRow(content, `row-${content.expressions.length}`, source);
  return addRow(content, row, PLOT3D_LIST_RULES);
}

function buildCubeSection(): Plot3dContent {
  const range = { min: -0.25, max: 2.25 };
  let content = addSolid(DEFAULT_PLOT3D_CONTENT, 'cube', 'cuboid');
  content = setSolidFormula(content, 'cube', 'length', '2');
  content = setSolidFormula(content, 'cube', 'width', '2');
  content = setSolidFormula(content, 'cube', 'height', '2');
  content = addExpression(content, 'x+y+z=k');
  content = updateSettings(content, {
    xRange: range,
    yRange: range,
    zRange: range,
    hasAxes: false,
  });
  return updateParameter(content, 'k', { value: 3, min: 0, max: 6, step: 0.05 });
}

function buildSolidOfRevolution(): Plot3dContent {
  const style = { color: PURPLE, opacity: OPACITIES.frosted, hasMeshLines: true };
  let content = addSolid(DEFAULT_PLOT3D_CONTENT, 'solid', 'revolution');
  content = setSolidFormula(content, 'solid', 'curve', 'y=sqrt(x)');
  content = setSolidFormula(content, 'solid', 'rangeEnd', '4');
  content = updateSolid(content, 'solid', (solid) => ({ ...solid, style }));
  content = updateSettings(content, {
    xRange: { min: 0, max: 4.5 },
    yRange: { min: -2, max: 2 },
    zRange: { min: -2, max: 2 },
  });
  return updateParameter(addSweepSlider(content, 'solid'), 'α', { value: 270 });
}

function buildSaddle(): Plot3dContent {
  // zRange contains the surface for every value of the slider.
  const content = updateSettings(addExpression(DEFAULT_PLOT3D_CONTENT, 'z=x^2+a*y^2'), {
    xRange: { min: -1, max: 1 },
    yRange: { min: -1, max: 1 },
    zRange: { min: -1, max: 2 },
  });
  return updateParameter(content, 'a', { value: -1, min: -1, max: 1, step: 0.02 });
}

export const CUBE_SECTION: Example = {
  type: '3d',
  title: 'Slicing a cube',
  hint: 'Slide k. When does the hexagon become a triangle?',
  buildBody: () => ({
    type: '3d',
    content: buildCubeSection(),
    view: { ...DEFAULT_CAMERA, yaw: 25, zoom: 0.88 },
  }),
};

export const SOLID_OF_REVOLUTION: Example = {
  type: '3d',
  title: 'Solid of revolution',
  hint: 'Slide α to 360° to sweep out a volume of 8π.',
  tabLabel: 'Solids',
  buildBody: () => ({
    type: '3d',
    content: buildSolidOfRevolution(),
    view: { ...DEFAULT_CAMERA, yaw: -50 },
  }),
};

export const SADDLE: Example = {
  type: '3d',
  title: 'Saddle to bowl',
  hint: 'Press play, then drag the surface to turn it.',
  buildBody: () => ({ type: '3d', content: buildSaddle(), view: DEFAULT_CAMERA }),
};
