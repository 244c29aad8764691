import { subYears } from 'date-fns/subYears';
import type { Clock } from '../../../src/adapters/Clock';
import type { Entitlement } from '../../../src/domain/entitlement';
import { createEntitlement, createFakeBilling } from '../../adapters/fakeBilling';
import { getOption, storeOption } from '../optionStore';

/** Returns the `plan` option's entitlement. `unverified` is a subscription long past `expiresAt`. */
export function createPlanEntitlement(now: Date): Entitlement {
  const plan = getOption('plan');
  return plan === 'unverified'
    ? createEntitlement('active', subYears(now, 1))
    : createEntitlement(plan, now);
}

/** Returns a fake store whose plan survives a reload, with the handlers of its options. */
export function createPreviewBilling(clock: Clock) {
  const billing = createFakeBilling({ clock });
  billing.onChange(({ status }) => storeOption('plan', status));

  const optionHandlers = {
    plan: () => billing.setEntitlement(createPlanEntitlement(clock.getCurrentTime())),
    store: () => billing.setBehavior(getOption('store')),
  };
  Object.values(optionHandlers).forEach(applyOption => applyOption());
  return { billing, optionHandlers };
}
