import { z } from 'zod';
import { getPublicUrl } from '../../http/public-url.ts';
import { defineRoute } from '../../http/route.ts';
import { idSchema, paiseSchema } from '../../http/schemas.ts';
import { batchParamsSchema } from '../catalogue/schemas.ts';
import { enrolmentParamsSchema } from '../enrolments/schemas.ts';
import { paymentParamsSchema, paymentSchema } from '../payments/schemas.ts';
import { bookSeat } from './book-seat.ts';
import { payEnrolment } from './pay-enrolment.ts';
import { pollPayment } from './poll-payment.ts';
import { getQuote } from './quote.ts';
import { bookingInputSchema, bookingSchema, paymentResultSchema, quoteSchema } from './schemas.ts';

export const checkoutRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/batches/{batchId}/quote',
      operationId: 'getQuote',
      access: 'user',
      params: batchParamsSchema,
      response: quoteSchema,
    },
    ({ context, user, params }) => getQuote(context, { ...params, userId: user.id }),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/students/{userId}/quotes/{batchId}',
      operationId: 'getOfficeQuote',
      access: 'admin',
      params: z.object({ userId: idSchema, batchId: idSchema }),
      query: z.object({
        concession: z.coerce.number().int().min(0).default(0).meta({ type: 'integer' }),
      }),
      response: quoteSchema,
    },
    ({ context, params, query }) => getQuote(context, params, query.concession),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/enrolments',
      operationId: 'bookSeat',
      access: 'user',
      isIdempotent: true,
      body: bookingInputSchema,
      response: bookingSchema,
    },
    ({ context, request, user, body, idempotencyKey }) =>
      bookSeat(
        context,
        { ...body, userId: user.id },
        { idempotencyKey, publicUrl: getPublicUrl(context, request) },
      ),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/enrolments/{enrolmentId}/payments',
      operationId: 'payEnrolment',
      access: 'user',
      isIdempotent: true,
      params: enrolmentParamsSchema,
      body: z.object({ amount: paiseSchema }),
      response: paymentSchema,
    },
    ({ context, request, user, params, body, idempotencyKey }) =>
      payEnrolment(
        context,
        { ...params, ...body, userId: user.id },
        { idempotencyKey, publicUrl: getPublicUrl(context, request) },
      ),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/payments/{paymentId}',
      operationId: 'getPayment',
      access: 'user',
      params: paymentParamsSchema,
      response: paymentResultSchema,
    },
    ({ context, user, params }) => pollPayment(context, user, params.paymentId),
  ),
];
