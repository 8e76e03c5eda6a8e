import { evaluateEntitlements, isNeverSubscribed } from '../../domain/entitlement';
import { getLocalValue, setLocalValue } from '../localValues';
import { getEntity, selectEntities } from '../recordStore/readRecords';
import { saveRecord } from '../recordStore/saveRecords';

const DEVICE_RECORD_KEY = 'entitlementId';
const FIELDS = ['premium', 'trialEndsAt', 'expiresAt'];

export function listEntitlements(db) {
  return selectEntities(db, 'entitlement', 'WHERE deleted = 0');
}

export async function getPremiumStatus(db) {
  return evaluateEntitlements(await listEntitlements(db), db.now);
}

/**
 * Stores a Billing reply as this device's own record. A "never subscribed" reply is ignored: it
 * only means that the phone's store account is not the one that paid.
 * @param {import('../../domain/entitlement').Entitlement} entitlement
 */
export async function saveDeviceEntitlement(db, entitlement) {
  if (isNeverSubscribed(entitlement)) return;
  const id = (await getLocalValue(db, DEVICE_RECORD_KEY)) ?? db.createId();
  const stored = await getEntity(db, 'entitlement', id);
  if (stored && FIELDS.every((field) => stored[field] === entitlement[field])) return;
  await setLocalValue(db, DEVICE_RECORD_KEY, id);
  await saveRecord(db, 'entitlement', { ...entitlement, id });
}
