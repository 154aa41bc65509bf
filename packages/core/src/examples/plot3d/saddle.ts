import { updateParameter } from '../../expression/parameterEdits';
import { DEFAULT_CAMERA } from '../../plot3d/camera/camera';
import { DEFAULT_PLOT3D_CONTENT, type Plot3dContent } from '../../plot3d/plot3dContent';
import { updateSettings } from '../../plot3d/plot3dEdits';
import type { Example } from '../example';
import { addExpression } from './addExpression';

function buildSaddle(): Plot3dContent {
  // zRange contains the surface for every value of the slider.
  const content = updateSettings(addExpression(DEFAULT_PLOT3D_CONTENT, 'z=x^2+a*y^2'), {
    xRange: { min: -1, max: 1 },
    yRange: { min: -1, max: 1 },
    zRange: { min: -1, max: 2 },
  });
  return updateParameter(content, 'a', { value: -1, min: -1, max: 1, step: 0.02 });
}

export const SADDLE: Example = {
  type: '3d',
  title: 'Saddle to bowl',
  hint: 'Press play, then drag the surface to turn it.',
  buildBody: () => ({ type: '3d', content: buildSaddle(), view: DEFAULT_CAMERA }),
};
