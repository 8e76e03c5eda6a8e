import { createTestStore, TEST_TIME } from '../../../test/createTestStore';
import { grantPremium } from '../../../test/grantPremium';
import { NO_ENTITLEMENT } from '../../domain/entitlement';
import { saveRecord } from '../recordStore/saveRecords';
import { getPremiumStatus, saveDeviceEntitlement } from './entitlementRepository';

const LAPSED = { ...NO_ENTITLEMENT, expiresAt: TEST_TIME - 1 };

async function saveReply(store, entitlement) {
  await store.write((db) => saveDeviceEntitlement(db, entitlement));
  return store.read(getPremiumStatus);
}

test('a "never subscribed" reply does not replace a stored entitlement', async () => {
  const store = await createTestStore();
  await grantPremium(store);

  expect(await saveReply(store, NO_ENTITLEMENT)).toMatchObject({ isPremium: true });
});

test('a lapsed reply replaces the entitlement of this device', async () => {
  const store = await createTestStore();
  await grantPremium(store);

  expect(await saveReply(store, LAPSED)).toMatchObject({ isPremium: false });
});

test('a lapsed reply leaves the entitlement of another device', async () => {
  const store = await createTestStore();
  const ownerEntitlement = { premium: true, expiresAt: TEST_TIME + 60_000 };
  await store.write((db) => saveRecord(db, 'entitlement', ownerEntitlement));

  expect(await saveReply(store, LAPSED)).toMatchObject({ isPremium: true });
});

test('an unchanged reply writes nothing', async () => {
  const store = await createTestStore();
  await saveReply(store, LAPSED);
  const listener = jest.fn();
  store.subscribe(listener);

  await saveReply(store, LAPSED);

  expect(listener).not.toHaveBeenCalled();
});
