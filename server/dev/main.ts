import cors from 'cors';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createDiskFileStorage } from '../src/adapters/file-storage.ts';
import { createSmtpMailSender } from '../src/adapters/mail-sender.ts';
import { createApp } from '../src/app.ts';
import type { Context } from '../src/context.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import {
  buildScratchDatabaseUrl,
  DatabaseUnreachableError,
  developmentDatabaseUrl,
  dropDatabase,
  prepareDatabase,
} from './databases.ts';
import { AdjustableClock } from './fakes/adjustable-clock.ts';
import { FakeGateway } from './fakes/fake-gateway.ts';
import { GatewayLedger } from './fakes/gateway-ledger.ts';
import { Outbox } from './fakes/outbox.ts';
import { startSmtpReceiver } from './fakes/smtp-receiver.ts';
import { createDevRouter } from './routes/dev-routes.ts';
import { seedEmptyDatabase } from './seed/seed.ts';
import { TEST_LOGINS } from './seed/users.ts';

// --scratch <suffix> uses a throwaway database that is recreated on each start.
const { values: options } = parseArgs({
  options: { scratch: { type: 'string' }, unseeded: { type: 'boolean' } },
});
const port = Number(process.env.PORT ?? 4000);
const databaseUrl = options.scratch
  ? buildScratchDatabaseUrl(options.scratch)
  : developmentDatabaseUrl;
const storageDirectory = fileURLToPath(
  new URL(`../.data${new URL(databaseUrl).pathname}`, import.meta.url),
);

try {
  if (options.scratch) {
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  }
  await prepareDatabase(databaseUrl);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}

const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
const connection = connectDatabase(databaseUrl, logger);
const clock = new AdjustableClock();
const outbox = new Outbox(({ channel, to, body }) => console.log(`${channel} to ${to}: ${body}`));
const smtpReceiver = await startSmtpReceiver(outbox);
const gateway = new FakeGateway(new GatewayLedger(connection.pool), clock);
gateway.serverUrl = `http://127.0.0.1:${port}`;
await gateway.ledger.createTables();

const context: Context = {
  ...connection,
  config: { secretKey: 'development-only-secret-key', trustedProxyCount: 0 },
  logger,
  clock,
  mailSender: createSmtpMailSender(smtpReceiver.url, 'admissions@example.com'),
  fileStorage: createDiskFileStorage(storageDirectory),
  paymentGateway: gateway,
  smsSender: outbox.smsSender,
  pushSender: outbox.pushSender,
};

if (!options.unseeded) {
  await seedEmptyDatabase(context);
}

// The browser preview is served from another port on this machine.
const previewCors = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['Content-Disposition', 'Retry-After'],
  maxAge: 7200,
});
const app = createApp(context, [previewCors, createDevRouter(context, { clock, gateway, outbox })]);
await startServer(context, app, { port });

console.log(`API: http://localhost:${port}`);
console.log(`Test logins (their codes appear here): ${Object.values(TEST_LOGINS).join(', ')}`);
