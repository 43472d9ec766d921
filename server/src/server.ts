import type { Express } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { ListenOptions } from 'node:net';
import type { Context } from './context.ts';
import { createHttpServer } from './http/http-server.ts';
import { JobSupervisor } from './jobs/supervisor.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;
// A 10 MB upload takes about 25 minutes at 56 kbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;
// Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Serves `app` and runs jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function startServer(
  context: Context,
  app: Express,
  address: ListenOptions,
): Promise<Server> {
  const jobSupervisor = new JobSupervisor(context);
  await jobSupervisor.start();
  const server = createHttpServer(app).listen(address);
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  context.logger.info({ address: server.address() }, 'Listening');

  async function stopServer(): Promise<void> {
    context.logger.info('Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    // close() ends only the connections that are idle at that moment.
    setInterval(() => server.closeIdleConnections(), 100).unref();
    await Promise.all([once(server.close(), 'close'), jobSupervisor.stop()]);
    await context.pool.end();
    process.exit(0);
  }

  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(stopServer);
  return server;
}
