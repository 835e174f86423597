import type { Core } from '../core/create-core';
import { gatherBelongings, piecesOf } from './belongings';
import type { Channel } from './channel';
import { TransferError } from './failures';

/** After `unconfirmed` this phone stays on standby, because the new one may be at work already. */
export async function sendBelongings(
  { ports, standby }: Core,
  channel: Channel,
): Promise<'stored' | 'unconfirmed' | 'unsent'> {
  let hasSentAll = false;
  standby.setState({ isOn: true });
  try {
    for (const piece of piecesOf(await gatherBelongings(ports))) await channel.send(piece);
    await channel.send({ type: 'end' });
    hasSentAll = true;
    if ((await channel.next())?.type === 'stored') return 'stored';
  } catch (error) {
    if (!(error instanceof TransferError)) ports.reportError(error);
  }

  if (hasSentAll) return 'unconfirmed';
  standby.setState({ isOn: false });
  return 'unsent';
}
