import { APP_STORES, type AppStore } from '../../billing/app-stores';
import { useApp } from '../../hooks/use-app';

export function useAppStore(): AppStore {
  return APP_STORES[useApp().ports.platform];
}
