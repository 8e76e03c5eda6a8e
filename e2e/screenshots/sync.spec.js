import { signIn, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Adds a field that the server's schema lacks, so that it rejects each record. */
function pushInvalidRecords(route) {
  const records = route
    .request()
    .postDataJSON()
    .records.map((record) => ({ ...record, data: { ...record.data, unknownField: true } }));
  return route.continue({ postData: JSON.stringify({ records }) });
}

function requireUpdate(route) {
  const json = { code: 'update_required', message: 'X-Schema-Version is too low' };
  return route.fulfill({ status: 426, headers: CORS_HEADERS, json });
}

test('sync status', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  const press = (name) => page.getByRole('button', { name }).last().click();
  const openTab = (name) => page.getByRole('tab', { name: t(`more:tabs.${name}`) }).click();

  async function captureState(key, name) {
    const title = t(`sync:states.${key}.title`, { count: 1 });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(name);
  }

  const { email } = await signUp(page, t);
  await completeSetup(page, t);
  await openTab('More');
  await press(t('more:sync.title'));
  await captureState('upToDate', 'up-to-date');
  await press(t('common:actions.back'));

  await page.context().setOffline(true);
  await press(email);
  await press(t('account:contact.title'));
  await page.getByRole('textbox', { name: t('account:contact.shopName') }).fill('Pétale');
  await press(t('common:actions.save'));
  await expect(page.getByText(t('account:contact.intro'))).toBeHidden();
  await press(t('common:actions.back'));
  await openTab('Home');
  await capture('banner');
  await openTab('More');
  await press(t('more:sync.title'));
  await captureState('offlinePending', 'offline');

  await page.route('**/sync/push', pushInvalidRecords);
  await page.context().setOffline(false);
  await captureState('rejected', 'rejected');
  await press(t('sync:types.contactDetails'));
  await capture('rejected-actions');
  await press(t('common:actions.close'));

  await page.route('**/sync/pull*', requireUpdate);
  await press(t('sync:syncNow'));
  await captureState('updateRequired', 'update-required');
});

test('first download', async ({ openDevice, t, capture }) => {
  const credentials = await signUp(await openDevice(), t);
  const page = await openDevice();
  const { promise: heldRoute, resolve: holdRoute } = Promise.withResolvers();
  await page.route('**/sync/pull*', (route) => holdRoute(route), { times: 1 });

  await signIn(page, t, credentials);
  await expect(page.getByText(t('auth:firstDownload.title'))).toBeVisible();
  await capture('first-download');

  await page.context().setOffline(true);
  await (await heldRoute).abort();
  await expect(page.getByText(t('auth:firstDownload.offline.title'))).toBeVisible();
  await capture('first-download-offline');
});
