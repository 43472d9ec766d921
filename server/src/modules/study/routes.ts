import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { STORED_FILE_LIMIT, storeUpload } from '../../files/store-upload.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, idSchema } from '../../http/schemas.ts';
import { PDF_MEDIA_TYPE } from '../../pdf/document.ts';
import {
  createStudyItem,
  deleteStudyItem,
  replaceStudyFile,
  updateStudyItem,
} from './edit-study-items.ts';
import { studyItemInputSchema, studyItemSchema } from './schemas.ts';
import { listStudyItems, openStudyFile } from './study-items.ts';

const itemParamsSchema = z.object({ itemId: idSchema });

export const studyRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/study-items',
      operationId: 'listStudyItems',
      access: 'user',
      response: createPageSchema(studyItemSchema),
    },
    async ({ context, user }) => toSinglePage(await listStudyItems(context, user)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/study-items/{itemId}/file',
      operationId: 'getStudyFile',
      access: 'user',
      params: itemParamsSchema,
      produces: [PDF_MEDIA_TYPE],
    },
    ({ context, user, params }) => openStudyFile(context, user, params.itemId),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/study-items',
      operationId: 'createStudyItem',
      access: 'admin',
      upload: STORED_FILE_LIMIT,
      body: studyItemInputSchema,
      response: studyItemSchema,
    },
    ({ context, user, body, file }) =>
      storeUpload(context, { file, accept: 'pdf' }, (transaction, storedFile) =>
        createStudyItem(transaction, user, body, storedFile),
      ),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/study-items/{itemId}',
      operationId: 'updateStudyItem',
      access: 'admin',
      params: itemParamsSchema,
      body: studyItemInputSchema,
      response: studyItemSchema,
    },
    ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        updateStudyItem(transaction, user, params.itemId, body),
      ),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/study-items/{itemId}/file',
      operationId: 'replaceStudyFile',
      access: 'admin',
      params: itemParamsSchema,
      upload: STORED_FILE_LIMIT,
      response: studyItemSchema,
    },
    ({ context, user, params, file }) =>
      storeUpload(context, { file, accept: 'pdf' }, (transaction, storedFile) =>
        replaceStudyFile(transaction, user, params.itemId, storedFile),
      ),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/admin/study-items/{itemId}',
      operationId: 'deleteStudyItem',
      access: 'admin',
      params: itemParamsSchema,
    },
    ({ context, user, params }) =>
      runInTransaction(context, (transaction) => deleteStudyItem(transaction, user, params.itemId)),
  ),
];
