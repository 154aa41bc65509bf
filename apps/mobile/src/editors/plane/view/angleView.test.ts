import { createEditorStore } from '@app/core/editor/editorStore';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { EMPTY_GRAPH_CONTENT, updatePlaneSettings } from '@app/core/plane/planeContent';
import { createFakeClock } from '../../../../../../dev/fakes/fakeClock';
import { createPlaneSession } from '../planeSession';
import { getDefaultView, syncViewWithAngleUnit } from './angleView';

const VIEW = { centerX: Math.PI, centerY: 0, scaleX: 180 / Math.PI, scaleY: 36 };

function switchToDegrees(source: string) {
  const store = createEditorStore({
    initialContent: {
      ...EMPTY_GRAPH_CONTENT,
      expressions: createGraphContent([source]).expressions,
    },
    initialView: VIEW,
    saveContent: async () => undefined,
    clock: createFakeClock(),
  });
  const session = createPlaneSession(store);
  syncViewWithAngleUnit(session);
  store.commitEdit((content) => updatePlaneSettings(content, { angleUnit: 'degrees' }));
  return session;
}

test('switching to degrees keeps the same part of a sine wave in view', () => {
  const { store } = switchToDegrees('y=sin(x)');

  expect(store.getState().view).toEqual({
    ...VIEW,
    centerX: expect.closeTo(180),
    scaleX: expect.closeTo(1),
  });
});

test('switching to degrees leaves the view of a parabola unchanged', () => {
  const { store } = switchToDegrees('y=x^2');

  expect(store.getState().view).toBe(VIEW);
});

test('undoing the switch restores the view', () => {
  const { store } = switchToDegrees('y=sin(x)');

  store.undoEdit();

  expect(store.getState().view.centerX).toBeCloseTo(Math.PI);
});

test('the default view gives 180° the width that π has in radians', () => {
  const { evaluationStore } = switchToDegrees('y=sin(x)');

  const { scaleX, scaleY } = getDefaultView(evaluationStore.getState());

  expect(180 * scaleX).toBeCloseTo(Math.PI * scaleY);
});
