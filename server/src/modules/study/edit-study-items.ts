import { sql, type Selectable } from 'kysely';
import type { StudyItems } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import type { StoredFile } from '../../files/store-upload.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { assertCoursesExist } from '../catalogue/courses.ts';
import type { StudyItemInput, StudyItemView } from './schemas.ts';
import { getStudyItem, type Reader } from './study-items.ts';

const AUDIT_VERBS = { created: 'Added', updated: 'Edited', deleted: 'Deleted' };

export async function createStudyItem(
  transaction: TransactionScope,
  admin: Reader,
  input: StudyItemInput,
  file: Pick<StoredFile, 'key' | 'size'>,
): Promise<StudyItemView> {
  const { id } = await transaction.database
    .insertInto('studyItems')
    .values({
      ...(await normalizeInput(transaction, input)),
      fileKey: file.key,
      fileSize: file.size,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return recordChange(transaction, admin, id, 'created');
}

export async function updateStudyItem(
  transaction: TransactionScope,
  admin: Reader,
  itemId: string,
  input: StudyItemInput,
): Promise<StudyItemView> {
  await transaction.database
    .updateTable('studyItems')
    .set(await normalizeInput(transaction, input, itemId))
    .where('id', '=', itemId)
    .execute();
  return recordChange(transaction, admin, itemId, 'updated');
}

export async function replaceStudyFile(
  transaction: TransactionScope,
  admin: Reader,
  itemId: string,
  file: StoredFile,
): Promise<StudyItemView> {
  const item = await lockStudyItem(transaction, itemId);
  await transaction.database
    .updateTable('studyItems')
    .set({ fileKey: file.key, fileSize: file.size, fileVersion: item.fileVersion + 1 })
    .where('id', '=', itemId)
    .execute();
  await enqueueJob(transaction, removeFilesTask, { keys: [item.fileKey] });
  return recordChange(transaction, admin, itemId, 'updated');
}

export async function deleteStudyItem(
  transaction: TransactionScope,
  admin: Reader,
  itemId: string,
): Promise<void> {
  const item = await lockStudyItem(transaction, itemId);
  await recordChange(transaction, admin, itemId, 'deleted');
  await transaction.database.deleteFrom('studyItems').where('id', '=', itemId).execute();
  await enqueueJob(transaction, removeFilesTask, { keys: [item.fileKey] });
}

function lockStudyItem(
  transaction: TransactionScope,
  itemId: string,
): Promise<Selectable<StudyItems>> {
  return transaction.database
    .selectFrom('studyItems')
    .selectAll()
    .where('id', '=', itemId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Study item'));
}

async function normalizeInput(
  transaction: TransactionScope,
  { enrolledOnlyCourseId = null, ...input }: StudyItemInput,
  itemId: string | null = null,
): Promise<StudyItemInput> {
  // Otherwise "navigation" would become a second subject beside "Navigation".
  async function matchExistingSpelling(column: 'subject' | 'topic'): Promise<string> {
    const otherItem = await transaction.database
      .selectFrom('studyItems')
      .select(column)
      .where(sql<boolean>`lower(${sql.ref(column)}) = lower(${input[column]})`)
      .where('id', 'is distinct from', itemId)
      .limit(1)
      .executeTakeFirst();
    return (otherItem ?? input)[column];
  }

  if (enrolledOnlyCourseId) {
    await assertCoursesExist(transaction, 'enrolledOnlyCourseId', [enrolledOnlyCourseId]);
  }
  return {
    ...input,
    enrolledOnlyCourseId,
    subject: await matchExistingSpelling('subject'),
    topic: await matchExistingSpelling('topic'),
  };
}

/** Returns the item as the audit event describes it. */
async function recordChange(
  transaction: TransactionScope,
  admin: Reader,
  itemId: string,
  change: keyof typeof AUDIT_VERBS,
): Promise<StudyItemView> {
  const item = await getStudyItem(transaction, admin, itemId);
  await recordAuditEvent(transaction, {
    actorId: admin.id,
    action: `study_item.${change}`,
    entityId: itemId,
    summary: `${AUDIT_VERBS[change]} the study item "${item.title}"`,
  });
  return item;
}
