import { limitsOf, Refusal, type TierLimits } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Base } from '../core/base';
import type { Circle } from './circle';

export interface CirclesState {
  circles: Circle[];
  selectedId?: string;
  /** The name of a circle that this phone was removed from, until its owner has been told. */
  removedFrom?: string;
}

/** The circles that this phone is in. */
export interface CircleList {
  store: StoreApi<CirclesState>;
  all(): Circle[];
  find(circleId: string): Circle | undefined;
  /** Refuses, as the server would, if the phone is no longer in the circle. */
  get(circleId: string): Circle;
  limits(circleId: string): TierLimits;
  add(circle: Circle): void;
  update(circleId: string, change: Partial<Circle>): void;
  drop(circleId: string): void;
  select(circleId: string): void;
}

export function selectedCircle({ circles, selectedId }: CirclesState): Circle | undefined {
  return circles.find((circle) => circle.id === selectedId) ?? circles[0];
}

export function createCircleList({ stores, clock }: Base): CircleList {
  const store = stores.saved<CirclesState>('circles', { circles: [] });
  const all = (): Circle[] => store.getState().circles;
  const find = (circleId: string): Circle | undefined => all().find(({ id }) => id === circleId);
  const allBut = (circleId: string): Circle[] => all().filter(({ id }) => id !== circleId);

  return {
    store,
    all,
    find,
    get(circleId) {
      const circle = find(circleId);
      if (!circle) throw new Refusal('not_a_member');
      return circle;
    },
    limits: (circleId) => limitsOf(find(circleId)?.subscription ?? null, clock.now()),
    add: (circle) =>
      store.setState({ circles: [...allBut(circle.id), circle], selectedId: circle.id }),
    update: (circleId, change) =>
      store.setState({
        circles: all().map((circle) =>
          circle.id === circleId ? { ...circle, ...change } : circle,
        ),
      }),
    drop: (circleId) => store.setState({ circles: allBut(circleId) }),
    select: (selectedId) => store.setState({ selectedId }),
  };
}
