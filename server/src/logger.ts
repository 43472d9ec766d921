import { pino, type DestinationStream, type Logger } from 'pino';

const CONTACT_PATTERN = /[\w.+-]+@[\w-]+\.[a-z.]{2,}|\+\d{8,15}/gi;

// Driver errors carry row values and recipients in extra properties, so only these are kept.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(CONTACT_PATTERN, '[contact]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the key `error`, which is stripped of personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
