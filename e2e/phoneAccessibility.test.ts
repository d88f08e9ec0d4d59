import { tourPhone } from './phone/tour';
import { accessibilityProblems, SMALL_PHONE } from './support/browser';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

/** The names of the controls in view that are smaller than a thumb. */
const SMALL_TARGETS = `[...document.querySelectorAll('button, input, textarea, [role=button], [role=radio], [role=tab]')]
  .filter((control) => !control.closest('[aria-hidden=true]') && control.checkVisibility())
  .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
  .map((control) => 'small target: ' + (control.ariaLabel ?? control.textContent))`;

const isDark = () => document.body.innerHTML.includes('background-color: rgb(15, 26, 34)');

describeInBrowser('every screen of the phone app', () => {
  const running = withProductAndBrowser('demo');

  test('passes axe-core in both themes, has 48 dp targets, keeps the console clean and calls no other host', async () => {
    const { browser, product } = running;
    const problems: string[] = [];
    const screens: string[] = [];

    await tourPhone(browser, product.url, SMALL_PHONE, async (name, page) => {
      screens.push(name);
      const found = [...(await accessibilityProblems(page)), ...(await page.evaluate<string[]>(SMALL_TARGETS))];
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForFunction(isDark);
      found.push(...(await accessibilityProblems(page, ['color-contrast'])));
      await page.emulateMedia({ colorScheme: 'light' });
      problems.push(...found.map((problem) => `${name}: ${problem}`));
    });

    expect(screens.length).toBeGreaterThan(25);
    expect(problems).toEqual([]);
    expect(browser.complaints).toEqual([]);
    expect([...browser.hosts]).toEqual([new URL(product.url).host]);
  });
});
