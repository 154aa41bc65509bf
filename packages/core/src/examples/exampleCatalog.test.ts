import { DOCUMENT_TYPES } from '../document/documentType';
import { parseDocument } from '../document/parseDocument';
import { serializeDocument } from '../document/serializeDocument';
import { EXAMPLES } from './exampleCatalog';

const CANVAS_SIZE = { width: 390, height: 400 };

test('the examples cover every document type', () => {
  const types = Object.values(EXAMPLES).map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(DOCUMENT_TYPES));
});

describe.each(Object.values(EXAMPLES))('$title', ({ type, buildBody }) => {
  test('builds a body of its declared type', () => {
    expect(buildBody(CANVAS_SIZE).type).toBe(type);
  });

  test('passes parseDocument unchanged', () => {
    const body = buildBody(CANVAS_SIZE);

    expect(parseDocument(serializeDocument(body))).toEqual({ ok: true, value: body });
  });
});
