import { runInTransaction } from '../../database/transaction.ts';
import { defineRoute } from '../../http/route.ts';
import { batchInputSchema, batchSchema } from '../catalogue/schemas.ts';
import { createBatch } from './create-batch.ts';

export const batchManagementRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/admin/batches',
      operationId: 'createBatch',
      access: 'admin',
      body: batchInputSchema,
      response: batchSchema,
    },
    ({ context, user, body }) =>
      runInTransaction(context, (transaction) => createBatch(transaction, user.id, body)),
  ),
];
