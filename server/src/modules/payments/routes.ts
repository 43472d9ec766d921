import { z } from 'zod';
import { html, renderHtmlPage } from '../../http/html-page.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.ts';
import { PDF_MEDIA_TYPE } from '../../pdf/document.ts';
import { recordManualPayout, sendGatewayRefund } from './pay-refund.ts';
import { listReceipts } from './payment-views.ts';
import { getVisiblePayment } from './payments.ts';
import { renderReceiptPdf } from './receipt-pdf.ts';
import { listQueuedRefunds } from './refund-queue.ts';
import {
  manualPayoutSchema,
  paymentParamsSchema,
  paymentSchema,
  queuedRefundSchema,
  refundSchema,
} from './schemas.ts';

const refundParamsSchema = z.object({ refundId: idSchema });

export const paymentRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/receipts',
      operationId: 'listReceipts',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(paymentSchema),
    },
    ({ context, user, query }) => listReceipts(context, user.id, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/payments/{paymentId}/receipt',
      operationId: 'getReceiptPdf',
      access: 'user',
      params: paymentParamsSchema,
      produces: [PDF_MEDIA_TYPE],
    },
    async ({ context, user, params }) =>
      renderReceiptPdf(context, await getVisiblePayment(context, user, params.paymentId)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/payments/{paymentId}/return',
      operationId: 'getPaymentReturnPage',
      access: 'public',
      params: paymentParamsSchema,
      produces: ['text/html'],
    },
    // Gateways return only to web addresses, and phone browsers open an app only from a tap.
    async ({ params }) =>
      renderHtmlPage(
        'Back to Fairlead',
        html`<p>The app shows the result of your payment.</p>
          <a class="button" href="fairlead://payments/${params.paymentId}">Open Fairlead</a>`,
      ),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/refunds',
      operationId: 'listRefunds',
      access: 'admin',
      query: pageQuerySchema.extend({ state: z.enum(['open', 'refunded']).default('open') }),
      response: createPageSchema(queuedRefundSchema),
    },
    ({ context, query }) => listQueuedRefunds(context, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/refunds/{refundId}/gateway-payout',
      operationId: 'sendGatewayRefund',
      access: 'admin',
      isIdempotent: true,
      params: refundParamsSchema,
      response: refundSchema,
    },
    ({ context, user, params, idempotencyKey }) =>
      sendGatewayRefund(context, { ...params, adminId: user.id, idempotencyKey }),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/refunds/{refundId}/manual-payout',
      operationId: 'recordManualPayout',
      access: 'admin',
      isIdempotent: true,
      params: refundParamsSchema,
      body: manualPayoutSchema,
      response: refundSchema,
    },
    ({ context, user, params, body, idempotencyKey }) =>
      recordManualPayout(context, { ...params, adminId: user.id, idempotencyKey }, body),
  ),
];
