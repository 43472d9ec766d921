import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../dev/fakes/database-proxy.ts';
import { createApp } from '../../src/app.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { context, databaseUrl } from './test-server.ts';

/** A second server on the test database, behind a proxy that can simulate an outage. */
export async function createProxiedServer() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxiedContext = { ...context, ...connectDatabase(proxy.url, context.logger) };
  onTestFinished(async () => {
    await proxiedContext.pool.end();
    proxy.stop();
  });
  return { proxy, context: proxiedContext, api: supertest(createApp(proxiedContext)) };
}
