import { z } from 'zod';
import { createTextSchema, idSchema, paiseSchema } from '../../http/schemas.ts';
import { batchSchema } from '../catalogue/schemas.ts';
import { enrolmentSchema } from '../enrolments/schemas.ts';

const waiverReasonSchema = createTextSchema(500)
  .optional()
  .meta({ description: 'Waives the charge. Admins only.' });

export const cancellationPreviewSchema = z
  .object({ enrolment: enrolmentSchema, chargePercent: z.int(), charge: z.int(), refund: z.int() })
  .meta({ id: 'CancellationPreview' });

export const cancellationInputSchema = z
  .object({ expectedRefund: paiseSchema, waiverReason: waiverReasonSchema })
  .meta({ id: 'CancellationInput' });

export const transferPreviewSchema = z
  .object({
    enrolment: enrolmentSchema,
    transferCharge: z.int(),
    minChargePercent: z.int().meta({ description: 'The least that a later cancellation costs.' }),
    options: z.array(z.object({ batch: batchSchema, feeIncrease: z.int() })),
  })
  .meta({ id: 'TransferPreview' });

export const transferInputSchema = z
  .object({ batchId: idSchema, expectedAddedFee: paiseSchema, waiverReason: waiverReasonSchema })
  .meta({ id: 'TransferInput' });

export type CancellationPreview = z.infer<typeof cancellationPreviewSchema>;
export type CancellationInput = z.output<typeof cancellationInputSchema>;
export type TransferPreview = z.infer<typeof transferPreviewSchema>;
export type TransferInput = z.output<typeof transferInputSchema>;
