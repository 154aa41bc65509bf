import type { SumMethod } from '@app/core/graph/calculus/calculusSettings';
import { traceRow } from '@app/core/graph/analysis/rowAnalysis';
import { evaluateGraph } from '@app/core/graph/evaluateGraph';
import { setSumMethod } from '@app/core/plane/curveTools/curveToolEdits';
import { createDragDriver } from '@app/core/plane/curveTools/test/dragDriver';
import {
  createAreaContent,
  createToolContent,
  describeFirstRow,
  PHONE_VIEWPORT,
  setSliders,
} from '@app/core/plane/curveTools/test/toolContent';

describe('derivative and area', () => {
  test('a tangent dragged to x=1 has slope 2', () => {
    const content = setSliders(createToolContent(['f(x)=x^2'], ['tangent']), { p: -2 });
    const driver = createDragDriver(content);

    driver.dragHandle({ x: -2, y: 4 }, { x: 1.03, y: 1.2 });

    expect(describeFirstRow(driver.getContent()).tangent[0]).toBe('Slope = 2');
  });

  test("the graph of f'(x) passes through (1, 2)", () => {
    const graph = evaluateGraph(createToolContent(['f(x)=x^2', "f'(x)"], ['tangent']));
    const context = { graph, viewport: PHONE_VIEWPORT, quality: 'rest' } as const;

    expect(traceRow(graph.rows[1], { x: 1, y: 0 }, context)).toEqual({ x: 1, y: 2 });
  });

  test('the area over [0, 2] is 8/3', () => {
    const content = createAreaContent(['f(x)=x^2'], '0', '2');

    expect(describeFirstRow(content).area).toEqual(['Area = 8/3 ≈ 2.66667']);
  });

  test.each<[SumMethod, string]>([
    ['left', 'Left sum (n = 4): 1.75'],
    ['right', 'Right sum (n = 4): 3.75'],
    ['midpoint', 'Midpoint sum (n = 4): 2.625'],
  ])('the %s sum reads %s', (method, expected) => {
    const content = setSumMethod(createAreaContent(['f(x)=x^2'], '0', '2'), 'row0', method);

    expect(describeFirstRow(setSliders(content, { n: 4 })).area[1]).toBe(expected);
  });
});
