import { z } from 'zod';
import { PAISE_PER_RUPEE } from './money';

// These turn a field's text into the API's value. Limits and formats are the server's rules: it
// returns them as field errors, which `useApiForm` shows beside the input.

export function createRequiredSchema(message: string): z.ZodString {
  return z.string().trim().min(1, message);
}

export const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => text || undefined);

export const wholeNumberSchema = z
  .string()
  .trim()
  .regex(/^\d{1,9}$/, 'Enter a whole number')
  .transform(Number);

/** Reads rupees as typed, with or without grouping commas, and yields paise. */
export const rupeesSchema = z
  .string()
  .trim()
  .regex(
    /^(\d{1,9}|\d{1,3}(,\d{2,3})*,\d{3})(\.\d{1,2})?$/,
    'Enter an amount in rupees, such as 2500',
  )
  .transform((text) => Math.round(Number(text.replace(/,/g, '')) * PAISE_PER_RUPEE));

export const optionalRupeesSchema = optionalTextSchema.pipe(rupeesSchema.optional());

export const optionalWholeNumberSchema = optionalTextSchema.pipe(wholeNumberSchema.optional());
