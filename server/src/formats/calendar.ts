import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Clock } from '../adapters/clock.ts';

// A "date" is a YYYY-MM-DD string in India. An "instant" is a Date.

const INDIA_TIME_ZONE = 'Asia/Kolkata';
const INDIA_OFFSET_MS = 5.5 * 60 * 60 * 1000;

// India has one fixed offset, so this per-request conversion needs no time-zone lookup.
export function toDate(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getToday(clock: Clock): string {
  return toDate(clock.now());
}

export function getStartOfDate(date: string): Date {
  return new Date(`${date}T00:00:00+05:30`);
}

// parseISO reads a date in the process's zone and this writes it back, so that zone cancels out.
function formatLocalDate(localMidnight: Date): string {
  return formatISO(localMidnight, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return formatLocalDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The year from 1 April to 31 March that contains `date`, as `26-27`. */
export function getFinancialYear(date: string): string {
  const calendarYear = Number(date.slice(0, 4));
  const startYear = date.slice(5) < '04-01' ? calendarYear - 1 : calendarYear;
  return `${String(startYear).slice(2)}-${String(startYear + 1).slice(2)}`;
}

export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

export function formatDateRange(startDate: string, endDate: string): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

export function formatInstant(instant: Date): string {
  return format(instant, "d MMM yyyy, h:mm aaa 'IST'", { in: tz(INDIA_TIME_ZONE) });
}
