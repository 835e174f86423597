import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A setting that names a file. What goes wrong is not quoted, since it could quote a key. */
function fileOf<Content>(what: string, parse: (bytes: Buffer) => Content): z.ZodType<Content> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of a readable file with ${what}`);
      return z.NEVER;
    }
  });
}

function privateKey(type: 'ec' | 'rsa', pem: Buffer | string): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new Error('The key is of another type');
  return key;
}

export interface ServiceAccount {
  email: string;
  key: KeyObject;
  tokenUrl: string;
}

function readServiceAccount(json: Buffer): ServiceAccount {
  const { client_email, private_key, token_uri } = z
    .object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() })
    .parse(JSON.parse(json.toString()));
  return { email: client_email, key: privateKey('rsa', private_key), tokenUrl: token_uri };
}

const AppId = z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'must look like app.homeport');

export const AppStoreSettings = z.object({
  APP_STORE_BUNDLE_ID: AppId,
  APP_STORE_ISSUER_ID: z.guid('must be the issuer ID from App Store Connect'),
  APP_STORE_KEY_ID: z.string().regex(/^[A-Z0-9]+$/, 'must be capital letters and digits'),
  APP_STORE_KEY_FILE: fileOf('an In-App Purchase key (.p8)', (pem) => privateKey('ec', pem)),
  APP_STORE_ROOT_FILE: fileOf("Apple's root certificate", (bytes) => new X509Certificate(bytes)),
});
export type AppStoreSettings = z.infer<typeof AppStoreSettings>;

export const GooglePlaySettings = z.object({
  GOOGLE_PLAY_PACKAGE: AppId,
  GOOGLE_PLAY_KEY_FILE: fileOf("a service account's JSON key", readServiceAccount),
});
export type GooglePlaySettings = z.infer<typeof GooglePlaySettings>;

/** A store is set up with all of its settings, or left out with none of them. */
export const StoreSettings = AppStoreSettings.extend(GooglePlaySettings.shape)
  .partial()
  .superRefine(
    (settings: Record<string, unknown>, context) => {
      for (const { shape } of [AppStoreSettings, GooglePlaySettings]) {
        const names = Object.keys(shape);
        const missing = names.filter((name) => settings[name] === undefined);
        if (missing.length === names.length) continue;
        for (const name of missing) {
          const message = "is required with this store's other settings";
          context.addIssue({ code: 'custom', path: [name], message });
        }
      }
    },
    { when: () => true },
  );
export type StoreSettings = z.infer<typeof StoreSettings>;

export function hasAppStore(settings: StoreSettings): settings is AppStoreSettings {
  return settings.APP_STORE_BUNDLE_ID !== undefined;
}

export function hasGooglePlay(settings: StoreSettings): settings is GooglePlaySettings {
  return settings.GOOGLE_PLAY_PACKAGE !== undefined;
}
