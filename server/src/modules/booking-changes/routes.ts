import { runIdempotently } from '../../database/idempotency.ts';
import { defineRoute } from '../../http/route.ts';
import { batchParamsSchema } from '../catalogue/schemas.ts';
import { freeExpiredSeats } from '../enrolments/release-holds.ts';
import { enrolmentParamsSchema } from '../enrolments/schemas.ts';
import {
  cancellationPolicySchema,
  getCancellationPolicy,
} from '../institute/cancellation-policy.ts';
import { cancelBatch } from './cancel-batch.ts';
import { cancelEnrolment, previewCancellation } from './cancel-enrolment.ts';
import {
  cancellationInputSchema,
  cancellationPreviewSchema,
  transferInputSchema,
  transferPreviewSchema,
} from './schemas.ts';
import { previewTransfer, transferEnrolment } from './transfer-enrolment.ts';
import { updateCancellationPolicy } from './update-policy.ts';

export const bookingChangeRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/enrolments/{enrolmentId}/cancellation',
      operationId: 'previewCancellation',
      access: 'user',
      params: enrolmentParamsSchema,
      response: cancellationPreviewSchema,
    },
    ({ context, user, params }) => previewCancellation(context, { ...params, actor: user }),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/enrolments/{enrolmentId}/cancellation',
      operationId: 'cancelEnrolment',
      access: 'user',
      isIdempotent: true,
      params: enrolmentParamsSchema,
      body: cancellationInputSchema,
    },
    ({ context, user, params, body, idempotencyKey }) =>
      runIdempotently(context, idempotencyKey, (transaction) =>
        cancelEnrolment(transaction, { ...params, ...body, actor: user }),
      ),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/enrolments/{enrolmentId}/transfer',
      operationId: 'previewTransfer',
      access: 'user',
      params: enrolmentParamsSchema,
      response: transferPreviewSchema,
    },
    ({ context, user, params }) => previewTransfer(context, { ...params, actor: user }),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/enrolments/{enrolmentId}/transfer',
      operationId: 'transferEnrolment',
      access: 'user',
      isIdempotent: true,
      params: enrolmentParamsSchema,
      body: transferInputSchema,
    },
    async ({ context, user, params, body, idempotencyKey }) => {
      await freeExpiredSeats(context, { userId: user.id, batchId: body.batchId });
      await runIdempotently(context, idempotencyKey, (transaction) =>
        transferEnrolment(transaction, { ...params, ...body, actor: user }),
      );
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/batches/{batchId}/cancellation',
      operationId: 'cancelBatch',
      access: 'admin',
      params: batchParamsSchema,
    },
    ({ context, user, params }) => cancelBatch(context, user.id, params.batchId),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/cancellation-policy',
      operationId: 'getCancellationPolicy',
      access: 'admin',
      response: cancellationPolicySchema,
    },
    ({ context }) => getCancellationPolicy(context),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/cancellation-policy',
      operationId: 'updateCancellationPolicy',
      access: 'admin',
      body: cancellationPolicySchema,
    },
    ({ context, user, body }) => updateCancellationPolicy(context, user.id, body),
  ),
];
