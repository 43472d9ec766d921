import { z } from 'zod';
import { runInTransaction } from '../../../database/transaction.ts';
import { defineRoute } from '../../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { batchParamsSchema } from '../../catalogue/schemas.ts';
import { testParamsSchema } from '../schemas.ts';
import { getManagedTest } from '../tests.ts';
import { copyTest, createTest, deleteTest, updateTest } from './edit-tests.ts';
import { getFacultyBatchDetail, listFacultyBatches } from './faculty-batches.ts';
import {
  facultyBatchDetailSchema,
  facultyBatchSchema,
  managedTestSchema,
  testInputSchema,
} from './schemas.ts';
import { buildManagedTest } from './test-views.ts';

export const authoringRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/faculty/batches',
      operationId: 'listFacultyBatches',
      access: 'faculty',
      query: pageQuerySchema.extend({ period: z.enum(['current', 'past']).default('current') }),
      response: createPageSchema(facultyBatchSchema),
    },
    ({ context, user, query }) => listFacultyBatches(context, user, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/faculty/batches/{batchId}',
      operationId: 'getFacultyBatch',
      access: 'faculty',
      params: batchParamsSchema,
      response: facultyBatchDetailSchema,
    },
    ({ context, user, params }) => getFacultyBatchDetail(context, user, params.batchId),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/faculty/tests',
      operationId: 'createTest',
      access: 'faculty',
      body: testInputSchema,
      response: managedTestSchema,
    },
    ({ context, user, body }) => createTest(context, user, body),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/faculty/tests/{testId}',
      operationId: 'getManagedTest',
      access: 'faculty',
      params: testParamsSchema,
      response: managedTestSchema,
    },
    async ({ context, user, params }) =>
      buildManagedTest(context, await getManagedTest(context, user, params.testId)),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/faculty/tests/{testId}',
      operationId: 'updateTest',
      access: 'faculty',
      params: testParamsSchema,
      body: testInputSchema,
      response: managedTestSchema,
    },
    ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        updateTest(transaction, user, params.testId, body),
      ),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/faculty/tests/{testId}',
      operationId: 'deleteTest',
      access: 'faculty',
      params: testParamsSchema,
    },
    ({ context, user, params }) =>
      runInTransaction(context, (transaction) => deleteTest(transaction, user, params.testId)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/faculty/tests/{testId}/copies',
      operationId: 'copyTest',
      access: 'faculty',
      params: testParamsSchema,
      body: batchParamsSchema,
      response: managedTestSchema,
    },
    ({ context, user, params, body }) => copyTest(context, user, params.testId, body.batchId),
  ),
];
