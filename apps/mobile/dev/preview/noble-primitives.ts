import { KEY_BYTES, type Primitives } from '@homeport/crypto';
import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

export const noblePrimitives: Primitives = {
  randomBytes,
  sha256,
  hkdf: (secret, salt, info) => hkdf(sha256, secret, salt, info, KEY_BYTES),
  scrypt: (password, salt, cost) => scryptAsync(password, salt, { ...cost, dkLen: KEY_BYTES }),
  encrypt: (key, nonce, plain, bound) => gcm(key, nonce, bound).encrypt(plain),
  decrypt: (key, nonce, sealed, bound) => gcm(key, nonce, bound).decrypt(sealed),
  x25519PublicKey: x25519.getPublicKey,
  x25519SharedSecret: x25519.getSharedSecret,
  ed25519PublicKey: ed25519.getPublicKey,
  sign: (secretKey, message) => ed25519.sign(message, secretKey),
  verify: (publicKey, message, signature) => ed25519.verify(signature, message, publicKey),
};
