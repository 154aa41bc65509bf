import { act, screen } from '@testing-library/react-native';
import { typesetRequest } from '../../../../dev/fakes/fakeWebViews';
import { createTestServices } from '../../../../test/support/renderApp';
import { Formula } from './Formula';
import { flushTypesetting, renderWithTypesetter } from './test/renderWithTypesetter';

function createFormula(latex: string) {
  return <Formula latex={latex} fontSize={20} color="#111827" fallbackText="fallback" />;
}

test('draws the typeset formula with an accessibility label', async () => {
  await renderWithTypesetter(createFormula('x^2'));

  expect(screen.getByRole('img', { name: 'fallback' })).toBeOnTheScreen();
});

test('shows the fallback text when typesetting fails', async () => {
  await renderWithTypesetter(createFormula('x^'));

  expect(screen.getByText('fallback')).toBeOnTheScreen();
});

test('keeps the previous layout until the next one arrives', async () => {
  await renderWithTypesetter(createFormula('a'));

  screen.rerender(createFormula('ab'));

  expect(screen.getByRole('img')).toBeOnTheScreen();
  await flushTypesetting();
});

test('skips the sources that are superseded while a request is pending', async () => {
  const { webViews } = await renderWithTypesetter(createFormula('a'));

  ['ab', 'abc', 'abcd'].forEach((latex) => screen.rerender(createFormula(latex)));
  await flushTypesetting();
  await flushTypesetting();

  expect(webViews.getReceivedMessages('formula')).toEqual([
    { latex: 'a' },
    { latex: 'ab' },
    { latex: 'abcd' },
  ]);
});

test('typesets a formula whose request was lost with a killed process', async () => {
  const services = createTestServices();
  services.webViews.setResponder(
    'formula',
    jest.fn().mockReturnValueOnce(undefined).mockImplementation(typesetRequest),
  );
  await renderWithTypesetter(createFormula('a'), services);

  act(() => services.webViews.terminateProcess('formula'));

  expect(await screen.findByRole('img')).toBeOnTheScreen();
});

test('draws a stored formula after a restart, without the page', async () => {
  const services = await renderWithTypesetter(createFormula('a'));
  screen.unmount();
  services.webViews.setResponder('formula', () => undefined);

  await renderWithTypesetter(createFormula('a'), services);

  expect(screen.getByRole('img')).toBeOnTheScreen();
});
