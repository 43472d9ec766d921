import { existsSync } from 'node:fs';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  STORAGE_DIRECTORY: z.string().min(1),
  HOST: z.string().optional(),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerSettings = z.output<typeof serverSettingsSchema>;

/** Reads the environment, then `.env`. Exits with a list of the invalid settings, if any. */
export function loadSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  // An empty value is unset. As a port it would be 0, and as a host it would be every interface.
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    console.error(`Invalid settings (see .env.example):\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
