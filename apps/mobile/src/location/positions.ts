import { sharingStateOf, type StoredPoint } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import { seatOf } from '../circles/circle';
import type { CircleList } from '../circles/circle-list';
import type { Envelopes } from '../circles/envelopes';
import type { Base } from '../core/base';
import type { Consent } from './consent';
import { createHistory, type History } from './history';
import { isNewer, Point, toPosition, type Position } from './point';

/** Where each member is and has been. A paused member is nowhere. */
export interface Positions {
  /** For hearing of changes, by member id. Read through `latest`, which hides the paused. */
  storeOf(circleId: string): StoreApi<Record<string, Position | undefined>>;
  latest(circleId: string, memberId: string): Position | undefined;
  everyone(circleId: string): Position[];
  between(circleId: string, memberId: string, fromTs: number, toTs: number): Position[];
  open(circleId: string, point: StoredPoint): Position | undefined;
  add(circleId: string, memberId: string, positions: Position[]): void;
  /** Opens and adds one member's points. False if any needs a key or card that the phone lacks. */
  receive(circleId: string, points: StoredPoint[]): boolean;
  /** When the server got the member's newest point that it has told us of since launch. */
  newestUs(memberId: string): number;
  /** Unlike the rest, it does not hide the paused. */
  history: History;
}

type PositionsParts = Base & { circles: CircleList; envelopes: Envelopes; consent: Consent };

export function createPositions(parts: PositionsParts): Positions {
  const { clock, stores, events, circles, envelopes, consent } = parts;
  const storeOf = stores.perCircle<Record<string, Position | undefined>>('positions', {});
  const history = createHistory(stores);
  const newestUs = new Map<string, number>();

  function isVisible(circleId: string, memberId: string): boolean {
    const circle = circles.find(circleId);
    if (memberId === circle?.myId) return consent.mayShare(circleId);
    const seat = circle && seatOf(circle, memberId);
    return seat !== undefined && sharingStateOf(seat, clock.now()) !== 'paused';
  }

  function latest(circleId: string, memberId: string): Position | undefined {
    return isVisible(circleId, memberId) ? storeOf(circleId).getState()[memberId] : undefined;
  }

  function open(circleId: string, stored: StoredPoint): Position | undefined {
    const { id, envelope, memberId: senderId, receivedUs } = stored;
    const body = envelopes.open(circles.get(circleId), { type: 'point', id, senderId, envelope });
    const { data: point } = Point.safeParse(body);
    return point && toPosition(point, id, receivedUs);
  }

  function add(circleId: string, memberId: string, positions: Position[]): void {
    history.add(circleId, memberId, positions);
    const current = storeOf(circleId).getState()[memberId];
    const newest = positions.reduce((best, next) => (isNewer(next, best) ? next : best), current);
    if (!newest || newest === current) return;
    storeOf(circleId).setState({ [memberId]: newest });
    events.emit('moved', circleId, memberId, newest);
  }

  return {
    storeOf,
    history,
    open,
    add,
    newestUs: (memberId) => newestUs.get(memberId) ?? 0,

    latest,
    everyone: (circleId) =>
      circles.find(circleId)?.seats.flatMap((seat) => latest(circleId, seat.id) ?? []) ?? [],

    between: (circleId, memberId, fromTs, toTs) =>
      isVisible(circleId, memberId) ? history.read(circleId, memberId, fromTs, toTs) : [],

    receive(circleId, points) {
      const last = points.at(-1);
      if (!last) return true;
      const { memberId, receivedUs } = last;
      newestUs.set(memberId, receivedUs);
      const opened = points.flatMap((point) => open(circleId, { ...point, memberId }) ?? []);
      add(circleId, memberId, opened);
      return opened.length === points.length;
    },
  };
}
