import { z } from 'zod';
import { MAX_POINTS_PER_BATCH } from '../limits';
import { DAY_MS } from '../time';
import { Id, Timestamp } from './fields';
import { SealedPoint } from './points';
import { NewRecord, SealedRecord } from './records';

const PutPoints = z.object({
  type: z.literal('location.put'),
  circleId: Id,
  points: z.array(SealedPoint).min(1).max(MAX_POINTS_PER_BATCH),
});

const PutRecord = z.object({ type: z.literal('record.put'), circleId: Id, record: NewRecord });

const SetPause = z.object({ type: z.literal('pause.set'), pausedUntil: Timestamp.nullable() });

/** The arrival that an arrive-by alert waits for. Any member may write such a hold. */
export const AwaitedArrival = z.object({ placeId: Id, memberId: Id });
export type AwaitedArrival = z.infer<typeof AwaitedArrival>;

/** A delay, not a time, so that a phone's wrong clock cannot move an alert. */
const HoldDelayMs = z
  .int()
  .min(0)
  .max(9 * DAY_MS);

const PutHold = z.object({
  type: z.literal('hold.put'),
  circleId: Id,
  alert: SealedRecord,
  delayMs: HoldDelayMs,
  arrival: AwaitedArrival.optional(),
});

const CancelHold = z.object({
  type: z.literal('hold.cancel'),
  circleId: Id,
  alertId: Id,
  delayMs: HoldDelayMs,
  arrival: AwaitedArrival.optional(),
});

/** Whatever a phone's outbox sends, by socket or by HTTP. Repeating an act changes nothing. */
export const Act = z.discriminatedUnion('type', [
  PutPoints,
  PutRecord,
  SetPause,
  PutHold,
  CancelHold,
]);
export type Act = z.infer<typeof Act>;
export type ActOf<Type extends Act['type']> = Extract<Act, { type: Type }>;
