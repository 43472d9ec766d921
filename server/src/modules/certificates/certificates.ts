import { sql, type SelectQueryBuilder } from 'kysely';
import type { CertificateStatus, DB } from '../../database/generated/tables.ts';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { getToday } from '../../formats/calendar.ts';
import { SEAT_TAKEN_STATUSES } from '../enrolments/enrolments.ts';
import { getValidity } from './expiry.ts';
import type { CertificateView } from './schemas.ts';

/** A `certificates` row, or its defaults where there is none, with its student and batch. */
export interface Certificate extends Omit<CertificateView, 'pdfPath' | 'validity'> {
  courseId: string;
  validityYears: number | null;
  fileKey: string | null;
  credentialId: string | null;
  nextReminderOn: string | null;
}

type CertificateQuery = SelectQueryBuilder<
  DB & { certificate: Certificate },
  'certificate',
  Certificate
>;

const renewalCourseId = sql<string>`coalesce(
  (select refresher.id from course_relations
    join courses as refresher on refresher.id = related_course_id
    where course_relations.course_id = courses.id and kind = 'refresher' and refresher.active
    order by refresher.code limit 1),
  courses.id)`;

/** One row for each enrolment that has a taken seat and belongs to an account that still exists. */
export function selectCertificates(scope: DatabaseScope): CertificateQuery {
  const certificates = scope.database
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.userId')
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .leftJoin('certificates', 'certificates.enrolmentId', 'enrolments.id')
    .select(['enrolments.id as enrolmentId', 'userId', 'batchId', 'balance'])
    .select(['fullName as studentName', 'courseId', 'startDate', 'endDate'])
    .select(['courses.code as courseCode', 'courses.name as courseName', 'validityYears'])
    .select(['certNo', 'fileKey', 'credentialId', 'expiresOn', 'nextReminderOn'])
    .select(['preparedAt', 'issuedAt', 'collectedAt', renewalCourseId.as('renewalCourseId')])
    .select((eb) => [
      sql<CertificateStatus>`coalesce(certificates.status, 'awaiting_completion')`.as('status'),
      eb.fn.coalesce('certificates.updatedAt', 'enrolments.createdAt').as('updatedAt'),
      sql<boolean>`batches.status = 'completed' or end_date <= ${getToday(scope.clock)}`.as(
        'hasCourseEnded',
      ),
    ])
    .where('enrolments.status', 'in', SEAT_TAKEN_STATUSES)
    .where('users.erasedAt', 'is', null)
    // The students of a cancelled batch keep their seats until they choose a transfer or a refund.
    .where((eb) => eb('batches.status', '<>', 'cancelled').or('issuedAt', 'is not', null));
  return scope.database.selectFrom(certificates.as('certificate')).selectAll();
}

export function getCertificate(scope: DatabaseScope, enrolmentId: string): Promise<Certificate> {
  return selectCertificates(scope)
    .where('enrolmentId', '=', enrolmentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Certificate'));
}

function toCertificateView(scope: DatabaseScope, certificate: Certificate): CertificateView {
  const { enrolmentId, issuedAt, expiresOn } = certificate;
  return {
    ...certificate,
    pdfPath: issuedAt ? `/certificates/${enrolmentId}/pdf` : null,
    validity: expiresOn ? getValidity(expiresOn, getToday(scope.clock)) : null,
  };
}

/** Those that are ready to collect come first, and then the latest batch. */
export async function listUserCertificates(
  scope: DatabaseScope,
  userId: string,
): Promise<CertificateView[]> {
  const certificates = await selectCertificates(scope)
    .where('userId', '=', userId)
    .orderBy((eb) => eb('status', '=', 'issued'), 'desc')
    .orderBy('startDate', 'desc')
    .orderBy('enrolmentId')
    .execute();
  return certificates.map((certificate) => toCertificateView(scope, certificate));
}

export async function listBatchCertificates(
  scope: DatabaseScope,
  batchId: string,
  pageQuery: PageQuery,
): Promise<Page<CertificateView>> {
  const page = await fetchPage(
    selectCertificates(scope).where('batchId', '=', batchId),
    { columns: ['studentName', 'enrolmentId'], direction: 'asc' },
    pageQuery,
  );
  return mapPage(page, (certificate) => toCertificateView(scope, certificate));
}
