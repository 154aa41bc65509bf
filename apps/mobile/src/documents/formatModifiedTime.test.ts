import { formatModifiedTime } from './formatModifiedTime';

// Without an offset, these dates are in the local time zone.
const FRIDAY_NOON_MS = Date.parse('2027-01-15T12:00:00');

test.each([
  ['2027-01-15T12:05:00', 'Just now'],
  ['2027-01-15T11:59:01', 'Just now'],
  ['2027-01-15T11:58:00', '2 min ago'],
  ['2027-01-15T08:30:00', '3 h ago'],
  ['2027-01-14T23:00:00', 'Yesterday'],
  ['2027-01-11T09:00:00', 'Monday'],
  ['2027-01-08T13:00:00', '8 Jan'],
  ['2026-12-03T09:00:00', '3 Dec 2026'],
  ['an invalid date', 'Date unknown'],
])('%s is shown as “%s”', (time, expectedText) => {
  expect(formatModifiedTime(Date.parse(time), FRIDAY_NOON_MS)).toBe(expectedText);
});
