import { row } from './phone';
import { withSyncedPhone } from './phone/withSyncedPhone';
import { describeInBrowser } from './support/suite';

/** zod leaves this global as it loads. */
const HAS_ZOD = `('__zod_globalConfig' in window)`;

describeInBrowser('a cold start of the phone', () => {
  const { syncedPhone } = withSyncedPhone();

  test('draws Route before it loads any schema', async () => {
    const page = await syncedPhone();

    await page.addInitScript(`new MutationObserver(() => {
      if (document.body?.textContent.includes('Pending')) window.hadZodAtRoute ??= ${HAS_ZOD};
    }).observe(document, { subtree: true, childList: true })`);
    await page.reload();
    await row(page, 'Pending').waitFor();
    expect(await page.evaluate('window.hadZodAtRoute')).toBe(false);
    // It follows behind Route, ready for the first save.
    await page.waitForFunction(HAS_ZOD, null, { polling: 100 });
  });
});
