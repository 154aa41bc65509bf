import { connectToApp, sendToApp } from '../appBridge';
import { createPageController } from './pageController';
import type { AppMessage, PageMessage } from './protocol';
import { createWebGlRenderer } from './webGlRenderer';

/** With antialiasing, more pixels cost fill rate and memory for no visible gain. */
const MAX_PIXEL_RATIO = 2.5;
const CONTEXT_RESTORE_TIMEOUT_MS = 1000;
const WHEEL_ZOOM_PER_PIXEL = 0.002;

function appendCanvas(): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
  return document.body.appendChild(canvas);
}

const sendMessage = sendToApp<PageMessage>;
const webGlCanvas = appendCanvas();
const markerCanvas = appendCanvas();
const renderer = createWebGlRenderer(webGlCanvas, markerCanvas);
const { handleMessage, handleInput, requestRedraw } = createPageController({
  renderer,
  sendMessage,
  requestFrame: (callback) => requestAnimationFrame(callback),
  getCanvasSize: () => ({
    width: markerCanvas.clientWidth,
    height: markerCanvas.clientHeight,
    pixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
  }),
});

new ResizeObserver(requestRedraw).observe(markerCanvas);

markerCanvas.addEventListener('pointerdown', ({ pointerId, x, y }) => {
  markerCanvas.setPointerCapture(pointerId);
  handleInput({ type: 'down', pointerId, position: { x, y } });
});
markerCanvas.addEventListener('pointermove', ({ pointerId, x, y }) => {
  handleInput({ type: 'move', pointerId, position: { x, y } });
});
for (const eventName of ['pointerup', 'pointercancel'] as const) {
  markerCanvas.addEventListener(eventName, ({ pointerId }) =>
    handleInput({ type: 'up', pointerId }),
  );
}
// A tablet may have a trackpad or a mouse.
markerCanvas.addEventListener('wheel', (event) => {
  event.preventDefault();
  handleInput({ type: 'wheel', zoomFactor: Math.exp(-WHEEL_ZOOM_PER_PIXEL * event.deltaY) });
});

// three.js uploads its resources again if the browser restores the context.
let restoreTimer: number | undefined;
webGlCanvas.addEventListener('webglcontextlost', () => {
  restoreTimer = window.setTimeout(
    () => sendMessage({ type: 'contextLost' }),
    CONTEXT_RESTORE_TIMEOUT_MS,
  );
});
webGlCanvas.addEventListener('webglcontextrestored', () => {
  window.clearTimeout(restoreTimer);
  requestRedraw();
});

connectToApp<AppMessage>(handleMessage);
if (!renderer) sendMessage({ type: 'webGlUnavailable' });
