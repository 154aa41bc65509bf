import { convertLatex } from '../../webview/formula/convertLatex';
import { getTemplatePreview } from './latexEditing';
import { PALETTE_TOPICS } from './paletteTopics';

function findFailures(latexSources: readonly string[]) {
  return latexSources.filter((latex) => convertLatex(latex).kind === 'failure');
}

test.each(PALETTE_TOPICS)(
  'every $name template typesets as soon as it is inserted',
  ({ symbols }) => {
    // A matrix cell is the one context in which the row and column separators are valid too.
    const latexSources = symbols.map(
      ({ template }) => `\\begin{matrix}x ${getTemplatePreview(template)}\\end{matrix}`,
    );

    expect(findFailures(latexSources)).toEqual([]);
  },
);

test('every example on a key typesets', () => {
  const examples = PALETTE_TOPICS.flatMap(({ symbols }) =>
    symbols.flatMap(({ example }) => example ?? []),
  );

  expect(findFailures(examples)).toEqual([]);
});
