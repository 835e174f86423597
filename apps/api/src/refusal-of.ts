import { Refusal } from '@homeport/shared';
import type { Logger } from 'pino';
import { z, ZodError } from 'zod';

const HttpError = z.object({ statusCode: z.int().min(400).max(499), message: z.string() });
const MAX_DETAIL_CHARS = 300;

/** The answer that a phone gets for any failure. What is not its own fault is logged. */
export function refusalOf(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return badRequest(z.prettifyError(error));

  const { data: http } = HttpError.safeParse(error);
  if (http?.statusCode === 413) return new Refusal('too_large');
  if (http?.statusCode === 429) return new Refusal('rate_limited');
  if (http) return badRequest(http.message);

  log.error({ error }, 'request failed');
  return new Refusal('unavailable');
}

function badRequest(detail: string): Refusal {
  return new Refusal('bad_request', detail.slice(0, MAX_DETAIL_CHARS));
}
