export interface Product {
  id: string;
  /** As the store words it, in the person's currency. */
  price: string;
  /** Shown with a product that is not a real purchase. */
  testNotice?: string;
}

export type PurchaseResult = 'unlocked' | 'pending' | 'cancelled';

/** Each call rejects when the store refuses, cannot be reached or takes too long. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(id: string): Promise<PurchaseResult>;
  /** Reads the store's receipt afresh, and tells whether it holds the unlock. */
  restore(): Promise<boolean>;
  isUnlocked(): Promise<boolean>;
}
