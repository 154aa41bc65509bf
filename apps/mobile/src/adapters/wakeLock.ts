import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'presentation';

// Both calls reject only when Android has no current activity, and so no screen to keep on.
export function acquireWakeLock(): () => void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
}
