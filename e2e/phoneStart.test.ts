import { row } from './phone';
import { withSyncedPhone } from './phone/withSyncedPhone';
import { describeInBrowser } from './support/suite';

/** zod leaves it as it loads. */
const ZOD_GLOBAL = '__zod_globalConfig';

describeInBrowser('a cold start of the phone', () => {
  const { syncedPhone } = withSyncedPhone();

  test('draws Route before it loads any schema', async () => {
    const page = await syncedPhone();

    await page.addInitScript(`new MutationObserver(() => {
      if (document.body?.textContent.includes('Pending')) window.hadZodAtRoute ??= '${ZOD_GLOBAL}' in window;
    }).observe(document, { subtree: true, childList: true })`);
    await page.reload();
    await row(page, 'Pending').waitFor();
    expect(await page.evaluate('window.hadZodAtRoute')).toBe(false);
    // It follows behind Route, ready for the first save.
    await page.waitForFunction((name) => name in window, ZOD_GLOBAL, { polling: 100 });
  });
});
