import { screen, waitFor } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../dev/fakeNotifications';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl, waitForRoute } from '../../../test/screenActions';
import { addItem } from '../../../test/shopBuilders';
import { TEST_CREDENTIALS } from '../../../test/testAccount';
import { saveCounts } from '../../db/stockRepository';

function openReminders(options) {
  return renderApp({
    seed: (store) => addItem(store, { name: 'Tulip', threshold: 20, targetLevel: 40 }),
    route: { name: 'Reminders' },
    ...options,
  });
}

function expectReminders({ services }, expected) {
  return waitFor(() => expect(services.notifications.listReminders()).toMatchObject(expected));
}

async function enableLowStockReminder() {
  const app = await openReminders();
  await pressControl('Low stock', 'switch');
  await expectReminders(app, [{ id: 'lowStock' }]);
  return app;
}

test('the morning reminder names what is low', async () => {
  const { services } = await enableLowStockReminder();
  expect(services.notifications.listReminders()).toMatchObject([
    { weekday: null, hour: 7, minute: 30, title: '1 item is running low', body: 'Tulip' },
  ]);
});

test('the morning reminder is cancelled once nothing is low', async () => {
  const app = await enableLowStockReminder();
  const counts = [{ itemId: app.seeded.id, countedQty: 30 }];
  await runAndSettle(() => app.store.write((db) => saveCounts(db, counts)));
  await expectReminders(app, []);
});

test('signing out cancels the reminders', async () => {
  const app = await enableLowStockReminder();
  await runAndSettle(() => app.sessionManager.signOut());
  await expectReminders(app, []);
});

test('a session that the server ends cancels the reminders', async () => {
  const app = await enableLowStockReminder();
  app.server.revokeSessions(TEST_CREDENTIALS.email);
  await runAndSettle(app.services.lifecycle.emitForeground);
  await expectReminders(app, []);
});

test('the Monday reminder takes the chosen time', async () => {
  const app = await openReminders();
  await pressControl('Monday till import', 'switch');
  await pressControl(/^On Mondays at/);
  await runAndSettle(() => app.services.datePicker.pickDate(new Date(2027, 0, 1, 14, 15)));
  await expectReminders(app, [{ id: 'mondayImport', weekday: 1, hour: 14, minute: 15 }]);
});

test('a denied permission shows the way to the system settings', async () => {
  const notifications = createFakeNotifications({ permissionAnswer: 'denied' });
  const { services } = await openReminders({ services: { notifications } });
  await pressControl('Low stock', 'switch');
  await pressControl('Open the phone’s settings');
  expect(services.systemSettings.open).toHaveBeenCalled();
});

test('tapping the morning reminder opens the low items', async () => {
  const app = await openReminders();
  await runAndSettle(() => app.services.notifications.openReminder('lowStock'));
  await waitForRoute(app, 'Stock');
  expect(await screen.findByRole('button', { name: /^Low/, selected: true })).toBeVisible();
});

test('a reminder that launches the app opens its screen', async () => {
  const notifications = createFakeNotifications({ launchReminderId: 'lowStock' });
  await waitForRoute(await renderApp({ services: { notifications } }), 'Stock');
});
