import type {
  Act,
  AwaitedArrival,
  PushPriority,
  RecordType,
  RefusalBody,
  SealedPoint,
  Subject,
} from '@homeport/shared';
import type { CircleList } from '../circles/circle-list';
import type { Envelopes } from '../circles/envelopes';
import type { Base } from '../core/base';
import { inSlices } from '../core/in-slices';
import type { QueuedPoint } from './point-queue';

interface Item {
  id: string;
  /** Set once the server has refused the item for good. It then waits for its owner to decide. */
  refusal?: RefusalBody;
}

export interface RecordItem extends Item {
  kind: 'record';
  circleId: string;
  type: RecordType;
  body: unknown;
  subject?: Subject;
  push?: PushPriority;
  /** It may leave only while the phone is marked lost. */
  isFromPause?: boolean;
}

interface PointsItem extends Item {
  kind: 'points';
  circleId: string;
  points: QueuedPoint[];
}

interface PauseItem extends Item {
  kind: 'pause';
  circleId?: undefined;
  pausedUntil: number | null;
}

interface HoldItem extends Item {
  kind: 'hold' | 'cancelHold';
  circleId: string;
  body?: unknown;
  dueTs: number;
  arrival?: AwaitedArrival;
}

/** Items rest unsealed in the phone's encrypted storage, and take the key of the day they leave. */
export type OutboxItem = RecordItem | PointsItem | PauseItem | HoldItem;

/** Each lane keeps its own order, and waits for no lane after it. */
export const LANES = ['alerts', 'sharing', 'edits', 'chat', 'points'] as const;
export type Lane = (typeof LANES)[number];

export function laneOf(item: OutboxItem): Lane {
  switch (item.kind) {
    case 'points':
      return 'points';
    case 'pause':
      return 'sharing';
    case 'hold':
    case 'cancelHold':
      // Editing a place deletes its holds, so they have to stay in order with the edits.
      return item.arrival ? 'edits' : 'alerts';
    case 'record':
      if (item.type === 'alert') return 'alerts';
      return item.type === 'message' || item.type === 'reaction' ? 'chat' : 'edits';
  }
}

export function tellsOfPause(item: OutboxItem): boolean {
  if (item.kind === 'points') return item.points.some((point) => point.isFromPause);
  return item.kind === 'record' && item.isFromPause === true;
}

/** What is left of such an item once the phone has been found. Readers get over the gap in numbers. */
export function withoutPause(item: OutboxItem): OutboxItem[] {
  if (item.kind !== 'points') return [];
  const points = item.points.filter((point) => !point.isFromPause);
  return points.length > 0 ? [{ ...item, points }] : [];
}

export async function sealItem(
  { clock, circles, envelopes }: Base & { circles: CircleList; envelopes: Envelopes },
  item: OutboxItem,
): Promise<Act> {
  if (item.kind === 'pause') return { type: 'pause.set', pausedUntil: item.pausedUntil };
  const { id, circleId } = item;
  const circle = circles.get(circleId);

  if (item.kind === 'points') {
    const points: SealedPoint[] = [];
    await inSlices(clock, item.points, (point) =>
      points.push(envelopes.seal(circles.get(circleId), 'point', point.id, point.body)),
    );
    return { type: 'location.put', circleId, points };
  }

  if (item.kind === 'record') {
    const { type, body, subject, push } = item;
    const record = { ...envelopes.seal(circle, type, id, body), type, subject, push };
    return { type: 'record.put', circleId, record };
  }

  const delayMs = Math.max(0, Math.round(item.dueTs - clock.now()));
  const hold = { circleId, delayMs, arrival: item.arrival };
  if (item.kind === 'cancelHold') return { ...hold, type: 'hold.cancel', alertId: id };
  return { ...hold, type: 'hold.put', alert: envelopes.seal(circle, 'alert', id, item.body) };
}
