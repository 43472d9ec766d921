import { z } from 'zod';
import { isPrintable } from '../pdf/fonts.ts';

const MAX_AMOUNT = 100_000_000;

export const idSchema = z.uuid().toLowerCase();

export const dateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= '1900' && date < '2200', 'Enter a year between 1900 and 2199');

/** A Date in the handler and an ISO string in the response. */
export const instantSchema = z.date();

/** An ISO string in the request and a Date in the handler. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text));

export const paiseSchema = z
  .int()
  .min(0, 'Enter an amount of ₹0 or more')
  .max(MAX_AMOUNT, 'Enter an amount up to ₹10,00,000');

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(1, 'Fill this in')
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** For text that a PDF prints. */
export function createPrintableTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    isPrintable,
    'Use Latin letters, digits and common punctuation',
  );
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50).meta({ type: 'integer' }),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z.string().min(1, 'The Idempotency-Key header is required').max(200),
});

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });
