/** Screens lower in the stack stay in the page, so the last match is on the top screen. */
export function pressLastButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}
