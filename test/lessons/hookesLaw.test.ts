import { formatFitEquation } from '@app/core/graph/regression/fitEquation';
import { parseTableText } from '@app/core/graph/table/csv/parseTableText';
import { evaluatePlane } from '@app/core/plane/evaluatePlane';
import { getFittedView } from '@app/core/plane/fitPlaneView';
import { EMPTY_GRAPH_CONTENT, planeContentSchema } from '@app/core/plane/planeContent';
import {
  addFitExpression,
  changeTableFit,
  importTable,
  swapTableColumns,
} from '@app/core/plane/tableEdits';
import { HOOKES_LAW_CELLS } from '../support/hookesLaw';

function pasteReadings(header = 'Extension (m)\tForce (N)') {
  return importTable(EMPTY_GRAPH_CONTENT, parseTableText(`${header}\n${HOOKES_LAW_CELLS}`).value);
}

function fitReadings(model) {
  const content = changeTableFit(pasteReadings(), { model });
  return { content, fit: evaluatePlane(content).table.fit };
}

describe('Hooke’s law', () => {
  test('in the fitted view the readings span most of each axis', () => {
    const size = { width: 390, height: 400 };

    const view = getFittedView(evaluatePlane(pasteReadings()), size);

    expect(((0.118 - 0.021) * view.scaleX) / size.width).toBeGreaterThan(0.6);
    expect(((3 - 0.5) * view.scaleY) / size.height).toBeGreaterThan(0.6);
  });

  test('the header names the axes', () => {
    expect(pasteReadings().settings.axes).toMatchObject({
      xName: 'Extension (m)',
      yName: 'Force (N)',
    });
  });

  test('the line has slope 25.2481 and intercept −0.0174', () => {
    expect(formatFitEquation(fitReadings('linear').fit.equation)).toBe('y = 25.2481x − 0.0174');
  });

  test('R² of the line is 0.998382', () => {
    expect(fitReadings('linear').fit.rSquared).toBeCloseTo(0.998382, 6);
  });

  test('the line through the origin has slope 25.0469', () => {
    expect(formatFitEquation(fitReadings('proportional').fit.equation)).toBe('y = 25.0469x');
  });

  test('the fit is the same after saving and reopening', () => {
    const { content, fit } = fitReadings('linear');

    const reopenedContent = planeContentSchema.parse(JSON.parse(JSON.stringify(content)));

    expect(evaluatePlane(reopenedContent).table.fit.coefficients).toEqual(fit.coefficients);
  });

  test.each(['linear', 'exponential', 'power', 'logarithmic'])(
    'the %s fit becomes a curve in Expressions',
    (model) => {
      const { content, fit } = fitReadings(model);

      const { graph } = evaluatePlane(addFitExpression(content, fit.equation, 'fit'));

      expect(graph.rows.map(({ result }) => result.kind)).toEqual(['curve']);
    },
  );

  test('swapping the columns also swaps the axis names', () => {
    const { table, settings } = swapTableColumns(pasteReadings());

    expect([settings.axes.xName, table.rows[0].x]).toEqual(['Force (N)', 0.5]);
  });

  test('a long heading is shortened to a name that can be stored', () => {
    const content = pasteReadings(`${'Extension '.repeat(20)}\tForce`);

    expect(planeContentSchema.safeParse(content).success).toBe(true);
  });
});
