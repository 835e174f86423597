import type { LocalNetwork, Pipe } from '../../src/ports/local-network';

declare global {
  interface Window {
    /** Set while this frame's phone is listening. */
    acceptPipe?(port: MessagePort): void;
  }
}

function pipeOver(port: MessagePort): Pipe {
  port.start();
  return {
    write: async (bytes) => port.postMessage(bytes),
    onData: (listener) => port.addEventListener('message', ({ data }) => data && listener(data)),
    onClose: (listener) => port.addEventListener('message', ({ data }) => data ?? listener()),
    close() {
      port.postMessage(null);
      port.close();
    },
  };
}

/** The Wi-Fi between the preview's phones. A phone's port is the index of its frame. */
export function createFrameNetwork(): LocalNetwork {
  const frames = (): Window[] => Array.from(window.parent.frames);
  const host = '127.0.0.1';

  return {
    isAllowed: async () => true,
    find: async () => frames().flatMap((frame, port) => (frame.acceptPipe ? { host, port } : [])),

    async listen(onPipe) {
      window.acceptPipe = (port) => onPipe(pipeOver(port));
      return {
        endpoint: { host, port: frames().indexOf(window) },
        stop: () => delete window.acceptPipe,
      };
    },

    async connect({ port }) {
      const accept = frames()[port]?.acceptPipe;
      if (!accept) return undefined;
      const { port1, port2 } = new MessageChannel();
      accept(port2);
      return pipeOver(port1);
    },
  };
}
