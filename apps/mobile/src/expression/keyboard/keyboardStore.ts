import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../ui/createRequiredContext';
import type { KeyAction } from './textEditing';

/** The input that the keys act on. */
export interface KeyboardTarget {
  readonly applyAction: (action: KeyAction) => void;
  readonly submitInput: () => void;
  readonly closeInput: () => void;
}

interface KeyboardState {
  readonly target: KeyboardTarget | undefined;
  readonly isSystemKeyboard: boolean;
}

type KeyboardStore = StoreApi<KeyboardState>;

export const [KeyboardStoreContext, useKeyboardStore] =
  createRequiredContext<KeyboardStore>('KeyboardStoreContext');

export function createKeyboardStore(): KeyboardStore {
  return createStore<KeyboardState>(() => ({ target: undefined, isSystemKeyboard: false }));
}

export function closeActiveInput(store: KeyboardStore): void {
  store.getState().target?.closeInput();
}

/** Closes the previous target. Returns a function that detaches `target`. */
export function attachTarget(store: KeyboardStore, target: KeyboardTarget): () => void {
  closeActiveInput(store);
  store.setState({ target });
  return () => {
    if (store.getState().target === target) store.setState({ target: undefined });
  };
}
