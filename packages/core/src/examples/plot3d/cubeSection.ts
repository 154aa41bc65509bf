import { updateParameter } from '../../expression/parameterEdits';
import { DEFAULT_CAMERA } from '../../plot3d/camera/camera';
import { DEFAULT_PLOT3D_CONTENT, type Plot3dContent } from '../../plot3d/plot3dContent';
import { addSolid, setSolidFormula, updateSettings } from '../../plot3d/plot3dEdits';
import type { Example } from '../example';
import { addExpression } from './addExpression';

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
