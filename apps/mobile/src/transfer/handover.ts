import { randomCode, TRANSFER_CODE_LENGTH } from '@homeport/crypto';
import { MINUTE_MS } from '@homeport/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { Lock } from '../lock/lock';
import type { Listening, Pipe } from '../ports/local-network';
import { STORAGE_FORMAT } from '../store/stores';
import { openChannel, type Channel } from './channel';
import { TransferError } from './failures';
import { qrTextOf } from './qr-text';
import { sendBelongings } from './send-belongings';

const CODE_LIFE_MS = 10 * MINUTE_MS;

export type HandoverState =
  | { step: 'idle' | 'sending' | 'moved' }
  | { step: 'showing'; code: string; qrText: string; expiresAt: number }
  | { step: 'asking'; answer(isApproved: boolean): void }
  | { step: 'failed'; message: string };

/** The old phone's side of a transfer. */
export interface Handover {
  store: StoreApi<HandoverState>;
  /** Shows a new code, once the phone's owner has proved who they are. */
  showCode(): Promise<void>;
  /** Voids the code. A transfer that is under way goes on. */
  withdraw(): void;
  /** The owner's word on a transfer that the new phone never confirmed. */
  settle(isOnNewPhone: boolean): Promise<void>;
}

export function createHandover(core: Core, lock: Lock): Handover {
  const { ports, clock, tasks, standby, consent, phoneData } = core;
  const store = createStore<HandoverState>(() => ({ step: 'idle' }));
  const enter = (state: HandoverState): void => store.setState(state, true);
  let listening: Listening | undefined;

  function withdraw(): void {
    listening?.stop();
    listening = undefined;
    const state = store.getState();
    if (state.step === 'asking') state.answer(false);
    if (state.step !== 'sending') enter({ step: 'idle' });
  }

  async function settle(isOnNewPhone: boolean): Promise<void> {
    if (isOnNewPhone) await phoneData.erase();
    else standby.setState({ isOn: false });
    withdraw();
    enter({ step: isOnNewPhone ? 'moved' : 'idle' });
  }

  /** The new phone proves first that it has the code. Then this phone's owner decides. */
  async function admit(channel: Channel, code: string): Promise<boolean> {
    const hello = await channel.next();
    const state = store.getState();
    const refuse = (reason: 'expired' | 'used' | 'declined' | 'garbled'): Promise<boolean> =>
      channel.send({ type: 'refused', reason }).then(() => false);

    // A phone with the wrong code cannot open this answer either, which is how it finds out.
    if (hello?.type !== 'hello' || hello.storageFormat !== STORAGE_FORMAT) return refuse('garbled');
    if (state.step !== 'showing' || state.code !== code) return refuse('used');
    if (clock.now() >= state.expiresAt) return refuse('expired');

    const approval = new Promise<boolean>((answer) => enter({ step: 'asking', answer }));
    // A cut here shows when the sending starts, which is where the owner is told of it.
    await Promise.allSettled([channel.send({ type: 'waiting' })]);
    return (await approval) || refuse('declined');
  }

  async function handOver(channel: Channel): Promise<void> {
    enter({ step: 'sending' });
    const outcome = await sendBelongings(core, channel);
    if (outcome === 'stored') await settle(true);
    else enter({ step: 'failed', message: new TransferError('cut').message });
  }

  async function serve(pipe: Pipe, code: string): Promise<void> {
    try {
      const channel = await openChannel(ports, pipe, 'old', code);
      if (await admit(channel, code)) await handOver(channel);
    } catch (error) {
      // Anything on the network may knock and go away. The code stays good.
      if (!(error instanceof TransferError)) throw error;
    } finally {
      pipe.close();
    }
  }

  return {
    store,
    withdraw,
    settle,

    async showCode() {
      withdraw();
      if (consent.store.getState().isEmergency) throw new UserError('End your alert first.');
      if (!(await lock.confirmOwner('Move Homeport to a new phone'))) return;
      if (!(await ports.localNetwork.isAllowed())) throw new TransferError('notAllowed');

      const code = randomCode(ports.primitives, TRANSFER_CODE_LENGTH);
      listening = await ports.localNetwork.listen((pipe) => tasks.run(serve(pipe, code)));
      if (!listening) throw new TransferError('noWifi');
      const qrText = qrTextOf(code, listening.endpoint);
      enter({ step: 'showing', code, qrText, expiresAt: clock.now() + CODE_LIFE_MS });
    },
  };
}
