import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { DatabaseUnavailableError } from '../database/kysely-pool.ts';
import {
  BusinessRuleError,
  DomainError,
  ForbiddenError,
  InvalidInputError,
  NoSeatsError,
  NotFoundError,
  PayloadTooLargeError,
  RateLimitError,
  ServiceUnavailableError,
  UnauthenticatedError,
  UnsupportedFileError,
} from '../errors.ts';

const ERROR_STATUSES = [
  [InvalidInputError, 400],
  [UnauthenticatedError, 401],
  [ForbiddenError, 403],
  [NotFoundError, 404],
  [NoSeatsError, 409],
  [PayloadTooLargeError, 413],
  [UnsupportedFileError, 415],
  [BusinessRuleError, 422],
  [RateLimitError, 429],
  [ServiceUnavailableError, 503],
] as const;

// SQLSTATE codes for a NUL character in text and for a cursor value of the wrong type.
const INVALID_VALUE_CODES = ['22021', '22P05', '22P02', '22007', '22008'];

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const domainError = toDomainError(error);
    const status = ERROR_STATUSES.find(([type]) => domainError instanceof type)?.[1] ?? 500;
    if (status >= 500) {
      logger.error({ error, operationId: response.locals.operationId }, 'Request failed');
    }
    if (response.headersSent) {
      next(domainError);
      return;
    }
    if (domainError instanceof RateLimitError) {
      response.set('Retry-After', String(domainError.retryAfterSeconds));
    }
    const { code, message, fieldErrors } = domainError;
    response.status(status).type('json').json({ code, message, fieldErrors });
  };
}

function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ServiceUnavailableError('The service is unavailable. Try again in a moment.', error);
  }
  if (error instanceof pg.DatabaseError && INVALID_VALUE_CODES.includes(error.code ?? '')) {
    return new InvalidInputError('The request contains a character or value that is not allowed');
  }
  // Express and its body parsers mark a malformed request with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new PayloadTooLargeError('The request is too large');
  }
  if (status < 500) {
    return new InvalidInputError('The request could not be read');
  }
  return new DomainError('internal_error', 'Something went wrong on our side. Try again.');
}
