import { defineRoute } from '../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { userParamsSchema } from '../users/schemas.ts';
import {
  deletionRequestSchema,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletionRequest,
} from './deletion-requests.ts';
import { eraseUser } from './erase-user.ts';
import { exportUserData } from './export-data.ts';

export const erasureRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/data',
      operationId: 'exportMyData',
      access: 'user',
      produces: ['application/json'],
    },
    ({ context, user }) => exportUserData(context, user.id),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/me/deletion-request',
      operationId: 'requestDeletion',
      access: 'user',
    },
    ({ context, user }) => requestDeletion(context, user.id),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/me/deletion-request',
      operationId: 'withdrawDeletionRequest',
      access: 'user',
    },
    ({ context, user }) => withdrawDeletionRequest(context, user.id),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/deletions',
      operationId: 'listDeletionRequests',
      access: 'admin',
      query: pageQuerySchema,
      response: createPageSchema(deletionRequestSchema),
    },
    ({ context, query }) => listDeletionRequests(context, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/deletions/{userId}/complete',
      operationId: 'completeDeletion',
      access: 'admin',
      params: userParamsSchema,
    },
    ({ context, user, params }) => eraseUser(context, params.userId, user.id),
  ),
];
