import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { DB } from '../../database/generated/tables.ts';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { parseContact } from '../users/contacts.ts';
import { buildNameFilter } from '../users/name-search.ts';
import { indosNoSchema } from '../users/schemas.ts';
import type { StudentView } from './schemas.ts';
import { toStudentView } from './student-record.ts';

const RECEIPT_NO_PATTERN = /^RC\/(\d\d-\d\d)\/(\d{1,6})$/i;

function buildSearchFilter(eb: ExpressionBuilder<DB, 'users'>, text: string): Expression<SqlBool> {
  const contact = parseContact(text);
  if (contact) {
    return eb(contact.kind, '=', contact.value);
  }
  const indosNo = indosNoSchema.safeParse(text).data;
  if (indosNo) {
    return eb('indosNo', '=', indosNo);
  }
  const [, financialYear, sequenceNumber] = RECEIPT_NO_PATTERN.exec(text) ?? [];
  if (sequenceNumber) {
    const payerId = eb
      .selectFrom('receipts')
      .innerJoin('payments', 'payments.id', 'receipts.paymentId')
      .select('payments.userId')
      .where('receiptNo', '=', `RC/${financialYear}/${sequenceNumber.padStart(6, '0')}`);
    return eb('id', '=', payerId);
  }
  return buildNameFilter(eb, text);
}

/** Searches by name, mobile number, email address, INDoS number or receipt number. */
export async function searchStudents(
  scope: DatabaseScope,
  { search, ...pageQuery }: PageQuery & { search: string },
): Promise<Page<StudentView>> {
  const query = scope.database
    .selectFrom('users')
    .selectAll()
    .where((eb) => buildSearchFilter(eb, search));
  const page = await fetchPage(query, { columns: ['fullName', 'id'], direction: 'asc' }, pageQuery);
  return mapPage(page, (user) => toStudentView(scope, user));
}
