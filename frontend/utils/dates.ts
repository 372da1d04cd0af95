import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Formats as "8 Jan 2027". */
export function formatDate(date: Date | string): string {
  return format(date, 'd MMM yyyy');
}

/** Formats as "09:38". */
export function formatTime(date: Date | string): string {
  return format(date, 'HH:mm');
}

/** Formats as "today", "yesterday" or a date. */
export function formatRecentDay(date: Date | string): string {
  if (isToday(date)) {
    return 'today';
  }
  return isYesterday(date) ? 'yesterday' : formatDate(date);
}

/** Formats like `formatRecentDay`, with the time added for today. */
export function formatRecentTime(date: Date | string): string {
  return isToday(date) ? `today, ${formatTime(date)}` : formatRecentDay(date);
}
