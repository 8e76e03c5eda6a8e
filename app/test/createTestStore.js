import { randomUUID } from 'node:crypto';
import { openStore } from '../src/db/openStore';
import { saveSettings } from '../src/db/settingsRepository';
import { openNodeDatabase } from './nodeDatabase';

/** 10 April 2027 at 15:00 local time: a Saturday, and day 10 of a 30-day month. */
export const TEST_TIME = new Date(2027, 3, 10, 15).getTime();

export const TEST_SETTINGS = {
  country: 'FR',
  currency: 'EUR',
  isVatRegistered: true,
  vatRate: 20,
  pricingMethod: 'coefficient',
  pricingValue: 3,
  labourRatePerHour: 0,
  chargeRate: 0,
  turnoverChargeRate: 0,
  gaugePeriod: 'month',
  categoryCoefficients: null,
  designFeePct: 0,
  accountCodes: null,
};

/**
 * Opens a store whose device time stands still until `store.setDeviceTime` is called.
 * @param {object} [options]
 * @param {object | null} [options.settings] Changes to TEST_SETTINGS, or null to skip Setup.
 */
export async function createTestStore({ now = TEST_TIME, settings = {}, path } = {}) {
  let deviceTime = now;
  const store = await openStore({
    connection: openNodeDatabase(path),
    getDeviceTime: () => deviceTime,
    createId: randomUUID,
  });
  if (settings) await store.write((db) => saveSettings(db, { ...TEST_SETTINGS, ...settings }));
  return {
    ...store,
    setDeviceTime(time) {
      deviceTime = time;
    },
  };
}
