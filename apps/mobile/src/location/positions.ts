import { sharingStateOf } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import { seatOf } from '../circles/circle';
import type { CircleList } from '../circles/circle-list';
import type { Base } from '../core/base';
import type { Consent } from './consent';
import { createHistory, type History } from './history';
import { isNewer, type Position } from './point';

/** Where each member is and has been. A paused member is nowhere. */
export interface Positions {
  /** For hearing of changes, by member id. Read through `latest`, which hides the paused. */
  storeOf(circleId: string): StoreApi<Record<string, Position | undefined>>;
  latest(circleId: string, memberId: string): Position | undefined;
  everyone(circleId: string): Position[];
  between(circleId: string, memberId: string, fromTs: number, toTs: number): Position[];
  add(circleId: string, memberId: string, positions: Position[]): void;
  /** Unlike the rest, it does not hide the paused. */
  history: History;
}

type PositionsParts = Base & { circles: CircleList; consent: Consent };

export function createPositions(parts: PositionsParts): Positions {
  const { clock, stores, events, circles, consent } = parts;
  const storeOf = stores.perCircle<Record<string, Position | undefined>>('positions', {});
  const history = createHistory(stores);

  function isVisible(circleId: string, memberId: string): boolean {
    const circle = circles.find(circleId);
    if (memberId === circle?.myId) return consent.mayShare(circleId);
    const seat = circle && seatOf(circle, memberId);
    return seat !== undefined && sharingStateOf(seat, clock.now()) !== 'paused';
  }

  function latest(circleId: string, memberId: string): Position | undefined {
    return isVisible(circleId, memberId) ? storeOf(circleId).getState()[memberId] : undefined;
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
    add,
    latest,
    everyone: (circleId) =>
      circles.find(circleId)?.seats.flatMap((seat) => latest(circleId, seat.id) ?? []) ?? [],

    between: (circleId, memberId, fromTs, toTs) =>
      isVisible(circleId, memberId) ? history.read(circleId, memberId, fromTs, toTs) : [],
  };
}
