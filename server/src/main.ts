import { systemClock } from './adapters/clock.ts';
import { createDiskFileStorage } from './adapters/file-storage.ts';
import { createSmtpMailSender } from './adapters/mail-sender.ts';
import { createApp } from './app.ts';
import { loadSettings, serverSettingsSchema } from './config.ts';
import type { Context } from './context.ts';
import { connectDatabase } from './database/connection.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

const settings = loadSettings(serverSettingsSchema);
const logger = createLogger(settings.LOG_LEVEL);

// A vendor's adapter is passed here as `paymentGateway`, `smsSender` or `pushSender`.
const context: Context = {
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

await startServer(context, createApp(context), settings.PORT);
