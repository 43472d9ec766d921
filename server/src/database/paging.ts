import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { InvalidInputError } from '../errors.ts';

// PostgreSQL text cannot contain NUL, so it separates the values in a cursor unambiguously.
const CURSOR_SEPARATOR = '\0';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface SortOrder<Column> {
  /** Non-null columns, the last of which is unique. */
  columns: Column[];
  direction: 'asc' | 'desc';
}

/** Sorts `query` and reads one page of it by keyset. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: SortOrder<StringReference<Tables, Table>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = order.columns.map((column) => sql.ref(column));
  let sortedQuery = query;
  for (const column of columns) {
    sortedQuery = sortedQuery.orderBy(column, order.direction);
  }
  if (cursor) {
    const operator = order.direction === 'asc' ? '>' : '<';
    const values = decodeCursor(cursor, columns.length);
    sortedQuery = sortedQuery.where(
      sql`(${sql.join(columns)})`,
      operator,
      sql`(${sql.join(values)})`,
    );
  }

  const textColumns = columns.map((column) => sql`${column}::text`);
  const rows = await sortedQuery
    .select(sql`array[${sql.join(textColumns)}]`.as('cursorValues'))
    .$castTo<Row & { cursorValues: string[] }>()
    .limit(limit + 1)
    .execute();

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(lastRow.cursorValues) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}

/** For a list whose length is bounded. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

function encodeCursor(values: string[]): string {
  return Buffer.from(values.join(CURSOR_SEPARATOR)).toString('base64url');
}

function decodeCursor(cursor: string, columnCount: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
  if (values.length !== columnCount) {
    throw new InvalidInputError('The cursor parameter does not belong to this list');
  }
  return values;
}
