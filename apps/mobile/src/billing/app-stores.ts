import type { StoreName } from '@homeport/shared';
import type { Ports } from '../ports';

export interface AppStore {
  name: StoreName;
  /** As it reads inside a sentence. */
  label: string;
  /** Where a payer cancels, changes plan or fixes a payment. */
  manageUrl: string;
  termsUrl: string;
}

export const APP_STORES: Record<Ports['platform'], AppStore> = {
  ios: {
    name: 'app_store',
    label: 'the App Store',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    name: 'google_play',
    label: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
};
