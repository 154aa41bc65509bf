import type { StoredValue } from '@app/core/common/storedValue';
import type { Preference, PreferenceRepository } from './preferenceRepository';

/** Lets a service in core keep its state in SQLite. */
export function createStoredValue<Value>(
  preferences: PreferenceRepository,
  preference: Preference<Value>,
): StoredValue<Value> {
  return {
    initialValue: preferences.getValue(preference),
    saveValue: (value) => preferences.setValue(preference, value),
  };
}
