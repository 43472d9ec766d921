import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { STORED_FILE_LIMIT } from '../../files/store-upload.ts';
import { getPublicUrl } from '../../http/public-url.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, createTextSchema, pageQuerySchema } from '../../http/schemas.ts';
import { PDF_MEDIA_TYPE } from '../../pdf/document.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import { batchParamsSchema } from '../catalogue/schemas.ts';
import { enrolmentParamsSchema } from '../enrolments/schemas.ts';
import { listCertificateBatches } from './certificate-batches.ts';
import { getCertificatePdf } from './certificate-pdf.ts';
import { getCertificate, listBatchCertificates, listUserCertificates } from './certificates.ts';
import {
  advanceBatchCertificates,
  attachCertificate,
  changeCertificateStatus,
} from './change-status.ts';
import {
  batchChangeSchema,
  certificateBatchQuerySchema,
  certificateBatchSchema,
  certificateSchema,
  certificateStatusSchema,
} from './schemas.ts';

const statusInputSchema = z.object({ status: certificateStatusSchema });

export const certificateRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/certificates',
      operationId: 'listCertificates',
      access: 'user',
      response: createPageSchema(certificateSchema),
    },
    async ({ context, user }) => toSinglePage(await listUserCertificates(context, user.id)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/certificates/{enrolmentId}/pdf',
      operationId: 'getCertificatePdf',
      access: 'user',
      params: enrolmentParamsSchema,
      produces: [PDF_MEDIA_TYPE],
    },
    async ({ context, request, user, params }) => {
      const certificate = await getCertificate(context, params.enrolmentId);
      assertOwnerOrAdmin(user, certificate.userId, 'Certificate');
      return getCertificatePdf(context, certificate, getPublicUrl(context, request));
    },
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/certificate-batches',
      operationId: 'listCertificateBatches',
      access: 'admin',
      query: certificateBatchQuerySchema,
      response: createPageSchema(certificateBatchSchema),
    },
    ({ context, query }) => listCertificateBatches(context, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/batches/{batchId}/certificates',
      operationId: 'listBatchCertificates',
      access: 'admin',
      params: batchParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(certificateSchema),
    },
    ({ context, params, query }) => listBatchCertificates(context, params.batchId, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/batches/{batchId}/certificates/advance',
      operationId: 'advanceBatchCertificates',
      access: 'admin',
      params: batchParamsSchema,
      body: statusInputSchema,
      response: batchChangeSchema,
    },
    ({ context, user, params, body }) =>
      advanceBatchCertificates(context, params.batchId, { ...body, adminId: user.id }),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/certificates/{enrolmentId}/status',
      operationId: 'changeCertificateStatus',
      access: 'admin',
      params: enrolmentParamsSchema,
      body: statusInputSchema,
    },
    ({ context, user, params, body }) =>
      changeCertificateStatus(context, params.enrolmentId, { ...body, adminId: user.id }),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/certificates/{enrolmentId}/pdf',
      operationId: 'attachCertificate',
      access: 'admin',
      params: enrolmentParamsSchema,
      upload: STORED_FILE_LIMIT,
      body: z.object({ certNo: createTextSchema(60) }),
    },
    ({ context, user, params, body, file }) =>
      attachCertificate(context, params.enrolmentId, { ...body, file, adminId: user.id }),
  ),
];
