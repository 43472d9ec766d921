export type FieldErrors = Record<string, string>;

/** An expected failure. `code` is for programs; `message` is shown to the user. */
export class DomainError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

export class BusinessRuleError extends DomainError {}

/** A broken business rule that a form shows beside the input named `field`. */
export class FieldRuleError extends BusinessRuleError {
  constructor(code: string, field: string, message: string) {
    super(code, message, { [field]: message });
  }
}

export class InvalidInputError extends DomainError {
  constructor(message: string, fieldErrors?: FieldErrors) {
    super('invalid_input', message, fieldErrors);
  }
}

export class UnauthenticatedError extends DomainError {
  constructor(message = 'Sign in to continue') {
    super('unauthenticated', message);
  }
}

export class ForbiddenError extends DomainError {
  constructor(message = 'Your account does not have access to this') {
    super('forbidden', message);
  }
}

/** Also thrown for another user's record, so that its existence stays private. */
export class NotFoundError extends DomainError {
  constructor(entityName: string) {
    super('not_found', `${entityName} not found`);
  }
}

export class NoSeatsError extends DomainError {
  constructor() {
    super('no_seats', 'No seats left in this batch');
  }
}

export class PayloadTooLargeError extends DomainError {
  constructor(message: string) {
    super('too_large', message);
  }
}

export class UnsupportedFileError extends DomainError {
  constructor(message: string) {
    super('unsupported_file', message);
  }
}

export class RateLimitError extends DomainError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

/** A dependency such as SMTP, the gateway or the disk failed. `cause` is logged. */
export class ServiceUnavailableError extends DomainError {
  constructor(
    message: string,
    override readonly cause: unknown,
  ) {
    super('service_unavailable', message);
  }
}

export class FileWriteError extends ServiceUnavailableError {
  constructor(cause: unknown) {
    super('We could not save the file. Try again.', cause);
  }
}
