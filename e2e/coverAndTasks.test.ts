import { addDays, localDay, localNoon, shopNameOf, weekdayOf } from '@sfr/domain';
import { demoCompanies } from '@sfr/sample';
import type { Page } from 'playwright-core';

import {
  button,
  choose,
  dialog,
  expectScreen,
  field,
  goBack,
  openPhone,
  openTab,
  row,
  search,
  sync,
  tap,
  tapRow,
} from './phone';
import { expectNoText, expectText } from './support/browser';
import { choose as chooseOnDesk, goToPage, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const [demo] = demoCompanies(localDay(new Date()));
const shopsOf = (sellerCode: string) =>
  demo.stops
    .filter((stop) => stop.sellerCode === sellerCode && stop.weekday === weekdayOf(demo.today))
    .map((stop) => shopNameOf(demo.customers.find(({ id }) => id === stop.customerId)!));
const [own, colleagues] = [shopsOf('S01'), shopsOf('S02')];

describeInBrowser('cover, tasks and the no-sale form', () => {
  const running = withProductAndBrowser();
  let phone: Page;
  let desk: Page;

  beforeAll(async () => {
    phone = await openPhone(running.browser, running.product);
    desk = await openDesk(running.browser, running.product);
  });
  afterEach(() => expect(running.browser.complaints.splice(0)).toEqual([]));

  const noSaleAt = async (shop: string, reason: string) => {
    await openTab(phone, 'Route');
    await tapRow(phone, shop);
    await tap(phone, 'No sale');
    await tapRow(phone, reason);
  };

  test('a complaint goes to the office as a task, and its answer shows on the visit', async () => {
    await noSaleAt(own[0]!, 'Unhappy with a delivery');
    await field(phone, 'Note').fill('Two cases came <b>wet</b>');
    await tap(phone, 'Save no-sale');
    await sync(phone);

    await goToPage(desk, 'Tasks');
    await desk.getByRole('listitem').filter({ hasText: 'came <b>wet</b>' }).getByRole('button').click();
    await desk.getByLabel('Answer for the seller').fill('We replace them on Friday');
    await tap(desk, 'Send the answer');
    await expectNoText(desk, 'came <b>wet</b>');

    await sync(phone);
    await openTab(phone, 'Route');
    await tapRow(phone, own[0]!);
    await expectText(phone, 'The office answered');
    await expectText(phone, 'We replace them on Friday');
    await goBack(phone);
  });

  test('a reason asks which competitor or product, and the office sees what each cost', async () => {
    await goToPage(desk, 'Reasons');
    await tap(desk, 'Add a competitor');
    await desk.getByLabel('Name').fill('Blue Van');
    await tap(desk, 'Save');
    await button(desk, 'Blue Van').waitFor();
    await sync(phone);

    await noSaleAt(own[1]!, 'Bought from a competitor');
    await tapRow(phone, 'Blue Van');
    await expectText(row(phone, own[1]!), 'Bought from a competitor: Blue Van');
    const product = demo.products.find(({ active }) => active)!;
    await noSaleAt(own[2]!, 'We lack the product');
    await search(phone, 'Search products', product.code);
    await tapRow(phone, product.code);
    await expectText(row(phone, own[2]!), product.name);
    await sync(phone);

    await goToPage(desk, 'Visits');
    await desk.getByRole('tab', { name: 'What was lost' }).click();
    await expectText(desk, 'Lost (estimate)');
    await chooseOnDesk(desk, 'Group by', 'Competitor');
    await desk.getByRole('gridcell', { name: 'Blue Van' }).click();
    await expectText(dialog(desk), 'Bought from a competitor: Blue Van');
    await tap(desk, 'Close');
  });

  test('a note abandoned under one reason is not saved under the next', async () => {
    await noSaleAt(own[3]!, 'Buyer not there');
    await field(phone, 'Note').fill('Back at four');
    await goBack(phone);
    await tapRow(phone, 'Short of cash');
    await tapRow(phone, own[3]!);
    await button(phone, 'Add a note').waitFor();
    await expectNoText(phone, 'Back at four');
    await goBack(phone);
  });

  test("in Close the day, Undo names its shop and does not follow to the next; the colleague's day then arrives", async () => {
    await choose(phone, 'Pending');
    await tap(phone, 'Close the day');
    await tapRow(phone, own[4]!);
    await tapRow(phone, 'Short of cash');
    await expectText(phone, `${own[4]}: Short of cash`);
    await tapRow(phone, own[5]!);
    await expectScreen(phone, 'No sale');
    await expectNoText(phone, 'Undo');
    await goBack(phone);
    await goBack(phone);

    await goToPage(desk, 'Cover and days off');
    await tap(desk, 'Cover');
    await chooseOnDesk(desk, 'Seller who is away', /S02/);
    await chooseOnDesk(desk, 'Covered by', /S01/);
    await tap(desk, 'Save');
    await expectText(desk, `Saved for ${colleagues.length} stops`);

    await sync(phone);
    await openTab(phone, 'Route');
    await expectText(phone, `5 of ${own.length + colleagues.length} done`);
    await tapRow(phone, colleagues[0]!);
    await expectText(phone, 'On today’s route');
    await expectNoText(phone, 'None on this phone');
  });

  test('"Tomorrow" is still tomorrow when midnight passes with the form open', async () => {
    await tap(phone, 'No sale');
    await tapRow(phone, 'Buyer not there');
    await phone.clock.setSystemTime(localNoon(addDays(demo.today, 1)));
    await tap(phone, 'Save no-sale');
    await expectText(phone, 'No sale: Buyer not there');
  });
});
