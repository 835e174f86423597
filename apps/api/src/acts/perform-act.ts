import type { Act, ActOf } from '@homeport/shared';
import { asMember, type LockedByMember } from '../db/circle-lock';
import { savePause } from '../db/devices';
import { cancelHold, putHold } from '../db/holds';
import { putRecord } from '../db/record-writes';
import type { Relay } from '../relay';
import { putPoints } from './put-points';

/** Resolves once the act is committed. The socket and HTTP both come through here. */
export async function performAct(relay: Relay, deviceId: string, act: Act): Promise<void> {
  const spender = isEmergency(act) ? `alerts ${deviceId}` : deviceId;
  relay.actsInFlight.spend(spender);
  try {
    relay.actQuota.spend(spender);
    await commit(relay, deviceId, act);
  } finally {
    relay.actsInFlight.refund(spender);
  }
}

/** These have an allowance of their own, which no backlog can use up. */
function isEmergency(act: Act): boolean {
  if (act.type === 'record.put') return act.record.type === 'alert';
  return (act.type === 'hold.put' || act.type === 'hold.cancel') && !act.arrival;
}

function commit(relay: Relay, deviceId: string, act: Act): Promise<void> {
  switch (act.type) {
    case 'location.put':
      return putPoints(relay, deviceId, act);
    case 'record.put':
      return inCircle(relay, deviceId, act.circleId, (locked) => putRecord(locked, act.record));
    case 'pause.set':
      return setPause(relay, deviceId, act);
    case 'hold.put':
      return inCircle(relay, deviceId, act.circleId, (locked) => putHold(locked, act));
    case 'hold.cancel':
      return inCircle(relay, deviceId, act.circleId, (locked) => cancelHold(locked, act));
  }
}

async function inCircle(
  { db, clock, feed }: Relay,
  deviceId: string,
  circleId: string,
  work: (locked: LockedByMember) => Promise<void>,
): Promise<void> {
  await asMember(db, { deviceId, circleId, now: clock.now() }, work);
  await feed.catchUp();
}

async function setPause(
  { db, feed }: Relay,
  deviceId: string,
  { pausedUntil }: ActOf<'pause.set'>,
): Promise<void> {
  await savePause(db, deviceId, pausedUntil);
  await feed.catchUp();
}
