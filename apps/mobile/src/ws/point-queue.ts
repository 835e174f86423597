import { MAX_POINTS_PER_BATCH } from '@homeport/shared';
import type { NumberedPoint } from '../location/point';
import { circleKey, type Stores } from '../store/stores';

export interface QueuedPoint {
  id: string;
  body: NumberedPoint;
  /** It may leave only while the phone is marked lost. */
  isFromPause?: boolean;
}

/** A circle's unsent points, oldest first. Adding one costs the same however many are waiting. */
export interface PointQueue {
  push(circleId: string, point: QueuedPoint): void;
  /** Hands the oldest points to `keep`, if there are any, and lets go of them. */
  takeBatch(circleId: string, keep: (points: QueuedPoint[]) => void): void;
}

export function createPointQueue(stores: Stores): PointQueue {
  const rangeOf = stores.perCircle('unsent', { first: 0, next: 0 });
  const keyOf = (circleId: string, index: number): string => circleKey(circleId, 'unsent', index);

  return {
    push(circleId, point) {
      const { next } = rangeOf(circleId).getState();
      stores.write(keyOf(circleId, next), point);
      rangeOf(circleId).setState({ next: next + 1 });
    },

    takeBatch(circleId, keep) {
      const { first, next } = rangeOf(circleId).getState();
      const length = Math.min(next - first, MAX_POINTS_PER_BATCH);
      if (length === 0) return;

      const keys = Array.from({ length }, (_, offset) => keyOf(circleId, first + offset));
      stores.atomically(() => {
        keep(keys.flatMap((key) => stores.read<QueuedPoint>(key) ?? []));
        rangeOf(circleId).setState({ first: first + length });
        keys.forEach(stores.remove);
      });
    },
  };
}
