import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export function createCredentials() {
  return { email: `florist-${randomUUID().slice(0, 8)}@example.com`, password: 'peonies-in-june' };
}

/** Fills and submits the visible form. Locating by role leaves out the screens beneath it. */
export async function submitCredentials(page, t, { email, password }, submitLabel) {
  await page.getByRole('textbox', { name: t('auth:fields.email') }).fill(email);
  await page.getByRole('textbox', { name: t('auth:fields.password') }).fill(password);
  await page.getByRole('button', { name: submitLabel }).click();
}

async function waitUntilSignedIn(page, t) {
  await expect(page.getByText(t('auth:tagline'))).toHaveCount(0);
}

/** Creates an account from the Welcome screen, and returns its credentials. */
export async function signUp(page, t, credentials = createCredentials()) {
  await page.getByRole('button', { name: t('auth:welcome.createAccount') }).click();
  await expect(page.getByText(t('auth:createAccount.heading'))).toBeVisible();
  await submitCredentials(page, t, credentials, t('auth:createAccount.submit'));
  await waitUntilSignedIn(page, t);
  return credentials;
}

export async function signIn(page, t, credentials) {
  await submitCredentials(page, t, credentials, t('auth:welcome.signIn'));
  await waitUntilSignedIn(page, t);
}
