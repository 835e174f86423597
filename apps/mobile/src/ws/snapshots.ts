import { isRefusal, Snapshot, type StoredRecord } from '@homeport/shared';
import type { Circle } from '../circles/circle';
import { acceptRemoval } from '../circles/forget-circle';
import { publishRotation } from '../circles/rotation';
import { judgeTrustRecord } from '../circles/trust';
import type { Local } from '../core/create-core';
import { oneAtATime } from '../core/one-at-a-time';
import { perKey } from '../core/per-key';

const MAX_TRIES = 5;

/** Keeps a circle's keys, members, live alerts and pins up to date. History is `Sync`'s job. */
export interface Snapshots {
  /** Fails while offline. If the phone has been removed, it forgets the circle. */
  refresh(circleId: string): Promise<void>;
  /** Makes a change that needs an up-to-date circle, and tries again if others got there first. */
  change(circleId: string, attempt: (circle: Circle) => Promise<void>): Promise<void>;
}

function isLostRace(error: unknown): boolean {
  return isRefusal(error, 'circle_changed', 'old_key', 'rotation_due');
}

export function createSnapshots(parts: Local): Snapshots {
  const { api, circles, keyring, inbox, pointInbox } = parts;
  const refresherOf = perKey((circleId) => oneAtATime(() => refreshAndRotate(circleId)));
  const refresh = (circleId: string): Promise<void> => refresherOf(circleId)();

  async function refreshAndRotate(circleId: string): Promise<void> {
    try {
      for (let tries = 0; tries < MAX_TRIES; tries++) {
        const { rotationDue } = await readSnapshot(circleId);
        if (!rotationDue) return;
        await publishRotation(parts, circles.get(circleId)).catch((error: unknown) => {
          if (!isLostRace(error)) throw error;
        });
      }
    } catch (error) {
      if (!isRefusal(error, 'not_a_member')) throw error;
      await acceptRemoval(parts, circleId);
    }
  }

  async function readSnapshot(circleId: string): Promise<Snapshot> {
    const afterTs = circles.get(circleId).trustTs;
    const snapshot = Snapshot.parse(await api.get(`/v1/circles/${circleId}`, { afterTs }));

    for (const record of snapshot.trustRecords) await applyTrustRecord(circleId, record);
    saveSeats(circleId, snapshot);
    for (const point of snapshot.latestPoints) pointInbox.takeNewest(circleId, [point]);
    for (const alert of snapshot.liveAlerts) inbox.deliver(circleId, alert, { isLive: false });
    return snapshot;
  }

  /** An unchanged circle keeps its identity, so that no screen redraws for it. */
  function saveSeats(circleId: string, { seats, subscription }: Snapshot): void {
    const known = circles.get(circleId);
    const isSame =
      JSON.stringify([seats, subscription]) === JSON.stringify([known.seats, known.subscription]);
    if (!isSame) circles.update(circleId, { seats, subscription });
  }

  async function applyTrustRecord(circleId: string, record: StoredRecord): Promise<void> {
    const circle = circles.get(circleId);
    const verdict = judgeTrustRecord(parts, circle, record);
    const trustTs = record.ts;

    switch (verdict.kind) {
      case 'ignored':
        return circles.update(circleId, { trustTs });
      case 'card':
        return circles.update(circleId, { trustTs, people: verdict.people });
      case 'rotated': {
        const keyVersion = circle.keyVersion + 1;
        await keyring.add(circleId, keyVersion, verdict.key);
        return circles.update(circleId, { trustTs, keyVersion, people: verdict.people });
      }
      case 'shutOut':
        // The members have moved on to a key without us, so the seat is of no use.
        await api.post(`/v1/circles/${circleId}/leave`, {});
        return acceptRemoval(parts, circleId);
    }
  }

  return {
    refresh,

    async change(circleId, attempt) {
      for (let tries = 1; ; tries++) {
        await refresh(circleId);
        try {
          await attempt(circles.get(circleId));
          return await refresh(circleId);
        } catch (error) {
          if (!isLostRace(error) || tries === MAX_TRIES) throw error;
        }
      }
    },
  };
}
