import type { Clock } from '@app/core/common/clock';
import type { ReadonlyStore } from '@app/core/editor/editorStore';
import type { CanvasPointerEvent, CanvasPointerHandler } from '@app/core/editor/pointerEvent';
import { pruneLaserTrail, type LaserSample } from '@app/core/scene/laserTrail';
import { createStore } from 'zustand';

interface LaserState {
  readonly trail: readonly LaserSample[];
  readonly isPointing: boolean;
}

/** A tool that leaves a short-lived trail instead of editing. */
export interface Laser extends ReadonlyStore<LaserState> {
  readonly handlePointerEvent: CanvasPointerHandler;
  readonly pruneTrail: () => void;
}

export function createLaser(clock: Clock): Laser {
  const { setState, ...store } = createStore<LaserState>(() => ({ trail: [], isPointing: false }));

  function getNextState({ trail }: LaserState, event: CanvasPointerEvent): LaserState {
    const timeMs = clock.getTimeMs();
    switch (event.type) {
      case 'down':
        return { trail: [{ ...event.screenPoint, timeMs }], isPointing: true };
      case 'move':
        return { trail: [...trail, { ...event.screenPoint, timeMs }], isPointing: true };
      case 'up':
        return { trail, isPointing: false };
      case 'cancel':
        return { trail: [], isPointing: false };
    }
  }

  return {
    ...store,
    handlePointerEvent: (event) => {
      setState((state) => getNextState(state, event));
      return 'capture';
    },
    pruneTrail: () =>
      setState(({ trail }) => ({ trail: pruneLaserTrail(trail, clock.getTimeMs()) })),
  };
}
