import {
  derivedId,
  deriveInviteKeys,
  formatCode,
  INVITE_CODE_LENGTH,
  openInvite,
  randomCode,
  readCode,
  sealInvite,
  type InviteKeys,
} from '@homeport/crypto';
import {
  Base64,
  DAY_MS,
  FoundInvite,
  Id,
  isRefusal,
  Refusal,
  type Joining,
  type NewInvite,
} from '@homeport/shared';
import { base64 } from '@scure/base';
import { z } from 'zod';
import type { Connected } from '../core/create-core';
import { UserError } from '../core/errors';
import { Trust, type Circle } from './circle';
import { enterCircle } from './enter-circle';
import { Name } from './profile';

/** Every key, so that a place saved under the first one opens for someone who joins at the third. */
const InviteContents = Trust.extend({ id: Id, name: Name, keys: z.array(Base64) });
type InviteContents = z.infer<typeof InviteContents>;

/** Today, yesterday, then tomorrow: the code's salt is the date on the inviter's clock. */
const DAYS_TO_TRY = [0, -1, 1];

export interface Invites {
  /** Gives a code that works once, for 24 hours. */
  create(circleId: string): Promise<string>;
  share(code: string): Promise<void>;
  /** Gives the id of the circle joined. */
  join(typedCode: string): Promise<string>;
}

export function createInvites(parts: Connected): Invites {
  const { ports, clock, api, circles, keyring, snapshots } = parts;
  const { primitives, inviteCost } = ports;

  function contentsOf({ id, name, keyVersion, trustTs, people }: Circle): InviteContents {
    const versions = [...keyring.keysOf(id)].sort(([a], [b]) => a - b).slice(0, keyVersion);
    const keys = versions.map(([, key]) => base64.encode(key));
    return { id, name, keyVersion, trustTs, people, keys };
  }

  async function lookUp(code: string): Promise<{ keys: InviteKeys; sealed: string }> {
    for (const day of DAYS_TO_TRY) {
      const keys = await deriveInviteKeys(primitives, code, clock.now() + day * DAY_MS, inviteCost);
      try {
        const found = await api.post('/v1/invites/lookup', { lookupId: keys.lookupId });
        return { keys, sealed: FoundInvite.parse(found).sealed };
      } catch (error) {
        if (!isRefusal(error, 'invite_expired')) throw error;
      }
    }
    throw new Refusal('invite_expired');
  }

  return {
    async create(circleId) {
      const code = randomCode(primitives, INVITE_CODE_LENGTH);
      const keys = await deriveInviteKeys(primitives, code, clock.now(), inviteCost);
      await snapshots.change(circleId, async (circle) => {
        const invite: NewInvite = {
          lookupId: keys.lookupId,
          sealed: sealInvite(primitives, keys, contentsOf(circle)),
          keyVersion: circle.keyVersion,
        };
        await api.post(`/v1/circles/${circleId}/invites`, invite);
      });
      return code;
    },

    share: (code) =>
      ports.otherApps.share(
        `Join my circle on Homeport. Open the app, tap "Join with invite" and enter this code within 24 hours: ${formatCode(code)}`,
      ),

    async join(typedCode) {
      const code = readCode(typedCode, INVITE_CODE_LENGTH);
      if (!code)
        throw new UserError(`An invite code has ${INVITE_CODE_LENGTH} letters and digits.`);

      const found = await lookUp(code);
      const { lookupId } = found.keys;
      const { keys, ...circle } = InviteContents.parse(
        openInvite(primitives, found.keys, found.sealed),
      );
      if (circles.find(circle.id)) throw new Refusal('already_a_member');

      // Derived, so that trying again after a lost reply claims the same seat.
      // The device's secret is mixed in, or the id would let the server check guesses at the code.
      const deviceSecret = base64.encode(keyring.device().signSecret);
      const memberId = derivedId(primitives, 'member', deviceSecret, lookupId);
      await enterCircle(parts, {
        circle: { ...circle, myId: memberId },
        keys: keys.map((key) => base64.decode(key)),
        role: 'member',
        claimSeat: (card) =>
          api.post('/v1/invites/join', { lookupId, memberId, card } satisfies Joining),
      });
      return circle.id;
    },
  };
}
