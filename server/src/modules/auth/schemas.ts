import { z } from 'zod';
import { dateSchema } from '../../http/schemas.ts';
import { contactSchema, phoneNumberSchema } from '../users/contacts.ts';
import { profileInputSchema, userSchema } from '../users/schemas.ts';

export const contactCodeSchema = z.object({
  contact: contactSchema,
  code: z.string().regex(/^\d{6}$/, 'Enter all six digits'),
});

const signUpProfileSchema = z
  .object({
    ...profileInputSchema.shape,
    mobile: phoneNumberSchema,
    acceptsPrivacyNotice: z.boolean().refine(Boolean, 'Accept the privacy notice to continue'),
    acceptsOffers: z.boolean().optional(),
    referralCode: z.string().trim().toUpperCase().max(20).optional(),
  })
  .meta({ id: 'SignUpProfile' });

export const verifyCodeSchema = contactCodeSchema.extend({
  profile: signUpProfileSchema.optional(),
  dob: dateSchema.optional(),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type ContactCode = z.output<typeof contactCodeSchema>;
export type SignUpProfile = z.output<typeof signUpProfileSchema>;
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;
export type SessionView = z.infer<typeof sessionSchema>;
