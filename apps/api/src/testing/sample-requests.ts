import { randomBytes, randomUUID } from 'node:crypto';
import {
  newCircle,
  newInvite,
  newKeys,
  pointAct,
  recordAct,
  registrationFor,
  sealed,
} from './client';

/** A well-formed act of every type. */
export function sampleActs(circleId, memberId) {
  const subject = { id: randomUUID(), effect: 'set' };
  const hold = { circleId, delayMs: 60_000, arrival: { placeId: subject.id, memberId } };
  return [
    pointAct(circleId),
    recordAct(circleId, 'alert', { ...sealed(), subject, push: 'high' }),
    recordAct(circleId, 'place', { ...sealed(), subject }),
    { type: 'pause.set', pausedUntil: null },
    { type: 'hold.put', circleId, delayMs: 60_000, alert: sealed() },
    { type: 'hold.cancel', ...hold, alertId: randomUUID() },
  ];
}

/** A member of a new circle, with what they would put in each route's path, query and body. */
export async function sampleRequests(url) {
  const { circleId, path, clients } = await newCircle(url, 2);
  const [ada, ben] = clients;
  const lookupId = await newInvite(ada, path);
  const cell = { row: 77, column: -155 };
  const seat = { memberId: randomUUID(), card: sealed() };
  const invite = { lookupId: randomBytes(32).toString('base64'), sealed: 'AAAA', keyVersion: 1 };
  const seatIds = [ada.memberId, ben.memberId];

  const bodies = {
    devices: [await registrationFor(url, newKeys())],
    acts: sampleActs(circleId, ben.memberId),
    circles: [{ circleId: randomUUID(), ...seat }],
    invites: [invite],
    lookup: [{ lookupId }],
    join: [{ lookupId, ...seat }],
    rotations: [{ record: sealed(), seatIds, removedId: ben.memberId }],
    lost: [{ isLost: true, notice: sealed() }],
    receipts: [{ receipt: { store: 'app_store', token: 'receipt' }, mayMove: false }],
    'push-token': [{ token: 'token' }],
    addresses: [cell],
    help: [cell],
    search: [{ text: '12 Harbor St', near: cell }],
  };
  return {
    token: ada.token,
    params: { circleId, memberId: ben.memberId, mediaId: randomUUID() },
    query: { afterTs: 0, afterUs: 0, kind: 'voice' },
    bodiesOf: (route) => bodies[route.split('/').at(-1)],
  };
}
