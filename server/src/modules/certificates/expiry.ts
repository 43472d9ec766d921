import { addDaysToDate, addMonthsToDate } from '../../formats/calendar.ts';
import type { CertificateView } from './schemas.ts';

// A contract at sea can last nine months, so the first reminder comes a year ahead.
const REMINDER_MONTHS = [12, 6, 3];

/** The last valid day, counted from the end of the course. */
export function calculateExpiryDate(endDate: string, validityYears: number | null): string | null {
  return validityYears === null
    ? null
    : addDaysToDate(addMonthsToDate(endDate, validityYears * 12), -1);
}

function listReminderDates(expiresOn: string): string[] {
  return REMINDER_MONTHS.map((monthCount) => addMonthsToDate(expiresOn, -monthCount));
}

export function findNextReminderDate(expiresOn: string, today: string): string | null {
  return listReminderDates(expiresOn).find((date) => date > today) ?? null;
}

export function getValidity(expiresOn: string, today: string): CertificateView['validity'] {
  if (expiresOn < today) {
    return 'expired';
  }
  return listReminderDates(expiresOn).some((date) => date <= today) ? 'expiring' : 'valid';
}
