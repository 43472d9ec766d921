export const OFFLINE_MESSAGE = "You're offline";

/** A failure whose `message` is written for the user. `code` is the server's, or a local one. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createTimeoutError(): AppError {
  return new AppError('timeout', 'This is taking too long. Check your connection and try again.');
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Whether the server may have carried out the request even though it appeared to fail. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout', 'internal_error', 'service_unavailable');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? error.message : 'Something went wrong. Try again.';
}
