import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema } from '../../http/schemas.ts';
import { courseInputSchema } from './course-input.ts';
import { listManagedCourses } from './courses.ts';
import { STANDARD_DOCUMENT_TYPES } from './document-types.ts';
import { saveCourse } from './edit-courses.ts';
import { courseParamsSchema, managedCourseSchema } from './schemas.ts';

export const catalogueAdminRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/courses',
      operationId: 'listManagedCourses',
      access: 'admin',
      response: createPageSchema(managedCourseSchema),
    },
    async ({ context }) => toSinglePage(await listManagedCourses(context)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/courses',
      operationId: 'createCourse',
      access: 'admin',
      body: courseInputSchema,
      response: managedCourseSchema,
    },
    ({ context, user, body }) => saveCourse(context, { actorId: user.id }, body),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/courses/{courseId}',
      operationId: 'updateCourse',
      access: 'admin',
      params: courseParamsSchema,
      body: courseInputSchema,
      response: managedCourseSchema,
    },
    ({ context, user, params, body }) => saveCourse(context, { ...params, actorId: user.id }, body),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/standard-document-types',
      operationId: 'listStandardDocumentTypes',
      access: 'admin',
      response: createPageSchema(z.object({ type: z.string(), label: z.string() })),
    },
    async () => toSinglePage(STANDARD_DOCUMENT_TYPES),
  ),
];
