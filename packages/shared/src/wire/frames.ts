import { z } from 'zod';
import { SECOND_MS } from '../time';
import { Id, Timestamp } from './fields';
import { StoredPoint } from './points';
import { StoredRecord, type RecordType } from './records';
import { RefusalBody } from './refusals';

export const SOCKET_PATH = '/v1/socket';
export const PING_INTERVAL_MS = 25 * SECOND_MS;

export const CLOSE_CODES = {
  goingAway: 1001,
  badFrame: 4400,
  unauthorized: 4401,
  replaced: 4409,
  unavailable: 4503,
} as const;

export const PhoneFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(100) }),
  z.object({ type: z.literal('ping') }),
  // The act is checked apart from its frame, so that a bad one is refused by its ref.
  z.object({ type: z.literal('act'), ref: z.int(), act: z.unknown() }),
]);
export type PhoneFrame = z.infer<typeof PhoneFrame>;

const RecordEventName = z.enum([
  'message.put',
  'reaction.put',
  'request.update',
  'alert.new',
  'place.event',
  'key.rotated',
  'circle.update',
]);
type RecordEventName = z.infer<typeof RecordEventName>;

export const EVENT_OF_RECORD: Record<RecordType, RecordEventName> = {
  card: 'circle.update',
  rotation: 'key.rotated',
  settings: 'circle.update',
  status: 'circle.update',
  place: 'circle.update',
  place_event: 'place.event',
  trip: 'circle.update',
  message: 'message.put',
  reaction: 'reaction.put',
  request: 'request.update',
  alert: 'alert.new',
  lost: 'alert.new',
};

export const Appended = z.object({
  record: StoredRecord,
  /** The time of the circle's record before this one, by which a phone sees that it missed none. */
  previousTs: Timestamp,
});
export type Appended = z.infer<typeof Appended>;

const PointEvent = z.object({
  type: z.literal('location.put'),
  circleId: Id,
  points: z.array(StoredPoint),
});

/** With nothing appended, the event only says that the circle's snapshot has changed. */
const RecordEvent = z.object({
  type: RecordEventName,
  circleId: Id,
  appended: Appended.optional(),
});

export type CircleEvent = z.infer<typeof PointEvent> | z.infer<typeof RecordEvent>;

export const RelayFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('welcome') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('answer'), ref: z.int(), refusal: RefusalBody.optional() }),
  PointEvent,
  RecordEvent,
]);
export type RelayFrame = z.infer<typeof RelayFrame>;

export function parseFrame<Frame>(shape: z.ZodType<Frame>, text: string): Frame | undefined {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
