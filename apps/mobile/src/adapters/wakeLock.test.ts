import { acquireWakeLock } from './wakeLock';

const mockActiveTags = new Set();

// Both platforms keep the screen on while their set of tags is not empty.
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('keeps the screen on', () => {
  acquireWakeLock();

  expect(mockActiveTags.size).toBe(1);
});

test('lets the screen turn off after the lock is released', () => {
  const releaseWakeLock = acquireWakeLock();

  releaseWakeLock();

  expect(mockActiveTags.size).toBe(0);
});
