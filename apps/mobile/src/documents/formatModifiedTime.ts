import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { isValid } from 'date-fns/isValid';

/** A time in the future, which another device's clock can produce, is "Just now". */
export function formatModifiedTime(timeMs: number, nowMs: number): string {
  // `format` throws for an invalid time, which would let one corrupt row crash the Library.
  if (!isValid(timeMs)) return 'Date unknown';

  const minuteCount = differenceInMinutes(nowMs, timeMs);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return `${differenceInHours(nowMs, timeMs)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(timeMs, 'EEEE');
  return format(timeMs, isSameYear(nowMs, timeMs) ? 'd MMM' : 'd MMM yyyy');
}
