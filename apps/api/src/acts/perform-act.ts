import type { Act, ActOf } from '@homeport/shared';
import { asMember, type LockedByMember } from '../db/circle-lock';
import { savePause } from '../db/devices';
import { cancelHold, putHold } from '../db/holds';
import { putRecord } from '../db/record-writes';
import type { Relay } from '../relay';
import { putPoints } from './put-points';

/** Resolves once the act is committed. The socket and HTTP both come through here. */
export async function performAct(relay: Relay, deviceId: string, act: Act): Promise<void> {
  relay.actQuota.spend(isEmergency(act) ? `alerts ${deviceId}` : deviceId);

  switch (act.type) {
    case 'location.put':
      return putPoints(relay, deviceId, act);
    case 'record.put':
      return appendToLog(relay, deviceId, act);
    case 'pause.set':
      return setPause(relay, deviceId, act);
    case 'hold.put':
      return inCircle(relay, deviceId, act.circleId, (locked) => putHold(locked, act));
    case 'hold.cancel':
      return inCircle(relay, deviceId, act.circleId, (locked) => cancelHold(locked, act));
  }
}

/** These have an allowance of their own, which no backlog can use up. */
function isEmergency(act: Act): boolean {
  if (act.type === 'record.put') return act.record.type === 'alert';
  return (act.type === 'hold.put' || act.type === 'hold.cancel') && !act.arrival;
}

function inCircle<Result>(
  { db, clock }: Relay,
  deviceId: string,
  circleId: string,
  work: (locked: LockedByMember) => Promise<Result>,
): Promise<Result> {
  return asMember(db, { deviceId, circleId, now: clock.now() }, work);
}

async function appendToLog(
  relay: Relay,
  deviceId: string,
  { circleId, record }: ActOf<'record.put'>,
): Promise<void> {
  const appended = await inCircle(relay, deviceId, circleId, (locked) => putRecord(locked, record));
  if (appended) await relay.announce.record(circleId, appended);
}

async function setPause(
  { db, announce }: Relay,
  deviceId: string,
  { pausedUntil }: ActOf<'pause.set'>,
): Promise<void> {
  const circleIds = await savePause(db, deviceId, pausedUntil);
  await Promise.all(circleIds.map((circleId) => announce.change({ circleId })));
}
