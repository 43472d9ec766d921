import { z } from 'zod';

export const instituteSchema = z
  .object({
    name: z.string(),
    address: z.string(),
    gstin: z.string().nullable(),
    phone: z.string().nullable(),
    whatsapp: z.string().nullable(),
    privacyNotice: z.string(),
    introduction: z.string().nullable(),
    certification: z.string().nullable(),
    faculty: z.string().nullable(),
    facilities: z.string().nullable(),
    placementRecord: z.string().nullable(),
    foundingYear: z.int().nullable(),
    graduateCount: z.int().nullable(),
    placementPercent: z.int().nullable(),
    capabilities: z.object({ onlinePayment: z.boolean(), sms: z.boolean(), push: z.boolean() }),
  })
  .meta({ id: 'Institute' });
