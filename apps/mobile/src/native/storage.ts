import type { Primitives } from '@homeport/crypto';
import { base64 } from '@scure/base';
import { AppState } from 'react-native';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { Secrets } from '../ports/secrets';
import type { Storage } from '../ports/storage';
import { createKeychain } from './keychain';

const ID = 'homeport';
/** MMKV takes a key of 32 characters, and these bytes make as many in base64. */
const KEY_BYTES = 24;

/** Rejects before the phone's first unlock, having touched nothing. */
export async function openStorage(secrets: Secrets, primitives: Primitives): Promise<Storage> {
  const mmkv = createMMKV({
    id: ID,
    encryptionKey: await storageKey(primitives),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });

  // The iOS keychain outlives an uninstall, and a new install must not pass for the old device.
  const isNewInstall = mmkv.length === 0;
  if (isNewInstall) await Promise.all((await secrets.names()).map(secrets.remove));

  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
}

async function storageKey(primitives: Primitives): Promise<string> {
  const keychain = createKeychain('storage-keys');
  const stored = await keychain.get(ID);
  if (stored) return stored;

  if (existsMMKV(ID)) {
    // Only on a phone that is surely unlocked does a missing key mean that it is gone for good.
    if (AppState.currentState !== 'active') throw new Error('The key to storage cannot be read');
    deleteMMKV(ID);
  }
  const key = base64.encode(primitives.randomBytes(KEY_BYTES));
  await keychain.set(ID, key);
  return key;
}
