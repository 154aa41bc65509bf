import { ORIGIN } from '@app/core/math/vector';
import { DEFAULT_CAMERA } from '@app/core/plot3d/camera/camera';
import { listTriangles } from '@app/core/plot3d/test/buildTestFigure';
import { SNAPSHOT_BASE64 } from '@app/mobile/webview/plot3d/test/createTestPage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { layoutCanvas } from '../support/canvas';
import { openPlot3d } from '../support/plot3d';
import { pressControl } from '../support/renderApp';

const SADDLE = { sources: ['z=x^2-y^2'], settings: { resolution: 20 } };
const CARD_NAME = /, 3D, /;

async function typeInField(label: string, text: string) {
  await pressControl(new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('acceptance check 8: z=x^2-y^2 draws a saddle', async () => {
  const { renderPage } = await openPlot3d({ settings: SADDLE.settings });

  await pressControl('Add surface');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Expression 1'), 'z=x^2-y^2'));

  const vertices = renderPage().figure.objects.flatMap(({ geometry }) =>
    geometry.kind === 'surface' ? listTriangles(geometry.mesh).flat() : [],
  );
  const saddleVertices = vertices.filter(({ x, y, z }) => Math.abs(x * x - y * y - z) < 1e-4);
  expect(saddleVertices).toHaveLength(3 * 2 * 19 ** 2);
});

test('acceptance check 8: the yaw and pitch of a drag are restored after reopening', async () => {
  const { getPage, renderPage, resetPage } = await openPlot3d(SADDLE);

  getPage().dragFingers([ORIGIN, { x: -100, y: 40 }]);
  renderPage();
  await pressControl('Back');
  resetPage();
  await pressControl(CARD_NAME);
  await layoutCanvas();

  expect(renderPage().camera).toMatchObject({
    yaw: DEFAULT_CAMERA.yaw + 45,
    pitch: DEFAULT_CAMERA.pitch + 18,
  });
});

describe('solids', () => {
  test('a typed dimension updates the volume', async () => {
    const { renderPage } = await openPlot3d({});
    await pressControl('Solids', 'tab');
    await pressControl('Add sphere');

    await typeInField('Radius', '3');
    renderPage();

    expect(screen.getByLabelText('Volume: 36π ≈ 113.097')).toBeOnTheScreen();
  });

  test('a plane shows the area of its section as its slider moves', async () => {
    const { renderPage } = await openPlot3d({
      solids: [{ kind: 'cuboid' }],
      sources: ['x+y+z=k'],
      values: { k: 1.9 },
    });

    fireEvent(screen.getByRole('adjustable', { name: /k/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    renderPage();

    expect(screen.getByLabelText('Area: 2√3 ≈ 3.4641')).toBeOnTheScreen();
  });
});

describe('axis ranges', () => {
  test('a typed bound replaces the automatic z range', async () => {
    const { renderPage } = await openPlot3d(SADDLE);
    renderPage();
    await pressControl('View', 'tab');

    await typeInField('z max', '2pi');

    expect(renderPage().figure.frame.box.z).toEqual({ min: -16, max: 2 * Math.PI });
  });

  test('a reversed range gets a message', async () => {
    await openPlot3d(SADDLE);
    await pressControl('View', 'tab');

    await typeInField('x min', '10');

    expect(screen.getByRole('alert')).toHaveTextContent('The range must start before it ends.');
  });

  test('a reversed range applies once its other bound is corrected', async () => {
    const { renderPage } = await openPlot3d(SADDLE);
    await pressControl('View', 'tab');

    await typeInField('x min', '10');
    await typeInField('x max', '20');

    expect(renderPage().figure.frame.box.x).toEqual({ min: 10, max: 20 });
  });
});

describe('recovery', () => {
  test('a killed WebView draws the figure again with the dragged camera', async () => {
    const { getPage, renderPage, resetPage, webViews } = await openPlot3d(SADDLE);
    getPage().dragFingers([ORIGIN, { x: 30, y: 30 }]);
    const { camera } = renderPage();

    resetPage();
    act(() => webViews.terminateProcess('plot3d'));

    expect(renderPage()).toMatchObject({ camera, figure: { objects: [{ id: 'row0' }] } });
  });

  test('a context that is lost twice in a row gets a message instead of a restart', async () => {
    const { sendToApp } = await openPlot3d(SADDLE);

    sendToApp({ type: 'contextLost' });
    sendToApp({ type: 'contextLost' });

    expect(screen.getByText('The 3D view stopped')).toBeOnTheScreen();
  });
});

test('Share as image shares the snapshot of a document that is not open', async () => {
  const { fileSharer } = await openPlot3d(SADDLE);
  await pressControl('Back');

  fireEvent(await screen.findByRole('button', { name: CARD_NAME }), 'longPress');
  await pressControl('Share as image', 'menuitem');

  await waitFor(() =>
    expect(fileSharer.sharedFiles).toMatchObject([
      { mimeType: 'image/png', data: SNAPSHOT_BASE64 },
    ]),
  );
});
