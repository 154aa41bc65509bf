import type { FormulaLayouts } from '@app/core/scene/formulaLayout';
import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { typesetRequest } from '../../../../dev/fakes/fakeWebViews';
import { createTestServices } from '../../../../test/support/renderApp';
import { renderWithTypesetter } from './test/renderWithTypesetter';
import { useFormulaLayouts } from './useFormulaLayouts';

const onRender = jest.fn();

function LayoutConsumer({ latexSources }: { readonly latexSources: string[] }) {
  onRender(useFormulaLayouts(latexSources));
  return null;
}

function getLatestLayouts(): FormulaLayouts {
  return onRender.mock.lastCall[0];
}

test('returns a layout or a failure for each source', async () => {
  await renderWithTypesetter(<LayoutConsumer latexSources={['x', 'x^']} />);

  expect(Object.fromEntries(getLatestLayouts())).toMatchObject({
    x: { kind: 'typeset' },
    'x^': { kind: 'failure' },
  });
});

test('keeps the identity of the map while the sources are equal', async () => {
  await renderWithTypesetter(<LayoutConsumer latexSources={['x']} />);
  const layouts = getLatestLayouts();

  screen.rerender(<LayoutConsumer latexSources={['x']} />);

  expect(getLatestLayouts()).toBe(layouts);
});

test('a formula that does not finish holds back no other', async () => {
  const services = { ...createTestServices(), clock: createFakeClock() };
  services.webViews.setResponder('formula', jest.fn().mockImplementationOnce(typesetRequest));

  await renderWithTypesetter(<LayoutConsumer latexSources={['x', 'hang']} />, services);

  expect([...getLatestLayouts().keys()]).toEqual(['x']);
});
