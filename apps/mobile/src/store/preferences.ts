import type { StoreApi } from 'zustand/vanilla';
import type { Stores } from './stores';

export type Appearance = 'system' | 'light' | 'dark';
export type Preferences = StoreApi<{ appearance: Appearance }>;

export function createPreferences(stores: Stores): Preferences {
  return stores.saved<{ appearance: Appearance }>('preferences', { appearance: 'system' });
}
