import { toSinglePage } from '../../database/paging.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import { batchParamsSchema } from '../catalogue/schemas.ts';
import { listWaitlistEntries, waitlistEntrySchema } from '../waitlist/waitlist-views.ts';
import { buildEnrolmentView, listEnrolments } from './enrolment-views.ts';
import { getEnrolment } from './enrolments.ts';
import { expireHolds, freeExpiredSeats, releaseHold } from './release-holds.ts';
import { enrolmentParamsSchema, enrolmentSchema } from './schemas.ts';
import { joinWaitlist, leaveWaitlist } from './waitlist-changes.ts';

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

  defineRoute(
    {
      method: 'get',
      path: '/waitlist-entries',
      operationId: 'listWaitlistEntries',
      access: 'user',
      response: createPageSchema(waitlistEntrySchema),
    },
    async ({ context, user }) => toSinglePage(await listWaitlistEntries(context, user.id)),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/batches/{batchId}/waitlist-entry',
      operationId: 'joinWaitlist',
      access: 'user',
      params: batchParamsSchema,
    },
    async ({ context, user, params }) => {
      const userBatch = { ...params, userId: user.id };
      await freeExpiredSeats(context, userBatch);
      await joinWaitlist(context, userBatch);
    },
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/batches/{batchId}/waitlist-entry',
      operationId: 'leaveWaitlist',
      access: 'user',
      params: batchParamsSchema,
    },
    ({ context, user, params }) =>
      runInTransaction(context, (transaction) =>
        leaveWaitlist(transaction, { ...params, userId: user.id }),
      ),
  ),
];
