import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { readMailedCode } from './readMailedCode';

/** Returns the steps that the stock and order specs share, bound to one device. */
export function createShopActions(page, t) {
  const getButton = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const press = (name) => getButton(name).first().click();
  const fill = (name, text) => page.getByRole('textbox', { name }).fill(text);
  const openTab = (name) => page.getByRole('tab', { name: t(`more:tabs.${name}`) }).click();

  /** Returns the content of the file that stands for the share sheet in the browser. */
  async function shareOrder(groupIndex, formatKey) {
    await getButton(t('common:actions.share')).nth(groupIndex).click();
    const download = page.waitForEvent('download');
    await press(t(`orders:share.${formatKey}`));
    return readFile(await (await download).path(), 'utf8');
  }

  async function openMailSheet() {
    await press(t('common:actions.share'));
    await press(t('orders:mail.title'));
  }

  /** Starts on the mail sheet of an unverified account, and returns the account's address. */
  async function verifyEmail() {
    await press(t('orders:mail.verify'));
    const intro = await page.getByText(/@marguerite\.test/).innerText();
    const [email] = intro.match(/\S+@marguerite\.test/);
    await press(t('account:verifyEmail.send'));
    await fill(t('auth:fields.code'), await readMailedCode(page, email));
    await press(t('account:verifyEmail.submit'));
    await expect(page.getByText(t('account:verifyEmail.done'))).toBeVisible();
    await press(t('common:actions.done'));
    return email;
  }

  return { getButton, press, fill, openTab, shareOrder, openMailSheet, verifyEmail };
}
