import { createWorld } from '../../test/createWorld';
import { dumpTables } from '../../test/dumpTables';
import { runSfr } from '../../test/runSfr';

const words = (line: string) => line.split(' ');

const ADD_COSTA =
  'company add costa --name Costa --currency eur --tax-rate 0.1 --max-discount 5 --time-zone Europe/Madrid';

test('sfr company adds a company with safe defaults, and changes only what is named', async () => {
  const { sfr } = await createWorld();
  const { json: added } = await sfr(...words(`${ADD_COSTA} --json`));
  expect(added).toMatchObject({
    currency: 'EUR',
    blockOutOfStock: false,
    trackingEnabled: false,
    ageingEdges: [30, 60, 90],
  });

  await sfr(...words('company set costa --block-out-of-stock --tracking on'));
  const { json: changed } = await sfr(...words('company set costa --ageing-edges 15,45 --json'));
  expect(changed).toEqual({ ...added, blockOutOfStock: true, trackingEnabled: true, ageingEdges: [15, 45] });
  expect((await sfr(...words('company set costa --no-block-out-of-stock --json'))).json.blockOutOfStock).toBe(false);
});

test('the codes that sfr prints sign in to the companies that were named', async () => {
  const { sfr, request } = await createWorld();
  await sfr(...words(ADD_COSTA));
  const { json: seller } = await sfr(...words('seller add S1 --name North --company acme --company costa --json'));
  const { json: user } = await sfr(...words('user add office@example.com --company costa --json'));
  const { json: issued } = await sfr(...words('key add Portal --company costa --json'));

  const phone = await request.post('/auth/login').send({ accessCode: seller.accessCode, secret: seller.oneTimeCode });
  const desk = await request.post('/office/session').send({ email: user.email, secret: user.oneTimeCode });
  expect(phone.body.companies).toMatchObject([{ id: 'acme' }, { id: 'costa' }]);
  expect(desk.body.companies).toMatchObject([{ id: 'costa' }]);
  await request.get('/office/companies/costa').auth(issued.key, { type: 'bearer' }).expect(200);
});

test('sfr seller links, disables and signs out', async () => {
  const world = await createWorld();
  const seller = await world.seller('S1');
  await world.sfr(...words(ADD_COSTA));
  await world.sfr(...words('seller link S1 --company acme --to costa'));
  await world.sfr(...words('seller disable S1 --company costa'));
  await seller.get('/master').expect(200);
  const listed = async (company: string) => (await world.sfr('seller', 'list', '--company', company, '--json')).json;

  expect(await listed('acme')).toMatchObject([
    { companyIds: ['acme', 'costa'], signIns: 1, lastSyncAt: expect.any(String) },
  ]);
  await world.sfr(...words('seller sign-out S1 --company acme'));
  expect(await listed('costa')).toMatchObject([{ disabled: true, signIns: 0, lastSyncAt: null }]);
});

test('a refusal exits 1 with its cause on standard error, and changes nothing', async () => {
  const world = await createWorld();
  await world.seller('S1');
  await world.addCompany('other');
  const before = await dumpTables(world.backend.db);
  const cases: [command: string, cause: RegExp][] = [
    [ADD_COSTA.replace('costa', 'acme'), /already a company/],
    [ADD_COSTA.replace('costa', 'a/b'), /company id/],
    [ADD_COSTA.replace('0.1', '19'), /fraction/],
    [ADD_COSTA.replace('0.1', 'ten'), /Give a number/],
    [ADD_COSTA.replace('Europe/Madrid', 'Mars'), /time zone/],
    ['company add costa --name Costa', /--currency/],
    ['company set acme --ageing-edges 60,30', /rising order/],
    ['company set nowhere --name X', /no company "nowhere"/],
    ['seller add S1 --name North --company other --company acme', /already has a seller "S1"/],
    ['seller add S2 --name South --company acme --company nowhere', /no company "nowhere"/],
    ['seller code S9 --company acme', /no seller "S9"/],
    ['user add office --company acme', /email/],
    ['user remove nobody@example.com --company acme', /not a desk user/],
  ];
  for (const [command, cause] of cases) {
    expect(await world.sfr(...words(command), '--json')).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(cause),
    });
  }
  expect(await dumpTables(world.backend.db)).toEqual(before);
});

test('a bad setting or a port that is in use is named', async () => {
  const { environment, url, sfr } = await createWorld();
  expect((await runSfr({ ...environment, SFR_PING_DAYS: 'soon' }, ['company', 'list'])).stderr).toMatch(
    /SFR_PING_DAYS/,
  );
  expect(await sfr('serve', '--port', new URL(url).port)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/already in use/),
  });
});
