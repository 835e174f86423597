import { SECOND_MS } from '@homeport/shared';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import type { Endpoint, LocalNetwork, Pipe } from '../ports/local-network';
import Device from './specs/NativeDevice';
import { pipeOver } from './tcp-pipe';

/** Info.plist lists it as `_homeport._tcp`. */
const SERVICE = { type: 'homeport', protocol: 'tcp' };
const SEARCH_MS = 5 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const PERMISSION_WAIT_S = 60;

export function createLocalNetwork(reportError: (error: unknown) => void): LocalNetwork {
  const zeroconf = new Zeroconf();
  zeroconf.on('error', reportError);

  return {
    isAllowed: async () =>
      (await zeroconf.checkLocalNetworkAccess({ ...SERVICE, timeout: PERMISSION_WAIT_S })) !==
      'denied',

    async listen(onPipe) {
      const host = await Device.wifiAddress();
      if (!host) return undefined;

      const server = TcpSocket.createServer((socket) => onPipe(pipeOver(socket)));
      await new Promise<void>((resolve, reject) => {
        server.on('error', reject).listen({ host, port: 0 }, resolve);
      });
      const port = server.address()?.port ?? 0;
      // Should publishing fail, the QR code still leads here.
      const published = zeroconf.publishService({ ...SERVICE, name: 'Homeport', port });
      published.catch(reportError);

      return {
        endpoint: { host, port },
        stop() {
          server.close();
          published.then(({ name }) => zeroconf.unpublishService(name)).catch(reportError);
        },
      };
    },

    async find() {
      zeroconf.scan(SERVICE);
      await new Promise<void>((resolve) => setTimeout(resolve, SEARCH_MS));
      const services = Object.values(zeroconf.getServices());
      zeroconf.stop();
      // A service that was found but not resolved has only its name.
      return services.flatMap(({ ipv4 = [], port }) => ipv4.map((host) => ({ host, port })));
    },

    connect,
  };
}

function connect(endpoint: Endpoint): Promise<Pipe | undefined> {
  return new Promise((resolve) => {
    const options = { ...endpoint, connectTimeout: CONNECT_TIMEOUT_MS };
    const socket = TcpSocket.createConnection(options, () => resolve(pipeOver(socket)));
    socket.on('error', () => resolve(undefined));
    socket.on('close', () => resolve(undefined));
  });
}
