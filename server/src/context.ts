import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { FileStorage } from './adapters/file-storage.ts';
import type { MailSender } from './adapters/mail-sender.ts';
import type { PaymentGateway } from './adapters/payment-gateway.ts';
import type { PushSender } from './adapters/push-sender.ts';
import type { SmsSender } from './adapters/sms-sender.ts';
import type { DatabaseScope } from './database/transaction.ts';

interface Config {
  /** Keys the hashes of one-time codes, contacts and IP addresses. */
  secretKey: string;
  /** When undefined, absolute URLs use the address that the request came to. */
  publicUrl?: string;
  trustedProxyCount: number;
}

/** Everything a use case depends on. Each entry point builds one. */
export interface Context extends DatabaseScope {
  config: Config;
  pool: Pool;
  logger: Logger;
  mailSender: MailSender;
  fileStorage: FileStorage;
  paymentGateway?: PaymentGateway;
  smsSender?: SmsSender;
  pushSender?: PushSender;
}
