/** The keychain: readable after the first unlock, on this device only. */
export interface Secrets {
  /** Rejects if the keychain cannot be read, which never means that the secret is missing. */
  get(name: string): Promise<string | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}
