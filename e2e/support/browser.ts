import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type BrowserContextOptions, chromium, type Locator, type Page } from 'playwright-core';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));

export const hasChromium = findChromium() !== undefined;

export const PHONE = { viewport: { width: 390, height: 844 } };
export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
export const DESK = { viewport: { width: 1280, height: 800 } };

export type Browser = Awaited<ReturnType<typeof startBrowser>>;

export const startBrowser = async () => {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
  });
  const complaints: string[] = [];
  const hosts = new Set<string>();

  /** A page with storage of its own, like a fresh install. It stays blank until it is sent somewhere. */
  const newPage = async (options: BrowserContextOptions = PHONE) => {
    const context = await browser.newContext({ locale: 'en-US', reducedMotion: 'reduce', ...options });
    context.setDefaultTimeout(30_000);
    context.on('request', (request) => /^https?:/.test(request.url()) && hosts.add(new URL(request.url()).host));
    const page = await context.newPage();
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser itself reports every refused or dropped request, which tests cause on purpose.
      const isNetworkReport = message.text().startsWith('Failed to load resource');
      if (['error', 'warning'].includes(message.type()) && !isNetworkReport) complaints.push(message.text());
    });
    return page;
  };

  /** `complaints` are the console's errors and warnings; `hosts` are all that any page called. */
  return { newPage, complaints, hosts, stop: () => browser.close() };
};

const visibleText = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true }).first();

export const expectText = (within: Page | Locator, text: string | RegExp) => visibleText(within, text).waitFor();

export const expectNoText = (within: Page | Locator, text: string | RegExp) =>
  visibleText(within, text).waitFor({ state: 'hidden' });

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** The page's WCAG 2.1 A and AA failures, or those of `only` some rules, as axe-core finds them. */
export const accessibilityProblems = async (page: Page, only = WCAG_TAGS): Promise<string[]> => {
  // A colour caught in the middle of a transition would read as poor contrast.
  await page.evaluate(() => {
    const transitions = document.getAnimations().filter((running) => running instanceof CSSTransition);
    return Promise.allSettled(transitions.map(({ finished }) => finished));
  });
  if (!(await page.evaluate('window.axe !== undefined')))
    await page.evaluate(readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
  return page.evaluate(`
    axe.run({ runOnly: ${JSON.stringify(only)}, resultTypes: ['violations'] }).then(({ violations }) =>
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(0, 200))))`);
};
