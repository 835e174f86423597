import { z } from 'zod';
import { END_OF_TIME } from '../time';

/** Lower case only: ids are signed, and PostgreSQL gives every UUID back in lower case. */
export const Id = z.uuid().lowercase();

/** Milliseconds since 1970. */
export const Timestamp = z.int().min(0).max(END_OF_TIME);

/** Canonical base64 only. Zod's own check lets through padding bits that phones cannot decode. */
export const Base64 = z
  .string()
  .regex(/^[A-Za-z0-9+/]*(?:[AQgw]==|[AEIMQUYcgkosw048]=)?$/, 'must be base64')
  .refine((text) => text.length % 4 === 0, 'must be base64');

export const Bytes32 = Base64.regex(/^[^=]{43}=$/, 'must be 32 bytes');
