import type { RecordType, StoredRecord } from '@homeport/shared';
import { seatOf } from '../circles/circle';
import type { CircleList } from '../circles/circle-list';
import type { Envelopes } from '../circles/envelopes';
import type { Base } from '../core/base';
import { perKey } from '../core/per-key';
import type { Received, RecordKind } from './record-kind';

/** Opens the records that come from the server, and hands each to the features that read it. */
export interface Inbox {
  /**
   * The listener gets each record once, in the order that every phone sees, this phone's own
   * included. Alerts alone also jump the queue: one may come early and then again in its turn.
   */
  on<Body>(kind: RecordKind<Body>, listener: (record: Received<Body>) => void): void;
  deliver(circleId: string, record: StoredRecord, how: { isLive: boolean }): void;
}

type Reader = (record: Received<unknown>) => void;

export function createInbox({
  ports,
  stores,
  circles,
  envelopes,
}: Base & { circles: CircleList; envelopes: Envelopes }): Inbox {
  const readersOf = perKey<Reader[]>(() => []);

  function tellReaders(type: RecordType, record: Received<unknown>): void {
    for (const read of readersOf(type)) {
      try {
        read(record);
      } catch (error) {
        // One feature's fault must not hold back the records behind this one.
        ports.reportError(error);
      }
    }
  }

  return {
    on(kind, listener) {
      readersOf(kind.type).push((record) => {
        const parsed = kind.body.safeParse(record.body);
        if (parsed.success) listener({ ...record, body: parsed.data });
      });
    },

    deliver(circleId, record, { isLive }) {
      const circle = circles.get(circleId);
      const body = envelopes.open(circle, record);
      if (body === undefined) return;

      const { id, senderId, ts } = record;
      const isMine = senderId === circle.myId;
      const isFromBeforeJoining = ts < (seatOf(circle, circle.myId)?.joinedTs ?? 0);
      const received = { circleId, id, senderId, ts, body, isMine, isFromBeforeJoining, isLive };
      stores.atomically(() => tellReaders(record.type, received));
    },
  };
}
