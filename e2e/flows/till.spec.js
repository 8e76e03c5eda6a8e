import { readFile } from 'node:fs/promises';
import { toDateString } from '../../app/src/domain/calendar';
import { expect, test } from '../support/fixtures';
import { pickTillFile } from '../support/pickTillFile';

test('a florist imports the till, links its names and exports the sales', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ demo: true });
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  const openTab = (name) => page.getByRole('tab', { name: t(`more:tabs.${name}`) }).click();
  const today = toDateString(Date.now());
  const lines = [
    'Date,Item,Quantity,Total',
    `${today},BQT WINTER BLUSH,2,123.45`,
    `${today},Gift card,1,87.65`,
  ];

  await openTab('Sales');
  await pressButton(t('sales:importFromTill'));
  await pickTillFile(page, t('till:choose.action'), { lines });
  await pressButton(t('till:preview.confirm', { count: 2 }));
  await expect(page.getByText(t('till:result.added', { count: 2 }))).toBeVisible();

  await pressButton(t('till:result.link'));
  await expect(
    page.getByText(t('till:linking.suggestion', { name: 'Winter blush' })),
  ).toBeVisible();
  await pressButton(t('common:actions.yes'));
  await pressButton('Gift card');
  await pressButton(t('till:linking.kinds.notASale'));
  await pressButton(t('common:actions.back'));
  await pressButton(t('common:actions.done'));

  await openTab('More');
  await pressButton(t('more:menu.Exports.title'));
  await pressButton(t('exports:presets.current.month'));
  const download = page.waitForEvent('download');
  await pressButton(t('exports:share'));
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/123[.,]45/);
  expect(csv).not.toContain('Gift card');
});
