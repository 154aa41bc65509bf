import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseJson } from '@app/core/common/parseJson';
import type { SqlDatabase } from './sqlDatabase';

/** Declared once, beside the feature that uses it. `Value` must survive JSON serialization. */
export interface Preference<Value> {
  readonly key: string;
  readonly schema: z.ZodType<Value>;
  /** Used when nothing is stored or `schema` rejects the stored value. */
  readonly defaultValue: Value;
}

export interface PreferenceRepository {
  /** Returns the same object until the value changes, as `useSyncExternalStore` requires. */
  readonly getValue: <Value>(preference: Preference<Value>) => Value;
  /** Takes effect at once. Rejects when the write fails; the value then lasts until a restart. */
  readonly setValue: <Value>(preference: Preference<Value>, value: Value) => Promise<void>;
  /** Returns the function that unsubscribes. */
  readonly subscribeToChanges: (listener: () => void) => () => void;
}

export async function loadPreferenceRepository(
  database: SqlDatabase,
): Promise<PreferenceRepository> {
  const rows = await database.queryRows<{ key: string; value: string }>(
    'SELECT key, value FROM preferences',
  );
  const store = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(rows.map(({ key, value }) => [key, parseJson(value)])),
  );

  return {
    getValue: <Value>({ key, schema, defaultValue }: Preference<Value>) => {
      const value = store.getState()[key];
      return schema.safeParse(value).success ? (value as Value) : defaultValue;
    },
    setValue: async ({ key }, value) => {
      store.setState({ [key]: value });
      await database.runStatement('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
    subscribeToChanges: store.subscribe,
  };
}
