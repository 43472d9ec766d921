import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { NotFoundError } from './errors.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { createRequestLog } from './http/request-log.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

// Compressing a smaller body saves at most one packet.
const COMPRESSION_THRESHOLD_BYTES = 2048;

/** `entryMiddleware` is whatever the entry point mounts in front of the API. */
export function createApp(context: Context, entryMiddleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.use(
    createRequestLog(context.logger),
    ...entryMiddleware,
    helmet(),
    compression({ threshold: COMPRESSION_THRESHOLD_BYTES }),
  );
  app.use(createRouter(context, routes));
  app.use(() => {
    throw new NotFoundError('Route');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
