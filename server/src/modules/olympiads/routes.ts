import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { getPublicUrl } from '../../http/public-url.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, idSchema, paiseSchema } from '../../http/schemas.ts';
import { PDF_MEDIA_TYPE } from '../../pdf/document.ts';
import { renderCredentialPdf } from '../credentials/credential-pdf.ts';
import { startOnlinePayment } from '../payments/gateway-orders.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { getOlympiadCertificate } from './certificates.ts';
import { createOlympiad, deleteOlympiad, updateOlympiad } from './edit-olympiads.ts';
import { listManagedOlympiads, listOlympiads } from './editions.ts';
import { createOlympiadPayment, enterFreeOlympiad } from './entries.ts';
import { publishRanks } from './publish-ranks.ts';
import {
  editionSchema,
  managedOlympiadSchema,
  olympiadInputSchema,
  olympiadSchema,
} from './schemas.ts';

const olympiadParamsSchema = z.object({ olympiadId: idSchema });

export const olympiadRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/olympiads',
      operationId: 'listOlympiads',
      access: 'optional',
      response: createPageSchema(olympiadSchema),
    },
    async ({ context, user }) => toSinglePage(await listOlympiads(context, user?.id)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/olympiads/{olympiadId}/payments',
      operationId: 'payOlympiadFee',
      access: 'user',
      isIdempotent: true,
      params: olympiadParamsSchema,
      body: z.object({ expectedFee: paiseSchema }),
      response: paymentSchema,
    },
    async ({ context, request, user, params, body, idempotencyKey }) => {
      const details = { ...params, userId: user.id, amount: body.expectedFee };
      const paymentRequest = { idempotencyKey, publicUrl: getPublicUrl(context, request) };
      const payment = await startOnlinePayment(context, paymentRequest, (transaction, id) =>
        createOlympiadPayment(transaction, { ...details, id }),
      );
      return buildPaymentView(context, payment);
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/olympiads/{olympiadId}/entries',
      operationId: 'enterFreeOlympiad',
      access: 'user',
      params: olympiadParamsSchema,
    },
    ({ context, user, params }) => enterFreeOlympiad(context, { ...params, userId: user.id }),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/olympiad-entries/{entryId}/certificate',
      operationId: 'getOlympiadCertificate',
      access: 'user',
      params: z.object({ entryId: idSchema }),
      produces: [PDF_MEDIA_TYPE],
    },
    async ({ context, request, user, params }) =>
      renderCredentialPdf(
        await getOlympiadCertificate(context, user, params.entryId),
        getPublicUrl(context, request),
      ),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/olympiads',
      operationId: 'listManagedOlympiads',
      access: 'admin',
      response: createPageSchema(managedOlympiadSchema),
    },
    async ({ context }) => toSinglePage(await listManagedOlympiads(context)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/olympiads',
      operationId: 'createOlympiad',
      access: 'admin',
      body: olympiadInputSchema,
      response: editionSchema,
    },
    ({ context, user, body }) =>
      runInTransaction(context, (transaction) => createOlympiad(transaction, user.id, body)),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/olympiads/{olympiadId}',
      operationId: 'updateOlympiad',
      access: 'admin',
      params: olympiadParamsSchema,
      body: olympiadInputSchema,
      response: editionSchema,
    },
    ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        updateOlympiad(transaction, user.id, params.olympiadId, body),
      ),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/admin/olympiads/{olympiadId}',
      operationId: 'deleteOlympiad',
      access: 'admin',
      params: olympiadParamsSchema,
    },
    ({ context, user, params }) =>
      runInTransaction(context, (transaction) =>
        deleteOlympiad(transaction, user.id, params.olympiadId),
      ),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/olympiads/{olympiadId}/results/publish',
      operationId: 'publishOlympiadResults',
      access: 'admin',
      params: olympiadParamsSchema,
    },
    ({ context, user, params }) =>
      runInTransaction(context, (transaction) =>
        publishRanks(transaction, user, params.olympiadId),
      ),
  ),
];
