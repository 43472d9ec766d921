import { z } from 'zod';
import { runInTransaction } from '../../../database/transaction.ts';
import { defineRoute } from '../../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { XLSX_MEDIA_TYPE } from '../../../spreadsheets/write-spreadsheet.ts';
import { optionIndexSchema, testParamsSchema } from '../schemas.ts';
import { getManagedTest } from '../tests.ts';
import { correctKey } from './correct-key.ts';
import { publishCourseTestResults } from './publish-results.ts';
import { exportResults, listResultRows } from './result-rows.ts';
import { resultRowSchema, testStatisticsSchema } from './schemas.ts';
import { getTestStatistics } from './statistics.ts';

export const resultRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/faculty/tests/{testId}/results',
      operationId: 'listTestResults',
      access: 'faculty',
      params: testParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(resultRowSchema),
    },
    async ({ context, user, params, query }) =>
      listResultRows(context, await getManagedTest(context, user, params.testId), query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/faculty/tests/{testId}/results/export',
      operationId: 'exportTestResults',
      access: 'faculty',
      params: testParamsSchema,
      produces: [XLSX_MEDIA_TYPE],
    },
    async ({ context, user, params }) =>
      exportResults(context, await getManagedTest(context, user, params.testId)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/faculty/tests/{testId}/statistics',
      operationId: 'getTestStatistics',
      access: 'faculty',
      params: testParamsSchema,
      response: testStatisticsSchema,
    },
    async ({ context, user, params }) =>
      getTestStatistics(context, await getManagedTest(context, user, params.testId)),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/faculty/tests/{testId}/key',
      operationId: 'correctTestKey',
      access: 'faculty',
      params: testParamsSchema,
      body: z.object({ questionIndex: z.int().min(0), correctIndex: optionIndexSchema }),
    },
    ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        correctKey(transaction, user, { ...params, ...body }),
      ),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/faculty/tests/{testId}/results/publish',
      operationId: 'publishTestResults',
      access: 'faculty',
      params: testParamsSchema,
    },
    ({ context, user, params }) =>
      runInTransaction(context, (transaction) =>
        publishCourseTestResults(transaction, user, params.testId),
      ),
  ),
];
