import type { OpenSocket, SocketListener } from '../ports/network';

/** Adapts a standard WebSocket to the network port. */
export function listenTo(socket: WebSocket, listener: SocketListener): OpenSocket {
  socket.onopen = () => listener.onOpen();
  socket.onmessage = (event) => listener.onText(String(event.data));
  socket.onclose = (event) => listener.onClose(event.code);
  socket.onerror = () => listener.onClose(undefined);
  return { send: (text) => socket.send(text), close: () => socket.close() };
}
