import { isUsableSealKey, keyVersionOf, openDeviceSeal, openEnvelope } from '@homeport/crypto';
import type { StoredRecord } from '@homeport/shared';
import { base64 } from '@scure/base';
import type { Base } from '../core/base';
import { Card, type Circle, type Trust } from './circle';
import type { Envelopes } from './envelopes';
import type { Keyring } from './keyring';
import { Rotation } from './rotation';

type TrustParts = Pick<Base, 'ports'> & { keyring: Keyring; envelopes: Envelopes };

export type TrustVerdict =
  | { kind: 'ignored' }
  | { kind: 'card'; people: Trust['people'] }
  | { kind: 'rotated'; people: Trust['people']; key: Uint8Array }
  | { kind: 'shutOut' };

const IGNORED: TrustVerdict = { kind: 'ignored' };

/** What the next card or rotation in the circle's log means for whom this phone trusts. */
export function judgeTrustRecord(
  parts: TrustParts,
  circle: Circle,
  record: StoredRecord,
): TrustVerdict {
  const sender = circle.people[record.senderId];
  // The server lacks the current key, and so does anyone who was removed.
  if (keyVersionOf(record.envelope) !== circle.keyVersion) return IGNORED;
  if (record.type === 'rotation') return judgeRotation(parts, circle, record);

  const card = sender
    ? Card.safeParse(parts.envelopes.open(circle, record)).data
    : openNewcomersCard(parts, circle, record);
  if (!card) return IGNORED;
  const person = { keys: sender?.keys ?? card.keys, profile: card.profile };
  return { kind: 'card', people: { ...circle.people, [record.senderId]: person } };
}

/** A newcomer is known by nothing but the circle's key, so their card vouches for itself. */
function openNewcomersCard(
  { ports: { primitives }, keyring }: TrustParts,
  circle: Circle,
  record: StoredRecord,
): Card | undefined {
  const label = { ...record, circleId: circle.id };
  const opened = openEnvelope(primitives, label, record.envelope, keyring.keysOf(circle.id));
  const { data: card } = Card.safeParse(opened?.body);
  if (!card || !opened?.isSignedBy(card.keys.signKey)) return undefined;
  return isUsableSealKey(primitives, base64.decode(card.keys.sealKey)) ? card : undefined;
}

function judgeRotation(
  { ports, keyring, envelopes }: TrustParts,
  circle: Circle,
  record: StoredRecord,
): TrustVerdict {
  const { data: rotation } = Rotation.safeParse(envelopes.open(circle, record));
  if (!rotation) return IGNORED;

  const sealedKey = rotation.sealedKeys[circle.myId];
  const key = sealedKey && openDeviceSeal(ports.primitives, keyring.device(), sealedKey);
  if (!key) return { kind: 'shutOut' };

  const people = { ...circle.people };
  for (const [id, person] of Object.entries(people)) {
    if (!rotation.sealedKeys[id]) people[id] = { lastKeyVersion: circle.keyVersion, ...person };
  }
  return { kind: 'rotated', people, key };
}
