import { systemClock } from '../adapters/clock.ts';
import { databaseSettingsSchema, loadSettings } from '../config.ts';
import { connectDatabase, type DatabaseConnection } from '../database/connection.ts';
import type { DatabaseScope } from '../database/transaction.ts';
import { DomainError } from '../errors.ts';
import { createLogger } from '../logger.ts';

/** Runs a command-line tool against DATABASE_URL. A failure exits with status 1. */
export async function runCommand(
  command: (scope: DatabaseScope & DatabaseConnection) => Promise<void>,
): Promise<void> {
  const settings = loadSettings(databaseSettingsSchema);
  const connection = connectDatabase(settings.DATABASE_URL, createLogger('warn'));
  try {
    await command({ ...connection, clock: systemClock });
  } catch (error) {
    console.error(error instanceof DomainError ? error.message : error);
    process.exitCode = 1;
  } finally {
    await connection.pool.end();
  }
}
