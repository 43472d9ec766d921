/** Snapshots the migrated database and returns a function that restores it. */
export async function createDatabaseReset(pool) {
  const { rows } = await pool.query(`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'fake_gateway') and tablename not like 'kysely%'`);
  const tableNames = rows.map((row) => row.name);

  const initialRows = new Map();
  for (const name of tableNames) {
    const result = await pool.query(`select json_agg(source)::text as json from ${name} as source`);
    if (result.rows[0].json) {
      initialRows.set(name, result.rows[0].json);
    }
  }

  // One statement, so that foreign keys are checked only after every table is empty.
  const deletions = tableNames.map((name, index) => `deletion_${index} as (delete from ${name})`);

  return async function resetDatabase() {
    await pool.query(`with ${deletions.join(', ')} select`);
    await pool.query(
      'select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    for (const [name, json] of initialRows) {
      await pool.query(
        `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
        [json],
      );
    }
  };
}
