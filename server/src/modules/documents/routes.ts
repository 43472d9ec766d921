import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { ACCEPTED_FILES, STORED_FILE_LIMIT } from '../../files/store-upload.ts';
import { defineRoute } from '../../http/route.ts';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../../http/schemas.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import { getDocumentChecklist } from './checklist.ts';
import { deleteDocument, getDocument, toDocumentView } from './documents.ts';
import { getDocumentReview, listPendingDocuments, reviewDocument } from './review.ts';
import {
  checklistItemSchema,
  documentInputSchema,
  documentReviewSchema,
  documentSchema,
} from './schemas.ts';
import { uploadDocument } from './upload-document.ts';

const documentParamsSchema = z.object({ documentId: idSchema });

export const documentRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/documents',
      operationId: 'getDocumentChecklist',
      access: 'user',
      response: createPageSchema(checklistItemSchema),
    },
    async ({ context, user }) => toSinglePage(await getDocumentChecklist(context, user.id)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/documents',
      operationId: 'uploadDocument',
      access: 'user',
      upload: STORED_FILE_LIMIT,
      body: documentInputSchema,
      response: documentSchema,
    },
    async ({ context, user, body, file }) =>
      toDocumentView(context, await uploadDocument(context, user.id, { ...body, file })),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/documents/{documentId}/file',
      operationId: 'getDocumentFile',
      access: 'user',
      params: documentParamsSchema,
      produces: ACCEPTED_FILES.imageOrPdf.mediaTypes,
    },
    async ({ context, user, params }) => {
      const document = await getDocument(context, params.documentId);
      assertOwnerOrAdmin(user, document.userId, 'Document');
      return {
        contentType: document.mediaType,
        content: await context.fileStorage.openStream(document.fileKey),
      };
    },
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/documents/{documentId}',
      operationId: 'deleteDocument',
      access: 'user',
      params: documentParamsSchema,
    },
    ({ context, user, params }) => deleteDocument(context, user.id, params.documentId),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/documents',
      operationId: 'listPendingDocuments',
      access: 'admin',
      query: pageQuerySchema,
      response: createPageSchema(documentReviewSchema),
    },
    ({ context, query }) => listPendingDocuments(context, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/documents/{documentId}',
      operationId: 'getDocumentReview',
      access: 'admin',
      params: documentParamsSchema,
      response: documentReviewSchema,
    },
    ({ context, params }) => getDocumentReview(context, params.documentId),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/documents/{documentId}/approve',
      operationId: 'approveDocument',
      access: 'admin',
      params: documentParamsSchema,
    },
    ({ context, user, params }) =>
      reviewDocument(context, { ...params, adminId: user.id }, { status: 'approved' }),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/documents/{documentId}/reject',
      operationId: 'rejectDocument',
      access: 'admin',
      params: documentParamsSchema,
      body: z.object({ reason: createTextSchema(300) }),
    },
    ({ context, user, params, body }) =>
      reviewDocument(
        context,
        { ...params, adminId: user.id },
        { status: 'rejected', rejectReason: body.reason },
      ),
  ),
];
