import { toSinglePage } from '../../database/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema } from '../../http/schemas.ts';
import { assertCoursesExist, getCourseDetail, listCourses } from './courses.ts';
import { followCourse, unfollowCourse } from './followers.ts';
import {
  courseDetailSchema,
  courseFilterSchema,
  courseParamsSchema,
  courseSummarySchema,
} from './schemas.ts';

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
      params: courseParamsSchema,
      response: courseDetailSchema,
    },
    ({ context, params, user }) => getCourseDetail(context, params.courseId, user),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/courses/{courseId}/follow',
      operationId: 'followCourse',
      access: 'user',
      params: courseParamsSchema,
    },
    async ({ context, params, user }) => {
      await assertCoursesExist(context, 'courseId', [params.courseId]);
      await followCourse(context, { ...params, userId: user.id });
    },
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/courses/{courseId}/follow',
      operationId: 'unfollowCourse',
      access: 'user',
      params: courseParamsSchema,
    },
    ({ context, params, user }) => unfollowCourse(context, { ...params, userId: user.id }),
  ),
];
