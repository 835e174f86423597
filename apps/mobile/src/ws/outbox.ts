import { HISTORY_TYPES, isRefusal, Refusal, type RecordType } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import { isMyPhoneLost } from '../circles/circle';
import type { Local } from '../core/create-core';
import { isPassing } from '../core/errors';
import { perKey } from '../core/per-key';
import { retrying } from '../core/retrying';
import type { Link } from './link';
import {
  laneOf,
  LANES,
  sealItem,
  tellsOfPause,
  withoutPause,
  type Lane,
  type OutboxItem,
  type RecordItem,
} from './outbox-item';
import { createPointQueue, type QueuedPoint } from './point-queue';
import type { Snapshots } from './snapshots';

type Preparation = (item: RecordItem) => Promise<void>;

/** Whatever this phone has yet to tell the server. An item leaves only once it is acknowledged. */
export interface Outbox {
  store: StoreApi<{ items: OutboxItem[] }>;
  /** Replaces any unsent item that has the same id in the same circle. */
  add(item: OutboxItem): void;
  addPoint(circleId: string, point: QueuedPoint): void;
  /** Work that has to succeed before a record of this type leaves, such as uploading its photo. */
  prepare(type: RecordType, preparation: Preparation): void;
  /** For an item that was set aside. */
  retry(item: OutboxItem): void;
  discard(item: OutboxItem): void;
  flush(): void;
}

export function createOutbox(parts: Local & { link: Link; snapshots: Snapshots }): Outbox {
  const { clock, stores, events, newId, circles, consent, link, snapshots } = parts;
  const store = stores.saved<{ items: OutboxItem[] }>('outbox', { items: [] });
  const pointQueue = createPointQueue(stores);
  const preparations = new Map<RecordType, Preparation>();
  const drainerOf = perKey((lane: Lane) => retrying(parts, () => drain(lane)));
  const items = (): OutboxItem[] => store.getState().items;

  function save(item: OutboxItem): void {
    const others = items().filter(
      ({ id, circleId }) => id !== item.id || circleId !== item.circleId,
    );
    store.setState({ items: [...others, item] });
  }

  function replace(item: OutboxItem, ...replacement: OutboxItem[]): void {
    store.setState({ items: items().flatMap((other) => (other === item ? replacement : other)) });
  }

  function isHeldByPause(item: OutboxItem): boolean {
    const isHistory =
      item.kind === 'points' || (item.kind === 'record' && HISTORY_TYPES.includes(item.type));
    return isHistory && !consent.mayShare(item.circleId);
  }

  function firstIn(lane: Lane): OutboxItem | undefined {
    return items().find((item) => laneOf(item) === lane && !item.refusal && !isHeldByPause(item));
  }

  async function nextBatch(): Promise<OutboxItem | undefined> {
    // A backlog must not take the bandwidth from an alert, nor overtake the end of a pause.
    if (firstIn('alerts')) await drainerOf('alerts')();
    if (firstIn('sharing')) await drainerOf('sharing')();
    if (firstIn('points')) return firstIn('points');

    for (const { id: circleId } of circles.all()) {
      if (!consent.mayShare(circleId)) continue;
      pointQueue.takeBatch(circleId, (points) =>
        save({ kind: 'points', id: newId(), circleId, points }),
      );
    }
    return firstIn('points');
  }

  async function drain(lane: Lane): Promise<void> {
    for (;;) {
      const item = lane === 'points' ? await nextBatch() : firstIn(lane);
      if (!item) return;
      try {
        if (item.circleId && tellsOfPause(item) && (await hasBeenFound(item.circleId))) {
          replace(item, ...withoutPause(item));
          continue;
        }
        await sendUnderCurrentKey(item);
        events.emit('sent', item);
        replace(item);
      } catch (error) {
        if (isRefusal(error, 'paused')) repeatPause();
        if (isPassing(error) || !(error instanceof Refusal)) throw error;
        replace(item, { ...item, refusal: error.toBody() });
      }
    }
  }

  /** Lost mode may have ended while the phone was offline, and with it the override of a pause. */
  async function hasBeenFound(circleId: string): Promise<boolean> {
    await snapshots.refresh(circleId);
    return !isMyPhoneLost(circles.get(circleId));
  }

  async function sendUnderCurrentKey(item: OutboxItem): Promise<void> {
    if (item.kind === 'record') await preparations.get(item.type)?.(item);
    try {
      await link.send(await sealItem(parts, item));
    } catch (error) {
      if (!item.circleId || !isRefusal(error, 'old_key', 'not_a_member')) throw error;
      await snapshots.refresh(item.circleId);
      await link.send(await sealItem(parts, item));
    }
  }

  function add(item: OutboxItem): void {
    save(item);
    void drainerOf(laneOf(item))();
  }

  /** By the server's clock, a pause outlasts its end on a phone whose clock runs ahead. */
  function repeatPause(): void {
    const { pausedUntil } = consent.store.getState();
    add({
      kind: 'pause',
      id: 'pause',
      pausedUntil: pausedUntil > clock.now() ? pausedUntil : null,
    });
  }

  function flush(): void {
    for (const lane of LANES) void drainerOf(lane)();
  }

  link.events.on('connected', flush);
  events.on('woke', flush);
  events.on('circleForgotten', (circleId) =>
    store.setState({ items: items().filter((item) => item.circleId !== circleId) }),
  );

  return {
    store,
    add,
    addPoint(circleId, point) {
      pointQueue.push(circleId, point);
      void drainerOf('points')();
    },
    prepare: (type, preparation) => preparations.set(type, preparation),
    retry: (item) => add({ ...item, refusal: undefined }),
    discard: (item) => replace(item),
    flush,
  };
}
