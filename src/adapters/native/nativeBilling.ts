import type { Billing } from '../Billing';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(
    new Error('The store is unreachable: this build has no StoreKit or Play Billing module.'),
  );
}

/** Release builds have no store binding, so they behave as if the store were unreachable. */
export const nativeBilling: Billing = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
  onChange: () => () => undefined,
};
