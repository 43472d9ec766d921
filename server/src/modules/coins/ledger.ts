import { z } from 'zod';
import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const coinTransactionSchema = z
  .object({
    id: idSchema,
    delta: z.int(),
    reason: z.enum(['referral', 'redeem', 'refund', 'referral_reversal']),
    refId: idSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'CoinTransaction' });

export function listCoinTransactions(
  scope: DatabaseScope,
  userId: string,
  page: PageQuery,
): Promise<Page<z.infer<typeof coinTransactionSchema>>> {
  const query = scope.database
    .selectFrom('coinTransactions')
    .selectAll()
    .where('userId', '=', userId);
  return fetchPage(query, { columns: ['createdAt', 'id'], direction: 'desc' }, page);
}
