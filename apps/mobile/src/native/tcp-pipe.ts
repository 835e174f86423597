import type { Pipe } from '../ports/local-network';

/** The part of Node's socket that react-native-tcp-socket also has. */
interface TcpSocket {
  destroyed: boolean;
  write(bytes: Uint8Array, encoding: undefined, done: () => void): unknown;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'close' | 'end' | 'error', listener: () => void): unknown;
  destroy(): unknown;
}

export function pipeOver(socket: TcpSocket): Pipe {
  const closed = new Promise<void>((resolve) => {
    socket.on('close', () => resolve());
    socket.on('error', () => resolve());
  });
  // Android forgets an ended socket before it reports the close, and a write then crashes the app.
  socket.on('end', () => socket.destroy());

  return {
    async write(bytes) {
      if (socket.destroyed) return;
      const written = new Promise<void>((resolve) =>
        socket.write(bytes, undefined, () => resolve()),
      );
      await Promise.race([written, closed]);
    },
    // Data comes as text only after `setEncoding`, which we never call.
    onData: (listener) => socket.on('data', (data) => typeof data !== 'string' && listener(data)),
    onClose: (listener) => void closed.then(listener),
    close: () => socket.destroy(),
  };
}
