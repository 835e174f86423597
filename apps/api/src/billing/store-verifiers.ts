import type { Clock } from '@homeport/shared';
import type { Logger } from 'pino';
import { createAppStoreVerifier } from './app-store';
import { createGooglePlayVerifier } from './google-play';
import { hasAppStore, hasGooglePlay, type StoreSettings } from './store-settings';
import type { StoreSite, Verifiers } from './verifier';

export const LIVE_STORES: StoreSite = {
  environment: 'Production',
  appStoreUrl: 'https://api.storekit.apple.com',
  googlePlayUrl: 'https://androidpublisher.googleapis.com',
};

/** A verifier for each store that is set up, and a warning for each that is not. */
export function createStoreVerifiers(
  settings: StoreSettings,
  site: StoreSite,
  { clock, log }: { clock: Clock; log: Logger },
): Verifiers {
  const verifiers: Verifiers = {};
  if (hasAppStore(settings)) verifiers.app_store = createAppStoreVerifier(settings, site, clock);
  else log.warn('the App Store is not set up, so subscriptions are unavailable on iOS');

  if (hasGooglePlay(settings)) {
    verifiers.google_play = createGooglePlayVerifier(settings, site, clock);
  } else {
    log.warn('Google Play is not set up, so subscriptions are unavailable on Android');
  }
  return verifiers;
}
