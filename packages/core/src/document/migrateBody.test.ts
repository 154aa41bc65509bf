import { migrateBody } from './migrateBody';

const MIGRATIONS = [
  ({ steps }) => ({ steps: [...steps, '1 to 2'] }),
  ({ steps }) => ({ steps: [...steps, '2 to 3'] }),
];

test.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('converts version %i by the steps %j', (formatVersion, expectedSteps) => {
  const result = migrateBody({ formatVersion, steps: [] }, MIGRATIONS);

  expect(result).toEqual({ ok: true, value: { steps: expectedSteps } });
});

test.each([
  [{ formatVersion: 4 }, 'newerVersion'],
  [{ formatVersion: 1, steps: null }, 'damaged'],
  [{ formatVersion: 0, steps: [] }, 'damaged'],
  [{ formatVersion: 1.5, steps: [] }, 'damaged'],
  [{ steps: [] }, 'damaged'],
  [null, 'damaged'],
])('reports %j as %s', (storedBody, expectedError) => {
  expect(migrateBody(storedBody, MIGRATIONS)).toEqual({ ok: false, error: expectedError });
});
