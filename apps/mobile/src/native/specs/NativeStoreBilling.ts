import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** StoreKit 2 on iOS, and Google Play Billing on Android. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<{ id: string; price: string }[]>;
  /** The outcome is `paid`, with a receipt, or `pending` or `cancelled`. */
  purchase(productId: string): Promise<{ outcome: string; receipt?: string }>;
  restore(): Promise<string | null>;
  getReceipt(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
