export interface Endpoint {
  host: string;
  port: number;
}

/** A TCP connection. Its bytes arrive in chunks of any size. */
export interface Pipe {
  /** Resolves once the bytes have left, or the connection has closed. */
  write(bytes: Uint8Array): Promise<void>;
  onData(listener: (bytes: Uint8Array) => void): void;
  onClose(listener: () => void): void;
  close(): void;
}

export interface Listening {
  endpoint: Endpoint;
  /** Takes no more connections. Open ones go on. */
  stop(): void;
}

/** The Wi-Fi that two phones share during a transfer. */
export interface LocalNetwork {
  /** Asks for the permission, where the platform has one. */
  isAllowed(): Promise<boolean>;
  /** Accepts connections, and lets other phones find this one. Gives nothing if not on Wi-Fi. */
  listen(onPipe: (pipe: Pipe) => void): Promise<Listening | undefined>;
  /** The phones nearby that are listening. */
  find(): Promise<Endpoint[]>;
  /** Gives nothing if no one answers. */
  connect(endpoint: Endpoint): Promise<Pipe | undefined>;
}
