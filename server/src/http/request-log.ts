import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the operation instead of the URL, whose query can hold a name or a contact. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const { operationId, userId } = response.locals;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ operationId, userId, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
