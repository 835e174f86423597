import { createHmac } from 'node:crypto';
import { openBox, sealBox } from '@homeport/crypto';
import { Refusal } from '@homeport/shared';
import { primitives } from './primitives';

export interface InviteVault {
  hashLookupId(lookupId: string): string;
  lock(sealed: string): string;
  unlock(locked: string): string;
}

/** Keys both invite columns with a secret that is not in the database, so a dump cracks no code. */
export function createInviteVault(secret: string): InviteVault {
  const keyed = (text: string): Buffer => createHmac('sha256', secret).update(text).digest();
  const key = keyed('sealed invites');
  const nothingBound = new Uint8Array();

  return {
    hashLookupId: (lookupId) => keyed(`lookup ${lookupId}`).toString('base64'),

    lock(sealed) {
      const box = sealBox(primitives, key, Buffer.from(sealed, 'base64'), nothingBound);
      return Buffer.from(box).toString('base64');
    },

    unlock(locked) {
      const sealed = openBox(primitives, key, Buffer.from(locked, 'base64'), nothingBound);
      if (!sealed) throw new Refusal('invite_expired');
      return Buffer.from(sealed).toString('base64');
    },
  };
}
