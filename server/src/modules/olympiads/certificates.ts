import { z } from 'zod';
import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { formatDateRange, toDate } from '../../formats/calendar.ts';
import type { Task } from '../../jobs/task.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { getCredential, issueCredential, type Credential } from '../credentials/credentials.ts';
import { lockUser } from '../users/users.ts';

/** Issues the certificate unless it exists. An unranked or erased entrant has none. */
function ensureCertificate(
  scope: DatabaseScope,
  { id: entryId, userId }: { id: string; userId: string },
): Promise<Credential | undefined> {
  return runInTransaction(scope, async (transaction) => {
    const holder = await lockUser(transaction, userId);
    const entry = await transaction.database
      .selectFrom('olympiadEntries')
      .innerJoin('olympiads', 'olympiads.id', 'olympiadEntries.olympiadId')
      .innerJoin('tests', 'tests.olympiadId', 'olympiads.id')
      .select(['entryNumber', 'rank', 'credentialId', 'edition', 'opensAt', 'closesAt'])
      .where('olympiadEntries.id', '=', entryId)
      .where('rank', 'is not', null)
      .executeTakeFirst();
    if (!entry || holder.erasedAt) {
      return undefined;
    }
    if (entry.credentialId) {
      return getCredential(transaction, entry.credentialId);
    }
    const credential = await issueCredential(transaction, {
      userId,
      number: `OLY-${String(entry.entryNumber).padStart(6, '0')}`,
      heading: 'Olympiad certificate',
      holderName: holder.fullName,
      statement: 'took part in',
      title: `${entry.edition}, rank ${entry.rank}`,
      period: formatDateRange(toDate(entry.opensAt), toDate(entry.closesAt)),
    });
    await transaction.database
      .updateTable('olympiadEntries')
      .set({ credentialId: credential.id })
      .where('id', '=', entryId)
      .execute();
    return credential;
  });
}

/** An entrant who asks before `issueCertificatesTask` reaches them does not have to wait. */
export async function getOlympiadCertificate(
  scope: DatabaseScope,
  viewer: SessionUser,
  entryId: string,
): Promise<Credential> {
  const entry = await scope.database
    .selectFrom('olympiadEntries')
    .select(['id', 'userId'])
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Certificate'));
  assertOwnerOrAdmin(viewer, entry.userId, 'Certificate');
  const credential = await ensureCertificate(scope, entry);
  if (!credential) {
    throw new NotFoundError('Certificate');
  }
  return credential;
}

export const issueCertificatesTask: Task<{ olympiadId: string }> = {
  name: 'issue_olympiad_certificates',
  payloadSchema: z.object({ olympiadId: z.string() }),
  async run(context, { olympiadId }) {
    const entries = await context.database
      .selectFrom('olympiadEntries')
      .select(['id', 'userId'])
      .where('olympiadId', '=', olympiadId)
      .where('rank', 'is not', null)
      .where('credentialId', 'is', null)
      .execute();
    for (const entry of entries) {
      await ensureCertificate(context, entry);
    }
  },
};
