import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { ListenOptions } from 'node:net';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context.ts';
import { countJobs } from './jobs/count-jobs.ts';

/** Serves `GET /metrics` at `address`, and returns the middleware that times the API's requests. */
export async function startMetricsServer(
  context: Context,
  address: ListenOptions,
): Promise<RequestHandler> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(createConnectionGauge(context));
  registry.registerMetric(createJobGauge(context));

  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = app.listen(address);
  await once(server, 'listening');
  context.logger.info({ address: server.address() }, 'Serving metrics');
  return createRequestTimer(registry);
}

function createRequestTimer(registry: Registry): RequestHandler {
  const histogram = new Histogram({
    name: 'fairlead_request_duration_seconds',
    help: 'Duration of API requests.',
    labelNames: ['operation', 'status'],
    registers: [registry],
  });
  return (_request, response, next) => {
    const stopTimer = histogram.startTimer();
    response.once('finish', () =>
      stopTimer({
        operation: response.locals.operationId ?? 'unmatched',
        status: response.statusCode,
      }),
    );
    next();
  };
}

function createConnectionGauge({ pool }: Context): Gauge {
  return new Gauge({
    name: 'fairlead_database_connections',
    help: 'Busy and idle pool connections, and callers waiting for one.',
    labelNames: ['state'],
    registers: [],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}

function createJobGauge(context: Context): Gauge {
  return new Gauge({
    name: 'fairlead_jobs',
    help: 'Jobs in the shared queue. Absent while the database is unavailable.',
    labelNames: ['state'],
    registers: [],
    async collect() {
      try {
        for (const [state, count] of Object.entries(await countJobs(context))) {
          this.set({ state }, count);
        }
      } catch (error) {
        // A rejection would fail the whole scrape during a database outage.
        this.reset();
        context.logger.warn({ error }, 'countJobs failed');
      }
    },
  });
}
