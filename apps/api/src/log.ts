import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Log a failure as `{ error }`, so that it passes through `describeError`. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}

/** A failed query's message quotes its parameters, so only its cause may be logged. */
function describeError(error: unknown): string | undefined {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (!(error instanceof Error)) return typeof error;
  // `fetch` says only that it failed, and leaves the reason to its cause.
  return error.cause ? `${error.stack}\nCaused by ${describeError(error.cause)}` : error.stack;
}
