import { screen } from '@testing-library/react-native';
import { renderApp, runAndSettle, TEST_CREDENTIALS } from '../../../test/renderApp';
import { saveContactDetails } from '../../db/settingsRepository';

const route = { name: 'More' };
const saveShopName = (store) => store.write((db) => saveContactDetails(db, { shopName: 'Flora' }));

test('shows the shop, its account and that it is up to date', async () => {
  await renderApp({ route, seed: saveShopName });

  expect(screen.getByText('Flora')).toBeVisible();
  expect(screen.getByText(TEST_CREDENTIALS.email)).toBeVisible();
  expect(screen.getByText('Up to date')).toBeVisible();
});

test('counts the changes that wait while offline', async () => {
  const { services, store } = await renderApp({ route });

  await runAndSettle(() => {
    services.setOnline(false);
    return saveShopName(store);
  });

  expect(screen.getByText('Offline · 1 change waiting')).toBeVisible();
});
