import { expect } from '@playwright/test';

/** Waits for the dev server's mail stand-in to receive a code for `email`, and returns the latest. */
export async function readMailedCode(page, email) {
  async function findCode() {
    const response = await page.request.get(`${process.env.E2E_API_URL}/dev/mail.json`);
    const mail = (await response.json()).findLast(({ to }) => to.includes(email));
    return mail?.text.match(/^\s*(\d{8})\s*$/m)?.[1];
  }

  await expect.poll(findCode).toBeDefined();
  return findCode();
}
