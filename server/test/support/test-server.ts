// Each Vitest worker has one database and server, which setup.ts resets before each test.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import { inject } from 'vitest';
import { cloneDatabase } from '../../dev/databases.ts';
import { AdjustableClock } from '../../dev/fakes/adjustable-clock.ts';
import { FakeGateway, gatewayFaultsSchema } from '../../dev/fakes/fake-gateway.ts';
import { GatewayLedger } from '../../dev/fakes/gateway-ledger.ts';
import { Outbox } from '../../dev/fakes/outbox.ts';
import { getListeningPort } from '../../dev/listening-port.ts';
import { runDueJobs } from '../../dev/run-jobs.ts';
import { createDiskFileStorage } from '../../src/adapters/file-storage.ts';
import { createApp } from '../../src/app.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import { createLogger } from '../../src/logger.ts';
import { createDatabaseReset } from './database-reset.ts';

const START_TIME = '2027-02-01T10:00:00+05:30';

export const databaseUrl = `${inject('templateUrl')}_${process.pid}`;
await cloneDatabase(inject('templateUrl'), databaseUrl);

export const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });

export const { database, pool } = connectDatabase(databaseUrl, logger);
export const clock = new AdjustableClock();
export const outbox = new Outbox();
export const gateway = new FakeGateway(new GatewayLedger(pool), clock);
export const storageDirectory = path.join(inject('temporaryDirectory'), String(process.pid));

const adapters = {
  mailSender: outbox.mailSender,
  smsSender: outbox.smsSender,
  pushSender: outbox.pushSender,
  paymentGateway: gateway,
  fileStorage: createDiskFileStorage(storageDirectory),
};

/** A test may replace or remove an adapter here; the next test gets the defaults back. */
export const context = {
  config: { secretKey: 'test-secret-key', trustedProxyCount: 0 },
  database,
  pool,
  clock,
  logger,
  ...adapters,
};

await gateway.ledger.createTables();
const resetDatabase = await createDatabaseReset(pool);
const server = createHttpServer(createApp(context)).listen(0, '127.0.0.1');
await once(server, 'listening');
export const serverUrl = `http://127.0.0.1:${getListeningPort(server)}`;
gateway.serverUrl = serverUrl;

/** A visitor's client. `createStudent()` and the like return a user with a signed-in `api`. */
export const api = supertest(serverUrl);

export async function resetServer() {
  await resetDatabase();
  await rm(storageDirectory, { recursive: true, force: true });
  Object.assign(context, adapters);
  clock.freezeAt(START_TIME);
  outbox.messages = [];
  gateway.faults = gatewayFaultsSchema.parse({});
  gateway.createdOrderCount = 0;
  logLines.length = 0;
}

/** Runs every sweep and queued job, and throws if a job failed. */
export async function runJobs() {
  await runDueJobs(context);
  const { rows } = await pool.query(
    'select task_identifier, last_error from graphile_worker.jobs where last_error is not null',
  );
  if (rows.length > 0) {
    throw new Error(`Jobs failed: ${JSON.stringify(rows)}`);
  }
}
