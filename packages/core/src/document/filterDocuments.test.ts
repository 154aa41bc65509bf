import { filterDocuments } from './filterDocuments';

const WAVES = { type: 'graph', title: 'Sine waves' } as const;
const THALES = { type: 'geometry', title: 'Théorème de Thalès' } as const;
const NEWTON = { type: 'whiteboard', title: 'Newton’s laws and waves' } as const;
const DOCUMENTS = [WAVES, THALES, NEWTON];

test.each([
  ['  ', DOCUMENTS],
  ['WAVE', [WAVES, NEWTON]],
  ['waves  sine ', [WAVES]],
  ['ｓｉｎｅ', [WAVES]],
  ['theoreme', [THALES]],
  ["newton's", [NEWTON]],
  ['.*', []],
])('finds the titles that match %j', (searchText, expectedDocuments) => {
  expect(filterDocuments(DOCUMENTS, { searchText, type: 'all' })).toEqual(expectedDocuments);
});

test('applies the type filter together with the search', () => {
  expect(filterDocuments(DOCUMENTS, { searchText: 'waves', type: 'graph' })).toEqual([WAVES]);
});
