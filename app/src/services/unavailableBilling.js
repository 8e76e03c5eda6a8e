import { AppError } from '../domain/AppError';

/**
 * @typedef {import('../domain/entitlement').Entitlement} Entitlement
 * @typedef {{id: string, period: 'month' | 'year', price: number, currency: string}} Plan
 *
 * The phone's store. A call rejects with an AppError: `billing_unavailable`, `billing_refused`,
 * `billing_cancelled` (the user closed the store's sheet) or `trial_already_used`.
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans Priced in the store account's currency.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {() => Promise<Entitlement>} startTrial
 * @property {(planId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 */

async function rejectCall() {
  throw new AppError('billing_unavailable', 'This build has no store billing implementation.');
}

/** @type {Billing} For a build that is connected to no store. */
export const unavailableBilling = {
  getPlans: rejectCall,
  getEntitlement: rejectCall,
  startTrial: rejectCall,
  purchase: rejectCall,
  restore: rejectCall,
};
