import { formatContact } from '@/utils/contacts';
import { formatDateRange, formatInstant } from '@/utils/dates';
import { rupeesSchema } from '@/utils/fieldSchemas';
import { formatRupees } from '@/utils/money';
import { isInAppRoute } from '@/utils/routes';

it.each([
  [0, '₹0'],
  [99_900, '₹999'],
  [700_005, '₹7,000.05'],
  [12_500_000, '₹1,25,000'],
  [1_234_567_800, '₹1,23,45,678'],
  [-100_000, '−₹1,000'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

it.each([
  ['1,25,000', 12_500_000],
  ['19.99', 1999],
  ['19,99', undefined],
  ['1e3', undefined],
])('reads the typed amount %s as %s paise', (text, expected) => {
  expect(rupeesSchema.safeParse(text).data).toBe(expected);
});

it.each([
  ['+919123456789', '+91 91234 56789'],
  ['+6591234567', '+6591234567'],
  ['9123456789@example.com', '9123456789@example.com'],
])('formats the contact %s as %s', (contact, expected) => {
  expect(formatContact(contact)).toBe(expected);
});

it('shows an instant in Indian time', () => {
  expect(formatInstant('2027-03-31T18:31:00Z')).toBe('1 Apr 2027, 12:01 am IST');
});

it('names both years of a range that spans them', () => {
  expect(formatDateRange('2027-12-28', '2028-01-02')).toBe('28 Dec 2027 – 2 Jan 2028');
});

it.each([
  'https://example.com',
  '//example.com',
  '/\\example.com',
  'javascript:alert(1)',
  undefined,
])('does not treat %s as an in-app route', (link) => {
  expect(isInAppRoute(link)).toBe(false);
});
