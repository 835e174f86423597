import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../ports/secrets';

/** The keychain items of one shelf. Erasing or exporting a shelf leaves the others alone. */
export function createKeychain(shelf: 'secrets' | 'storage-keys'): Secrets {
  const prefix = `${shelf}/`;

  return {
    async get(name) {
      const item = await Keychain.getGenericPassword({ service: prefix + name });
      return item ? item.password : undefined;
    },

    async set(name, value) {
      const result = await Keychain.setGenericPassword('homeport', value, {
        service: prefix + name,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error('The keychain did not store a secret');
    },

    async remove(name) {
      await Keychain.resetGenericPassword({ service: prefix + name });
    },

    async names() {
      // Without `skipUIAuth`, iOS would ask for Face ID on meeting the lock's item.
      const services = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });
      return services
        .filter((service) => service.startsWith(prefix))
        .map((service) => service.slice(prefix.length));
    },
  };
}
