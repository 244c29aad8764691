import type { Entitlement } from '../domain/entitlement';
import type { Product, ProductId, PurchaseOutcome } from '../domain/product';

/** The app store. Each asynchronous method rejects when the store is unreachable. */
export interface Billing {
  /** Returns the products that are on sale, in display order. */
  getProducts(): Promise<Product[]>;
  /** Fires `onChange` before it resolves to `purchased`. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** May ask for credentials, so only a user's action may call it. */
  restore(): Promise<Entitlement>;
  /** Offline, the result may come from the store's stale cache. */
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionManagement(): Promise<void>;
  /** Returns a function that removes `listener`. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
