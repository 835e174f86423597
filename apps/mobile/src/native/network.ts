import axios from 'axios';
import type { Network } from '../ports/network';
import { listenTo } from './web-socket';

export function createNativeNetwork(serverUrl: string): Network {
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    sendRequest: axios.getAdapter('xhr'),
    openSocket: (url, listener) => listenTo(new WebSocket(url), listener),
  };
}
