import { z } from 'zod';
import { defineRoute } from '../../../http/route.ts';
import { createPageSchema, idSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { testParamsSchema } from '../schemas.ts';
import { saveAnswers } from './save-answers.ts';
import {
  answersInputSchema,
  attemptSchema,
  startedAttemptSchema,
  studentTestDetailSchema,
  studentTestSchema,
} from './schemas.ts';
import { startAttempt } from './start-attempt.ts';
import { getStudentTestDetail, listStudentTests } from './student-tests.ts';

const ANSWER_WRITE_SPEC = {
  access: 'user',
  params: z.object({ attemptId: idSchema }),
  body: answersInputSchema,
  response: attemptSchema,
} as const;

export const attemptRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/tests',
      operationId: 'listTests',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(studentTestSchema),
    },
    ({ context, user, query }) => listStudentTests(context, user.id, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/tests/{testId}',
      operationId: 'getTest',
      access: 'user',
      params: testParamsSchema,
      response: studentTestDetailSchema,
    },
    ({ context, user, params }) => getStudentTestDetail(context, user.id, params.testId),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/tests/{testId}/attempts',
      operationId: 'startAttempt',
      access: 'user',
      params: testParamsSchema,
      response: startedAttemptSchema,
    },
    ({ context, user, params }) => startAttempt(context, user.id, params.testId),
  ),

  defineRoute(
    {
      ...ANSWER_WRITE_SPEC,
      method: 'put',
      path: '/attempts/{attemptId}/answers',
      operationId: 'saveAnswers',
    },
    ({ context, user, params, body }) =>
      saveAnswers(context, { ...body, ...params, userId: user.id, isSubmission: false }),
  ),

  defineRoute(
    {
      ...ANSWER_WRITE_SPEC,
      method: 'post',
      path: '/attempts/{attemptId}/submit',
      operationId: 'submitAttempt',
    },
    ({ context, user, params, body }) =>
      saveAnswers(context, { ...body, ...params, userId: user.id, isSubmission: true }),
  ),
];
