import { CLOSE_CODES, type RelayFrame } from '@homeport/shared';
import type { WebSocket } from 'ws';

const MAX_UNREAD_BYTES = 512 * 1024;

/** The one socket of each device that is connected to this instance. */
export interface Sockets {
  add(deviceId: string, socket: WebSocket): void;
  remove(deviceId: string, socket: WebSocket): void;
  has(deviceId: string): boolean;
  count(): number;
  sendToAll(deviceIds: string[], frame: RelayFrame): void;
  /** Makes every phone reconnect, and so catch up. */
  closeAll(): void;
}

export function createSockets(): Sockets {
  const byDevice = new Map<string, WebSocket>();

  return {
    has: (deviceId) => byDevice.has(deviceId),
    count: () => byDevice.size,

    add(deviceId, socket) {
      byDevice.get(deviceId)?.close(CLOSE_CODES.replaced, 'This device opened a newer socket.');
      byDevice.set(deviceId, socket);
    },

    remove(deviceId, socket) {
      if (byDevice.get(deviceId) === socket) byDevice.delete(deviceId);
    },

    sendToAll(deviceIds, frame) {
      const text = Buffer.from(JSON.stringify(frame));
      for (const deviceId of deviceIds) {
        const socket = byDevice.get(deviceId);
        if (socket) sendText(socket, text);
      }
    },

    closeAll() {
      for (const socket of byDevice.values()) socket.close(CLOSE_CODES.unavailable, 'Catch up.');
    },
  };
}

export function sendFrame(socket: WebSocket, frame: RelayFrame): void {
  sendText(socket, JSON.stringify(frame));
}

/** A phone that stops reading is cut off. It catches up when it reconnects. */
function sendText(socket: WebSocket, text: string | Buffer): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(text, { binary: false });
}
