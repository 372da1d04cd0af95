import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';

/** Formats as "8 Jan 2027". */
export function formatDate(date: Date | string): string {
  return format(date, 'd MMM yyyy');
}

/** Formats as "09:38". */
export function formatTime(date: Date | string): string {
  return format(date, 'HH:mm');
}

/** Formats as "today", "yesterday" or a date. A component takes `today` from `useToday`. */
export function formatRecentDay(date: Date | string, today: Date): string {
  if (isSameDay(date, today)) {
    return 'today';
  }
  return isSameDay(date, subDays(today, 1)) ? 'yesterday' : formatDate(date);
}

/** Formats like `formatRecentDay`, with the time added for today. */
export function formatRecentTime(date: Date | string, today: Date): string {
  return isSameDay(date, today) ? `today, ${formatTime(date)}` : formatRecentDay(date, today);
}
