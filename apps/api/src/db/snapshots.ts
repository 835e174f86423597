import { historyStartTs, sharingStateOf, type Snapshot } from '@homeport/shared';
import type { Caller } from './circle-lock';
import { requireCircle } from './circles';
import type { Database, Transaction } from './database';
import { readLatestPoints } from './point-reads';
import { readLiveAlerts, readTrustRecords } from './record-reads';
import { readRoster, requireSeat } from './rosters';
import { isRotationDue } from './rotations';
import { findSubscription } from './subscriptions';

/** Read at one instant, so that no seat comes without its card and no point without its key. */
export function readSnapshot(db: Database, caller: Caller, trustTs: number): Promise<Snapshot> {
  return db.transaction((tx) => readParts(tx, caller, trustTs), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

async function readParts(
  tx: Transaction,
  { deviceId, circleId, now }: Caller,
  trustTs: number,
): Promise<Snapshot> {
  const roster = await readRoster(tx, circleId);
  requireSeat(roster, deviceId);
  const circle = await requireCircle(tx, circleId);
  const subscription = await findSubscription(tx, circleId);
  const sharingIds = roster
    .filter((seat) => sharingStateOf(seat, now) !== 'paused')
    .map((seat) => seat.id);

  return {
    rotationDue: await isRotationDue(tx, circle, now),
    subscription,
    seats: roster.map(({ deviceId, keyVersion, ...seat }) => seat),
    trustRecords: await readTrustRecords(tx, circleId, trustTs),
    liveAlerts: await readLiveAlerts(tx, circleId),
    latestPoints: await readLatestPoints(tx, sharingIds, historyStartTs(subscription, now)),
  };
}
