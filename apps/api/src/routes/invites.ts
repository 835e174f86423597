import { normalizeIP } from '@fastify/rate-limit';
import {
  CircleParams,
  HOUR_MS,
  InviteLookup,
  isRefusal,
  Joining,
  NewInvite,
} from '@homeport/shared';
import { createInviteVault } from '../auth/invite-vault';
import { createQuota } from '../auth/quota';
import { asMember } from '../db/circle-lock';
import { createInvite, joinCircle, requireInvite, type InviteClaim } from '../db/invites';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

interface GuessRequest {
  deviceId: string;
  ip: string;
  body: { lookupId: string };
}

export function inviteRoutes(api: Api, { db, clock, settings, feed }: Relay): void {
  const vault = createInviteVault(settings.INVITE_SECRET);
  const wrongGuesses = createQuota(clock, settings.FAILED_LOOKUPS_PER_HOUR, HOUR_MS);

  /** A guess counts as wrong until it proves right, so that a burst cannot outrun the limit. */
  async function guess<Result>(
    { deviceId, ip, body }: GuessRequest,
    attempt: (claim: InviteClaim) => Promise<Result>,
  ): Promise<Result> {
    const guessers = [deviceId, normalizeIP(ip)];
    guessers.forEach(wrongGuesses.spend);
    const lookupHash = vault.hashLookupId(body.lookupId);
    try {
      const result = await attempt({ lookupHash, deviceId, now: clock.now() });
      guessers.forEach(wrongGuesses.refund);
      return result;
    } catch (error) {
      if (!isRefusal(error, 'invite_expired')) guessers.forEach(wrongGuesses.refund);
      throw error;
    }
  }

  api.post(
    '/v1/circles/:circleId/invites',
    { schema: { params: CircleParams, body: NewInvite } },
    async (request) => {
      const invite = {
        lookupHash: vault.hashLookupId(request.body.lookupId),
        sealed: vault.lock(request.body.sealed),
        keyVersion: request.body.keyVersion,
      };
      const caller = callerOf(request, clock);
      return { expiresAt: await asMember(db, caller, (locked) => createInvite(locked, invite)) };
    },
  );

  api.post('/v1/invites/lookup', { schema: { body: InviteLookup } }, async (request) => {
    const invite = await guess(request, (claim) => requireInvite(db, claim));
    return { sealed: vault.unlock(invite.sealed) };
  });

  api.post('/v1/invites/join', { schema: { body: Joining } }, async (request, reply) => {
    await guess(request, (claim) => joinCircle(db, claim, request.body));
    await feed.catchUp();
    return reply.code(204).send();
  });
}
