import { readFileSync } from 'node:fs';

import { createWorld } from '../../../test/createWorld';
import { getProfile, updateProfile } from '../profile/profile';

const LAYOUT = {
  name: 'Old billing',
  basedOn: 'sage50',
  delimiter: ';',
  decimalMark: ',',
  columns: [
    { heading: 'Account', field: 'sales_account' },
    { heading: 'Customer', field: 'customer_code', width: 4 },
    { heading: 'Net', field: 'net' },
  ],
};
const ITS_PATH = '/layouts/Old%20billing';

let world, desk;

const change = (changes) => updateProfile(world.backend, world.company, (profile) => ({ ...profile, ...changes }));

const orderFor = async (code) => {
  await world.seed({ customers: [{ code }], products: [{ code: 'P1' }] });
  await (await world.seller('S1')).order({ customerId: code, lines: [{ productId: 'P1', qty: 3, unitPrice: 10.5 }] });
};

beforeEach(async () => {
  world = await createWorld();
  desk = await world.desk();
});

test('an export by its name writes what the preview showed, with the codes confirmed for its base', async () => {
  await orderFor('C1');
  await change({ codes: [{ format: 'sage50', salesAccount: '4100' }] });

  const { body: preview } = await desk.post('/layout-previews', LAYOUT).expect(200);
  await desk.post('/layouts', LAYOUT).expect(200);
  const { json } = await world.sfr(
    ...['export', 'orders', '--company', 'acme', '--json'],
    '--format',
    LAYOUT.name,
    '--out',
    world.folder,
  );

  expect(preview).toMatchObject({ isExample: false, text: 'Account;Customer;Net\r\n4100;C1;31,50\r\n', findings: [] });
  expect(readFileSync(json.files[0], 'utf8')).toBe(preview.text);
});

test('the preview uses made-up orders until one arrives, and then says what would stop it', async () => {
  expect((await desk.post('/layout-previews', LAYOUT).expect(200)).body.isExample).toBe(true);
  await orderFor('TOOLONG');
  const { body } = await desk.post('/layout-previews', LAYOUT).expect(200);
  expect(body.findings).toMatchObject([
    { kind: 'default_codes', blocking: false },
    { kind: 'too_long', blocking: true, fix: { place: 'customer', key: 'TOOLONG' } },
  ]);
});

test('every built-in table can be saved as a layout', async () => {
  const { builtIn, forPayments } = (await desk.get('/layouts').expect(200)).body;
  for (const layout of [...builtIn, ...forPayments]) {
    await desk.post('/layouts', { ...layout, name: `${layout.kind} ${layout.name}` }).expect(200);
  }
  expect((await desk.get('/layouts')).body.own).toHaveLength(15);
});

test('a name that is taken is refused, in any letter case', async () => {
  await desk.post('/layouts', LAYOUT).expect(200);
  await desk.post('/layouts', { ...LAYOUT, name: 'OLD BILLING' }).expect(409);
  await desk.put(ITS_PATH, { ...LAYOUT, name: 'Xero' }).expect(409);
});

test('the profile follows a renamed layout, and keeps one in use from being removed', async () => {
  await desk.post('/layouts', LAYOUT).expect(200);
  await change({ format: LAYOUT.name, codes: [{ format: LAYOUT.name, salesAccount: '7' }] });
  const profile = () => world.backend.db.read((sql) => getProfile(sql, 'acme'));

  await desk.put(ITS_PATH, { ...LAYOUT, name: 'Billing' }).expect(200);
  expect(await profile()).toMatchObject({ format: 'Billing', codes: [{ format: 'Billing', salesAccount: '7' }] });
  await desk.delete(ITS_PATH).expect(404);
  await desk.delete('/layouts/Billing').expect(409);

  await change({ format: 'csv' });
  await desk.delete('/layouts/Billing').expect(204);
  expect(await profile()).toMatchObject({ layouts: [], codes: [] });
});

test("a layout follows its format's codes as they change, but for one that it was given itself", async () => {
  await orderFor('C1');
  const confirm = (format, codes) => desk.patch(`/profile/codes/${encodeURIComponent(format)}`, { codes }).expect(204);
  const account = async () => (await desk.post('/layout-previews', LAYOUT)).body.rows[1][0];
  await confirm('sage50', { salesAccount: '4100' });
  await desk.post('/layouts', LAYOUT).expect(200);
  await confirm(LAYOUT.name, {});

  await confirm('sage50', { salesAccount: '4200' });
  expect(await account()).toBe('4200');
  await confirm(LAYOUT.name, { salesAccount: '4900' });
  await confirm('sage50', { salesAccount: '4300' });
  expect(await account()).toBe('4900');
});
