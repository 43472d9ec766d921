import pg from 'pg';
import { vi } from 'vitest';
import { databaseUrl, pool } from './test-server.ts';

/**
 * Makes the overlap of `operations` certain: holds the lock that `lockStatement` takes until they
 * are all blocked (or `maxBlockedCount` of them, by default a full pool), and only then lets them run.
 */
export async function runOverlapping(
  lockStatement,
  operations,
  maxBlockedCount = pool.options.max,
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; ${lockStatement}`);
  const results = Promise.all(operations.map((operation) => operation()));
  try {
    await vi.waitUntil(
      async () => {
        await client.query('select pg_stat_clear_snapshot()');
        const { rowCount } = await client.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        return rowCount >= Math.min(operations.length, maxBlockedCount);
      },
      { timeout: 30_000, interval: 20 },
    );
  } finally {
    await client.end();
  }
  return results;
}

export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Makes every insert into `table` fail while `operation` runs. */
export async function runWithFailingInserts(table, operation) {
  await pool.query(`alter table ${table} add constraint injected_fault check (false) not valid`);
  try {
    return await operation();
  } finally {
    await pool.query(`alter table ${table} drop constraint injected_fault`);
  }
}
