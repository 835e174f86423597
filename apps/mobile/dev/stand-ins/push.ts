import { z } from 'zod';
import { createHttp } from '../../src/api/http';
import type { Network } from '../../src/ports/network';
import type { Notifier } from '../../src/ports/notifier';
import type { Push, ReceivedPush } from '../../src/ports/push';

const Replays = z.array(
  z.object({
    ciphertextRef: z.string(),
    notification: z.object({ title: z.string(), body: z.string() }).optional(),
  }),
);

export interface StandInPush extends Push {
  /** The token. With none, as on Android, the server pushes nothing to this phone. */
  address?: string;
  /** Takes what the dev server's fake sender has for this phone, and treats it as iOS would. */
  collect(): Promise<void>;
  tap(ciphertextRef: string): Promise<void>;
}

export function createStandInPush(network: Network, notifier: Notifier): StandInPush {
  let hear: ((push: ReceivedPush) => Promise<void>) | undefined;

  const push: StandInPush = {
    token: async () => push.address,
    onPush: (listener) => (hear = listener),
    tap: async (ciphertextRef) => hear?.({ ciphertextRef, isTapped: true }),

    async collect() {
      if (!push.address) return;
      const request = { method: 'post', url: '/v1/dev/pushes', data: { token: push.address } };
      const replays = Replays.parse(await createHttp(network)(request));
      for (const { ciphertextRef, notification } of replays) {
        if (notification) {
          await notifier.show({
            ...notification,
            id: ciphertextRef,
            channel: 'alerts',
            destination: { screen: 'Map' },
          });
        }
        await hear?.({ ciphertextRef, isTapped: false });
      }
    },
  };
  return push;
}
