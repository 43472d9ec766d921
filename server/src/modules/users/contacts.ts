import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

export interface Contact {
  /** Also the name of the column that holds it. */
  kind: 'email' | 'mobile';
  value: string;
}

function parsePhoneNumber(text: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter a valid email address'));

/** Returns the canonical form: a lower-case address, or an E.164 number with India as default. */
export function parseContact(text: string): Contact | undefined {
  const kind = text.includes('@') ? 'email' : 'mobile';
  const value = kind === 'email' ? emailSchema.safeParse(text).data : parsePhoneNumber(text);
  return value === undefined ? undefined : { kind, value };
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

export const phoneNumberSchema = z
  .string()
  .max(30)
  .transform(
    (text, context) => parsePhoneNumber(text) ?? rejectInput(context, 'Enter a valid number'),
  );

export const contactSchema = z
  .string()
  .max(254)
  .transform(
    (text, context) =>
      parseContact(text) ?? rejectInput(context, 'Enter a valid email address or mobile number'),
  );
