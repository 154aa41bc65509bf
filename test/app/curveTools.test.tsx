import { createToolContent } from '@app/core/plane/curveTools/test/toolContent';
import { screen } from '@testing-library/react-native';
import { getDrawnTexts } from '../support/canvas';
import { createGraphBody } from '../support/graphBody';
import { openDocument, pressControl } from '../support/renderApp';

async function chooseFromRowMenu(name: string) {
  await pressControl('Options for expression 1');
  await pressControl(name, 'menuitem');
}

test('Transform reflects y=e^x in y=x', async () => {
  await openDocument(createGraphBody(['y=e^x']));
  await chooseFromRowMenu('Transform');

  await pressControl('Reflect', 'tab');
  await pressControl('y = x', 'radio');

  expect(getDrawnTexts()).toContain('y = ln(x)');
});

test('the row menu shows an axis of symmetry', async () => {
  await openDocument(createGraphBody(['y=x^2-2x']));

  await chooseFromRowMenu('Show symmetry');

  expect(getDrawnTexts()).toContain('Axis of symmetry: x = 1');
});

test('undoing a new tool brings the tabs back', async () => {
  await openDocument(createGraphBody(['y=x^2']));
  await chooseFromRowMenu('Tangent');

  await pressControl('Undo');

  expect(screen.getByRole('tab', { name: 'Expressions' })).toBeOnTheScreen();
});

test('removing an area clears its result', async () => {
  await openDocument(createGraphBody([], createToolContent(['y=x'], ['area'])));
  await pressControl('Area: Area = 2');

  await pressControl('Remove area');

  expect(getDrawnTexts()).not.toContain('Area = 2');
});

test('the expression list leaves out the sliders of tools', async () => {
  await openDocument(createGraphBody([], createToolContent(['y=ax'], ['transform'])));

  expect(screen.getAllByLabelText(/^Slider /)).toHaveLength(1);
});
