import { ORIGIN } from '@app/core/math/vector';
import type { Camera } from '@app/core/plot3d/camera/camera';
import { createPlot3dContent } from '@app/core/plot3d/test/createPlot3dContent';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import type { PageHost } from './pageController';
import { pageMessageSchema } from './protocol';
import { createTestPage } from './test/createTestPage';

const CAMERA: Camera = { yaw: 0, pitch: 0, zoom: 1, projection: 'perspective' };
const CONTENT = createPlot3dContent({
  solids: [{ kind: 'cuboid', length: 'a', width: '1', height: '1' }],
});
const SNAPSHOT_REQUEST = {
  type: 'requestSnapshot',
  requestId: 7,
  content: CONTENT,
  camera: CAMERA,
  theme: DARK_SCENE_THEME,
  size: { width: 500, height: 400, pixelRatio: 2 },
} as const;

function createLoadedPage(hostOverrides?: Partial<PageHost>) {
  const page = createTestPage(hostOverrides);
  page.receiveMessage({ type: 'setContent', content: CONTENT });
  page.receiveMessage({ type: 'setCamera', camera: CAMERA });
  page.receiveMessage({ type: 'setAppearance', theme: LIGHT_SCENE_THEME, magnification: 1 });
  page.runFrames();
  page.drawnFrames.length = 0;
  page.sentMessages.length = 0;
  return page;
}

describe('drawing', () => {
  test('draws nothing while nothing changes', () => {
    const page = createLoadedPage();

    page.runFrames(50);

    expect(page.drawnFrames).toEqual([]);
  });

  test('draws once for many messages between two frames', () => {
    const page = createLoadedPage();

    for (const a of [2, 3, 4]) {
      page.receiveMessage({ type: 'setParameterOverrides', overrides: { a } });
    }
    page.runFrames(50);

    expect(page.drawnFrames).toHaveLength(1);
  });

  test('magnifies without changing the size of the bitmap', () => {
    const page = createLoadedPage();

    page.receiveMessage({ type: 'setAppearance', theme: LIGHT_SCENE_THEME, magnification: 1.5 });

    expect(page.runFrames().size).toEqual({ width: 200, height: 300, pixelRatio: 3 });
  });
});

describe('measurements', () => {
  test.each([
    ['with', {}],
    ['without', { renderer: undefined }],
  ])('follow an override %s WebGL', (_, hostOverrides) => {
    const page = createLoadedPage(hostOverrides);

    page.receiveMessage({ type: 'setParameterOverrides', overrides: { a: 3 } });
    page.runFrames();

    expect(page.sentMessages).toMatchObject([
      { type: 'measurementsChanged', measurements: { objects: { solid0: { volume: 3 } } } },
    ]);
  });

  test('are not sent again when they are unchanged', () => {
    const page = createLoadedPage();

    page.receiveMessage({ type: 'setContent', content: CONTENT });
    page.runFrames();

    expect(page.sentMessages).toEqual([]);
  });
});

describe('gestures', () => {
  test('a drag to the right moves the eye to the left', () => {
    const page = createLoadedPage();

    page.dragFingers([ORIGIN, { x: 100, y: 0 }]);

    expect(page.runFrames().camera).toEqual({ ...CAMERA, yaw: -45 });
  });

  test.each([
    [900, 89],
    [-900, -89],
  ])('a vertical drag of %i px stops at a pitch of %i°', (y, pitch) => {
    const page = createLoadedPage();

    page.dragFingers([ORIGIN, { x: 0, y }]);

    expect(page.runFrames().camera.pitch).toBe(pitch);
  });

  test('a pinch zooms without rotating', () => {
    const page = createLoadedPage();

    page.dragFingers(
      [
        { x: 100, y: 0 },
        { x: 50, y: 0 },
      ],
      [
        { x: 200, y: 0 },
        { x: 250, y: 0 },
      ],
    );

    expect(page.runFrames().camera).toEqual({ ...CAMERA, zoom: 2 });
  });

  test('the camera is not reported while a finger is down', () => {
    const page = createLoadedPage();

    page.handleInput({ type: 'down', pointerId: 0, position: ORIGIN });
    page.handleInput({ type: 'move', pointerId: 0, position: { x: 50, y: 0 } });
    page.runFrames(5);

    expect(page.sentMessages).toEqual([]);
  });

  test('the camera is reported once when a drag ends', () => {
    const page = createLoadedPage();

    page.dragFingers([ORIGIN, { x: 1000, y: 20 }]);
    const { camera } = page.runFrames(5);

    expect(page.sentMessages).toEqual([{ type: 'cameraChanged', camera }]);
  });
});

describe('a camera from the app', () => {
  test('is reached the shorter way round', () => {
    const page = createLoadedPage();
    page.receiveMessage({ type: 'setCamera', camera: { ...CAMERA, yaw: 170 } });
    page.runFrames(50);

    page.receiveMessage({ type: 'setCamera', camera: { ...CAMERA, yaw: -170 } });

    expect(Math.abs(page.runFrames(4).camera.yaw)).toBeGreaterThan(170);
  });

  test('ends auto-rotation', () => {
    const page = createLoadedPage();
    page.receiveMessage({ type: 'setAutoRotation', isEnabled: true });
    page.runFrames(10);

    page.receiveMessage({ type: 'setCamera', camera: { ...CAMERA, yaw: 90 } });

    expect(page.runFrames(50).camera.yaw).toBe(90);
  });
});

describe('auto-rotation', () => {
  test('turns 20° a second', () => {
    const page = createLoadedPage();

    page.receiveMessage({ type: 'setAutoRotation', isEnabled: true });

    expect(page.runFrames(51).camera.yaw).toBeCloseTo(20);
  });

  test('reports the camera when it stops', () => {
    const page = createLoadedPage();
    page.receiveMessage({ type: 'setAutoRotation', isEnabled: true });
    page.runFrames(10);

    page.receiveMessage({ type: 'setAutoRotation', isEnabled: false });
    const { camera } = page.runFrames();

    expect(page.sentMessages).toEqual([{ type: 'cameraChanged', camera }]);
  });
});

describe('a snapshot', () => {
  test('is answered without a frame or any earlier message', () => {
    const page = createTestPage();

    page.receiveMessage(SNAPSHOT_REQUEST);

    expect(page.sentMessages).toMatchObject([{ type: 'snapshotRendered', requestId: 7 }]);
  });

  test('is drawn at the requested size and theme', () => {
    const page = createLoadedPage();

    page.receiveMessage(SNAPSHOT_REQUEST);

    expect(page.drawnFrames).toMatchObject([
      { size: SNAPSHOT_REQUEST.size, theme: DARK_SCENE_THEME },
    ]);
  });

  test('reports a lost context instead of a blank picture', () => {
    const page = createTestPage({
      renderer: { drawFigure: jest.fn(), captureFigure: () => undefined },
    });

    page.receiveMessage(SNAPSHOT_REQUEST);

    expect(page.sentMessages).toEqual([{ type: 'contextLost' }]);
  });
});

test.each([
  { type: 'unknown' },
  { type: 'cameraChanged', camera: { ...CAMERA, pitch: 90 } },
  { type: 'cameraChanged', camera: { ...CAMERA, zoom: null } },
  { type: 'snapshotRendered', requestId: 1, dataUri: 'data:,' },
])('the app rejects the message %j', (message) => {
  expect(pageMessageSchema.safeParse(message).success).toBe(false);
});
