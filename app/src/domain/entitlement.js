import { countDays, toDateString } from './calendar';

/** @typedef {import('../api/schema').components['schemas']['Entitlement']} Entitlement */

export const TRIAL_DAY_COUNT = 14;

export const NO_ENTITLEMENT = { premium: false, trialEndsAt: null, expiresAt: null };

function hasEndDate({ trialEndsAt, expiresAt }) {
  return trialEndsAt !== null || expiresAt !== null;
}

export function isNeverSubscribed(entitlement) {
  return !entitlement.premium && !hasEndDate(entitlement);
}

function getEndTime(entitlement) {
  if (!hasEndDate(entitlement)) return Infinity;
  return Math.max(entitlement.trialEndsAt ?? 0, entitlement.expiresAt ?? 0);
}

/** An entitlement with `premium` and neither date never ends. */
export function isEntitlementActive(entitlement, now) {
  return entitlement.premium && getEndTime(entitlement) > now;
}

function findLatestEnding(entitlements) {
  return [...entitlements].sort((first, second) => getEndTime(second) - getEndTime(first))[0];
}

/**
 * Combines the entitlements of all of an account's devices: the latest end date applies.
 * @param {Entitlement[]} entitlements
 * @param {number} now Epoch milliseconds.
 * @returns {{
 *   isPremium: boolean,
 *   status: 'free' | 'trial' | 'subscribed' | 'trialEnded' | 'expired',
 *   endsAt: number | null,
 *   remainingDayCount: number | null,
 * }} `remainingDayCount` is 0 on the last day.
 */
export function evaluateEntitlements(entitlements, now) {
  const active = findLatestEnding(entitlements.filter((entry) => isEntitlementActive(entry, now)));
  const latest = active ?? findLatestEnding(entitlements.filter(hasEndDate));
  if (!latest) return { isPremium: false, status: 'free', endsAt: null, remainingDayCount: null };

  const endsAt = hasEndDate(latest) ? getEndTime(latest) : null;
  const isTrial = endsAt !== null && endsAt === latest.trialEndsAt;
  if (!active) {
    const status = isTrial ? 'trialEnded' : 'expired';
    return { isPremium: false, status, endsAt, remainingDayCount: null };
  }
  const remainingDayCount =
    endsAt === null ? null : countDays(toDateString(now), toDateString(endsAt)) - 1;
  return { isPremium: true, status: isTrial ? 'trial' : 'subscribed', endsAt, remainingDayCount };
}
