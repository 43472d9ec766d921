import { z } from 'zod';

export const instituteSchema = z
  .object({
    name: z.string(),
    address: z.string(),
    gstin: z.string().nullable(),
    phone: z.string().nullable(),
    whatsapp: z.string().nullable(),
    privacyNotice: z.string(),
    capabilities: z.object({ onlinePayment: z.boolean(), sms: z.boolean(), push: z.boolean() }),
  })
  .meta({ id: 'Institute' });
