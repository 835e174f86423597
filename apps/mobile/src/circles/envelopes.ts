import { keyVersionOf, openEnvelope, sealEnvelope, type EnvelopeLabel } from '@homeport/crypto';
import type { SealedRecord } from '@homeport/shared';
import type { Base } from '../core/base';
import type { Circle } from './circle';
import type { Keyring } from './keyring';

export interface Envelopes {
  /** Under the circle's current key, signed by this phone. */
  seal(circle: Circle, type: EnvelopeLabel['type'], id: string, body: unknown): SealedRecord;
  /** Gives nothing unless it opens and its sender signed it while in the circle. */
  open(circle: Circle, sealed: SealedRecord & Omit<EnvelopeLabel, 'circleId'>): unknown;
}

export function createEnvelopes({ ports }: Base, keyring: Keyring): Envelopes {
  return {
    seal({ id: circleId, myId, keyVersion }, type, id, body) {
      const circleKey = keyring.keysOf(circleId).get(keyVersion);
      if (!circleKey) throw new Error("The keychain does not hold the circle's current key");
      const label = { type, circleId, id, senderId: myId };
      const keys = { keyVersion, circleKey, signSecret: keyring.device().signSecret };
      return { id, envelope: sealEnvelope(ports.primitives, label, body, keys) };
    },

    open({ id: circleId, people }, { type, id, senderId, envelope }) {
      const sender = people[senderId];
      const version = keyVersionOf(envelope);
      if (!sender || !version || version > (sender.lastKeyVersion ?? Infinity)) return undefined;
      const label = { type, circleId, id, senderId };
      const opened = openEnvelope(ports.primitives, label, envelope, keyring.keysOf(circleId));
      return opened?.isSignedBy(sender.keys.signKey) ? opened.body : undefined;
    },
  };
}
