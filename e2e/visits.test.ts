import { readFileSync } from 'node:fs';

import { addDays, localDay, localNoon, weekdayOf } from '@sfr/domain';
import { demoCompanies } from '@sfr/sample';
import type { Locator, Page } from 'playwright-core';

import {
  button,
  choose,
  dialog,
  expectFigure,
  expectScreen,
  field,
  goBack,
  openPhone,
  openTab,
  row,
  sync,
  tap,
  tapRow,
} from './phone';
import { expectText, SMALL_PHONE } from './support/browser';
import { goToPage, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const NOTE = '=1+1 <img src=x onerror="document.title=1"> 🍋\nsecond line';
const LABEL = '=Fridge <b>broken</b>';

const [demo] = demoCompanies(localDay(new Date()));
const stops = demo.stops
  .filter((stop) => stop.sellerCode === 'S01' && stop.weekday === weekdayOf(demo.today))
  .map((stop) => demo.customers.find(({ id }) => id === stop.customerId)!);
const placed = stops.find(({ lat }) => lat !== null)!;
const others = stops.filter((stop) => stop !== placed);

const expectStatus = (page: Page, customer: string, status: string) =>
  expectText(row(page, customer), new RegExp(`^${status}$`));

/** Resolves once all of the element is on screen, without scrolling to it as a tap would. */
const waitUntilInView = (element: Locator) =>
  element.evaluate(
    (node) =>
      new Promise((resolve, reject) => {
        const seen = ([entry]: IntersectionObserverEntry[]) => entry!.intersectionRatio > 0.99 && resolve(true);
        new IntersectionObserver(seen, { threshold: 0.99 }).observe(node);
        setTimeout(() => reject(new Error('It did not come into view')), 20_000);
      }),
  );

describeInBrowser('non-sale reasons', () => {
  const running = withProductAndBrowser();
  let phone: Page;

  beforeAll(async () => {
    const geolocation = { latitude: placed.lat! + 0.001, longitude: placed.lng! };
    const context = { ...SMALL_PHONE, geolocation, permissions: ['geolocation'] };
    phone = await openPhone(running.browser, running.product, { context });
  });
  afterEach(() => expect(running.browser.complaints.splice(0)).toEqual([]));

  test('a plain no-sale takes three taps, returns to Route with the next stop in view, and can be undone', async () => {
    const [customer, next] = [stops.at(-2)!.name, stops.at(-1)!.name];
    await phone.evaluate('window.taps = 0; addEventListener("pointerdown", () => { window.taps += 1; }, true)');

    await tapRow(phone, customer);
    await tap(phone, 'No sale');
    await tapRow(phone, 'Has enough stock');
    await expectStatus(phone, customer, 'No sale');
    expect(await phone.evaluate('window.taps')).toBe(3);

    await expectText(row(phone, next), 'Next stop');
    await waitUntilInView(row(phone, next));

    await tap(phone, 'Undo');
    await expectStatus(phone, customer, 'Pending');
  });

  test('the whole loop: a reason added on the desk is recorded offline, uploaded and seen in the analysis', async () => {
    const desk = await openDesk(running.browser, running.product, '/reasons');
    await tap(desk, 'Add a reason');
    await desk.getByLabel('Label').fill(LABEL);
    await desk.getByLabel('Code').fill('FRIDGE');
    await desk.getByLabel('Needs a note').check();
    await tap(desk, 'Save');
    await button(desk, `Edit ${LABEL}`).waitFor();
    await sync(phone, 'Download master data');

    // It is the last of the list, which draws only the rows near the screen.
    const chooseNewReason = async () => {
      await tap(phone, 'No sale');
      await row(phone, 'Buyer not there').hover();
      await phone.mouse.wheel(0, 2_000);
      await tapRow(phone, LABEL);
    };

    await phone.context().setOffline(true);
    await openTab(phone, 'Route');
    await choose(phone, 'Pending');
    await tapRow(phone, placed.name);
    await chooseNewReason();
    await field(phone, 'Note').fill('x'.repeat(501));
    await expectText(phone, '501/500');
    await field(phone, 'Note').fill(NOTE);
    await expectText(phone, `${NOTE.length}/500`);

    // The half-typed note survives leaving the screen.
    await goBack(phone);
    await goBack(phone);
    await chooseNewReason();
    expect(await field(phone, 'Note').inputValue()).toBe(NOTE);
    await tap(phone, 'Save no-sale');

    await choose(phone, 'No sale');
    await tapRow(phone, placed.name);
    await expectText(phone, '111 m from the customer');
    expect(await phone.getByText('second line').filter({ visible: true }).innerText()).toBe(NOTE);
    await goBack(phone);
    await phone.context().setOffline(false);
    expect(await sync(phone, 'Upload orders')).toBe('Sync finished');

    await goToPage(desk, 'Visits');
    await desk.getByRole('gridcell', { name: LABEL }).click();
    await expectText(dialog(desk), placed.name);
    await expectText(dialog(desk), '111 m');
    expect(await dialog(desk).getByText('second line').innerText()).toBe(NOTE);
    expect(await desk.locator('img[src=x]').count()).toBe(0);
  });

  test('the day is closed, summarised, printed and shared as a copy; a follow-up shows on its day', async () => {
    await openTab(phone, 'Route');
    await choose(phone, 'Pending');
    const closing = Number(/\d+/.exec(await phone.getByRole('radio', { name: 'Pending' }).innerText())![0]) - 1;
    await row(phone, others[0]!.name).hover();
    await phone.mouse.wheel(0, 5_000);
    await button(phone, 'Close the day').hover();
    await tap(phone, 'Close the day');
    await expectScreen(phone, 'Close the day');
    await tapRow(phone, others[0]!.name);
    await tapRow(phone, 'Buyer not there');
    await choose(phone, 'Tomorrow');
    await tap(phone, 'Save no-sale');
    await expectScreen(phone, 'Close the day');
    await tap(phone, `One reason for ${closing} stops`);
    await tapRow(dialog(phone), 'Ran out of time');
    await expectText(phone, `${stops.length} of ${stops.length} done`);

    await openTab(phone, 'Reports');
    await phone.getByRole('checkbox', { name: 'Daily summary' }).click();
    await expectFigure(phone, 'Planned', String(stops.length));
    await expectFigure(phone, 'Visited', '2');
    await expectFigure(phone, 'Ran out of time', String(closing));

    await tap(phone, 'Print');
    expect(await phone.locator('#print-frame').getAttribute('srcdoc')).toContain(
      '=Fridge &lt;b&gt;broken&lt;/b&gt;: 1',
    );
    await tap(phone, 'Share');
    const [download] = await Promise.all([phone.waitForEvent('download'), tapRow(dialog(phone), 'Daily summary')]);
    expect(readFileSync(await download.path(), 'utf8')).toMatch(/Source\r\n.+Ran out of time.+,COPY\r\n$/);

    await phone.clock.setFixedTime(localNoon(addDays(demo.today, 1)));
    await phone.reload();
    await expectScreen(phone, 'Route');
    await phone.mouse.move(180, 400);
    await phone.mouse.wheel(0, 5_000);
    await expectText(phone, 'Follow-ups');
    await waitUntilInView(phone.getByTestId('route-overdue'));
    await tapRow(phone, others[0]!.name);
    await expectText(phone, /No sale on the last .*Buyer not there/);
  });
});
