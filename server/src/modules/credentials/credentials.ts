import type { Selectable } from 'kysely';
import type { Credentials } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { generateToken } from '../../hashing.ts';
import { getInstitute } from '../institute/institute.ts';

/** A generated certificate, for a course or the Olympiad, that anyone can verify by its QR code. */
export type Credential = Selectable<Credentials>;

/** Prints as: `heading`; "This certifies that"; `holderName`; `statement`; `title`; `period`. */
export type NewCredential = Pick<
  Credential,
  'userId' | 'number' | 'heading' | 'holderName' | 'statement' | 'title' | 'period'
>;

export async function issueCredential(
  transaction: TransactionScope,
  newCredential: NewCredential,
): Promise<Credential> {
  const institute = await getInstitute(transaction);
  return transaction.database
    .insertInto('credentials')
    .values({
      ...newCredential,
      instituteName: institute.name,
      verificationToken: generateToken(),
      issuedAt: transaction.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getCredential(scope: DatabaseScope, credentialId: string): Promise<Credential> {
  return scope.database
    .selectFrom('credentials')
    .selectAll()
    .where('id', '=', credentialId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Certificate'));
}

export function findCredentialByToken(
  scope: DatabaseScope,
  token: string,
): Promise<Credential | undefined> {
  return scope.database
    .selectFrom('credentials')
    .selectAll()
    .where('verificationToken', '=', token)
    .executeTakeFirst();
}
