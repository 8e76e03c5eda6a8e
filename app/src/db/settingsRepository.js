import { deriveId } from '../domain/deriveId';
import { getEntity } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';

/** @typedef {import('../api/schema').components['schemas']['Settings']} Settings */

const SETTINGS_ID = deriveId('settings');
const CONTACT_DETAILS_ID = deriveId('contactDetails');

const OPTIONAL_SETTINGS = {
  isVatRegistered: true,
  labourRatePerHour: 0,
  chargeRate: 0,
  turnoverChargeRate: 0,
  gaugePeriod: 'month',
  categoryCoefficients: null,
  designFeePct: 0,
  accountCodes: null,
};

/** @returns {Promise<Settings | null>} null until Setup is finished. */
export function getSettings(db) {
  return getEntity(db, 'settings', SETTINGS_ID);
}

/** @param {Partial<Settings>} changes Fields left out keep their stored value. */
export async function saveSettings(db, changes) {
  const storedSettings = (await getSettings(db)) ?? OPTIONAL_SETTINGS;
  const settings = { ...storedSettings, ...changes, id: SETTINGS_ID };
  const vatRate = settings.isVatRegistered ? settings.vatRate : 0;
  return saveRecord(db, 'settings', { ...settings, vatRate });
}

/** @returns {Promise<import('../api/schema').components['schemas']['ContactDetails']>} */
export async function getContactDetails(db) {
  const contactDetails = await getEntity(db, 'contactDetails', CONTACT_DETAILS_ID);
  return contactDetails ?? { shopName: '', phone: '', address: '' };
}

export async function saveContactDetails(db, changes) {
  const contactDetails = { ...(await getContactDetails(db)), ...changes, id: CONTACT_DETAILS_ID };
  return saveRecord(db, 'contactDetails', contactDetails);
}

/** Saves the result of Setup. An empty `shopName` writes no contact details. */
export async function saveSetup(db, { shopName, settings }) {
  if (shopName) await saveContactDetails(db, { shopName });
  await saveSettings(db, settings);
}
