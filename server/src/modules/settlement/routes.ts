import { InvalidInputError } from '../../errors.ts';
import { defineRoute } from '../../http/route.ts';
import { getGateway } from '../payments/gateway-orders.ts';
import { applyOrderStatus } from './apply-order-status.ts';

export const settlementRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/webhooks/payment-gateway',
      operationId: 'receiveGatewayWebhook',
      access: 'public',
      hasRawBody: true,
    },
    async ({ context, request }) => {
      const rawBody = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      const order = getGateway(context).verifyWebhook(rawBody, request.headers);
      if (!order) {
        throw new InvalidInputError('The webhook signature does not match its body');
      }
      await applyOrderStatus(context, order);
    },
  ),
];
