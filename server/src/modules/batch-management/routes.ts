import { z } from 'zod';
import { runInTransaction } from '../../database/transaction.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema } from '../../http/schemas.ts';
import { batchInputSchema, batchParamsSchema, batchSchema } from '../catalogue/schemas.ts';
import { changeBatchStatus } from './change-batch-status.ts';
import { createBatch } from './create-batch.ts';
import { getManagedBatch, listManagedBatches } from './managed-batches.ts';
import { batchActionSchema, batchFilterSchema, managedBatchSchema } from './schemas.ts';
import { updateBatch } from './update-batch.ts';

export const batchManagementRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/batches',
      operationId: 'listManagedBatches',
      access: 'admin',
      query: batchFilterSchema,
      response: createPageSchema(batchSchema),
    },
    ({ context, query }) => listManagedBatches(context, query),
  ),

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

  defineRoute(
    {
      method: 'get',
      path: '/admin/batches/{batchId}',
      operationId: 'getManagedBatch',
      access: 'admin',
      params: batchParamsSchema,
      response: managedBatchSchema,
    },
    ({ context, params }) => getManagedBatch(context, params.batchId),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/batches/{batchId}',
      operationId: 'updateBatch',
      access: 'admin',
      params: batchParamsSchema,
      body: batchInputSchema,
    },
    ({ context, user, params, body }) =>
      updateBatch(context, { ...params, actorId: user.id }, body),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/batches/{batchId}/status',
      operationId: 'changeBatchStatus',
      access: 'admin',
      params: batchParamsSchema,
      body: z.object({ action: batchActionSchema }),
    },
    ({ context, user, params, body }) =>
      changeBatchStatus(context, { ...params, ...body, actorId: user.id }),
  ),
];
