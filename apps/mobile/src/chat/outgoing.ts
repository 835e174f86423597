import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { OPENING_RECORD } from '../requests/request-records';
import { laneOf, type OutboxItem, type RecordItem } from '../ws/outbox-item';
import type { Received } from '../ws/record-kind';
import { MESSAGE_RECORD, REACTION_RECORD } from './message';

/** This phone's messages, reactions and requests, until they come back in the circle's log. */
export interface Outgoing {
  /** With no socket, the server acknowledges an item some time before the log brings it back. */
  acknowledgedOf(circleId: string): StoreApi<{ items: RecordItem[] }>;
  findUnsent(circleId: string, id: string): RecordItem | undefined;
}

function isChatItem(item: OutboxItem): item is RecordItem {
  if (laneOf(item) === 'chat') return true;
  const isRequest = item.kind === 'record' && item.type === OPENING_RECORD.type;
  return isRequest && OPENING_RECORD.body.safeParse(item.body).success;
}

export function chatItemsOf(items: OutboxItem[], circleId: string): RecordItem[] {
  return items.filter(isChatItem).filter((item) => item.circleId === circleId);
}

export function trackOutgoing({ stores, events, outbox, records }: Core): Outgoing {
  const acknowledgedOf = stores.perCircle<{ items: RecordItem[] }>('chat/acknowledged', {
    items: [],
  });

  function findUnsent(circleId: string, id: string): RecordItem | undefined {
    return chatItemsOf(outbox.store.getState().items, circleId).find((item) => item.id === id);
  }

  /** The log proves that the server has it, whether or not its answer has come. */
  function forget({ circleId, id, isMine }: Received<unknown>): void {
    if (!isMine) return;
    const unsent = findUnsent(circleId, id);
    if (unsent) outbox.discard(unsent);
    acknowledgedOf(circleId).setState(({ items }) => ({
      items: items.filter((item) => item.id !== id),
    }));
  }

  events.on('sent', (item) => {
    if (!isChatItem(item) || !findUnsent(item.circleId, item.id)) return;
    acknowledgedOf(item.circleId).setState(({ items }) => ({ items: [...items, item] }));
  });
  records.on(MESSAGE_RECORD, forget);
  records.on(REACTION_RECORD, forget);
  records.on(OPENING_RECORD, forget);

  return { acknowledgedOf, findUnsent };
}
