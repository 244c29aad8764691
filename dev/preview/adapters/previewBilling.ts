import type { Clock } from '../../../src/adapters/Clock';
import { createEntitlement, createFakeBilling } from '../../adapters/fakeBilling';
import { getOption, storeOption } from '../optionStore';

/** Returns a fake store whose plan survives a reload, with the handlers of its options. */
export function createPreviewBilling(clock: Clock) {
  const initialEntitlement = createEntitlement(getOption('plan'), clock.getCurrentTime());
  const billing = createFakeBilling({ clock, initialEntitlement });
  billing.onChange(({ status }) => storeOption('plan', status));
  return { billing, optionHandlers: { plan: () => billing.setStatus(getOption('plan')) } };
}
