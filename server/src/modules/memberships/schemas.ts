import { z } from 'zod';
import { PAISE_PER_RUPEE } from '../../formats/money.ts';
import { paiseSchema } from '../../http/schemas.ts';

export const membershipPlanSchema = z
  .object({
    isOnSale: z.boolean(),
    price: paiseSchema.min(PAISE_PER_RUPEE, 'Enter ₹1 or more'),
    discountPercent: z.int().min(1, 'Enter 1 to 100').max(100, 'Enter 1 to 100'),
    validityMonths: z.int().min(1, 'Enter 1 to 120').max(120, 'Enter 1 to 120'),
  })
  .meta({ id: 'MembershipPlan' });

export type MembershipPlanInput = z.output<typeof membershipPlanSchema>;
