/**
 * Counts the taps on `page` from now on, and returns the async function that reads the count.
 * `locator.fill` does not tap: click a field first where a user would have to.
 */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const countTap = () => {
      state.tapCount += 1;
    };
    window.addEventListener('pointerdown', countTap, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
