import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen reads this file, and writes the interfaces that the Swift and Kotlin fulfil.
export interface Spec extends TurboModule {
  /** The price is in the person's currency, ready to show. Unknown ids are left out. */
  getProducts(ids: string[]): Promise<{ id: string; price: string }[]>;
  /** Opens the store's payment sheet, and waits for as long as the person needs. */
  purchase(productId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** What is paid for and not refunded, from the store's own record on the device. */
  getOwnedProductIds(): Promise<string[]>;
  /** Refreshes that record. On iOS it asks the person to sign in to the store. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
