import type { z } from 'zod';
import { UserError } from './errors';

/** Parses what someone typed, and fails with the first thing that is wrong with it. */
export function checked<Value>(shape: z.ZodType<Value>, input: unknown): Value {
  const parsed = shape.safeParse(input);
  if (!parsed.success) throw new UserError(parsed.error.issues[0]?.message);
  return parsed.data;
}
