import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from './useAnnouncement';

jest.useFakeTimers();

test('announces only the last of several rapid messages', () => {
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = renderHook(useAnnouncement, { initialProps: '(1, 1)' });

  rerender('(2, 4)');
  jest.advanceTimersByTime(ANNOUNCEMENT_DELAY_MS);

  expect(announceMessage.mock.calls).toEqual([['(2, 4)']]);
});
