import { z } from 'zod';
import { getPublicUrl } from '../../http/public-url.ts';
import { defineRoute } from '../../http/route.ts';
import { paiseSchema } from '../../http/schemas.ts';
import { getMembershipPlan } from '../institute/membership-plan.ts';
import { startOnlinePayment } from '../payments/gateway-orders.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { createMembershipPayment } from './purchase-membership.ts';
import { membershipPlanSchema } from './schemas.ts';
import { updateMembershipPlan } from './update-plan.ts';

export const membershipRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/membership-plan',
      operationId: 'getMembershipPlan',
      access: 'public',
      response: membershipPlanSchema,
    },
    ({ context }) => getMembershipPlan(context),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/membership-plan',
      operationId: 'updateMembershipPlan',
      access: 'admin',
      body: membershipPlanSchema,
      response: membershipPlanSchema,
    },
    ({ context, user, body }) => updateMembershipPlan(context, user.id, body),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/membership/payments',
      operationId: 'buyMembership',
      access: 'user',
      isIdempotent: true,
      body: z.object({ expectedPrice: paiseSchema }),
      response: paymentSchema,
    },
    async ({ context, request, user, body, idempotencyKey }) => {
      const paymentRequest = { idempotencyKey, publicUrl: getPublicUrl(context, request) };
      const payment = await startOnlinePayment(context, paymentRequest, (transaction, id) =>
        createMembershipPayment(transaction, { id, userId: user.id, amount: body.expectedPrice }),
      );
      return buildPaymentView(context, payment);
    },
  ),
];
