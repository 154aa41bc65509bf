import { MAX_LATEX_LENGTH } from '@app/core/scene/formulaLayout';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../test/support/renderApp';
import { FormulaEditorModal } from './FormulaEditorModal';
import { flushTypesetting, renderWithTypesetter } from './test/renderWithTypesetter';

async function renderModal(initialLatex = '') {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderWithTypesetter(<FormulaEditorModal initialLatex={initialLatex} {...handlers} />);
  return handlers;
}

async function typeLatex(latex: string) {
  fireEvent.changeText(screen.getByLabelText('LaTeX'), latex);
  await flushTypesetting();
}

test('a template is inserted at the cursor, which moves to its first argument', async () => {
  await renderModal('x=+1');
  fireEvent(screen.getByLabelText('LaTeX'), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 2 } },
  });

  await pressControl('Fraction');

  expect(screen.getByLabelText('LaTeX').props).toMatchObject({
    value: 'x=\\frac{}{}+1',
    selection: { start: 8, end: 8 },
  });
});

test('the preview shows the cause of a failure', async () => {
  await renderModal();

  await typeLatex('\\frac{a}{b');

  expect(screen.getByRole('alert')).toHaveTextContent('Add “}” to close a brace.');
});

test('a formula that fails can still be inserted', async () => {
  const { onSubmit } = await renderModal();
  await typeLatex(' x^ ');

  await pressControl('Insert');

  expect(onSubmit).toHaveBeenCalledWith('x^', expect.objectContaining({ kind: 'failure' }));
});

test('a source over the length limit cannot be inserted', async () => {
  await renderModal();

  await typeLatex('x'.repeat(MAX_LATEX_LENGTH + 1));

  expect(screen.getByRole('button', { name: 'Insert' })).toBeDisabled();
});

test('Cancel closes an unchanged formula at once', async () => {
  const { onClose } = await renderModal('x');

  await pressControl('Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Cancel asks before it discards typed text', async () => {
  const { onClose } = await renderModal();
  await typeLatex('x');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
