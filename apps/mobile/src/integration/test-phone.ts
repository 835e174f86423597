import { primitives } from '@homeport/api/auth/primitives';
import { DAY_MS, distanceM, SECOND_MS } from '@homeport/shared';
import WebSocket from 'ws';
import { createStandIns } from '../../dev/stand-ins';
import { createLoopbackNetwork } from '../../dev/stand-ins/loopback-network';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { membersOf } from '../circles/circle';
import { selectedCircle } from '../circles/circle-list';
import { createApp } from '../create-app';
import { withKillSwitch } from './kill-switch';

const CYCLING_MPS = 5;

/** The real app, with real encryption, on a phone made of stand-ins. */
export async function startTestPhone({ url, clock }, nearby = new Set()) {
  const errors = [];
  const ports = createStandIns({
    serverUrl: url,
    clock,
    primitives,
    WebSocket,
    localNetwork: createLoopbackNetwork(nearby),
    openStorage: createMemoryStorage,
    reportError: (error) => errors.push(error),
  });
  let launch;

  const phone = {
    ports,
    /** What the app has reported as a fault. A test fails if any is left at its end. */
    errors,
    app: undefined,

    get circle() {
      return selectedCircle(phone.app.circles.store.getState());
    },

    async launch() {
      launch = withKillSwitch(ports);
      phone.app = await createApp(launch.ports);
      await phone.settle();
    },

    kill() {
      const wasOnline = ports.network.isOnline();
      launch.kill();
      ports.network.setOnline(false);
      ports.network.setOnline(wasOnline);
    },

    async restart() {
      phone.kill();
      await phone.launch();
    },

    /** Waits until the app has nothing under way. */
    settle: () => phone.app.tasks.settled(),

    /** Has the app send what it holds and read what it has missed. Use it before asserting "none". */
    async sync() {
      await ports.locator.wake();
      await ports.locator.wake();
    },

    goOffline: () => ports.network.setOnline(false),

    async goOnline() {
      ports.network.setOnline(true);
      await phone.sync();
    },

    /** Reports a fix somewhere else, after as long as it takes to get there, on every clock. */
    async moveTo(reading) {
      const metres = distanceM(ports.locator.reading ?? reading, reading);
      ports.locator.reading = reading;
      clock.jump(Math.max(30, Math.ceil(metres / CYCLING_MPS)) * SECOND_MS);
      await ports.locator.report(reading);
    },

    /** Has `around` stand between the app and its next request to a path that ends this way. */
    interceptOnce(ending, around) {
      const { sendRequest } = ports.network;
      let isSpent = false;
      ports.network.sendRequest = (config) => {
        if (isSpent || !config.url.endsWith(ending)) return sendRequest(config);
        isSpent = true;
        return around(() => sendRequest(config));
      };
    },

    /** The other's points of the last day, as this phone has them. */
    trailOf: (other) =>
      phone.app.positions.between(
        phone.circle.id,
        phone.memberIdOf(other),
        clock.now() - DAY_MS,
        clock.now() + 1,
      ),
    memberIdOf: (other) => other.app.circles.get(phone.circle.id).myId,
    positionOf: (other) => phone.app.positions.latest(phone.circle.id, phone.memberIdOf(other)),
    memberNames: () => membersOf(phone.circle).map((member) => member.name),
    trayTitles: () => [...ports.notifier.tray.values()].map((notice) => notice.title),
    noticeTitles: () => ports.notifier.shown.map((notice) => notice.title),
  };

  await phone.launch();
  return phone;
}
