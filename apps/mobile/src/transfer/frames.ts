import { joinBytes } from '@homeport/crypto';
import { SECOND_MS, type Clock } from '@homeport/shared';
import type { Pipe } from '../ports/local-network';
import { TransferError } from './failures';

const MAX_FRAME_BYTES = 512 * 1024;
const LENGTH_BYTES = 4;
const USUAL_WAIT_MS = 30 * SECOND_MS;

/** Cuts a stream into frames, each of which starts with its length. */
export interface Frames {
  send(frame: Uint8Array): Promise<void>;
  next(waitMs?: number): Promise<Uint8Array>;
}

export function framesOver(pipe: Pipe, clock: Clock): Frames {
  const ready: Uint8Array[] = [];
  let unread: Uint8Array = new Uint8Array();
  let failure: TransferError | undefined;
  let wakeReader: (() => void) | undefined;

  function fail(reason: 'cut' | 'garbled'): void {
    failure ??= new TransferError(reason);
    pipe.close();
    wakeReader?.();
  }

  function take(bytes: Uint8Array): void {
    unread = joinBytes(unread, bytes);
    while (unread.length >= LENGTH_BYTES) {
      const end = LENGTH_BYTES + new DataView(unread.buffer, unread.byteOffset).getUint32(0);
      if (end > MAX_FRAME_BYTES) return fail('garbled');
      if (unread.length < end) return;
      ready.push(unread.slice(LENGTH_BYTES, end));
      unread = unread.subarray(end);
      wakeReader?.();
    }
  }

  pipe.onData(take);
  pipe.onClose(() => fail('cut'));

  return {
    async send(frame) {
      if (failure) throw failure;
      const length = new Uint8Array(LENGTH_BYTES);
      new DataView(length.buffer).setUint32(0, frame.length);
      const cancelTimeout = clock.after(USUAL_WAIT_MS, () => fail('cut'));
      await pipe.write(joinBytes(length, frame));
      cancelTimeout();
    },

    async next(waitMs = USUAL_WAIT_MS) {
      if (ready.length === 0 && !failure) {
        const cancelTimeout = clock.after(waitMs, () => fail('cut'));
        await new Promise<void>((resolve) => (wakeReader = resolve));
        cancelTimeout();
      }
      const frame = ready.shift();
      if (!frame) throw failure;
      return frame;
    },
  };
}
