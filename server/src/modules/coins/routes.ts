import { defineRoute } from '../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { coinTransactionSchema, listCoinTransactions } from './ledger.ts';

export const coinRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/coin-transactions',
      operationId: 'listCoinTransactions',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(coinTransactionSchema),
    },
    ({ context, user, query }) => listCoinTransactions(context, user.id, query),
  ),
];
