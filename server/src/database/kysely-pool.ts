import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { StatementNames } from './statement-names.ts';

// SQLSTATE of a prepared statement whose result columns a migration has changed.
const STALE_STATEMENT_CODE = '0A000';
// SQLSTATE prefix of a connection that PostgreSQL ends, as in a shutdown.
const TERMINATION_CODE_PREFIX = '57P';

/** Not a DomainError, because the interrupted statement may have committed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database connection failed', { cause });
  }
}

/** Adapts `pool` for Kysely: statements are prepared, and a connection failure has its own type. */
export function createKyselyPool(pool: pg.Pool): PostgresPool {
  const statementNames = new StatementNames();
  const adaptedClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      const adaptedClient = adaptedClients.get(client) ?? adaptClient(client, statementNames);
      adaptedClients.set(client, adaptedClient);
      return adaptedClient;
    },
    end: () => pool.end(),
  };
}

function adaptClient(client: pg.PoolClient, statementNames: StatementNames): PostgresPoolClient {
  let isDisconnected = false;
  client.on('error', () => (isDisconnected = true));

  async function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query({
        name: statementNames.findName(text, values.length),
        text,
        values,
      });
    } catch (error) {
      const code = error instanceof pg.DatabaseError ? error.code : undefined;
      if (code === STALE_STATEMENT_CODE) {
        statementNames.clear();
      }
      isDisconnected ||= Boolean(code?.startsWith(TERMINATION_CODE_PREFIX));
      throw isDisconnected ? new DatabaseUnavailableError(error) : error;
    }
  }

  return {
    // Kysely calls the other overload only when its dialect is given a cursor class.
    query: runQuery as PostgresPoolClient['query'] & typeof runQuery,
    release: (shouldDestroy) => client.release(shouldDestroy || isDisconnected),
  };
}
