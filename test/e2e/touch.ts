import { interpolatePoints, type Point } from '@app/core/math/vector';
import type { Page } from '@playwright/test';

const STEPS_PER_SEGMENT = 6;
/** A finger that lifts sooner starts a fling, and Chromium spends the next tap on stopping it. */
const FLING_TIMEOUT_MS = 100;

function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

function interpolatePath(waypoints: Point[]) {
  return waypoints
    .slice(1)
    .flatMap((end, index) =>
      Array.from({ length: STEPS_PER_SEGMENT }, (_, step) =>
        interpolatePoints(waypoints[index], end, (step + 1) / STEPS_PER_SEGMENT),
      ),
    );
}

/** Multi-touch and pen input, which Playwright's own API lacks. Points are in page coordinates. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);

  /** `points` lists every finger that is down after the event. */
  async function sendTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Moves one finger along each list of waypoints. The lists must have the same length. */
  async function dragFingers(...fingerWaypoints: Point[][]) {
    const paths = fingerWaypoints.map(interpolatePath);
    await sendTouches(
      'touchStart',
      fingerWaypoints.map(([start]) => start),
    );
    for (const index of paths[0].keys()) {
      await sendTouches(
        'touchMove',
        paths.map((path) => path[index]),
      );
    }
    if (paths[0].length > 0) await page.waitForTimeout(FLING_TIMEOUT_MS);
    await sendTouches('touchEnd', []);
    await waitForFrame(page);
  }

  async function dragPen(waypoints: Point[], force = 0.5) {
    const pen = { pointerType: 'pen', button: 'left', clickCount: 1, force } as const;
    await session.send('Input.dispatchMouseEvent', {
      type: 'mousePressed',
      ...waypoints[0],
      ...pen,
    });
    for (const point of interpolatePath(waypoints)) {
      await session.send('Input.dispatchMouseEvent', { type: 'mouseMoved', ...point, ...pen });
    }
    await session.send('Input.dispatchMouseEvent', {
      type: 'mouseReleased',
      ...waypoints.at(-1),
      ...pen,
    });
    await waitForFrame(page);
  }

  return { sendTouches, dragFingers, dragPen, tapPoint: (point: Point) => dragFingers([point]) };
}
