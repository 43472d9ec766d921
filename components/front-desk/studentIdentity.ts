import type { ContactStatus, Student } from '@/services/api/generated';
import { formatContact } from '@/utils/contacts';
import { formatDate } from '@/utils/dates';

const CONTACT_SUFFIXES: Record<ContactStatus, string> = {
  verified: '',
  office_entered: ' (entered by the office)',
  unverified: ' (unverified)',
};

export function listIdentityLines(student: Student): string[] {
  const { mobile, email, dob, indosNo } = student;
  return [
    mobile && formatContact(mobile) + CONTACT_SUFFIXES[student.mobileStatus],
    email && email + CONTACT_SUFFIXES[student.emailStatus],
    dob && `Born ${formatDate(dob)} · ${indosNo ? `INDoS ${indosNo}` : 'No INDoS number'}`,
  ].filter((line) => line !== null);
}
