export interface Product {
  id: string;
  title: string;
  /** As the store words it, in the user's currency. */
  price: string;
}

export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(id: string): Promise<void>;
  /** Asks the store again for what this user owns. */
  restore(): Promise<void>;
  isPremium(): Promise<boolean>;
}
