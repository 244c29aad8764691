import type { Entitlement, Product, ProductId, PurchaseOutcome } from '../domain/entitlement';

/** The app store. Each asynchronous method rejects when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Returns a function that removes `listener`. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
