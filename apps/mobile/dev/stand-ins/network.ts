import axios, { type InternalAxiosRequestConfig } from 'axios';
import { listenTo } from '../../src/native/web-socket';
import type { Network } from '../../src/ports/network';

export interface StandInNetwork extends Network {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  /** Every HTTP request that has left the phone. */
  requests: InternalAxiosRequestConfig[];
  /** Every socket frame that has left the phone. */
  frames: string[];
}

/** The real network, behind an aeroplane-mode switch. */
export function createStandInNetwork(serverUrl: string, Socket: typeof WebSocket): StandInNetwork {
  const fetchAdapter = axios.getAdapter('fetch');
  const cutters = new Set<() => void>();
  const requests: InternalAxiosRequestConfig[] = [];
  const frames: string[] = [];
  let isOnline = true;

  return {
    serverUrl,
    requests,
    frames,
    isOnline: () => isOnline,

    setOnline(next) {
      isOnline = next;
      if (isOnline) return;
      for (const cut of cutters) cut();
      cutters.clear();
    },

    async sendRequest(config) {
      if (!isOnline) throw new Error('No network');
      requests.push(config);
      return fetchAdapter(config);
    },

    openSocket(url, listener) {
      const cut = (): void => listener.onClose(undefined);
      if (!isOnline) {
        void Promise.resolve().then(cut);
        return { send: cut, close: () => undefined };
      }
      const socket = listenTo(new Socket(url), listener);
      cutters.add(cut);
      return {
        close: socket.close,
        send(text) {
          frames.push(text);
          socket.send(text);
        },
      };
    },
  };
}
