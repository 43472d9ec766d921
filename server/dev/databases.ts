import pg from 'pg';
import { connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createLogger } from '../src/logger.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fairlead';

export const developmentDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function replaceDatabaseName(url: string, name: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = name;
  return parsedUrl.href;
}

/** The address of a scratch database on the same PostgreSQL server, such as `fairlead_e2e`. */
export function buildScratchDatabaseUrl(suffix: string): string {
  const name = `${getDatabaseName(developmentDatabaseUrl)}_${suffix}`;
  return replaceDatabaseName(developmentDatabaseUrl, name);
}

export class DatabaseUnreachableError extends Error {
  constructor(url: string, cause: unknown) {
    const { username, host } = new URL(url);
    const reason = cause instanceof Error && cause.message ? cause.message : 'connection refused';
    super(
      `Cannot reach PostgreSQL at ${username}@${host} (${reason}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/fairlead`,
    );
  }
}

async function runMaintenanceQuery(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(url, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachableError(url, error);
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** `isForced` ends the database's open connections first. */
export async function dropDatabase(url: string, { isForced = false } = {}): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(url));
  await runMaintenanceQuery(
    url,
    `drop database if exists ${name} ${isForced ? 'with (force)' : ''}`,
  );
}

/** `file_copy` is faster for a large template, and forces a checkpoint. */
export async function cloneDatabase(
  templateUrl: string,
  url: string,
  strategy: 'wal_log' | 'file_copy' = 'wal_log',
): Promise<void> {
  const [name, templateName] = [url, templateUrl].map(getDatabaseName).map(pg.escapeIdentifier);
  await runMaintenanceQuery(
    url,
    `create database ${name} template ${templateName} strategy ${strategy}`,
  );
}

/** The databases whose names are that of `templateUrl` with a suffix. */
export async function listCloneUrls(templateUrl: string): Promise<string[]> {
  const prefix = pg.escapeLiteral(`${getDatabaseName(templateUrl)}_`);
  const { rows } = await runMaintenanceQuery(
    templateUrl,
    `select datname from pg_database where starts_with(datname, ${prefix})`,
  );
  return rows.map((row) => replaceDatabaseName(templateUrl, row.datname));
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(url: string): Promise<void> {
  const name = getDatabaseName(url);
  const { rowCount } = await runMaintenanceQuery(
    url,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      url,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const connection = connectDatabase(url, createLogger('warn'));
  try {
    await migrateDatabase(connection);
  } finally {
    await connection.pool.end();
  }
}
