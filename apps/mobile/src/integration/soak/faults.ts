import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@homeport/shared';
import { killAfterWrites } from '../kill-mid-write';

const MAX_SKEW_MS = 20 * MINUTE_MS;

/** Each strikes while the round's writes are on their way. Some give a function that ends them. */
export const FAULTS = {
  async killServer({ relay, dice }) {
    if (!relay.url) return;
    await sleep(dice.below(10));
    relay.kill();
    return relay.start;
  },

  async cutDatabase({ relay, dice }) {
    await sleep(dice.below(10));
    await relay.cutDatabaseConnections();
  },

  dropSocket(_world, { mishaps }) {
    mishaps.socket.drop();
  },

  halfOpenSocket(_world, { mishaps }) {
    mishaps.socket.isHalfOpen = true;
  },

  loseAnswers({ dice }, { mishaps }) {
    mishaps.answersToLose = 1 + dice.below(4);
  },

  loseSignal(_world, { ports: { network } }) {
    network.setOnline(false);
    return () => network.setOnline(true);
  },

  killApp({ dice }, phone) {
    if (phone.isDoomed) return;
    phone.isDoomed = true;
    const spare = killAfterWrites(phone, dice.below(60), () => (phone.isDead = true));
    return async () => {
      spare();
      phone.kill();
      await relaunch(phone);
      phone.isDoomed = phone.isDead = false;
    };
  },

  skewClock({ dice }, { mishaps }) {
    mishaps.skewMs = dice.below(2 * MAX_SKEW_MS) - MAX_SKEW_MS;
    return () => (mishaps.skewMs = 0);
  },

  /** As when the last open invite expires. The next phones to sync race to make the new key. */
  async rotateKey({ relay }, phone) {
    await relay.query('update circles set key_was_in_invite = true where id = $1', [
      phone.circle.id,
    ]);
    void phone.ports.locator.wake();
  },
};

/** Waits for the app to exist, but not for its catch-up, which further faults may then strike. */
async function relaunch(phone) {
  const killed = phone.app;
  void phone.launch();
  while (phone.app === killed) await sleep(1);
}
