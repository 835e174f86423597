import type { Push, ReceivedPush } from '../ports/push';
import type { Launching } from './launching';
import PushToken from './specs/NativePushToken';

/** Android has no push. Its socket stays open instead. */
export function createNativePush({ whenStarted }: Launching): Push {
  async function deliverAll(listener: (push: ReceivedPush) => Promise<void>): Promise<void> {
    await whenStarted();
    while (PushToken) {
      const { deliveryId, ...push } = await PushToken.nextPush();
      void listener(push).finally(() => PushToken?.finishPush(deliveryId));
    }
  }

  return {
    token: async () => (await PushToken?.token()) ?? undefined,
    onPush: deliverAll,
  };
}
