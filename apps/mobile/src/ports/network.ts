import type { AxiosAdapter } from 'axios';

export interface SocketListener {
  onOpen(): void;
  onText(text: string): void;
  onClose(code: number | undefined): void;
}

export interface OpenSocket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  serverUrl: string;
  sendRequest: AxiosAdapter;
  openSocket(url: string, listener: SocketListener): OpenSocket;
}
