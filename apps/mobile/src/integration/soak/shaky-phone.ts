import { createPhoneShelf } from '../family';

/** A test phone whose clock, network and process can each be made to fail. */
export async function startShakyPhone({ relay, clock }, name) {
  const mishaps = { skewMs: 0, answersToLose: 0, socket: {} };
  const ownClock = { now: () => clock.now() + mishaps.skewMs, after: clock.after };
  const phone = await createPhoneShelf(() => ({ url: relay.url, clock: ownClock })).phone(name);
  shakeNetwork(phone.ports.network, relay, mishaps);
  return Object.assign(phone, { mishaps });
}

/** Whether the app may be waiting for something that will never come. */
export function mayBeStalled({ isDoomed, mishaps: { answersToLose, socket } }) {
  return isDoomed || answersToLose > 0 || socket.isHalfOpen || socket.hasLostAFrame;
}

function shakeNetwork(network, relay, mishaps) {
  const { sendRequest, openSocket } = network;
  const losesAnswer = () => mishaps.answersToLose > 0 && mishaps.answersToLose-- > 0;

  network.sendRequest = async (config) => {
    if (!relay.url) throw new Error('The server is down');
    const reply = await sendRequest({ ...config, baseURL: relay.url });
    if (losesAnswer()) throw new Error('The reply was lost');
    return reply;
  };

  network.openSocket = (url, listener) => {
    if (!relay.url) {
      queueMicrotask(() => listener.onClose(undefined));
      return { send: () => undefined, close: () => undefined };
    }
    const state = { isHalfOpen: false, hasLostAFrame: false };
    const socket = openSocket(relay.url.replace('http', 'ws') + new URL(url).pathname, {
      ...listener,
      onClose: (code) => !state.isHalfOpen && listener.onClose(code),
      onText(text) {
        const isLost = state.isHalfOpen || (text.includes('"answer"') && losesAnswer());
        if (isLost) state.hasLostAFrame = true;
        else listener.onText(text);
      },
    });
    mishaps.socket = Object.assign(state, { drop: socket.close });
    return { ...socket, send: (text) => !state.isHalfOpen && socket.send(text) };
  };
}
