import { z } from 'zod';
import type { DatabaseScope } from '../../database/transaction.ts';
import { PAISE_PER_RUPEE } from '../../formats/money.ts';
import { paiseSchema } from '../../http/schemas.ts';
import { getInstitute } from './institute.ts';

const tierSchema = z.object({
  minDaysNotice: z.int().min(0).max(365, 'Enter 0 to 365'),
  chargePercent: z.int().min(0).max(100, 'Enter 0 to 100'),
});

export const cancellationPolicySchema = z
  .object({
    tiers: z
      .array(tierSchema)
      .max(8, 'Use at most 8 steps')
      .refine(
        (tiers) => tiers.some((tier) => tier.minDaysNotice === 0),
        'One step must start at 0 days',
      )
      .refine(
        (tiers) => new Set(tiers.map((tier) => tier.minDaysNotice)).size === tiers.length,
        'Two steps start at the same number of days',
      ),
    transferCharge: paiseSchema.multipleOf(PAISE_PER_RUPEE, 'Enter whole rupees'),
  })
  .meta({ id: 'CancellationPolicy' });

export type CancellationPolicy = z.infer<typeof cancellationPolicySchema>;

/** The tiers come longest notice first. */
export async function getCancellationPolicy(scope: DatabaseScope): Promise<CancellationPolicy> {
  const tiers = await scope.database
    .selectFrom('cancellationTiers')
    .selectAll()
    .orderBy('minDaysNotice', 'desc')
    .execute();
  const { transferCharge } = await getInstitute(scope);
  return { tiers, transferCharge };
}
