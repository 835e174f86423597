import { z } from 'zod';
import { Base64, Bytes32, Id } from './fields';

export const PublicKeys = z.object({ sealKey: Bytes32, signKey: Bytes32 });
export type PublicKeys = z.infer<typeof PublicKeys>;

export const ChallengeReply = z.object({ challenge: Id });

export const Registration = PublicKeys.extend({
  deviceId: Id,
  challenge: Id,
  signature: Base64.length(88),
});
export type Registration = z.infer<typeof Registration>;

export const TokenReply = z.object({ token: z.string() });
