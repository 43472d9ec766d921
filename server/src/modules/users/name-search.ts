import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { DB } from '../../database/generated/tables.ts';

/** Matches the names that contain every word of `text`. The trigram index serves ILIKE. */
export function buildNameFilter(
  eb: ExpressionBuilder<DB, 'users'>,
  text: string,
): Expression<SqlBool> {
  const words = text.replace(/[%_\\]/g, '\\$&').split(/\s+/);
  return eb.and(words.map((word) => eb('fullName', 'ilike', `%${word}%`)));
}
