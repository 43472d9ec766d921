import { defineRoute } from '../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import { buildEnrolmentView, listEnrolments } from './enrolment-views.ts';
import { getEnrolment } from './enrolments.ts';
import { expireHolds, releaseHold } from './release-holds.ts';
import { enrolmentParamsSchema, enrolmentSchema } from './schemas.ts';

export const enrolmentRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/enrolments',
      operationId: 'listEnrolments',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(enrolmentSchema),
    },
    async ({ context, user, query }) => {
      await expireHolds(context, { userId: user.id });
      return listEnrolments(context, user.id, query);
    },
  ),

  defineRoute(
    {
      method: 'get',
      path: '/enrolments/{enrolmentId}',
      operationId: 'getEnrolment',
      access: 'user',
      params: enrolmentParamsSchema,
      response: enrolmentSchema,
    },
    async ({ context, user, params }) => {
      await expireHolds(context, { userId: user.id });
      const enrolment = await getEnrolment(context, params.enrolmentId);
      assertOwnerOrAdmin(user, enrolment.userId, 'Enrolment');
      return buildEnrolmentView(context, enrolment);
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/enrolments/{enrolmentId}/release',
      operationId: 'releaseHold',
      access: 'user',
      params: enrolmentParamsSchema,
    },
    ({ context, user, params }) => releaseHold(context, user.id, params.enrolmentId),
  ),
];
