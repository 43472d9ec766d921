import type { Server } from 'node:http';
import { destination } from 'pino';
import { systemClock } from './adapters/clock.ts';
import { createDiskFileStorage } from './adapters/file-storage.ts';
import { createSmtpMailSender } from './adapters/mail-sender.ts';
import { createApp } from './app.ts';
import type { ServerSettings } from './config.ts';
import type { Context } from './context.ts';
import { connectDatabase } from './database/connection.ts';
import { createLogger } from './logger.ts';
import { startMetricsServer } from './metrics.ts';
import { startServer } from './server.ts';

// One write for many requests. pino flushes the buffer when the process exits.
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 250 };

export function createProductionContext(settings: ServerSettings): Context {
  const logger = createLogger(settings.LOG_LEVEL, destination(LOG_BUFFERING));
  return {
    ...connectDatabase(settings.DATABASE_URL, logger, settings.DATABASE_POOL_SIZE),
    config: {
      secretKey: settings.SECRET_KEY,
      publicUrl: settings.PUBLIC_URL,
      trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    },
    logger,
    clock: systemClock,
    mailSender: createSmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM),
    fileStorage: createDiskFileStorage(settings.STORAGE_DIRECTORY),
  };
}

export async function startProductionServer(
  context: Context,
  settings: ServerSettings,
): Promise<Server> {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = settings;
  const entryMiddleware =
    METRICS_PORT === undefined
      ? []
      : [await startMetricsServer(context, { host: METRICS_HOST, port: METRICS_PORT })];
  return startServer(context, createApp(context, entryMiddleware), { host: HOST, port: PORT });
}
