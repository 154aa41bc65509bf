import { MAX_LATEX_LENGTH, type FormulaLayout } from '@app/core/scene/formulaLayout';
import { createFormulaLayoutRepository } from './formulaLayoutRepository';
import { createFormulaTypesetter, MAX_MEMORY_LAYOUT_COUNT } from './formulaTypesetter';
import { createTestLayout } from './test/createTestLayout';

function createTestTypesetter(storedEntries = new Map<string, string>(), converterVersion = '1') {
  const enqueueFormula = jest.fn(async (latex: string): Promise<FormulaLayout | undefined> =>
    createTestLayout(latex),
  );
  const readEntries = jest.fn(
    async (keys: readonly string[]) =>
      new Map([...storedEntries].filter(([key]) => keys.includes(key))),
  );
  const writeEntry = async (key: string, value: string) => void storedEntries.set(key, value);
  const repository = createFormulaLayoutRepository({ readEntries, writeEntry }, converterVersion);
  const typesetter = createFormulaTypesetter(
    { enqueueFormula, moveFormulaToFront: jest.fn() },
    repository,
  );
  return { typesetter, enqueueFormula, readEntries, storedEntries };
}

async function createStoredEntries(latex: string) {
  const { typesetter, storedEntries } = createTestTypesetter();
  await typesetter.typesetFormula(latex);
  return storedEntries;
}

test('typesets a source once for concurrent and later requests', async () => {
  const { typesetter, enqueueFormula } = createTestTypesetter();

  await typesetter.typesetFormulas(['a', 'a']);
  await typesetter.typesetFormula('a');

  expect(enqueueFormula).toHaveBeenCalledTimes(1);
});

test('reads a stored layout when the page is unavailable', async () => {
  const { typesetter, enqueueFormula } = createTestTypesetter(await createStoredEntries('a'));
  enqueueFormula.mockResolvedValue(undefined);

  expect(await typesetter.typesetFormula('a')).toEqual(createTestLayout('a'));
});

test('reads the formulas of a document in one query', async () => {
  const { typesetter, readEntries } = createTestTypesetter();

  await typesetter.typesetFormulas(['a', 'b', 'c']);

  expect(readEntries).toHaveBeenCalledTimes(1);
});

test('ignores a layout that another version of the converter stored', async () => {
  const { typesetter, enqueueFormula } = createTestTypesetter(await createStoredEntries('a'), '2');

  await typesetter.typesetFormula('a');

  expect(enqueueFormula).toHaveBeenCalledTimes(1);
});

test('typesets again when the stored entry is corrupt', async () => {
  const storedEntries = await createStoredEntries('a');
  storedEntries.forEach((_value, key) => storedEntries.set(key, '{"kind":'));
  const { typesetter } = createTestTypesetter(storedEntries);

  expect(await typesetter.typesetFormula('a')).toEqual(createTestLayout('a'));
});

test('typesets a draft while the database is busy', async () => {
  const { typesetter, readEntries } = createTestTypesetter();
  readEntries.mockReturnValue(new Promise(() => undefined));

  expect(await typesetter.typesetFormula('a', { isDraft: true })).toEqual(createTestLayout('a'));
});

test('does not store a draft', async () => {
  const { typesetter, storedEntries } = createTestTypesetter();

  await typesetter.typesetFormula('a', { isDraft: true });

  expect(storedEntries.size).toBe(0);
});

test('stores a draft once it is requested as a finished formula', async () => {
  const { typesetter, storedEntries } = createTestTypesetter();
  await typesetter.typesetFormula('a', { isDraft: true });

  await typesetter.typesetFormula('a');

  expect(storedEntries.size).toBe(1);
});

test('does not store a failure', async () => {
  const { typesetter, enqueueFormula, storedEntries } = createTestTypesetter();
  enqueueFormula.mockResolvedValue({ kind: 'failure', cause: 'Timed out.' });

  await typesetter.typesetFormula('a');

  expect(storedEntries.size).toBe(0);
});

test('tries again after the page was unavailable', async () => {
  const { typesetter, enqueueFormula } = createTestTypesetter();
  enqueueFormula.mockResolvedValueOnce(undefined);
  await typesetter.typesetFormula('a');

  expect(await typesetter.typesetFormula('a')).toEqual(createTestLayout('a'));
});

test('refuses a source over the length limit', async () => {
  const { typesetter } = createTestTypesetter();

  const layout = await typesetter.typesetFormula('x'.repeat(MAX_LATEX_LENGTH + 1));

  expect(layout).toEqual({ kind: 'failure', cause: expect.stringContaining('4000 characters') });
});

test('evicts the least recently requested layout from memory', async () => {
  const { typesetter } = createTestTypesetter();
  const sources = Array.from({ length: MAX_MEMORY_LAYOUT_COUNT }, (_value, index) => `${index}`);
  await typesetter.typesetFormulas(sources);
  await typesetter.typesetFormula('0');

  await typesetter.typesetFormula('one more');

  expect(sources.filter((latex) => !typesetter.getCachedLayout(latex))).toEqual(['1']);
});
