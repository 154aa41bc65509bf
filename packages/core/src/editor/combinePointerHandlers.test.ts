import { ORIGIN } from '../math/vector';
import { combinePointerHandlers } from './combinePointerHandlers';

/** Sends a tap to handlers that answer `down` with `results`; returns each one's event types. */
function sendTap(results) {
  const handlers = results.map((result) => jest.fn().mockReturnValue(result));
  const handleEvent = combinePointerHandlers(handlers);
  for (const type of ['down', 'up']) {
    handleEvent({ type, screenPoint: ORIGIN, worldPoint: ORIGIN, pointerType: 'touch' });
  }
  return handlers.map((handler) => handler.mock.calls.map(([event]) => event.type));
}

test('every handler receives an uncaptured tap', () => {
  expect(sendTap([undefined, undefined])).toEqual([
    ['down', 'up'],
    ['down', 'up'],
  ]);
});

test('only the capturing handler receives the rest of the sequence', () => {
  expect(sendTap([undefined, 'capture', undefined])).toEqual([
    ['down', 'cancel'],
    ['down', 'up'],
    [],
  ]);
});
