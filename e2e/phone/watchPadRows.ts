import type { Page } from 'playwright-core';

/** React leaves an element's props on its node, and a row that is drawn again gives its plus new ones. */
const PROPS_OF_EACH_PLUS = `[...document.querySelectorAll('[aria-label^="One more "]')].map(
  (plus) => plus[Object.keys(plus).find((key) => key.startsWith('__reactProps'))])`;

/** Resolves to a way to count the order pad's rows that have been drawn again since. */
export const watchPadRows = async (page: Page) => {
  await page.evaluate(`void (window.drawnBefore = new Set(${PROPS_OF_EACH_PLUS}))`);
  return () => page.evaluate<number>(`${PROPS_OF_EACH_PLUS}.filter((props) => !drawnBefore.has(props)).length`);
};
