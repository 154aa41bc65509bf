import { updateParameter } from '../../expression/parameterEdits';
import { DEFAULT_CAMERA } from '../../plot3d/camera/camera';
import { DEFAULT_PLOT3D_CONTENT, type Plot3dContent } from '../../plot3d/plot3dContent';
import {
  addSolid,
  addSweepSlider,
  setSolidFormula,
  updateSettings,
  updateSolid,
} from '../../plot3d/plot3dEdits';
import { OPACITIES } from '../../plot3d/surfaceStyle';
import type { Example } from '../example';
import { PURPLE } from '../exampleStyles';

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
