import type { CanvasPointerHandler } from './pointerEvent';

/**
 * Offers each `down` to `handlers` in order. The first to capture the pointer receives the rest of
 * the sequence alone, and those before it are cancelled. If none captures, all receive the rest.
 */
export function combinePointerHandlers(
  handlers: readonly CanvasPointerHandler[],
): CanvasPointerHandler {
  let activeHandlers = handlers;

  return (event) => {
    if (event.type !== 'down') {
      activeHandlers.forEach((handleEvent) => handleEvent(event));
      return undefined;
    }

    const captureIndex = handlers.findIndex((handleEvent) => handleEvent(event) === 'capture');
    if (captureIndex === -1) {
      activeHandlers = handlers;
      return undefined;
    }
    handlers.slice(0, captureIndex).forEach((handleEvent) => handleEvent({ type: 'cancel' }));
    activeHandlers = handlers.slice(captureIndex, captureIndex + 1);
    return 'capture';
  };
}
