import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listStoredKeys } from './records.ts';
import { pool, storageDirectory } from './test-server.ts';

async function readTextColumns() {
  const { rows: columns } = await pool.query(`
    select table_name || '.' || column_name as location,
      format('select string_agg(%I::text, chr(10)) as text from %I.%I', column_name, table_schema, table_name) as statement
    from information_schema.columns
    where table_schema in ('public', 'graphile_worker')
      and data_type in ('text', 'character varying', 'character', 'json', 'jsonb', 'ARRAY', 'tsvector', 'USER-DEFINED')
    order by location`);
  const contents = [];
  for (const { location, statement } of columns) {
    const { rows } = await pool.query(statement);
    contents.push({ location, text: rows[0].text ?? '' });
  }
  return contents;
}

async function readStoredFiles() {
  return Promise.all(
    (await listStoredKeys()).map(async (key) => ({
      location: 'stored file',
      text: await readFile(path.join(storageDirectory, key), 'utf8'),
    })),
  );
}

/** Returns each `table.column` and stored file that contains one of `terms`, in any letter case. */
export async function findTraces(terms) {
  return [...(await readTextColumns()), ...(await readStoredFiles())]
    .filter(({ text }) => terms.some((term) => text.toLowerCase().includes(term.toLowerCase())))
    .map(({ location }) => location);
}
