import { createFigureBuilder } from '@app/core/plot3d/figure/figureBuilder';
import { createPlot3dContent } from '@app/core/plot3d/test/createPlot3dContent';
import { LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import type { DrawingMesh } from './drawing';
import { createFigureScene } from './figureScene';

/** Returns, for each surface of `initialSources`, whether showing `nextSources` disposed of it. */
function listDisposals(initialSources: string[], nextSources: string[]) {
  const buildFigure = createFigureBuilder();
  const { scene, updateScene, disposeReplacedObjects } = createFigureScene();
  function showSources(sources: string[]) {
    const content = createPlot3dContent({
      sources,
      settings: { resolution: 20, hasAxes: false, zRange: { min: -4, max: 4 } },
    });
    updateScene(buildFigure(content).figure, LIGHT_SCENE_THEME);
    disposeReplacedObjects();
  }

  showSources(initialSources);
  const spies = scene.children.map((mesh) => jest.spyOn((mesh as DrawingMesh).geometry, 'dispose'));
  showSources(nextSources);
  return spies.map(({ mock }) => mock.calls.length > 0);
}

test('disposes of the geometry that an edit replaces, and keeps the rest', () => {
  expect(listDisposals(['z=xy', 'z=x^2'], ['z=2xy', 'z=x^2'])).toEqual([true, false]);
});

test('disposes of the geometry of a deleted row', () => {
  expect(listDisposals(['z=xy'], [])).toEqual([true]);
});
