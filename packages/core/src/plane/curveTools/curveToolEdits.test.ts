import { createParameter, MAX_PARAMETER_COUNT } from '../../expression/parameter';
import { addRow, duplicateRow } from '../../expression/rows/rowEdits';
import { CURVE_TOOL_KINDS } from '../../graph/curveTools/toolSliders';
import { createExpressionRow } from '../../graph/expressionRow';
import { planeContentSchema, type PlaneContent } from '../planeContent';
import { PLANE_LIST_RULES } from '../planeListRules';
import { addCurveTool } from './addCurveTool';
import { setSumMethod, updateRowTools } from './curveToolEdits';
import {
  createToolContent,
  describeFirstRow,
  PHONE_VIEWPORT,
  setSliders,
} from './test/toolContent';

function listSliderNames({ parameters }: PlaneContent) {
  return parameters.map(({ name }) => name);
}

test('a tool avoids the names of existing sliders and functions', () => {
  const content = createToolContent(['y=px', 'p_1(x)=x'], ['tangent']);

  expect(content.expressions[0].tangent.sliderName).toBe('p_2');
});

test('removing a tool removes only its own sliders', () => {
  const content = createToolContent(['y=ax'], ['transform', 'tangent']);

  const updated = updateRowTools(content, 'row0', { transform: undefined });

  expect(listSliderNames(updated)).toEqual(['a', 'p']);
});

test.each([
  [
    'a formula',
    (content) => addRow(content, createExpressionRow('other', 'x=p'), PLANE_LIST_RULES),
  ],
  ['a duplicate', (content) => duplicateRow(content, 'row0', 'copy', PLANE_LIST_RULES)],
])('removing a tool keeps a slider that %s uses', (_name, addUse) => {
  const content = addUse(createToolContent(['y=x'], ['tangent']));

  const updated = updateRowTools(content, 'row0', { tangent: undefined });

  expect(listSliderNames(updated)).toEqual(['p']);
});

test('changing the kind of sum keeps the number of strips', () => {
  const content = setSumMethod(createToolContent(['y=x'], ['area']), 'row0', 'left');

  const updated = setSumMethod(setSliders(content, { n: 9 }), 'row0', 'right');

  expect(updated.parameters).toMatchObject([{ name: 'n', value: 9 }]);
});

test('a tool is refused when its sliders would exceed the limit', () => {
  const parameters = Array.from({ length: MAX_PARAMETER_COUNT - 3 }, (_, index) =>
    createParameter(`c_${index}`),
  );
  const content = { ...createToolContent(['y=x'], []), parameters };

  expect(addCurveTool(content, 'row0', 'transform', PHONE_VIEWPORT)).toBe(content);
});

test.each(['y=ln(x-3)', 'y=1/(x-1)', '(x+3)^2+y^2=1', 'y=(x+4)^2', 'r=θ'])(
  'a new tangent starts on %s',
  (source) => {
    const { tangent } = describeFirstRow(createToolContent([source], ['tangent']));

    expect(tangent[1]).toMatch(/^Tangent/);
  },
);

test.each([
  { centerX: 0, scaleX: 36 },
  { centerX: 0, scaleX: 1e-40 },
  { centerX: 0, scaleX: 1e40 },
  { centerX: 1e9, scaleX: 1e4 },
])('tools added in the view %j can be saved', (view) => {
  const content = CURVE_TOOL_KINDS.reduce(
    (updated, kind) => addCurveTool(updated, 'row0', kind, { ...PHONE_VIEWPORT, ...view }),
    createToolContent(['y=x^2'], []),
  );

  expect(planeContentSchema.parse(JSON.parse(JSON.stringify(content)))).toEqual(content);
});
