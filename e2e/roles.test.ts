import type { Page } from 'playwright-core';

import { DESK, expectNoText, expectText } from './support/browser';
import { choose, openDesk, signInToDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const WRITING_BUTTONS = /^(Add|Save|Export \d|Import|Record|Release|Remove|Revoke|Undo|Void|New|Actions for)\b/;

describeInBrowser('roles on the desk', () => {
  const running = withProductAndBrowser();
  const click = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();

  const addAndSignIn = async (administrator: Page, email: string, role: string) => {
    await click(administrator, 'Add user');
    await administrator.getByRole('dialog').getByLabel('Email').fill(email);
    await choose(administrator, 'Role', role);
    await click(administrator, 'Add');
    const code = await administrator.getByLabel('One-time code', { exact: true }).innerText();
    await click(administrator, 'Close');

    const page = await running.browser.newPage(DESK);
    await page.goto(`${running.product.url}/desk/settings`);
    await signInToDesk(page, email, code);
    for (const label of ['New password', 'Repeat it']) await page.getByLabel(label).fill('a long password');
    await click(page, 'Save password');
    await page.getByRole('navigation', { name: 'Pages' }).waitFor();
    return page;
  };

  test('a supervisor opens every page, and is offered no change but to routes', async () => {
    const administrator = await openDesk(running.browser, running.product, '/settings');
    const page = await addAndSignIn(administrator, 'supervisor@example.com', 'Supervisor');
    const refused: string[] = [];
    page.on('response', (response) => response.status() === 403 && refused.push(response.url()));

    const offered: string[] = [];
    for (const link of await page.getByRole('navigation', { name: 'Pages' }).getByRole('link').all()) {
      const title = await link.innerText();
      await link.click();
      await link.and(page.locator('[aria-current=page]')).waitFor();
      await page.waitForFunction(() => !document.querySelector('main [role=progressbar]:not([aria-valuenow])'));
      if (/^(Routes|Today|Cover|Imports)/.test(title)) continue;
      const buttons = page.getByRole('main').getByRole('button', { name: WRITING_BUTTONS, disabled: false });
      offered.push(...(await buttons.allInnerTexts()).map((name) => `${title}: ${name}`));
    }
    expect({ offered, refused }).toEqual({ offered: [], refused: [] });
  });

  test('removing a user shows the keys that they made, and revokes them', async () => {
    const administrator = await openDesk(running.browser, running.product, '/settings');
    const leaver = await addAndSignIn(administrator, 'leaver@example.com', 'Administrator');
    await click(leaver, 'Add key');
    await leaver.getByRole('dialog').getByLabel('Name').fill('Billing job');
    await leaver.getByRole('checkbox', { name: 'Import' }).uncheck();
    await click(leaver, 'Add');
    await click(leaver, 'Close');
    await expectText(leaver, 'Read, Bill');

    await administrator
      .getByRole('row', { name: /^leaver@/ })
      .getByRole('button', { name: 'Remove' })
      .click();
    await expectText(administrator, 'Revoke the API keys that they made: Billing job');
    await administrator.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
    await expectNoText(administrator, 'leaver@example.com');
    expect(running.product.sfr('key', 'list', '--company', 'andina')).toEqual([]);
    expect(running.browser.complaints).toEqual([]);
  });
});
