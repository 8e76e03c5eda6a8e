import { add } from 'date-fns/add';
import { AppError } from '../src/domain/AppError';
import { isNeverSubscribed, NO_ENTITLEMENT, TRIAL_DAY_COUNT } from '../src/domain/entitlement';

const PLANS = [
  { id: 'yearly', period: 'year', price: 99.99, currency: 'EUR' },
  { id: 'monthly', period: 'month', price: 11.99, currency: 'EUR' },
];

const PLAN_DURATIONS = { year: { years: 1 }, month: { months: 1 } };

/**
 * An in-memory Billing. `setEntitlement` sets the trial or the expiry, and `setSimulation` makes
 * each later call fail with `errorCode`, reply after `delayMs`, or both.
 * @param {{now: () => number}} [clock]
 */
export function createFakeBilling(clock = Date) {
  let entitlement = NO_ENTITLEMENT;
  let simulation = { errorCode: null, delayMs: 0 };

  async function simulateReply(getResult) {
    const { errorCode, delayMs } = simulation;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (errorCode) throw new AppError(errorCode, `fakeBilling simulates ${errorCode}`);
    return getResult();
  }

  function activateEntitlement(endField, duration) {
    const endTime = add(clock.now(), duration).getTime();
    entitlement = { ...entitlement, premium: true, [endField]: endTime };
    return entitlement;
  }

  function startTrial() {
    if (!isNeverSubscribed(entitlement)) {
      throw new AppError('trial_already_used', 'the store account already has an entitlement');
    }
    return activateEntitlement('trialEndsAt', { days: TRIAL_DAY_COUNT });
  }

  function purchasePlan(planId) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new AppError('billing_refused', `unknown planId ${planId}`);
    return activateEntitlement('expiresAt', PLAN_DURATIONS[plan.period]);
  }

  return {
    getPlans: () => simulateReply(() => PLANS),
    getEntitlement: () => simulateReply(() => entitlement),
    startTrial: () => simulateReply(startTrial),
    purchase: (planId) => simulateReply(() => purchasePlan(planId)),
    restore: () => simulateReply(() => entitlement),

    /** Fields left out are false or null. Returns the complete entitlement. */
    setEntitlement(fields) {
      entitlement = { ...NO_ENTITLEMENT, ...fields };
      return entitlement;
    },
    getSimulation: () => simulation,
    setSimulation(changes) {
      simulation = { ...simulation, ...changes };
    },
  };
}
