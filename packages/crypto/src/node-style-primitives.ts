import { hex } from '@scure/base';
import { joinBytes, KEY_BYTES, TAG_BYTES, type Primitives, type ScryptCost } from './primitives';

// The fixed DER headers that wrap a raw key (RFC 8410).
const X25519_PRIVATE = hex.decode('302e020100300506032b656e04220420');
const X25519_PUBLIC = hex.decode('302a300506032b656e032100');
const ED25519_PRIVATE = hex.decode('302e020100300506032b657004220420');
const ED25519_PUBLIC = hex.decode('302a300506032b6570032100');

const GCM = { authTagLength: TAG_BYTES };
const SCRYPT_MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const MAX_REMEMBERED_KEYS = 200;

interface Cipher {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type CipherArguments = ['aes-256-gcm', key: Uint8Array, nonce: Uint8Array, options: typeof GCM];

interface KeyObject {
  export(options: { format: 'der'; type: 'spki' }): Uint8Array;
}

/** The part of Node's crypto API that react-native-quick-crypto also has. */
export interface NodeStyleCrypto<Key extends KeyObject, Buffer> {
  randomBytes(length: number): Uint8Array;
  createHash(name: 'sha256'): { update(data: Uint8Array): { digest(): Uint8Array } };
  hkdfSync(
    digest: 'sha256',
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): ArrayBuffer | Uint8Array;
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    length: number,
    options: ScryptCost & { maxmem: number },
    done: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(...args: CipherArguments): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(...args: CipherArguments): Cipher & { setAuthTag(tag: Uint8Array): unknown };
  createPrivateKey(input: { key: Buffer; format: 'der'; type: 'pkcs8' }): Key;
  createPublicKey(input: Key | { key: Buffer; format: 'der'; type: 'spki' }): Key;
  diffieHellman(keys: { privateKey: Key; publicKey: Key }): Uint8Array | void;
  sign(algorithm: null, message: Uint8Array, key: Key): Uint8Array;
  verify(algorithm: null, message: Uint8Array, key: Key, signature: Uint8Array): boolean;
}

export function nodeStylePrimitives<Key extends KeyObject, Buffer>(
  crypto: NodeStyleCrypto<Key, Buffer>,
  toBuffer: (bytes: Uint8Array) => Buffer,
): Primitives {
  function privateKey(header: Uint8Array, raw: Uint8Array): Key {
    const key = toBuffer(joinBytes(header, raw));
    return crypto.createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  }

  function publicKey(header: Uint8Array, raw: Uint8Array): Key {
    const key = toBuffer(joinBytes(header, raw));
    return crypto.createPublicKey({ key, format: 'der', type: 'spki' });
  }

  function rawPublicKeyOf(key: Key): Uint8Array {
    const der = crypto.createPublicKey(key).export({ format: 'der', type: 'spki' });
    return new Uint8Array(der).slice(-KEY_BYTES);
  }

  // Importing a key costs as much as using it.
  const signingKey = remembering((raw) => privateKey(ED25519_PRIVATE, raw));
  const verifyingKey = remembering((raw) => publicKey(ED25519_PUBLIC, raw));

  return {
    randomBytes: (length) => new Uint8Array(crypto.randomBytes(length)),
    sha256: (data) => new Uint8Array(crypto.createHash('sha256').update(data).digest()),
    hkdf: (secret, salt, info) =>
      new Uint8Array(crypto.hkdfSync('sha256', secret, salt, info, KEY_BYTES)),

    scrypt: (password, salt, cost) =>
      new Promise((resolve, reject) => {
        const options = { ...cost, maxmem: SCRYPT_MAX_MEMORY_BYTES };
        crypto.scrypt(password, salt, KEY_BYTES, options, (error, key) =>
          key ? resolve(new Uint8Array(key)) : reject(error),
        );
      }),

    encrypt(key, nonce, plain, bound) {
      const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce, GCM);
      cipher.setAAD(bound);
      return joinBytes(cipher.update(plain), cipher.final(), cipher.getAuthTag());
    },

    decrypt(key, nonce, sealed, bound) {
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce, GCM);
      decipher.setAAD(bound);
      decipher.setAuthTag(sealed.slice(-TAG_BYTES));
      return joinBytes(decipher.update(sealed.slice(0, -TAG_BYTES)), decipher.final());
    },

    x25519PublicKey: (secretKey) => rawPublicKeyOf(privateKey(X25519_PRIVATE, secretKey)),

    x25519SharedSecret(secretKey, theirKey) {
      const secret = crypto.diffieHellman({
        privateKey: privateKey(X25519_PRIVATE, secretKey),
        publicKey: publicKey(X25519_PUBLIC, theirKey),
      });
      if (!secret) throw new Error('X25519 gave no shared secret');
      return new Uint8Array(secret);
    },

    ed25519PublicKey: (secretKey) => rawPublicKeyOf(signingKey(secretKey)),
    sign: (secretKey, message) => new Uint8Array(crypto.sign(null, message, signingKey(secretKey))),
    verify: (theirKey, message, signature) =>
      crypto.verify(null, message, verifyingKey(theirKey), signature),
  };
}

function remembering<Key>(importKey: (raw: Uint8Array) => Key): (raw: Uint8Array) => Key {
  const keys = new Map<string, Key>();
  return (raw) => {
    if (keys.size > MAX_REMEMBERED_KEYS) keys.clear();
    const name = hex.encode(raw);
    const key = keys.get(name) ?? importKey(raw);
    keys.set(name, key);
    return key;
  };
}
