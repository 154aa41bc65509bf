import { getSyncState } from './documentSummary';

test.each([
  [{ localRevision: 3, syncedRevision: null, hasConflict: false }, 'local'],
  [{ localRevision: 3, syncedRevision: 2, hasConflict: false }, 'pending'],
  [{ localRevision: 3, syncedRevision: 3, hasConflict: false }, 'synced'],
  [{ localRevision: 3, syncedRevision: 2, hasConflict: true }, 'conflict'],
])('%j is %s', (progress, expectedState) => {
  expect(getSyncState(progress)).toBe(expectedState);
});
