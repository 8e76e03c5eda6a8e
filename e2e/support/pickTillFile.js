/** Presses the button `buttonName`, and answers the file chooser with a text file of `lines`. */
export async function pickTillFile(page, buttonName, { name = 'sales.csv', lines }) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
