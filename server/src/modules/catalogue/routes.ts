import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, idSchema } from '../../http/schemas.ts';
import { getCourseDetail, listCourses } from './courses.ts';
import { courseDetailSchema, courseFilterSchema, courseSummarySchema } from './schemas.ts';

export const catalogueRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/courses',
      operationId: 'listCourses',
      access: 'public',
      query: courseFilterSchema,
      response: createPageSchema(courseSummarySchema),
    },
    async ({ context, query }) => toSinglePage(await listCourses(context, query)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/courses/{courseId}',
      operationId: 'getCourse',
      access: 'optional',
      params: z.object({ courseId: idSchema }),
      response: courseDetailSchema,
    },
    ({ context, params, user }) => getCourseDetail(context, params.courseId, user),
  ),
];
