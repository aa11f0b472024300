import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

/** "9:12 AM" */
function formatClockTime(timeMs: number): string {
  return format(timeMs, 'p');
}

/** "Jan 4", with the year if it is not the current one. */
export function formatShortDate(timeMs: number, nowMs = Date.now()): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday", "Thursday" or "Jan 4". */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount <= 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount < DAYS_PER_WEEK ? format(timeMs, 'EEEE') : formatShortDate(timeMs, nowMs);
}

/** The clock time for today, and the day otherwise. */
export function formatListTime(timeMs: number, nowMs: number): string {
  const isToday = differenceInCalendarDays(nowMs, timeMs) <= 0;
  return isToday ? formatClockTime(timeMs) : formatDay(timeMs, nowMs);
}

/** For use inside a sentence: "9:12 AM", "yesterday, 4:20 PM" or "Jan 4, 4:20 PM". */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount <= 0) {
    return formatClockTime(timeMs);
  }
  const day = dayCount === 1 ? 'yesterday' : formatDay(timeMs, nowMs);
  return `${day}, ${formatClockTime(timeMs)}`;
}
