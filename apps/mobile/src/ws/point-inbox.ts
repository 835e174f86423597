import type { StoredPoint } from '@homeport/shared';
import type { CircleList } from '../circles/circle-list';
import type { Envelopes } from '../circles/envelopes';
import type { Base } from '../core/base';
import { NumberedPoint, toPosition, type Position } from '../location/point';
import type { Positions } from '../location/positions';

/** The phone has all of a member's points up to this one. */
type Cursor = Pick<Position, 'receivedUs' | 'number'>;

const START: Cursor = { receivedUs: 0, number: 0 };

/** Opens the points that come from the server, one member's at a time, and notices what is missed. */
export interface PointInbox {
  /** For live points and a snapshot's. Earlier ones may be missing. */
  takeNewest(circleId: string, points: StoredPoint[]): void;
  /** For points that the server has listed as the next after the cursor. */
  takeNext(circleId: string, points: StoredPoint[]): void;
  cursorUs(circleId: string, memberId: string): number;
  /** Whether the phone has heard, since launch, of a point that lies beyond the cursor. */
  isBehind(circleId: string, memberId: string): boolean;
}

type PointInboxParts = Base & { circles: CircleList; envelopes: Envelopes; positions: Positions };

export function createPointInbox(parts: PointInboxParts): PointInbox {
  const { stores, circles, envelopes, positions } = parts;
  const cursorsOf = stores.perCircle<Record<string, Cursor | undefined>>('point-cursors', {});
  const newestUs = new Map<string, number>();
  const cursorOf = (circleId: string, memberId: string): Cursor =>
    cursorsOf(circleId).getState()[memberId] ?? START;

  function open(circleId: string, stored: StoredPoint): Position[] {
    const { id, envelope, memberId: senderId, receivedUs } = stored;
    const body = envelopes.open(circles.get(circleId), { type: 'point', id, senderId, envelope });
    const { data: point } = NumberedPoint.safeParse(body);
    return point ? [toPosition(point, id, receivedUs)] : [];
  }

  function take(circleId: string, points: StoredPoint[], { areNext }: { areNext: boolean }): void {
    const last = points.at(-1);
    if (!last || last.memberId === circles.get(circleId).myId) return;
    const { memberId, receivedUs } = last;
    const cursor = cursorOf(circleId, memberId);
    if (receivedUs <= cursor.receivedUs) return;
    newestUs.set(memberId, Math.max(receivedUs, newestUs.get(memberId) ?? 0));

    const opened = points.flatMap((point) => open(circleId, { ...point, memberId }));
    positions.add(circleId, memberId, opened);
    const isUnbroken = points.every(
      (_, index) => opened[index]?.number === cursor.number + index + 1,
    );
    if (!areNext && !isUnbroken) return;
    const { number } = opened.at(-1) ?? cursor;
    cursorsOf(circleId).setState({ [memberId]: { receivedUs, number } });
  }

  return {
    takeNewest: (circleId, points) => take(circleId, points, { areNext: false }),
    takeNext: (circleId, points) => take(circleId, points, { areNext: true }),
    cursorUs: (circleId, memberId) => cursorOf(circleId, memberId).receivedUs,
    isBehind: (circleId, memberId) =>
      (newestUs.get(memberId) ?? 0) > cursorOf(circleId, memberId).receivedUs,
  };
}
