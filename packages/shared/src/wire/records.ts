import { z } from 'zod';
import { MAX_RECORD_CHARS } from '../limits';
import { Base64, Id, Timestamp } from './fields';

export const RecordType = z.enum([
  'card',
  'rotation',
  'settings',
  'status',
  'place',
  'place_event',
  'trip',
  'message',
  'reaction',
  'request',
  'alert',
  'lost',
]);
export type RecordType = z.infer<typeof RecordType>;

/** The records from which a phone works out who is in a circle, and its keys. */
export const TRUST_TYPES: RecordType[] = ['card', 'rotation'];

/** The records that last only as long as the circle's location history. */
export const HISTORY_TYPES: RecordType[] = ['place_event', 'trip'];

/**
 * What a record does to the thing it is about (a place, an alert, a request). Records that still
 * stand are the circle's current state, which a new member gets along with everything newer.
 * - `set` becomes the only standing record of its subject;
 * - `note` stands for as long as its subject does;
 * - `close` leaves nothing of its subject standing.
 */
export const Subject = z.object({ id: Id, effect: z.enum(['set', 'note', 'close']) });
export type Subject = z.infer<typeof Subject>;

export const PushPriority = z.enum(['high', 'normal']);
export type PushPriority = z.infer<typeof PushPriority>;

export const SealedRecord = z.object({ id: Id, envelope: Base64.max(MAX_RECORD_CHARS) });
export type SealedRecord = z.infer<typeof SealedRecord>;

export const NewRecord = SealedRecord.extend({
  type: RecordType,
  subject: Subject.optional(),
  push: PushPriority.optional(),
});
export type NewRecord = z.infer<typeof NewRecord>;

export const StoredRecord = SealedRecord.extend({
  type: RecordType,
  senderId: Id,
  /** The server's time. It rises with every record of a circle, so it is also their order. */
  ts: Timestamp,
});
export type StoredRecord = z.infer<typeof StoredRecord>;

export const AfterQuery = z.object({ afterTs: z.coerce.number().pipe(Timestamp) });

export const RecordPage = z.object({
  records: z.array(StoredRecord),
  cursorTs: Timestamp,
  hasMore: z.boolean(),
});
export type RecordPage = z.infer<typeof RecordPage>;
