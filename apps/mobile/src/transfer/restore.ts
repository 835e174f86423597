import { TRANSFER_CODE_LENGTH } from '@homeport/crypto';
import { MINUTE_MS } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { Endpoint } from '../ports/local-network';
import { STORAGE_FORMAT } from '../store/stores';
import { addPiece, moveIn, type Belongings } from './belongings';
import { openChannel, type Channel } from './channel';
import { TransferError } from './failures';
import { readScannedOrTyped } from './qr-text';

const OWNER_WAIT_MS = 5 * MINUTE_MS;

export type RestoreStep = 'finding' | 'waiting' | 'receiving';

/** The new phone's side of a transfer. If it fails, this phone is left as it was. */
export async function restore(
  core: Core,
  scannedOrTyped: string,
  onStep?: (step: RestoreStep) => void,
): Promise<void> {
  const { localNetwork } = core.ports;
  const { code, endpoint } = readScannedOrTyped(scannedOrTyped);
  if (!code) throw new UserError(`A transfer code has ${TRANSFER_CODE_LENGTH} letters and digits.`);
  if (core.circles.all().length > 0) throw new UserError('Leave your circles on this phone first.');

  onStep?.('finding');
  if (!(await localNetwork.isAllowed())) throw new TransferError('notAllowed');

  // A whole family may be changing phones at once, so ours need not be the first one found.
  let failure = new TransferError('notFound');
  for (const candidate of endpoint ? [endpoint] : await localNetwork.find()) {
    const outcome = await restoreFrom(core, candidate, code, onStep);
    if (outcome === 'restored') return;
    if (outcome === 'wrongCode') failure = new TransferError('wrongCode');
  }
  throw failure;
}

async function restoreFrom(
  core: Core,
  endpoint: Endpoint,
  code: string,
  onStep?: (step: RestoreStep) => void,
): Promise<'restored' | 'wrongCode' | 'noAnswer'> {
  const pipe = await core.ports.localNetwork.connect(endpoint);
  if (!pipe) return 'noAnswer';
  try {
    const channel = await openChannel(core.ports, pipe, 'new', code);
    await channel.send({ type: 'hello', storageFormat: STORAGE_FORMAT });
    const reply = await channel.next();
    if (!reply) return 'wrongCode';
    if (reply.type === 'refused') throw new TransferError(reply.reason);
    if (reply.type !== 'waiting') throw new TransferError('garbled');

    onStep?.('waiting');
    await moveIn(core, await receive(channel, () => onStep?.('receiving')));
    // This phone works by now. If the old one does not hear so, it asks its owner.
    await Promise.allSettled([channel.send({ type: 'stored' })]);
    return 'restored';
  } finally {
    pipe.close();
  }
}

async function receive(channel: Channel, onFirstPiece: () => void): Promise<Belongings> {
  const belongings: Belongings = { secrets: new Map(), storage: new Map() };
  let message = await channel.next(OWNER_WAIT_MS);
  if (message?.type === 'refused') throw new TransferError(message.reason);

  onFirstPiece();
  while (message?.type === 'piece') {
    addPiece(belongings, message);
    message = await channel.next();
  }
  if (message?.type !== 'end') throw new TransferError('garbled');
  return belongings;
}
