import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generated/tables.ts';
import { createKyselyPool } from './kysely-pool.ts';

const CONNECTION_TIMEOUT_MS = 30_000;
// Bounds the wait when a host vanishes without closing its connections or releasing its locks.
const SILENT_PEER_TIMEOUT_MS = 60_000;

// A date stays a YYYY-MM-DD string, and counts and sums are numbers.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export type Database = Kysely<DB>;

export interface DatabaseConnection {
  pool: pg.Pool;
  database: Database;
}

export function connectDatabase(url: string, logger: Logger, poolSize = 10): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENT_PEER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SILENT_PEER_TIMEOUT_MS,
  });

  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createKyselyPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, database };
}
