import { setParameterValue } from '@app/core/expression/parameterEdits';
import { setRowSource } from '@app/core/expression/rows/rowEdits';
import { createFigureBuilder } from '@app/core/plot3d/figure/figureBuilder';
import {
  DEFAULT_PLOT3D_CONTENT,
  PLOT3D_LIST_RULES,
  type Plot3dContent,
} from '@app/core/plot3d/plot3dContent';
import {
  addCuttingPlane,
  addSolid,
  addSweepSlider,
  setSolidFormula,
} from '@app/core/plot3d/plot3dEdits';

function measureAt(content: Plot3dContent, sliderName: string, value: number) {
  return createFigureBuilder()(setParameterValue(content, sliderName, value)).measurements;
}

describe('cube section', () => {
  function createLesson() {
    let content = addSolid(DEFAULT_PLOT3D_CONTENT, 'cube', 'cuboid');
    content = setSolidFormula(content, 'cube', 'length', '2');
    content = setSolidFormula(content, 'cube', 'width', '2');
    content = setSolidFormula(content, 'cube', 'height', '2');
    content = addCuttingPlane(content, content.solids[0]!, 'plane');
    return setRowSource(content, 'plane', 'x+y+z=k', PLOT3D_LIST_RULES);
  }

  test('k = 2 cuts a triangle', () => {
    expect(measureAt(createLesson(), 'k', 2).sections).toMatchObject([
      { shapeName: 'Equilateral triangle', area: expect.closeTo(3.4641, 4) },
    ]);
  });

  test('k = 3 cuts a regular hexagon', () => {
    expect(measureAt(createLesson(), 'k', 3).sections).toMatchObject([
      {
        shapeName: 'Regular hexagon',
        area: expect.closeTo(5.1962, 4),
        perimeter: expect.closeTo(8.4853, 4),
      },
    ]);
  });

  test('k = 7 cuts nothing', () => {
    expect(measureAt(createLesson(), 'k', 7).sections).toEqual([]);
  });
});

describe('solid of revolution', () => {
  function createLesson() {
    let content = addSolid(DEFAULT_PLOT3D_CONTENT, 'solid', 'revolution');
    content = setSolidFormula(content, 'solid', 'curve', 'y=sqrt(x)');
    content = setSolidFormula(content, 'solid', 'rangeEnd', '4');
    return addSweepSlider(content, 'solid');
  }

  test.each([
    [0, 0],
    [90, 2 * Math.PI],
    [360, 8 * Math.PI],
  ])('a sweep of %i° has volume %d', (degrees, volume) => {
    expect(measureAt(createLesson(), 'α', degrees).objects.solid).toMatchObject({
      volume: expect.closeTo(volume, 9),
    });
  });
});
