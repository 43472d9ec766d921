import { sql, type RawBuilder } from 'kysely';

/** The right side of `=`. Unlike an IN list, `values` is one parameter and may be empty. */
export function buildAnyOf<Value>(values: Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}
