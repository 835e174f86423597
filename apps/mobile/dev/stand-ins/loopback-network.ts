import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { z } from 'zod';
import { pipeOver } from '../../src/native/tcp-pipe';
import type { Endpoint, LocalNetwork } from '../../src/ports/local-network';

const host = '127.0.0.1';

/** Real TCP on loopback. Phones that share `nearby` find each other, as they would by mDNS. */
export function createLoopbackNetwork(nearby: Set<Endpoint>): LocalNetwork {
  return {
    isAllowed: async () => true,
    find: async () => [...nearby],

    async listen(onPipe) {
      const server = createServer({ noDelay: true }, (socket) => onPipe(pipeOver(socket)));
      await once(server.listen(0, host).unref(), 'listening');
      const endpoint = { host, ...z.object({ port: z.number() }).parse(server.address()) };
      nearby.add(endpoint);
      return {
        endpoint,
        stop() {
          nearby.delete(endpoint);
          server.close();
        },
      };
    },

    connect: ({ port }) =>
      new Promise((resolve) => {
        const socket = connect({ host, port, noDelay: true }, () => resolve(pipeOver(socket)));
        socket.on('error', () => resolve(undefined));
      }),
  };
}
