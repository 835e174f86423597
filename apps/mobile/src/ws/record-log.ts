import { RecordPage, TRUST_TYPES, type Appended, type StoredRecord } from '@homeport/shared';
import type { Local } from '../core/create-core';
import { inSlices } from '../core/in-slices';
import type { Snapshots } from './snapshots';

/** Reads a circle's log in order, and remembers how far it has got. */
export interface RecordLog {
  /** Takes a live record if it is the very next one. Otherwise the phone has to catch up. */
  takeLive(circleId: string, appended: Appended): boolean;
  readToEnd(circleId: string): Promise<void>;
}

export function createRecordLog(parts: Local & { snapshots: Snapshots }): RecordLog {
  const { clock, stores, events, api, circles, inbox, snapshots } = parts;
  const cursorOf = stores.perCircle('record-cursor', { ts: 0 });
  const cursorTs = (circleId: string): number => cursorOf(circleId).getState().ts;

  function moveCursor(circleId: string, ts: number): void {
    if (circles.find(circleId) && ts > cursorTs(circleId)) cursorOf(circleId).setState({ ts });
  }

  function take(circleId: string, record: StoredRecord, isLive: boolean): void {
    if (record.ts <= cursorTs(circleId)) return;
    stores.atomically(() => {
      inbox.deliver(circleId, record, { isLive });
      moveCursor(circleId, record.ts);
    });
  }

  /** The records behind a new card or key cannot be opened until a snapshot has applied it. */
  function changesTrust(circleId: string, record: StoredRecord): boolean {
    return TRUST_TYPES.includes(record.type) && record.ts > circles.get(circleId).trustTs;
  }

  async function readPage(circleId: string): Promise<RecordPage> {
    const afterTs = cursorTs(circleId);
    const page = RecordPage.parse(await api.get(`/v1/circles/${circleId}/records`, { afterTs }));
    if (page.records.some((record) => changesTrust(circleId, record))) {
      await snapshots.refresh(circleId);
    }
    await inSlices(clock, page.records, (record) => take(circleId, record, false));
    moveCursor(circleId, page.cursorTs);
    return page;
  }

  return {
    takeLive(circleId, { record, previousTs }) {
      if (record.ts <= cursorTs(circleId)) return true;
      if (previousTs !== cursorTs(circleId) || changesTrust(circleId, record)) return false;
      take(circleId, record, true);
      return true;
    },

    async readToEnd(circleId) {
      let page = await readPage(circleId);
      while (page.hasMore) page = await readPage(circleId);
      if (circles.find(circleId)) events.emit('caughtUp', circleId);
    },
  };
}
