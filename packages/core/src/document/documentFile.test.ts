import fc from 'fast-check';
import { createTestEditor } from '../geometry/test/testEditor';
import { documentBodySchema, EMPTY_BODIES, type DocumentBody } from './documentBody';
import { parseDocumentFile, serializeDocumentFile } from './documentFile';
import { serializeDocument } from './serializeDocument';
import { createSchemaArbitrary } from './test/schemaArbitrary';

const TITLE = 'Thalès: "a < b" & f\'(x) 📐';
const ASSET_URIS = new Map([['a'.repeat(64), 'data:image/png;base64,YWJj']]);
const FILE_TEXT = exportBody(EMPTY_BODIES.graph);
const FILE_JSON = JSON.parse(FILE_TEXT);

function exportBody(body: DocumentBody) {
  return serializeDocumentFile(TITLE, serializeDocument(body), ASSET_URIS);
}

function expectImportedBody(text: string, body: DocumentBody) {
  const value = { title: TITLE, body, assetUris: ASSET_URIS };
  expect(parseDocumentFile(text)).toEqual({ ok: true, value });
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...FILE_JSON, ...fields });
}

test.each(documentBodySchema.options.map((schema) => [schema.shape.type.value, schema]))(
  'export then import gives an equal %s document',
  (_type, bodySchema) => {
    fc.assert(
      fc.property(createSchemaArbitrary(bodySchema), (body) =>
        expectImportedBody(exportBody(body), body),
      ),
      { numRuns: 40 },
    );
  },
);

// Random fields rarely form valid dependencies, so constructions are made with the tools.
test('export then import gives an equal construction', () => {
  const tapArbitrary = fc.tuple(fc.nat(4), fc.nat(4));
  const toolArbitrary = fc.constantFrom('segment', 'line', 'circle', 'midpoint', 'vector');
  const stepsArbitrary = fc.array(fc.tuple(toolArbitrary, tapArbitrary, tapArbitrary));

  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const editor = createTestEditor();
      steps.forEach((step) => editor.applyTool(...step));
      const body = { ...EMPTY_BODIES.geometry, content: editor.getContent() };

      expectImportedBody(exportBody(body), body);
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['a byte order mark', `\uFEFF${FILE_TEXT}`],
  ['Windows line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
  ['indentation', JSON.stringify(FILE_JSON, null, '\t')],
  ['another key order', JSON.stringify(Object.fromEntries(Object.entries(FILE_JSON).reverse()))],
])('imports a file that was saved again with %s', (_change, text) => {
  expectImportedBody(text, EMPTY_BODIES.graph);
});

test.each([
  ['an empty file', 'unknownFormat', ''],
  ['a PDF', 'unknownFormat', '%PDF-1.7'],
  ['the JSON of another app', 'unknownFormat', '{"format":"other","body":{}}'],
  ['a truncated file', 'damaged', FILE_TEXT.slice(0, -40)],
  ['a missing body', 'damaged', replaceFields({ body: undefined })],
  ['an empty title', 'damaged', replaceFields({ title: '' })],
  ['an unknown field', 'damaged', replaceFields({ author: '' })],
  ['an image that is not embedded', 'damaged', replaceFields({ assets: { a: 'photo.png' } })],
  ['a higher version', 'newerVersion', replaceFields({ body: { formatVersion: 2 }, author: '' })],
])('reports %s as %s', (_description, expectedError, text) => {
  expect(parseDocumentFile(text)).toEqual({ ok: false, error: expectedError });
});

test('no corruption of a file makes the parser throw', () => {
  const indexArbitrary = fc.nat(FILE_TEXT.length);

  fc.assert(
    fc.property(indexArbitrary, fc.nat(20), fc.string(), (index, removedCount, insertedText) => {
      const text = FILE_TEXT.slice(0, index) + insertedText + FILE_TEXT.slice(index + removedCount);

      expect(() => parseDocumentFile(text)).not.toThrow();
    }),
  );
});
