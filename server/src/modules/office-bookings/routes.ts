import { z } from 'zod';
import { runIdempotently } from '../../database/idempotency.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, createTextSchema, pageQuerySchema } from '../../http/schemas.ts';
import { buildEnrolmentView } from '../enrolments/enrolment-views.ts';
import { getEnrolment } from '../enrolments/enrolments.ts';
import { freeExpiredSeats } from '../enrolments/release-holds.ts';
import { enrolmentSchema } from '../enrolments/schemas.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import { getPayment } from '../payments/payments.ts';
import { paymentParamsSchema, paymentSchema } from '../payments/schemas.ts';
import { userParamsSchema } from '../users/schemas.ts';
import { bookAtOffice } from './book-at-office.ts';
import { recordOfficePayment } from './record-payment.ts';
import { createWalkInStudent, updateStudent } from './save-student.ts';
import {
  officeBookingInputSchema,
  officePaymentInputSchema,
  studentInputSchema,
  studentRecordSchema,
  studentSchema,
} from './schemas.ts';
import { searchStudents } from './search-students.ts';
import { getStudentRecord, toStudentView } from './student-record.ts';
import { voidPayment } from './void-payment.ts';

export const officeBookingRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/students',
      operationId: 'searchStudents',
      access: 'admin',
      query: pageQuerySchema.extend({ search: createTextSchema(254) }),
      response: createPageSchema(studentSchema),
    },
    ({ context, query }) => searchStudents(context, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/students',
      operationId: 'createStudent',
      access: 'admin',
      body: studentInputSchema,
      response: studentSchema,
    },
    async ({ context, user, body }) =>
      toStudentView(context, await createWalkInStudent(context, user.id, body)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/students/{userId}',
      operationId: 'getStudentRecord',
      access: 'admin',
      params: userParamsSchema,
      response: studentRecordSchema,
    },
    ({ context, params }) => getStudentRecord(context, params.userId),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/students/{userId}',
      operationId: 'updateStudent',
      access: 'admin',
      params: userParamsSchema,
      body: studentInputSchema,
      response: studentSchema,
    },
    async ({ context, user, params, body }) =>
      toStudentView(context, await updateStudent(context, user.id, params.userId, body)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/enrolments',
      operationId: 'bookAtOffice',
      access: 'admin',
      isIdempotent: true,
      body: officeBookingInputSchema,
      response: enrolmentSchema,
    },
    async ({ context, user, body, idempotencyKey }) => {
      await freeExpiredSeats(context, body);
      const { resourceId } = await runIdempotently(context, idempotencyKey, (transaction, id) =>
        bookAtOffice(transaction, user.id, { ...body, id }),
      );
      return buildEnrolmentView(context, await getEnrolment(context, resourceId));
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/payments',
      operationId: 'recordOfficePayment',
      access: 'admin',
      isIdempotent: true,
      body: officePaymentInputSchema,
      response: paymentSchema,
    },
    async ({ context, user, body, idempotencyKey }) => {
      const { resourceId } = await runIdempotently(context, idempotencyKey, (transaction, id) =>
        recordOfficePayment(transaction, user.id, { ...body, id }),
      );
      return buildPaymentView(context, await getPayment(context, resourceId));
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/payments/{paymentId}/void',
      operationId: 'voidPayment',
      access: 'admin',
      params: paymentParamsSchema,
      body: z.object({ reason: createTextSchema(500) }),
    },
    ({ context, user, params, body }) =>
      voidPayment(context, { ...params, ...body, actorId: user.id }),
  ),
];
