import type { Point } from '@app/core/math/vector';
import { createPageController, type PageHost, type RenderRequest } from '../pageController';
import { pageMessageSchema, type AppMessage, type PageMessage } from '../protocol';

export const SNAPSHOT_BASE64 = 'c25hcHNob3Q=';
const FRAME_DURATION_MS = 20;

/** The real page logic with a recording renderer. Messages pass through JSON in both directions. */
export function createTestPage(hostOverrides: Partial<PageHost> = {}) {
  const drawnFrames: RenderRequest[] = [];
  const sentMessages: PageMessage[] = [];
  const frameCallbacks: ((timeMs: number) => void)[] = [];
  let timeMs = 0;

  const { handleMessage, handleInput } = createPageController({
    renderer: {
      drawFigure: (request) => void drawnFrames.push(request),
      captureFigure: (request) => {
        drawnFrames.push(request);
        return `data:image/png;base64,${SNAPSHOT_BASE64}`;
      },
    },
    getCanvasSize: () => ({ width: 300, height: 450, pixelRatio: 2 }),
    requestFrame: (callback) => void frameCallbacks.push(callback),
    sendMessage: (message) =>
      void sentMessages.push(pageMessageSchema.parse(JSON.parse(JSON.stringify(message)))),
    ...hostOverrides,
  });

  /** Returns the last frame that was drawn. */
  function runFrames(frameCount = 1) {
    for (let frame = 0; frame < frameCount; frame++) {
      timeMs += FRAME_DURATION_MS;
      frameCallbacks.splice(0).forEach((callback) => callback(timeMs));
    }
    return drawnFrames.at(-1)!;
  }

  /** Moves one finger from the start to the end of each path. */
  function dragFingers(...paths: [start: Point, end: Point][]) {
    paths.forEach(([position], pointerId) => handleInput({ type: 'down', pointerId, position }));
    paths.forEach(([, position], pointerId) => handleInput({ type: 'move', pointerId, position }));
    paths.forEach((_, pointerId) => handleInput({ type: 'up', pointerId }));
  }

  return {
    drawnFrames,
    sentMessages,
    receiveMessage: (message: AppMessage) => handleMessage(JSON.parse(JSON.stringify(message))),
    handleInput,
    dragFingers,
    runFrames,
  };
}
