import { DEMO_ACCOUNTS } from '@sfr/sample';

import { accessibilityProblems, DESK, expectNoText, expectText } from './support/browser';
import { choose, goToPage, openDesk, signInToDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

describeInBrowser('the desk', () => {
  const running = withProductAndBrowser();

  const sellerLogin = (accessCode: string | null, secret: string | null) =>
    fetch(`${running.product.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ accessCode, secret }),
    });

  test('every page is accessible, keeps the console clean and calls no other host', async () => {
    const { browser, product } = running;
    const page = await openDesk(browser, product);
    const titles = await page.getByRole('navigation', { name: 'Pages' }).getByRole('link').allTextContents();
    expect(titles).toEqual(expect.arrayContaining(['Home', 'Sellers', 'Settings']));

    for (const title of titles) {
      await goToPage(page, title);
      await page.locator('[aria-current=page]', { hasText: title }).waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await expectNoText(page, 'Loading…');
      expect({ title, problems: await accessibilityProblems(page) }).toEqual({ title, problems: [] });
    }
    expect(browser.complaints).toEqual([]);
    expect([...browser.hosts]).toEqual([new URL(product.url).host]);
  });

  test('a new user signs in with a one-time code and is told what the company lacks', async () => {
    const { browser, product } = running;
    const settings = ['--currency', 'EUR', '--tax-rate', '0.07', '--max-discount', '5', '--time-zone', 'Europe/Madrid'];
    product.sfr('company', 'add', 'nova', '--name', 'Nova <b>Foods</b>', ...settings);
    const { oneTimeCode } = product.sfr('user', 'add', 'nova@example.com', '--company', 'nova');

    const page = await browser.newPage(DESK);
    await page.goto(`${product.url}/desk/`);
    await signInToDesk(page, 'nova@example.com', 'not the code');
    await page.getByRole('alert').waitFor();
    await signInToDesk(page, 'nova@example.com', oneTimeCode);
    await page.getByLabel('New password').fill('a long password');
    await page.getByLabel('Repeat it').fill('a long password');
    await page.getByRole('button', { name: 'Save password' }).click();
    await page.getByRole('heading', { name: 'Nova <b>Foods</b>' }).waitFor();
    await expectText(page, '0 of 6 done');

    await goToPage(page, 'Settings');
    expect(await page.getByLabel('Tax rate').inputValue()).toBe('7');
    await page.getByLabel('Tax rate').fill('7,25');
    await page.getByLabel('Ageing edges').fill('30, 15');
    await page.getByRole('button', { name: 'Save settings' }).click();
    await expectText(page, 'in rising order');
    await page.getByLabel('Ageing edges').fill('15, 45');
    await page.getByRole('button', { name: 'Save settings' }).click();
    await expectText(page, 'Saved.');
    expect(product.sfr('company', 'set', 'nova')).toMatchObject({ taxRate: 0.0725, ageingEdges: [15, 45] });
  });

  test("a seller is added, linked to a second company, and a lost phone's sign-in is ended", async () => {
    const { browser, product } = running;
    const page = await openDesk(browser, product, '/sellers');
    const act = async (action: string) => {
      await page.getByRole('button', { name: 'Actions for Coast seller' }).click();
      await page.getByRole('menuitem', { name: action }).click();
    };
    await page.getByRole('button', { name: 'Add seller' }).click();
    await page.getByLabel('Seller code').fill('S07');
    await page.getByRole('dialog').getByLabel('Name').fill('Coast seller');
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    const accessCode = await page.getByLabel('Access code').textContent();
    const oneTimeCode = await page.getByLabel('One-time code').textContent();
    await page.getByRole('button', { name: 'Close' }).click();

    await act('Link to another company');
    await page.getByRole('dialog').getByRole('combobox').click();
    await page.getByRole('option', { name: 'Costa Drinks' }).click();
    await page.getByRole('button', { name: 'Link', exact: true }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    const { token, companies } = await (await sellerLogin(accessCode, oneTimeCode)).json();
    expect(companies).toHaveLength(2);

    await act('End sign-ins');
    await page.getByRole('button', { name: 'End sign-ins' }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    const headers = { Authorization: `Bearer ${token}`, 'X-Company-Id': 'andina' };
    expect((await fetch(`${product.url}/companies/andina/master`, { headers })).status).toBe(401);
  });

  test('what was typed outlives a dropped connection and an expired sign-in', async () => {
    const page = await openDesk(running.browser, running.product, '/profile');
    const prefix = page.getByLabel('Document prefix');
    const save = page.getByRole('button', { name: 'Save', exact: true });
    await prefix.fill('SO-');

    await page.context().setOffline(true);
    await save.click();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await page.context().setOffline(false);

    await page.context().clearCookies();
    await save.click();
    await expectText(page, 'Your sign-in has ended');
    await signInToDesk(page, DEMO_ACCOUNTS.deskEmail, DEMO_ACCOUNTS.password);
    await expectNoText(page, 'Your sign-in has ended');
    await expectText(page, 'This was not saved');
    expect(await prefix.inputValue()).toBe('SO-');
  });

  test("switching company drops the other company's filters, and asks before it drops unsaved changes", async () => {
    const page = await openDesk(running.browser, running.product, '/visits?seller=S02');
    expect(await page.getByRole('link', { name: 'CSV' }).getAttribute('href')).toContain('seller=S02');
    await choose(page, 'Company', 'Costa Drinks');
    await page.locator('a[href*="/costa/"]').first().waitFor();
    expect(new URL(page.url()).search).toBe('');

    await goToPage(page, 'Settings');
    await page.getByLabel('Discount limit').fill('3');
    await choose(page, 'Company', 'Andina Wholesale');
    await page.getByRole('button', { name: 'Keep editing' }).click();
    expect(await page.getByLabel('Discount limit').inputValue()).toBe('3');
    await choose(page, 'Company', 'Andina Wholesale');
    await page.getByRole('button', { name: 'Discard changes' }).click();
    await goToPage(page, 'Home');
    await page.getByRole('heading', { name: 'Andina Wholesale' }).waitFor();
  });

  test('an API key works until it is revoked', async () => {
    const { browser, product } = running;
    const page = await openDesk(browser, product, '/settings');
    await page.getByRole('button', { name: 'Add key' }).click();
    await page.getByRole('dialog').getByLabel('Name').fill('Portal');
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    const key = await page.getByLabel('API key', { exact: true }).textContent();
    await page.getByRole('button', { name: 'Close' }).click();
    const read = () =>
      fetch(`${product.url}/office/companies/andina/feeds/orders`, { headers: { Authorization: `Bearer ${key}` } });
    expect((await read()).status).toBe(200);

    await page.getByRole('button', { name: 'Revoke' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
    await expectText(page, 'No keys.');
    expect((await read()).status).toBe(401);
  });
});
