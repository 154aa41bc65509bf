import { createEditorStore } from '../../editor/editorStore';
import { setParameterValue } from '../../expression/parameterEdits';
import { addRow } from '../../expression/rows/rowEdits';
import { createExpressionRow } from '../../graph/expressionRow';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import { evaluatePlane, type PlaneEvaluation } from '../../plane/evaluatePlane';
import {
  EMPTY_GEOMETRY_CONTENT,
  planeContentSchema,
  type PlaneContent,
} from '../../plane/planeContent';
import { PLANE_LIST_RULES } from '../../plane/planeListRules';
import { findValue } from '../evaluation/figure';
import { listMeasuredObjects, listMeasurements } from '../measurements/listMeasurements';
import { measureValue } from '../measurements/measureValue';
import type { ToolId } from '../tools/catalog/toolCatalog';
import { createGeometryController, type FormInput } from '../tools/geometryController';

export type Coordinates = readonly [x: number, y: number];

/** At 100 px per unit, the hit radius is 0.24 units. */
export const TEST_VIEWPORT: Viewport = {
  centerX: 0,
  centerY: 0,
  scaleX: 100,
  scaleY: 100,
  width: 3000,
  height: 3000,
};

export function createPointMatcher([x, y]: Coordinates, digitCount = 7) {
  return { x: expect.closeTo(x, digitCount), y: expect.closeTo(y, digitCount) };
}

type PointerEventType = 'down' | 'move' | 'up';

export function createPointerEvent(
  type: PointerEventType,
  [x, y]: Coordinates,
  viewport = TEST_VIEWPORT,
) {
  const worldPoint = { x, y };
  const screenPoint = toScreenPoint(viewport, worldPoint);
  const sample = { worldPoint, screenPoint, pointerType: 'touch' } as const;
  return { ...sample, type, coalescedSamples: [sample] };
}

/** Drives a document through the pointer events and commands that the screen sends. */
export function createTestEditor(
  initialContent = EMPTY_GEOMETRY_CONTENT,
  viewport = TEST_VIEWPORT,
) {
  let idCount = 0;
  let evaluation: PlaneEvaluation | undefined;
  const createId = () => `id${idCount++}`;
  const store = createEditorStore({
    initialContent,
    initialView: viewport,
    saveContent: async () => {},
    clock: { getTimeMs: () => 0, startTimer: () => () => {} },
  });

  function evaluateContent(content: PlaneContent) {
    evaluation = evaluatePlane(content, {}, evaluation);
    return evaluation.figure;
  }

  const getContent = () => store.getState().content;
  const getCanvas = () => ({
    viewport,
    gridStep: { x: 1, y: 1 },
    hasAxes: getContent().settings.axes.hasAxes,
  });
  const controller = createGeometryController({ store, evaluateContent, getCanvas, createId });
  const getFigure = () => evaluateContent(getContent());

  function sendPointerEvent(type: PointerEventType, position: Coordinates) {
    return controller.handlePointerEvent(createPointerEvent(type, position, viewport));
  }

  function tapPoints(...taps: readonly Coordinates[]) {
    for (const tap of taps) {
      sendPointerEvent('down', tap);
      sendPointerEvent('up', tap);
    }
  }

  function dragFinger(start: Coordinates, ...path: readonly Coordinates[]) {
    if (sendPointerEvent('down', start) !== 'capture') {
      controller.handlePointerEvent({ type: 'cancel' });
      return;
    }
    path.forEach((position) => sendPointerEvent('move', position));
    sendPointerEvent('up', path[path.length - 1] ?? start);
  }

  function applyTool(toolId: ToolId, ...taps: readonly Coordinates[]) {
    controller.selectTool(toolId);
    tapPoints(...taps);
  }

  function submitForm(texts: readonly string[], options: Omit<FormInput, 'texts'> = {}) {
    return controller.finishTool({ texts, ...options });
  }

  function getObject(label: string) {
    const object = getContent().objects.find((candidate) => candidate.label === label);
    if (object === undefined) throw new Error(`No object has the label "${label}"`);
    return object;
  }

  const getValue = (label: string) => findValue(getFigure(), getObject(label).id);

  /** The Measurements panel, as a map from each row's title to its value. */
  function readPanel() {
    const figure = getFigure();
    const rows = listMeasuredObjects(figure).flatMap((object) => listMeasurements(figure, object));
    return Object.fromEntries(
      rows.map(({ caption, name, valueText }) => [
        caption ? `${caption} ${name}` : name,
        valueText,
      ]),
    );
  }

  return {
    store,
    controller,
    evaluateContent,
    getContent,
    getFigure,
    getObject,
    getValue,
    getMeasures: (label: string) => measureValue(getValue(label), getFigure().settings),
    getToolState: () => controller.toolStore.getState(),
    listLabels: () => getContent().objects.map(({ label }) => label),
    readPanel,
    sendPointerEvent,
    tapPoints,
    dragFinger,
    applyTool,
    submitForm,
    dragObject: (start: Coordinates, ...path: readonly Coordinates[]) => {
      controller.selectTool('drag');
      dragFinger(start, ...path);
    },
    addExpression: (source: string) =>
      store.commitEdit((content) =>
        addRow(content, createExpressionRow(createId(), source), PLANE_LIST_RULES),
      ),
    setSlider: (name: string, value: number) =>
      store.commitEdit((content) => setParameterValue(content, name, value)),
    /** Throws if the content would not pass validation after being saved. */
    reopenDocument: () => {
      evaluation = undefined;
      controller.selectTool('drag');
      store.resetContent(planeContentSchema.parse(JSON.parse(JSON.stringify(getContent()))));
    },
  };
}

export type TestEditor = ReturnType<typeof createTestEditor>;
