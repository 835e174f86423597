import { z } from 'zod';
import { MAX_INVITE_CHARS } from '../limits';
import { Base64, Bytes32, Id } from './fields';
import { SealedRecord } from './records';

export const InviteLookup = z.object({ lookupId: Bytes32 });

export const NewInvite = InviteLookup.extend({
  sealed: Base64.max(MAX_INVITE_CHARS),
  keyVersion: z.int().min(1),
});
export type NewInvite = z.infer<typeof NewInvite>;

export const FoundInvite = z.object({ sealed: Base64 });

export const Joining = InviteLookup.extend({ memberId: Id, card: SealedRecord });
export type Joining = z.infer<typeof Joining>;
