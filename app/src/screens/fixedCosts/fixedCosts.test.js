import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { addFixedCost } from '../../../test/shopBuilders';
import { listFixedCosts } from '../../db/fixedCostRepository';

const seedRent = (store) => addFixedCost(store, { presetKey: 'rent', amount: 1300 });

describe('the list', () => {
  const route = { name: 'FixedCosts' };

  test('a new line shows in the totals per week, month and year', async () => {
    await renderApp({ route });

    await pressControl('Add a fixed cost');
    await typeText('Name', 'Advertising');
    await typeText('Amount', '390');
    await pressControl('Quarter', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('€30.00')).toBeVisible();
    expect(screen.getByText('€130.00')).toBeVisible();
    expect(screen.getByText('€1,560.00')).toBeVisible();
  });

  test('an edit changes the line', async () => {
    const { store } = await renderApp({ route, seed: seedRent });

    await pressControl(/Rent/);
    await typeText('Amount', '1350');
    await pressControl('Save');

    expect(await store.read(listFixedCosts)).toMatchObject([{ amount: 1350, presetKey: 'rent' }]);
  });

  test('Undo restores a deleted line', async () => {
    await renderApp({ route, seed: seedRent });
    const row = await screen.findByRole('button', { name: /Rent/ });
    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } }),
    );
    await screen.findByText('What does the shop cost you?');

    await pressControl('Undo');

    expect(await screen.findByText('Rent')).toBeVisible();
  });
});

describe('the assistant', () => {
  const route = { name: 'FixedCostAssistant' };

  test('it saves the answered steps and ends on the list', async () => {
    const app = await renderApp({ route });

    await typeText('Amount', '900');
    await pressControl('Continue');
    await typeText('Amount', '2000');
    await pressControl('Skip');
    for (let step = 3; step < 9; step += 1) await pressControl('Continue');
    await typeText('Amount', '150');
    await pressControl('Finish');

    await waitForRoute(app, 'FixedCosts');
    expect(await app.store.read(listFixedCosts)).toMatchObject([
      { presetKey: 'loan', amount: 150 },
      { presetKey: 'rent', amount: 900 },
    ]);
  });

  test('the running total includes the amount being typed', async () => {
    await renderApp({ route, seed: seedRent });
    await pressControl('Continue');

    await typeText('Amount', '2000');

    expect(screen.getByText('€3,300.00')).toBeVisible();
  });

  test('running it again updates a line and adds none', async () => {
    const { store } = await renderApp({ route, seed: seedRent });

    await typeText('Amount', '1400');
    await pressControl('Continue');

    expect(await store.read(listFixedCosts)).toMatchObject([{ amount: 1400 }]);
  });

  test('going back keeps the saved and the unsaved answers', async () => {
    await renderApp({ route });
    await typeText('Amount', '900');
    await pressControl('Continue');
    await typeText('Amount', '2000');

    await pressControl('Back');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900.00');
    await pressControl('Continue');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2000.00');
  });

  test('closing it after a saved step asks nothing', async () => {
    const app = await renderApp({ route });
    await typeText('Amount', '900');
    await pressControl('Continue');

    await pressControl('Close');

    await waitForRoute(app, 'Home');
  });
});
