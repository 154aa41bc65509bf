import { createViewport, parseCurve } from '../test/plotFixtures';
import { chooseLattice } from './chooseLattice';

function getCellSizePx(source: string, plotCount = 1, quality = 'rest') {
  const request = { tracedTrees: [parseCurve(source).expression], plotCount };
  return chooseLattice(request, createViewport(), quality).cellSizePx;
}

test('a dense curve gets smaller cells than a circle', () => {
  expect(getCellSizePx('sin(xy)=0.5')).toBeLessThan(getCellSizePx('x^2+y^2=25'));
});

test('a dense curve with a costly equation gets larger cells than a circle', () => {
  const source = `${Array(10).fill('tan(99xy)').join('+')}=0`;

  expect(getCellSizePx(source)).toBeGreaterThan(getCellSizePx('x^2+y^2=25'));
});

test('dense curves that share a budget get larger cells', () => {
  expect(getCellSizePx('sin(xy)=0.5', 5)).toBeGreaterThan(getCellSizePx('sin(xy)=0.5'));
});

test('the moving boundaries of a region get larger cells when they are dense', () => {
  const sparseCellSizePx = getCellSizePx('sin(0.1xy)=0.5', 4, 'interactive');

  expect(getCellSizePx('sin(9xy)=0.5', 4, 'interactive')).toBeGreaterThan(sparseCellSizePx);
});
