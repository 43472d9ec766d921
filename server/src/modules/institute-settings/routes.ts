import { defineRoute } from '../../http/route.ts';
import { instituteInputSchema } from './schemas.ts';
import { updateInstitute } from './update-institute.ts';

export const instituteSettingsRoutes = [
  defineRoute(
    {
      method: 'put',
      path: '/admin/institute',
      operationId: 'updateInstitute',
      access: 'admin',
      body: instituteInputSchema,
    },
    ({ context, user, body }) => updateInstitute(context, user.id, body),
  ),
];
