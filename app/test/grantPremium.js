import { saveDeviceEntitlement } from '../src/db/premium/entitlementRepository';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Stores a one-year subscription, or the entitlement that `fields` turn it into. */
export function grantPremium(store, fields) {
  return store.write((db) =>
    saveDeviceEntitlement(db, {
      premium: true,
      trialEndsAt: null,
      expiresAt: db.now + YEAR_MS,
      ...fields,
    }),
  );
}
