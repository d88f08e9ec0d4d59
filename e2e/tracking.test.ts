import { expectScreen, openPhone, sync, tap } from './phone';
import { expectNoText, expectText } from './support/browser';
import { openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const at = (latitude: number) => ({ latitude, longitude: -74 });

describeInBrowser('location pings', () => {
  const running = withProductAndBrowser('demo');

  beforeAll(() => running.product.sfr('company', 'set', 'costa', '--tracking', 'on'));

  test('go up with a connection, wait without one, and skip a short move', async () => {
    const { browser, product } = running;
    const uploaded: number[] = [];
    const page = await openPhone(browser, product, {
      company: 'Costa Drinks',
      context: { permissions: ['geolocation'], geolocation: at(4.6) },
      prepare: async (opening) =>
        opening.on('response', (answer) => {
          if (!answer.url().endsWith('/locations') || !answer.ok()) return;
          uploaded.push(
            ...answer
              .request()
              .postDataJSON()
              .pings.map(({ lat }) => lat),
          );
        }),
    });

    await page.context().setOffline(true);
    await page.context().setGeolocation(at(4.601));
    await page.context().setGeolocation(at(4.603));
    await page.waitForFunction('JSON.stringify(localStorage).includes(":4.603,")');
    await page.context().setOffline(false);
    await sync(page, 'Upload orders');
    expect([...new Set(uploaded)]).toEqual([4.6, 4.603]);

    const desk = await openDesk(browser, product);
    const positions = await desk.request.get(`${product.url}/office/companies/costa/positions`);
    expect((await positions.json()).features).toMatchObject([{ geometry: { coordinates: [-74, 4.603] } }]);
    await expectNoText(page, 'Location permission is denied');
  });

  test('a denied permission shows a banner, and the map and orders still work', async () => {
    const { browser, product } = running;
    const page = await openPhone(browser, product, { company: 'Costa Drinks', context: { permissions: [] } });
    await expectText(page, 'Location permission is denied');

    await tap(page, 'Show map');
    await tap(page, /^Stop 1, /);
    await tap(page, 'New order');
    await expectScreen(page, /^Order /);
    expect([...browser.hosts]).toEqual([new URL(product.url).host]);
  });
});
