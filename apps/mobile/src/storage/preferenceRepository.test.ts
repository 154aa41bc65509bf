import * as z from 'zod';
import { createTestStorage } from './test/createTestStorage';

const PEN_WIDTH = { key: 'penWidth', schema: z.number().positive(), defaultValue: 2 };

test('an unset preference has its default value', async () => {
  const { preferences } = await createTestStorage();

  expect(preferences.getValue(PEN_WIDTH)).toBe(2);
});

test.each([
  { storedValue: 5, expectedValue: 5 },
  { storedValue: -1, expectedValue: 2 },
])('a stored $storedValue is read as $expectedValue after a restart', async (values) => {
  const { preferences, launchStorage } = await createTestStorage();
  await preferences.setValue(PEN_WIDTH, values.storedValue);

  const restartedStorage = await launchStorage();

  expect(restartedStorage.preferences.getValue(PEN_WIDTH)).toBe(values.expectedValue);
});
