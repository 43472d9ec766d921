import { z } from 'zod';
import { createPrintableTextSchema, createTextSchema } from '../../http/schemas.ts';
import { phoneNumberSchema } from '../users/contacts.ts';

const aboutTextSchema = createTextSchema(2000).nullable().default(null);

function createFigureSchema(min: number, max: number): z.ZodDefault<z.ZodNullable<z.ZodInt>> {
  const message = `Enter a number from ${min} to ${max}`;
  return z.int().min(min, message).max(max, message).nullable().default(null);
}

export const instituteInputSchema = z
  .object({
    name: createPrintableTextSchema(100),
    address: z
      .string()
      .overwrite((text) => text.trim().replace(/,?[ \r]*\n\s*/g, ', '))
      .pipe(createPrintableTextSchema(250)),
    gstin: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/, 'A GSTIN looks like 27ABCDE1234F1Z5')
      .nullable()
      .default(null),
    phone: phoneNumberSchema.nullable().default(null),
    whatsapp: phoneNumberSchema.nullable().default(null),
    privacyNotice: createTextSchema(10_000),
    introduction: aboutTextSchema,
    certification: aboutTextSchema,
    faculty: aboutTextSchema,
    facilities: aboutTextSchema,
    placementRecord: aboutTextSchema,
    foundingYear: createFigureSchema(1800, 2199),
    graduateCount: createFigureSchema(0, 10_000_000),
    placementPercent: createFigureSchema(0, 100),
  })
  .meta({ id: 'InstituteInput' });

export type InstituteInput = z.output<typeof instituteInputSchema>;
