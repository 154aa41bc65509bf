import { useSyncExternalStore } from 'react';
import { useToast } from '../ui/Toast';
import type { Preference } from './preferenceRepository';
import { useStorage } from './StorageProvider';

/** Like `useState`, for a value that is stored on this device. */
export function usePreference<Value>(
  preference: Preference<Value>,
): readonly [Value, (value: Value) => void] {
  const { preferences } = useStorage();
  const showToast = useToast();
  const value = useSyncExternalStore(preferences.subscribeToChanges, () =>
    preferences.getValue(preference),
  );

  function setValue(newValue: Value): void {
    preferences
      .setValue(preference, newValue)
      .catch(() => showToast('This setting wasn’t saved. Check that this device has free space.'));
  }

  return [value, setValue];
}
