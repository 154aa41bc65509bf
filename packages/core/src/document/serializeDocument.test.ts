import { createTestLine } from '../whiteboard/test/testItems';
import { MAX_ITEM_COUNT } from '../whiteboard/whiteboardContent';
import { documentBodySchema, EMPTY_BODIES } from './documentBody';
import { DOCUMENT_TYPES } from './documentType';
import { parseDocument } from './parseDocument';
import { serializeDocument } from './serializeDocument';

const STROKE = createTestLine('stroke', 0, 0);

function createBoardBody(items) {
  const { whiteboard } = EMPTY_BODIES;
  return { ...whiteboard, content: { ...whiteboard.content, items } };
}

test.each(DOCUMENT_TYPES)('a new %s document can be reopened', (type) => {
  const bodyText = serializeDocument(EMPTY_BODIES[type]);

  expect(parseDocument(bodyText)).toEqual({ ok: true, value: EMPTY_BODIES[type] });
});

test.each(DOCUMENT_TYPES)('an unknown field in %s content is reported, not dropped', (type) => {
  const bodyText = serializeDocument(EMPTY_BODIES[type]).replace('"content":{', '$&"layers":[],');

  expect(parseDocument(bodyText)).toEqual({ ok: false, error: 'damaged' });
});

test.each([
  ['a NaN in a changed item', createBoardBody([{ ...STROKE, x: NaN }])],
  ['too many unchanged items', createBoardBody(Array(MAX_ITEM_COUNT + 1).fill(STROKE))],
  [
    'an infinite view',
    { ...createBoardBody([STROKE]), view: { ...EMPTY_BODIES.whiteboard.view, centerX: Infinity } },
  ],
])('refuses to serialize %s', (_description, body) => {
  expect(() => serializeDocument(body, createBoardBody([STROKE]))).toThrow();
});

test('validates only the changed items of a whiteboard', () => {
  const newStroke = createTestLine('new stroke', 0, 50);
  const parseSpy = jest.spyOn(documentBodySchema, 'parse');

  serializeDocument(createBoardBody([STROKE, newStroke]), createBoardBody([STROKE]));

  expect(parseSpy).toHaveBeenLastCalledWith(createBoardBody([newStroke]));
});

test('writes the unchanged items of a whiteboard too', () => {
  const body = createBoardBody([STROKE, createTestLine('new stroke', 0, 50)]);

  const bodyText = serializeDocument(body, createBoardBody([STROKE]));

  expect(parseDocument(bodyText)).toEqual({ ok: true, value: body });
});
