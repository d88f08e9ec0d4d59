import { expectScreen, openTab, row, switchCompany, sync, takeOrder, tap } from './phone';
import { withSyncedPhone } from './phone/withSyncedPhone';
import { DESK, expectNoText, expectText } from './support/browser';
import { signInToDesk } from './support/desk';
import { describeInBrowser } from './support/suite';

describeInBrowser('a seller of two companies', () => {
  const { running, syncedPhone } = withSyncedPhone();

  test("sees the other company's unsent order on Sync and at Sign out, and one sync sends it", async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Corner Market', [['Rye Bread', 1]]);
    await switchCompany(page, 'Vale Drinks');
    await expectText(page, /^Vale Drinks · /);
    await tap(page, 'Settings');
    await tap(page, 'Sign out');
    await expectText(page.getByRole('dialog'), 'Some orders have not reached the office yet');
    await page.reload();

    await openTab(page, 'Sync');
    await expectText(page, '1 order pending upload');
    await expectText(page, 'Not sent yet: 1 order');
    expect(await sync(page)).toBe('Sync finished');
    await expectText(page, '0 orders pending upload');
    await expectNoText(page, 'Not sent yet');
  });

  test('is locked out of one when it disables them, and the order goes up once it enables them', async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Corner Market', [['Rye Bread', 1]]);
    running.product.sfr('seller', 'disable', 'S1', '--company', 'hill');
    await openTab(page, 'Sync');
    await tap(page, 'Sync all');
    await expectScreen(page, 'Access ended');
    await expectText(page, 'Not sent yet: 1 order');
    await row(page, 'Vale Drinks').waitFor();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Hilltop Deli');

    running.product.sfr('seller', 'enable', 'S1', '--company', 'hill');
    await tap(page, 'Check again');
    await expectText(page, '1 sent');
    await expectText(page, '0 orders pending upload');
  });

  test('shows on the desk with their phone, and the error that a screen caught', async () => {
    const page = await syncedPhone();
    const error = {
      id: 'e1',
      at: new Date(),
      appVersion: '9.9.9',
      place: 'Visit',
      kind: 'TypeError',
      frames: ['f a.js:1:2'],
    };
    await page.evaluate((errors) => localStorage.setItem('sfr/errors', errors), JSON.stringify([error]));
    await sync(page);

    const { oneTimeCode } = running.product.sfr('user', 'add', 'ana@example.com', '--company', 'hill');
    const desk = await running.browser.newPage(DESK);
    await desk.goto(`${running.product.url}/desk/sellers`);
    await signInToDesk(desk, 'ana@example.com', oneTimeCode);
    await desk.getByLabel('New password').fill('a long password');
    await desk.getByLabel('Repeat it').fill('a long password');
    await desk.getByRole('button', { name: 'Save password' }).click();

    await desk
      .getByRole('region', { name: 'Phones' })
      .getByRole('row', { name: /Town seller.*web.*\d\.\d\.\d.*Nothing/ })
      .waitFor();
    await expectText(desk.getByRole('region', { name: 'Phone errors' }), 'TypeError');
    await desk.context().close();
  });
});
