import { screen, waitFor } from '@testing-library/react-native';

import { grantPremium } from '../../../test/grantPremium';
import { addEventDraft, addLowItem } from '../../../test/orderBuilders';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { addItem, addSupplier, readItem } from '../../../test/shopBuilders';
import { saveSentOrder } from '../../db/orderRepository';
import { getSupplier } from '../../db/supplierRepository';

async function openOrderForm({ email = 's@example.com', seedMore } = {}) {
  const app = await renderApp({
    route: { name: 'OrderForm' },
    async seed(store) {
      await grantPremium(store);
      const supplier = await addSupplier(store, { name: 'S', email });
      const rose = await addLowItem(store, { supplierId: supplier.id });
      await seedMore?.(store, rose);
      return { supplier, rose };
    },
  });
  await screen.findByRole('heading', { name: 'S' });
  return app;
}

function getQuantityInput(name = 'Rose') {
  return screen.getByLabelText(`quantity of ${name}`);
}

describe('Order form', () => {
  test('acceptance 6: under S, the item is suggested at 75 stems, in 3 packs', async () => {
    await openOrderForm();
    expect(screen.getByText('75 stems · 5 in stock')).toBeOnTheScreen();
    expect(getQuantityInput()).toHaveDisplayValue('3');
  });

  test('a shop with no reorder level is led to Stock', async () => {
    const app = await renderApp({ route: { name: 'OrderForm' }, seed: grantPremium });
    await pressControl('Open stock');
    await waitForRoute(app, 'Stock');
  });

  test('an edited quantity survives leaving the screen', async () => {
    const app = await openOrderForm();
    await pressControl('Increase quantity of Rose');
    await pressControl('Back');
    await app.navigate('OrderForm');
    expect(await screen.findByText('1 item · about €108.00')).toBeOnTheScreen();
  });

  test('an added item can be removed again', async () => {
    await openOrderForm({ seedMore: (store) => addItem(store, { name: 'Fern' }) });
    await pressControl(/Add another item/);
    await pressControl(/Fern/);
    await pressControl('Remove quantity of Fern');
    await waitFor(() => expect(screen.queryByText('No supplier')).toBeNull());
  });

  test('choosing a supplier moves the items under it', async () => {
    await openOrderForm({ seedMore: (store) => addLowItem(store, { name: 'Fern' }) });
    await pressControl('Choose one');
    await pressControl(/\bS$/);
    expect(await screen.findByText('2 items · about €162.00')).toBeOnTheScreen();
  });

  test('an event line is labelled with its event', async () => {
    await openOrderForm({
      seedMore: (store, rose) => addEventDraft(store, [{ itemId: rose.id, qty: 100 }]),
    });
    expect(screen.getByText('Martin wedding')).toBeOnTheScreen();
    expect(getQuantityInput('Rose for Martin wedding')).toHaveDisplayValue('4');
  });

  test('Share as PDF prints the order', async () => {
    const { services } = await openOrderForm();
    await pressControl('Share');
    await pressControl('Share as PDF');
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.printer.printedDocuments[0].html).toContain('3 bunches of 25');
  });

  test('Undo after Mark sent puts the lines back', async () => {
    await openOrderForm();
    await pressControl('Mark sent');
    await screen.findByText('On the way');
    await pressControl('Undo');
    expect(await screen.findByText('75 stems · 5 in stock')).toBeOnTheScreen();
    expect(screen.queryByText('On the way')).toBeNull();
  });

  test('receiving an order adds its stems to the stock', async () => {
    const { store, seeded } = await openOrderForm();
    await pressControl('Mark sent');
    await pressControl('Receive the order: S');
    await pressControl('Confirm purchase');
    await screen.findByText('Nothing to order');
    expect((await readItem(store, seeded.rose)).stockQty).toBe(80);
  });

  test('a free user can open and cancel a sent order', async () => {
    await renderApp({
      route: { name: 'OrderHistory' },
      async seed(store) {
        const lines = [{ itemId: (await addItem(store)).id, qty: 10 }];
        await store.write((db) => saveSentOrder(db, { supplierId: null, lines }));
      },
    });
    await pressControl(/^No supplier/);
    await pressControl('Cancel the order');
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('E-mail to supplier', () => {
  async function openMailSheet() {
    await pressControl('Share');
    await pressControl('E-mail to supplier');
  }

  async function openVerifiedMailSheet(options) {
    const app = await openOrderForm(options);
    await openMailSheet();
    await pressControl('Confirm my e-mail');
    await pressControl('Send me a code');
    await screen.findByText('Check your e-mail');
    await typeText('Code', app.server.mails.at(-1).code);
    await pressControl('Confirm my e-mail');
    await pressControl('Done');
    await openMailSheet();
    return app;
  }

  function listOrderMails(server) {
    return server.mails.filter((mail) => mail.kind === 'order');
  }

  /** Replaces the outcome of the next order mail request with `respond(sendRequest)`. */
  function interceptNextMail({ httpClient }, respond) {
    const { request } = httpClient;
    httpClient.request = (config) => {
      if (config.url !== '/mail/order') return request(config);
      httpClient.request = request;
      return respond(() => request(config));
    };
  }

  test('an unverified account is led to verification', async () => {
    const app = await openOrderForm();
    await openMailSheet();
    await pressControl('Confirm my e-mail');
    await waitForRoute(app, 'VerifyEmail');
    expect(listOrderMails(app.server)).toEqual([]);
  });

  test('a missing address is requested and saved on the supplier', async () => {
    const { store, seeded } = await openVerifiedMailSheet({ email: null });
    await runAndSettle(() => typeText('E-mail of S', 'new@example.com'));
    await pressControl('Send the order');
    await screen.findByText('On the way');
    const supplier = await store.read((db) => getSupplier(db, seeded.supplier.id));
    expect(supplier.email).toBe('new@example.com');
  });

  test('a retry after a lost response sends no second mail', async () => {
    const { server, services } = await openVerifiedMailSheet();
    interceptNextMail(services, async (sendRequest) => {
      await sendRequest();
      throw new Error('Network Error');
    });
    await pressControl('Send the order');
    await screen.findByText(/^No connection/);
    await pressControl('Send the order');
    await screen.findByText('On the way');
    expect(listOrderMails(server)).toHaveLength(1);
  });

  test('over the daily cap, the order is not marked sent', async () => {
    const { services } = await openVerifiedMailSheet();
    const response = { status: 429, data: { code: 'mail_limit_reached', message: 'Cap reached.' } };
    interceptNextMail(services, () =>
      Promise.reject(Object.assign(new Error('429'), { response })),
    );
    await pressControl('Send the order');
    expect(await screen.findByText(/today’s e-mail limit/)).toBeOnTheScreen();
    expect(screen.queryByText('On the way')).toBeNull();
  });
});
