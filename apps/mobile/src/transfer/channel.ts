import { startHandshake, type TransferSide } from '@homeport/crypto';
import { z } from 'zod';
import type { Ports } from '../ports';
import type { Pipe } from '../ports/local-network';
import { TransferError } from './failures';
import { framesOver } from './frames';

export const Piece = z.object({
  type: z.literal('piece'),
  area: z.enum(['secrets', 'storage']),
  name: z.string(),
  /** A long value comes as several pieces with one name. */
  text: z.string(),
});
export type Piece = z.infer<typeof Piece>;

// In order. New: hello. Old: waiting, each piece, end; or at any time refused. New: stored.
const Message = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), storageFormat: z.int() }),
  z.object({ type: z.literal('waiting') }),
  z.object({
    type: z.literal('refused'),
    reason: z.enum(['expired', 'used', 'declined', 'garbled']),
  }),
  Piece,
  z.object({ type: z.literal('end') }),
  z.object({ type: z.literal('stored') }),
]);
type Message = z.infer<typeof Message>;

/** The encrypted conversation between the two phones. */
export interface Channel {
  send(message: Message): Promise<void>;
  /** Gives nothing for a message that does not open, as when the codes differ. */
  next(waitMs?: number): Promise<Message | undefined>;
}

export async function openChannel(
  { primitives, clock }: Ports,
  pipe: Pipe,
  side: TransferSide,
  code: string,
): Promise<Channel> {
  const frames = framesOver(pipe, clock);
  const handshake = startHandshake(primitives, side, code);
  await frames.send(handshake.publicKey);
  const cipher = handshake.finish(await frames.next());
  if (!cipher) throw new TransferError('garbled');

  return {
    send: (message) => frames.send(cipher.seal(message)),
    next: async (waitMs) => Message.safeParse(cipher.open(await frames.next(waitMs))).data,
  };
}
