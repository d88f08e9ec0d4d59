import type { Page } from 'playwright-core';

import { accessibilityProblems, expectText } from './support/browser';
import { choose, goToPage, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

describeInBrowser('a desk form saved from a stale page', () => {
  const running = withProductAndBrowser();
  let page: Page;
  let companyUrl: string;

  beforeAll(async () => {
    page = await openDesk(running.browser, running.product);
    const { session } = await (await page.request.get(`${running.product.url}/office/session`)).json();
    companyUrl = `${running.product.url}/office/companies/${session.companies[0].id}`;
  });

  /** A colleague's call, of which the open page knows nothing. */
  const colleague = async (method: string, path: string, data?: object) => {
    const response = await page.request.fetch(companyUrl + path, { method, data });
    const text = await response.text();
    expect(response.ok() || text).toBe(true);
    return text && JSON.parse(text);
  };
  const stored = (path: string) => colleague('GET', path);
  const open = (path: string) => page.goto(`${running.product.url}/desk${path}`);
  const field = (label: string) => page.getByRole('textbox', { name: label, exact: true });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();

  /** Saves, finds both values of the one field that clashes, picks one and saves again. */
  const saveThroughClash = async (button: string, label: string, values: [string, string], pick: 'theirs' | 'mine') => {
    await press(button);
    const choices = page.getByRole('radiogroup', { name: label });
    await expectText(choices, `Keep theirs: ${values[0]}`);
    await expectText(choices, `Use mine: ${values[1]}`);
    expect(await page.getByRole('radiogroup').count()).toBe(1);
    await choices.getByRole('radio', { name: pick }).check();
    await press(button);
    await choices.waitFor({ state: 'hidden' });
  };

  test('Settings', async () => {
    await goToPage(page, 'Settings');
    await field('Name').fill('Zeta Ltd');
    await field('Tax rate, %').fill('8,5');
    await colleague('PATCH', '', { taxRate: 0.05, maxDiscountPct: 33 });
    await saveThroughClash('Save settings', 'Tax rate, %', ['5', '8.5'], 'theirs');

    expect(await stored('')).toMatchObject({ name: 'Zeta Ltd', taxRate: 0.05, maxDiscountPct: 33 });
    await page.locator('input[name=maxDiscountPct][value="33"]').waitFor();
    await colleague('PATCH', '', { name: 'Acme' });
  });

  test('a customer, with a figure that could be either', async () => {
    const [{ code, name }] = (await stored('/data/customers')).rows;
    await open(`/data/customers?search=${code}`);
    await page.getByRole('gridcell', { name, exact: true }).click();
    await field('Phone').fill('111');
    await field('Credit limit').fill('1.500');
    await press('Save');
    await expectText(page, 'Which do you mean?');
    expect(await accessibilityProblems(page)).toEqual([]);
    await press('1500');
    await colleague('PUT', '/data/customers', { record: { code, name: 'Renamed', phone: '222' }, isNew: false });
    await saveThroughClash('Save', 'Phone', ['222', '111'], 'mine');

    const { rows } = await stored(`/data/customers?search=${code}`);
    expect(rows[0]).toMatchObject({ name: 'Renamed', phone: '111', credit_limit: 1500 });
  });

  test('a product, whose price can also be emptied', async () => {
    const [{ code, name }] = (await stored('/data/products')).rows;
    const product = async () => (await stored(`/data/products?search=${code}`)).rows[0];
    await open(`/data/products?search=${code}`);
    await page.getByRole('gridcell', { name, exact: true }).click();
    await field('Price').fill('4,75');
    await colleague('PUT', '/data/products', { record: { code, name, price: 9, stock: 77 }, isNew: false });
    await saveThroughClash('Save', 'Price', ['9', '4.75'], 'mine');
    expect(await product()).toMatchObject({ price: 4.75, stock: 77 });

    await page.getByRole('gridcell', { name: '$4.75' }).click();
    await field('Price').fill('');
    await field('Stock').fill('');
    await press('Save');
    await expectText(page, 'Stock: This cannot be empty');
    await field('Stock').fill('77');
    await press('Save');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    expect(await product()).toMatchObject({ price: null, stock: 77 });
  });

  test('the export profile', async () => {
    await open('/profile');
    await field('Document prefix').fill('ME');
    await colleague('PATCH', '/profile', { closedThrough: '2020-01-31', documentPrefix: 'YOU' });
    await saveThroughClash('Save', 'Document prefix', ['YOU', 'ME'], 'mine');
    expect((await stored('/profile')).profile).toMatchObject({ closedThrough: '2020-01-31', documentPrefix: 'ME' });
  });

  test("a format's codes", async () => {
    await colleague('PATCH', '/profile/codes/quickbooks-iif', { codes: { salesAccount: 'Sales' } });
    await open('/profile?tab=codes&format=quickbooks-iif');
    await field('Sales account').fill('My sales');
    await colleague('PATCH', '/profile/codes/quickbooks-iif', {
      codes: { salesAccount: 'Their sales', taxAccount: 'VAT' },
    });
    await saveThroughClash('Save', 'Sales account', ['Their sales', 'My sales'], 'mine');
    expect((await stored('/profile')).profile.codes).toContainEqual(
      expect.objectContaining({ format: 'quickbooks-iif', salesAccount: 'My sales', taxAccount: 'VAT' }),
    );
  });

  test('an accounting name', async () => {
    const [{ code, name }] = (await stored('/accounting-names?kind=product')).rows;
    await open('/profile?tab=product');
    await page.getByRole('gridcell', { name, exact: true }).first().click();
    await field('Code in accounting').fill('M-1');
    await colleague('PUT', '/accounting-names', { kind: 'product', code, accountingCode: 'T-1', accountingName: 'T' });
    await saveThroughClash('Save', 'Code in accounting', ['T-1', 'M-1'], 'mine');
    const { rows } = await stored('/accounting-names?kind=product');
    expect(rows[0]).toMatchObject({ accountingCode: 'M-1', accountingName: 'T' });
  });

  test('a layout', async () => {
    const layout = { name: 'Ours', columns: [{ heading: 'Qty', field: 'qty' }] };
    await colleague('POST', '/layouts', layout);
    await open('/layouts?layout=Ours');
    await field('Heading of column 1').fill('Mine');
    await field('Most rows in a file').fill('500');
    const columns = [{ heading: 'Theirs', field: 'qty' }];
    await colleague('PUT', '/layouts/Ours', { ...layout, columns, delimiter: ';' });
    await saveThroughClash('Save layout', 'Columns', ['Theirs', 'Mine'], 'theirs');
    expect((await stored('/layouts')).own).toMatchObject([{ columns, delimiter: ';', rowsPerFile: 500 }]);
  });

  test('a reason, and the arrows that reorder them', async () => {
    const [first, second, third] = await stored('/reasons');
    await open('/reasons');
    await press(`Edit ${first.label}`);
    await field('Label').fill('My words');
    await colleague('PUT', '/reasons', { reasons: [{ ...first, label: 'Their words', requiresNote: true }] });
    await saveThroughClash('Save', 'Label', ['Their words', 'My words'], 'mine');

    const arrow = page.getByRole('button', { name: 'Move My words down' });
    await arrow.waitFor();
    await colleague('PUT', '/reasons', { reasons: [{ ...third, active: false }] });
    await arrow.click();
    await page.getByRole('table', { name: 'Retired reasons' }).getByText(third.label).waitFor();
    const after = await stored('/reasons');
    expect(after.slice(0, 2)).toMatchObject([{ code: second.code }, { label: 'My words', requiresNote: true }]);
    expect(after).toContainEqual(expect.objectContaining({ code: third.code, active: false }));
  });

  test('a stop of a route', async () => {
    const { seller, customer, weekday } = (await stored('/data/routes')).rows.find((stop) => stop.weekday);
    const routeOf = async () => (await stored(`/route-weeks/${seller}?date=2099-01-05`))[weekday - 1];
    const { date, stops } = await routeOf();
    await open(`/routes?seller=${seller}&date=${date}`);
    await press(`Edit ${stops[0].name}`);
    await field('Route name').fill('Mine');
    await colleague('PUT', '/data/routes', {
      record: { seller, customer, weekday, name: 'Theirs', every_weeks: 2 },
      isNew: false,
    });
    await saveThroughClash('Save', 'Route name', ['Theirs', 'Mine'], 'mine');
    const saved = await routeOf();
    expect([saved.name, saved.stops[0].everyWeeks]).toEqual(['Mine', 2]);
  });

  test('a competitor', async () => {
    await colleague('POST', '/competitors', { name: 'Rival' });
    const { id } = (await stored('/competitors')).find(({ name }) => name === 'Rival');
    await open('/reasons');
    await press('Rival');
    await field('Name').fill('Mine');
    await colleague('PATCH', `/competitors/${id}`, { name: 'Theirs', active: false });
    await saveThroughClash('Save', 'Name', ['Theirs', 'Mine'], 'mine');
    expect(await stored('/competitors')).toContainEqual(expect.objectContaining({ name: 'Mine', active: false }));
  });

  test("a dispute's answer", async () => {
    const [{ id, invoiceNumber }] = await stored('/disputes');
    await open('/collections');
    await page.getByRole('tab', { name: 'Disputes' }).click();
    await page.getByRole('gridcell', { name: invoiceNumber, exact: true }).click();
    await field('Answer').fill('Mine');
    await colleague('PATCH', `/disputes/${id}`, { answer: 'Theirs' });
    await saveThroughClash('Send the answer', 'Answer', ['Theirs', 'Mine'], 'theirs');
    expect(await stored('/disputes?answered=true')).toContainEqual(expect.objectContaining({ id, answer: 'Theirs' }));
  });

  test("a user's role", async () => {
    const email = 'new@example.com';
    const userOf = async () => (await stored('/users')).find((user) => user.email === email);
    await colleague('POST', '/users', { email, role: 'office' });
    await open('/settings');
    await page.getByRole('row', { name: email }).getByRole('button', { name: 'Change role' }).click();
    await choose(page, 'Role', 'Administrator');
    await colleague('PATCH', `/users/${(await userOf()).id}`, { role: 'supervisor' });
    await saveThroughClash('Save', 'Role', ['Supervisor', 'Administrator'], 'theirs');
    expect((await userOf()).role).toBe('supervisor');
  });

  test("a seller's name", async () => {
    const [{ code, name }] = await stored('/sellers');
    await open('/sellers');
    await press(`Actions for ${name}`);
    await page.getByRole('menuitem', { name: 'Rename' }).click();
    await field('Name').fill('Mine');
    await colleague('PATCH', `/sellers/${code}`, { name: 'Theirs' });
    await saveThroughClash('Save', 'Name', ['Theirs', 'Mine'], 'theirs');
    expect((await stored('/sellers'))[0].name).toBe('Theirs');
    expect(running.browser.complaints).toEqual([]);
  });
});
