import { createCredentials, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function choosePeriodKind(page, t, kind) {
  return page.getByRole('radio', { name: t(`common:periods.${kind}`), exact: true }).click();
}

function openPeriodPicker(page, t) {
  return pressButton(page, t('dashboard:period.change', { period: '' }));
}

function getPreviousMonthName(language) {
  return new Intl.DateTimeFormat(language, { month: 'long' }).format(new Date().setDate(0));
}

async function scrollToEnd(page) {
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 3000);
}

test('a running shop', async ({ openDevice, t, language, capture }) => {
  const page = await openDevice({ demo: true });
  const goBack = () => pressButton(page, t('common:actions.back'));
  await expect(page.getByText(t('dashboard:seasonal.title'))).toBeVisible();
  await capture('home');

  await pressButton(page, t('dashboard:net.title'));
  await capture('net-in-pocket');
  await page.getByRole('radio', { name: t('dashboard:gauge.projection') }).click();
  await capture('net-in-pocket-projected');
  await goBack();

  await page
    .getByRole('button', { name: t('common:actions.seeAll') })
    .last()
    .click();
  await capture('seasonal');
  await goBack();

  await choosePeriodKind(page, t, 'week');
  await capture('home-week');
  await choosePeriodKind(page, t, 'month');
  await openPeriodPicker(page, t);
  await capture('period-picker');
  await pressButton(page, getPreviousMonthName(language));
  await capture('home-earlier-month');

  await pressButton(page, t('dashboard:gauge.covered'));
  await expect(page.getByText(t('analysis:ranking.title'))).toBeVisible();
  await capture('analysis');
  await pressButton(page, t('analysis:waste.title'));
  await expect(page.getByText(t('analysis:waste.listTitle'))).toBeVisible();
  await capture('waste');
  await goBack();
  await choosePeriodKind(page, t, 'week');
  await capture('analysis-week');
  await choosePeriodKind(page, t, 'year');
  await capture('analysis-year');
  await goBack();

  await choosePeriodKind(page, t, 'year');
  await capture('home-year');
  await choosePeriodKind(page, t, 'month');
  await openPeriodPicker(page, t);
  await page.getByRole('dialog').getByRole('button').last().click();
  await capture('home-not-reached');
});

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t, createCredentials());
  await completeSetup(page, t);
  await expect(page.getByText(t('dashboard:firstSteps.title'))).toBeVisible();
  await capture('home-new');

  await pressButton(page, t('dashboard:gauge.locked.title'));
  await capture('paywall');
  await pressButton(page, t('premium:restore'));
  await scrollToEnd(page);
  await capture('paywall-error');
  await pressButton(page, t('premium:startTrial', { dayCount: 14 }));
  await expect(page.getByText(t('dashboard:gauge.noFixedCosts'))).toBeVisible();
  await capture('home-no-fixed-costs');

  await page.getByRole('tab', { name: t('more:tabs.More') }).click();
  await pressButton(page, t('more:menu.Paywall.subtitle'));
  await capture('paywall-trial');
  await pressButton(page, t('common:actions.back'));
  await pressButton(page, t('more:menu.Analysis.subtitle'));
  await capture('analysis-empty');
  await pressButton(page, t('analysis:waste.title'));
  await capture('waste-empty');
});
