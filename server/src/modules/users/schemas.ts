import { z } from 'zod';
import {
  createPrintableTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';

export const userParamsSchema = z.object({ userId: idSchema });

export const roleSchema = z.enum(['student', 'faculty', 'admin']).meta({ id: 'Role' });

export const fullNameSchema = createPrintableTextSchema(100)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .refine(
    (name) => /^\p{Script=Latin}[\p{Script=Latin} .'’-]*$/u.test(name),
    'Use Latin letters, as in the passport',
  );

export const indosNoSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').toUpperCase())
  .regex(/^\d{2}[A-Z]{2}\d{4}$/, 'An INDoS number looks like 18NM1234');

export const cdcNoSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d /-]{4,20}$/, 'Use 4 to 20 letters, digits, spaces, hyphens or slashes');

export const profileInputSchema = z
  .object({
    fullName: fullNameSchema,
    dob: dateSchema,
    indosNo: indosNoSchema.optional(),
    cdcNo: cdcNoSchema.optional(),
  })
  .meta({ id: 'ProfileInput' });

export const userSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    fullName: z.string(),
    mobile: z.string().nullable(),
    isMobileVerified: z.boolean(),
    email: z.string().nullable(),
    isEmailVerified: z.boolean(),
    dob: dateSchema.nullable(),
    indosNo: z.string().nullable(),
    cdcNo: z.string().nullable(),
    referralCode: z.string(),
    referredBy: idSchema.nullable(),
    coinBalance: z.int(),
    memberUntil: dateSchema.nullable(),
    isMember: z.boolean(),
    notifyTopics: z.array(z.string()),
    acceptsOffers: z.boolean(),
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'User' });

export type ProfileInput = z.output<typeof profileInputSchema>;
export type UserView = z.infer<typeof userSchema>;
