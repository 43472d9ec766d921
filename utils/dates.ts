import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A "date" is YYYY-MM-DD and a "time" is HH:mm, both in India. An "instant" is an ISO string or
// epoch milliseconds. India has one fixed offset, so nothing here depends on Hermes's Intl.

const INDIA_OFFSET_MS = 5.5 * 60 * 60 * 1000;

type Instant = string | number;

export function splitInstant(instant: Instant): { date: string; time: string } {
  const text = new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function joinInstant(date: string, time: string): string {
  return new Date(`${date}T${time}:00+05:30`).toISOString();
}

export function getToday(): string {
  return splitInstant(Date.now()).date;
}

/** `month` is YYYY-MM. */
export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'd MMM' : undefined)} – ${formatDate(endDate)}`;
}

export function formatTime(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), "h:mm aaa 'IST'");
}

export function formatInstant(instant: Instant): string {
  const { date, time } = splitInstant(instant);
  return `${formatDate(date)}, ${formatTime(time)}`;
}

export function formatInstantDate(instant: Instant): string {
  return formatDate(splitInstant(instant).date);
}

/** `04:05`, or `1:04:05` from one hour up. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
