import type { CancelTimer, Clock } from '../common/clock';

export const AUTOSAVE_DELAY_MS = 2000;
const MAX_AUTOSAVE_DELAY_MS = 5000;
export const SAVE_RETRY_DELAY_MS = 5000;

/** `failed` lasts until a save succeeds. */
export type SaveStatus = 'saved' | 'unsaved' | 'failed';

export interface AutosaveOptions {
  readonly clock: Clock;
  /** Writes the current state. Calls never overlap. */
  readonly saveState: () => Promise<void>;
  readonly onStatusChange: (status: SaveStatus) => void;
}

export interface Autosave {
  readonly scheduleSave: () => void;
  /** Saves now if anything is unsaved. Resolves to false when the write fails; never rejects. */
  readonly flushSave: () => Promise<boolean>;
  /** Drops the unsaved changes and any scheduled retry. */
  readonly cancelSave: () => void;
}

export function createAutosave({ clock, saveState, onStatusChange }: AutosaveOptions): Autosave {
  let firstUnsavedChangeMs: number | undefined;
  let hasFailed = false;
  let cancelTimer: CancelTimer | undefined;
  let lastSave = Promise.resolve(true);

  function publishStatus(): void {
    if (hasFailed) onStatusChange('failed');
    else onStatusChange(firstUnsavedChangeMs === undefined ? 'saved' : 'unsaved');
  }

  function restartTimer(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => void flushSave(), delayMs);
  }

  function scheduleSave(): void {
    const nowMs = clock.getTimeMs();
    firstUnsavedChangeMs ??= nowMs;
    const timeToDeadlineMs = firstUnsavedChangeMs + MAX_AUTOSAVE_DELAY_MS - nowMs;
    // Near the deadline the running timer is kept, or continuous changes would postpone it forever.
    if (timeToDeadlineMs > 0) restartTimer(Math.min(AUTOSAVE_DELAY_MS, timeToDeadlineMs));
    publishStatus();
  }

  async function saveUnsavedChanges(): Promise<boolean> {
    if (firstUnsavedChangeMs === undefined) return true;

    cancelTimer?.();
    firstUnsavedChangeMs = undefined;
    try {
      await saveState();
      hasFailed = false;
    } catch {
      hasFailed = true;
      firstUnsavedChangeMs = clock.getTimeMs();
      restartTimer(SAVE_RETRY_DELAY_MS);
    }
    publishStatus();
    return !hasFailed;
  }

  function flushSave(): Promise<boolean> {
    lastSave = lastSave.then(saveUnsavedChanges);
    return lastSave;
  }

  function cancelSave(): void {
    cancelTimer?.();
    firstUnsavedChangeMs = undefined;
    hasFailed = false;
    publishStatus();
  }

  return { scheduleSave, flushSave, cancelSave };
}
