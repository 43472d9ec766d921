import { sql } from 'kysely';
import { buildAnyOf } from '../../database/any-of.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { getDocumentLabel } from '../catalogue/document-types.ts';
import { toDocumentView } from './documents.ts';
import type { ChecklistItem, DocumentView } from './schemas.ts';
import { getTypeStatus } from './type-status.ts';

// Most courses ask for these, so a student can upload them before booking anything.
const COMMON_TYPES = [
  'passport',
  'photo',
  'cdc',
  'sid',
  'indos_certificate',
  'medical_certificate',
];

// What needs the student's attention comes first.
const STATUS_ORDER: ChecklistItem['status'][] = [
  'rejected',
  'expired',
  'missing',
  'pending',
  'approved',
];

/** Newest first. */
async function listDocumentsByUserId(
  scope: DatabaseScope,
  userIds: string[],
): Promise<Map<string, DocumentView[]>> {
  const documents = await scope.database
    .selectFrom('documents')
    .selectAll()
    .where('userId', '=', buildAnyOf(userIds))
    .orderBy('id', 'desc')
    .execute();
  const documentsByUserId = new Map<string, DocumentView[]>(userIds.map((userId) => [userId, []]));
  for (const document of documents) {
    documentsByUserId.get(document.userId)?.push(toDocumentView(scope, document));
  }
  return documentsByUserId;
}

/** A valid certificate that this institute issued need not be uploaded back to it. */
async function listIssuedTypesByUserId(
  scope: DatabaseScope,
  userIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await scope.database
    .selectFrom('certificates')
    .innerJoin('enrolments', 'enrolments.id', 'certificates.enrolmentId')
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .select(['userId', sql<string[]>`array_agg(lower(code) || '_certificate')`.as('types')])
    .where('userId', '=', buildAnyOf(userIds))
    .where('issuedAt', 'is not', null)
    .where((eb) => eb('expiresOn', 'is', null).or('expiresOn', '>=', getToday(scope.clock)))
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, types }) => [userId, types]));
}

async function listRequiredTypes(scope: DatabaseScope, userId: string): Promise<string[]> {
  const courses = await scope.database
    .selectFrom('enrolments')
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .select('requiredDocTypes')
    .where('enrolments.userId', '=', userId)
    .where('enrolments.status', 'not in', ['cancelled', 'completed'])
    .orderBy('batches.startDate')
    .orderBy('batches.id')
    .execute();
  return courses.flatMap((course) => course.requiredDocTypes);
}

function compareItems(first: ChecklistItem, second: ChecklistItem): number {
  if (first.isRequired !== second.isRequired) {
    return first.isRequired ? -1 : 1;
  }
  return STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status);
}

/** The types that the user's active enrolments require, then the common and uploaded ones. */
export async function getDocumentChecklist(
  scope: DatabaseScope,
  userId: string,
): Promise<ChecklistItem[]> {
  const [courseTypes, documentsByUserId, issuedTypesByUserId] = await Promise.all([
    listRequiredTypes(scope, userId),
    listDocumentsByUserId(scope, [userId]),
    listIssuedTypesByUserId(scope, [userId]),
  ]);
  const issuedTypes = issuedTypesByUserId.get(userId) ?? [];
  const requiredTypes = courseTypes.filter((type) => !issuedTypes.includes(type));
  const userDocuments = documentsByUserId.get(userId) ?? [];
  const uploadedTypes = userDocuments.map((document) => document.type);

  const items = [...new Set([...requiredTypes, ...COMMON_TYPES, ...uploadedTypes])].map((type) => {
    const documents = userDocuments.filter((document) => document.type === type);
    return {
      type,
      label: getDocumentLabel(type),
      isRequired: requiredTypes.includes(type),
      documents,
      ...getTypeStatus(documents),
    };
  });
  return items.sort(compareItems);
}

function isTypeMissing(userDocuments: DocumentView[], type: string): boolean {
  const { status } = getTypeStatus(userDocuments.filter((document) => document.type === type));
  return status !== 'approved' && status !== 'pending';
}

/** Maps each user id to the labels of the course's documents that are absent, rejected or expired. */
export async function listMissingDocumentLabels(
  scope: DatabaseScope,
  userIds: string[],
  courseId: string,
): Promise<Map<string, string[]>> {
  const [{ requiredDocTypes }, documentsByUserId, issuedTypesByUserId] = await Promise.all([
    scope.database
      .selectFrom('courses')
      .select('requiredDocTypes')
      .where('id', '=', courseId)
      .executeTakeFirstOrThrow(),
    listDocumentsByUserId(scope, userIds),
    listIssuedTypesByUserId(scope, userIds),
  ]);
  const labelsByUserId = new Map<string, string[]>();
  for (const [userId, documents] of documentsByUserId) {
    const issuedTypes = issuedTypesByUserId.get(userId) ?? [];
    const missingTypes = requiredDocTypes.filter(
      (type) => !issuedTypes.includes(type) && isTypeMissing(documents, type),
    );
    labelsByUserId.set(userId, missingTypes.map(getDocumentLabel));
  }
  return labelsByUserId;
}
