import { randomBytes, randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { deviceKeysFrom, signRegistration } from '@homeport/crypto';
import { SOCKET_PATH } from '@homeport/shared';
import WebSocket from 'ws';
import { primitives } from '../auth/primitives';

/** Has a real header, and noise where the ciphertext would be. The server cannot tell. */
export function sealed(keyVersion = 1, bodyBytes = 348) {
  const bytes = Buffer.concat([Buffer.of(1, 0, 0, 0, keyVersion), randomBytes(bodyBytes)]);
  return { id: randomUUID(), envelope: bytes.toString('base64') };
}

export function pointAct(circleId, point = sealed()) {
  return { type: 'location.put', circleId, points: [point] };
}

export function recordAct(circleId, type, record = sealed()) {
  return { type: 'record.put', circleId, record: { ...record, type } };
}

export function placeAct(circleId, id = randomUUID(), effect = 'set') {
  return recordAct(circleId, 'place', { ...sealed(), subject: { id, effect } });
}

export async function call(url, { body, token } = {}) {
  const response = await fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...JSON.parse((await response.text()) || '{}') };
}

export function newKeys() {
  return deviceKeysFrom(primitives, primitives.randomBytes(32));
}

export async function registrationFor(url, keys) {
  const { challenge } = await call(`${url}/v1/challenges`, { body: {} });
  return signRegistration(primitives, keys, challenge);
}

/** A registered device that speaks to the server with no app in between. */
export async function newClient(url) {
  const keys = newKeys();
  const { token } = await call(`${url}/v1/devices`, { body: await registrationFor(url, keys) });
  return { keys, token, memberId: randomUUID(), ...requestsTo(url, token) };
}

export function requestsTo(url, token) {
  return {
    get: (path) => call(url + path, { token }),
    post: (path, body = {}) => call(url + path, { token, body }),
  };
}

/** Clients in one circle, at key version 1. The first is its creator. */
export async function newCircle(url, size) {
  const clients = await Promise.all(Array.from({ length: size }, () => newClient(url)));
  const [creator, ...joiners] = clients;
  const circleId = randomUUID();
  const path = `/v1/circles/${circleId}`;
  await creator.post('/v1/circles', { circleId, memberId: creator.memberId, card: sealed() });

  const lookupIds = await Promise.all(joiners.map(() => newInvite(creator, path)));
  for (const { post, memberId } of joiners) {
    await post('/v1/invites/join', { lookupId: lookupIds.pop(), memberId, card: sealed() });
  }
  return { circleId, path, clients };
}

export async function newInvite(client, circlePath) {
  const lookupId = randomBytes(32).toString('base64');
  await client.post(`${circlePath}/invites`, { lookupId, sealed: 'c2VhbGVk', keyVersion: 1 });
  return lookupId;
}

export async function openSocket(url, token) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const messages = on(socket, 'message');
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  const next = async () => JSON.parse(String((await messages.next()).value[0]));
  send({ type: 'hello', token });
  await Promise.race([next(), closeCode]);

  /** Every frame that the server has sent so far, and that `next` has not taken. */
  async function unread() {
    send({ type: 'ping' });
    const frames = [];
    for (let frame = await next(); frame.type !== 'pong'; frame = await next()) frames.push(frame);
    return frames;
  }
  return { socket, send, next, unread, closeCode };
}

/** The same device, with its socket open at one instance and its requests going there. */
export async function connectAt(url, client) {
  return { ...client, ...requestsTo(url, client.token), ...(await openSocket(url, client.token)) };
}

/** Ada's circle, with Ben in it. */
export async function connectedPair(adaUrl, benUrl = adaUrl) {
  const { circleId, path, clients } = await newCircle(benUrl, 2);
  // This is refused, but only once Ada's instance has passed on the news of the joining.
  await requestsTo(adaUrl, clients[0].token).post('/v1/acts', pointAct(randomUUID()));
  const ada = await connectAt(adaUrl, clients[0]);
  const ben = await connectAt(benUrl, clients[1]);
  const seatIds = [ada.memberId, ben.memberId];
  const removeBen = () =>
    ada.post(`${path}/rotations`, { record: sealed(), seatIds, removedId: ben.memberId });
  return { circleId, path, ada, ben, removeBen };
}
