import fc from 'fast-check';
import { parametersSchema } from '../expression/parameter';
import {
  convertRowToSlider,
  deleteRow,
  duplicateRow,
  setRowSource,
} from '../expression/rows/rowEdits';
import { evaluateGraph } from './evaluateGraph';
import { createExpressionRow } from './expressionRow';
import { expressionRowsSchema, GRAPH_LIST_RULES as RULES } from './graphContent';
import { createGraphContent } from './test/createGraphContent';

function listSliderNames(content) {
  return content.parameters.map(({ name }) => name);
}

describe('automatic sliders', () => {
  test.each([
    { sources: ['y=a*sin(bx)+a'], expected: ['a', 'b'] },
    { sources: ['y=v_0 x+omega'], expected: ['v_0', 'ω'] },
    { sources: ['y=sin(x-t)'], expected: ['t'] },
    { sources: ['(k cos t, sin t)'], expected: ['k'] },
    { sources: ['A=(1, k)'], expected: ['k'] },
    { sources: ['y_1=kx'], expected: ['k'] },
    { sources: ['y-y_1=x'], expected: ['y_1'] },
    { sources: ['r=nθ'], expected: ['n'] },
    { sources: ['f(u)=u+c', 'y=f(x)'], expected: ['c'] },
    { sources: ['b=2a', 'y=bx'], expected: ['a'] },
    { sources: ['y=e^(pi x)'], expected: [] },
    { sources: ['y=a+'], expected: [] },
  ])('$sources has the sliders $expected', ({ sources, expected }) => {
    expect(listSliderNames(createGraphContent(sources))).toEqual(expected);
  });

  test('completing a function name removes the sliders for its letters', () => {
    const content = setRowSource(createGraphContent(['y=si']), 'row0', 'y=sin', RULES);

    expect(listSliderNames(content)).toEqual([]);
  });

  test('a slider stays while its row has a syntax error', () => {
    const content = setRowSource(createGraphContent(['y=ax']), 'row0', 'y=ax+', RULES);

    expect(listSliderNames(content)).toEqual(['a']);
  });

  test('deleting a row keeps only the sliders that the user adjusted', () => {
    const content = deleteRow(createGraphContent(['y=ax+b'], { b: 3 }), 'row0', RULES);

    expect(content.parameters).toMatchObject([{ name: 'b', value: 3 }]);
  });

  test('a slider that another formula uses stays', () => {
    const rules = { ...RULES, listOtherParameterNames: () => ['a'] };

    expect(listSliderNames(deleteRow(createGraphContent(['y=ax']), 'row0', rules))).toEqual(['a']);
  });
});

describe('converting a row to a slider', () => {
  test.each([
    { sources: ['a=2'], name: 'a', value: 2 },
    { sources: ['k=250', 'y=kx'], name: 'k', value: 250 },
    { sources: ['ρ=1000'], name: 'ρ', value: 1000 },
    { sources: ['c=pi/4'], name: 'c', value: Math.PI / 4 },
    { sources: ['r=3', 'x^2+y^2=r^2'], name: 'r', value: 3 },
  ])('the first of $sources becomes a slider', ({ sources, name, value }) => {
    const content = convertRowToSlider(createGraphContent(sources), 'row0', RULES);

    expect(content).toMatchObject({
      parameters: [{ name, value }],
      expressions: { length: sources.length - 1 },
    });
  });

  test.each(['y=2', 'r=3', 'b=2a', 'a=1/0', '2+2'])('%s stays a row', (source) => {
    const content = createGraphContent([source]);

    expect(convertRowToSlider(content, 'row0', RULES)).toBe(content);
  });

  test('a row that has dependents stays a row', () => {
    const content = createGraphContent(['a=2']);

    expect(convertRowToSlider(content, 'row0', { ...RULES, hasDependents: () => true })).toBe(
      content,
    );
  });
});

describe('rows', () => {
  test('a duplicate goes below its original', () => {
    const content = duplicateRow(createGraphContent(['x', '2x']), 'row0', 'copy', RULES);

    expect(content.expressions.map(({ id }) => id)).toEqual(['row0', 'copy', 'row1']);
  });

  test('new rows get different colours', () => {
    const { expressions } = createGraphContent(['x', '2x', '3x']);

    expect(new Set(expressions.map(({ style }) => style.color)).size).toBe(3);
  });

  test('a list of 200 rows accepts no more', () => {
    const expressions = Array.from({ length: 200 }, (_row, index) =>
      createExpressionRow(`row${index}`, 'x'),
    );
    const content = { ...createGraphContent([]), expressions };

    expect(duplicateRow(content, 'row0', 'copy', RULES)).toBe(content);
  });

  test('a huge paste is reported instead of being read in part', () => {
    const content = createGraphContent(['1'.repeat(100_000)]);

    expect(evaluateGraph(content).rows[0].result.error.code).toBe('tooLong');
  });

  test('any rows evaluate and can be saved', () => {
    const fragment = fc.constantFrom(
      ...'xytrθab2+^=<,',
      'f(x)',
      "f'(a)",
      'g(t)',
      '(t,a)',
      '{x>0}',
      '1'.repeat(3000),
    );

    fc.assert(
      fc.property(fc.array(fc.string({ unit: fragment, maxLength: 4 })), (sources) => {
        const content = createGraphContent(sources);

        expect(evaluateGraph(content).rows).toHaveLength(sources.length);
        expect(expressionRowsSchema.safeParse(content.expressions).error).toBeUndefined();
        expect(parametersSchema.safeParse(content.parameters).error).toBeUndefined();
      }),
      { numRuns: 100 },
    );
  });
});
