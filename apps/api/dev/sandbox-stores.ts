import { hasAppStore, hasGooglePlay, StoreSettings } from '../src/billing/store-settings';
import { createStoreVerifiers, LIVE_STORES } from '../src/billing/store-verifiers';
import type { StoreSite } from '../src/billing/verifier';
import type { RelayParts } from '../src/relay';

const SANDBOX_STORES: StoreSite = {
  ...LIVE_STORES,
  environment: 'Sandbox',
  appStoreUrl: 'https://api.storekit-sandbox.apple.com',
};

/** Given a store's settings, the development server takes its test purchases and no fake ones. */
export function withSandboxStores(parts: RelayParts, env: NodeJS.ProcessEnv): RelayParts {
  const settings = StoreSettings.parse(env);
  if (!hasAppStore(settings) && !hasGooglePlay(settings)) return parts;
  return { ...parts, verifiers: createStoreVerifiers(settings, SANDBOX_STORES, parts) };
}
