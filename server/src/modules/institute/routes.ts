import { defineRoute } from '../../http/route.ts';
import { getInstitute } from './institute.ts';
import { instituteSchema } from './schemas.ts';

export const instituteRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/institute',
      operationId: 'getInstitute',
      access: 'public',
      response: instituteSchema,
    },
    async ({ context }) => ({
      ...(await getInstitute(context)),
      capabilities: {
        onlinePayment: context.paymentGateway !== undefined,
        sms: context.smsSender !== undefined,
        push: context.pushSender !== undefined,
      },
    }),
  ),
];
