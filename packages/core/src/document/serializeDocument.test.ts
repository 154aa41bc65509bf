import { geometryObjectsSchema, MAX_OBJECT_COUNT } from '../geometry/model/geometryObject';
import { createTestEditor } from '../geometry/test/testEditor';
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

function createConstructionBody(objects) {
  const { geometry } = EMPTY_BODIES;
  return { ...geometry, content: { ...geometry.content, objects } };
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

describe('a construction that was saved before', () => {
  const editor = createTestEditor();
  editor.applyTool('segment', [0, 0], [3, 0]);
  const [start, end, segment] = editor.getContent().objects;
  const savedBody = createConstructionBody([start, end, segment]);
  const movedEnd = { ...end, position: { x: 4, y: 0 } };

  test.each([
    ['a NaN in a changed object', [start, { ...end, position: { x: NaN, y: 0 } }, segment]],
    ['an unchanged object whose parent is missing', [start, segment]],
  ])('is refused with %s', (_description, objects) => {
    expect(() => serializeDocument(createConstructionBody(objects), savedBody)).toThrow();
  });

  test('is refused when its new and unchanged objects together exceed the limit', () => {
    const newPoints = Array.from({ length: MAX_OBJECT_COUNT }, (_, index) => ({
      ...start,
      id: `point${index}`,
    }));
    const body = createConstructionBody([start, ...newPoints]);

    expect(() => serializeDocument(body, savedBody)).toThrow('objects.length');
  });

  test('has only the fields of its changed objects validated', () => {
    const parseSpy = jest.spyOn(geometryObjectsSchema, 'parse');

    serializeDocument(createConstructionBody([start, movedEnd, segment]), savedBody);

    expect(parseSpy).toHaveBeenLastCalledWith([movedEnd]);
  });

  test('is written with its unchanged objects', () => {
    const body = createConstructionBody([start, movedEnd, segment]);

    const bodyText = serializeDocument(body, savedBody);

    expect(parseDocument(bodyText)).toEqual({ ok: true, value: body });
  });
});
