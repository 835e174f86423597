import type { RecordType } from '@homeport/shared';
import type { z } from 'zod';

/** A kind of record: the type that the server sees, and the shape of what is sealed inside. */
export interface RecordKind<Body> {
  type: RecordType;
  body: z.ZodType<Body>;
}

export function recordKind<Body>(type: RecordType, body: z.ZodType<Body>): RecordKind<Body> {
  return { type, body };
}

export interface Received<Body> {
  circleId: string;
  id: string;
  senderId: string;
  /** When the server stored it. When it happened belongs in the body. */
  ts: number;
  body: Body;
  isMine: boolean;
  /** Part of the state that this phone found on joining, and so no news to it. */
  isFromBeforeJoining: boolean;
  /** False for a record that was missed, and read in catching up. */
  isLive: boolean;
}
