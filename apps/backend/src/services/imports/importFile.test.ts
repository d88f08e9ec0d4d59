import { readFileSync } from 'node:fs';

import { IMPORT_KINDS, type ImportKind } from '@sfr/contract';
import { filesOf, generateCompany } from '@sfr/sample';

import { describeWithData, outsideData } from '../../../../../test/outsideData';
import { createWorld, type World } from '../../../test/createWorld';
import { importerOf } from '../../../test/importing';

import { downloadRecords } from './records/downloadRecords';

const NOTHING = { added: 0, changed: 0, removed: 0 };

const TABLES = [
  'customers',
  'products',
  'prices',
  'allowedProducts',
  'routeStops',
  'reasons',
  'historyLines',
  'portfolios',
  'invoices',
  'reductions',
  'companySellers',
  'accountingNames',
] as const;

const everythingIn = ({ backend }: World) =>
  backend.db.read((sql) => Promise.all(TABLES.map((table) => sql.selectFrom(table).selectAll().execute())));

describe('with a whole company loaded', () => {
  const sample = generateCompany({ seed: 7, today: '2027-01-06', allowedProducts: 20 });
  const reasons = 'code,label,requires_note\nrain,"Rain, or ""hail""",yes';
  const files: Record<ImportKind, string> = {
    ...filesOf(sample),
    reasons,
    sellers: 'code,name\nS01,First seller',
    accounting_codes: 'customer,product,accounting_code\nC0001,,A-1\n,P0001,007',
  };
  let world: World;

  beforeAll(async () => {
    world = await createWorld();
    const { load } = importerOf(world);
    for (const [kind, text] of Object.entries(files)) await load(kind as ImportKind, text);
    await load('routes', ['seller,customer,date', 'S01,C0001,2027-01-08']);
    await load('customers', ['code,name', 'BARE,Only a name']);
    await load('products', ['code,name,stock,price', '00042,=1+1,1.1250,0.125', '90.750,No price,3,']);
  });

  test.each(IMPORT_KINDS)('importing %s twice changes nothing', async (kind) => {
    const result = await importerOf(world).load(kind, files[kind]);
    expect(result).toMatchObject(NOTHING);
    expect(result.rows).toBeGreaterThan(0);
  });

  test.each(IMPORT_KINDS)('downloading %s and importing them days later changes no stored value', async (kind) => {
    const before = await everythingIn(world);
    world.clock.set('2027-01-09T15:00:00Z');
    for (const format of ['csv', 'xlsx'] as const) {
      const result = await importerOf(world).load(
        kind,
        await downloadRecords(world.backend, world.company, kind, format),
      );
      expect(result).toMatchObject(NOTHING);
      expect(result.rows).toBeGreaterThan(0);
    }
    expect(await everythingIn(world)).toEqual(before);
  });

  test('one bad row stops the whole file, and a dry run saves nothing', async () => {
    const { load } = importerOf(world);
    const before = await everythingIn(world);
    await expect(load('stock', ['product,stock', 'P0001,1', 'NOPE,2', 'GONE,many'])).rejects.toMatchObject({
      status: 400,
      details: {
        problems: [
          { row: 3, column: 'product', value: 'NOPE' },
          { row: 4, column: 'stock', value: 'many' },
          { row: 4, column: 'product', value: 'GONE' },
        ],
      },
    });
    expect(await load('customers', ['code,name', 'NEW,New'], { dryRun: true })).toMatchObject({ added: 1 });
    expect(await everythingIn(world)).toEqual(before);
  });
});

test('a mapping is remembered for files with the same headings, and for no others', async () => {
  const { load, records } = importerOf(await createWorld());
  await load('customers', ['Ref,contact', 'C1,Acme'], { map: ['code=Ref', 'name=contact'] });
  await load('customers', ['Shops', 'REF,Contact', 'C2,Beta']);
  await load('customers', ['code,name,contact', 'C3,Gamma,Owner']);
  expect(await records('customers')).toMatchObject([
    { code: 'C1', name: 'Acme', contact: '' },
    { code: 'C2', name: 'Beta', contact: '' },
    { code: 'C3', name: 'Gamma', contact: 'Owner' },
  ]);
});

test('a large import reports its progress, and sellers sync meanwhile', async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] });
  const seller = await world.seller('S1');
  const lines = Array.from({ length: 20_000 }, (_, index) => `H${index},C1,2026-12-01,P1,1`);
  const done: number[] = [];
  let upload: Promise<unknown> | undefined;

  const result = await importerOf(world).load('history', ['order,customer,date,product,qty', ...lines], {
    onProgress: (progress) => {
      if (progress.total) done.push(progress.done);
      upload ??= seller.order({ customerId: 'C1', lines: [{ productId: 'P1', qty: 1, unitPrice: 10 }] });
    },
  });
  await upload;
  expect(result.added).toBe(20_000);
  expect(done).toEqual([5_000, 10_000, 15_000, 20_000]);
  expect((await seller.get('/master')).body.uninvoiced).toHaveLength(1);
});

describeWithData('northwind')("Northwind's raw files", () => {
  test('load with no mapping', async () => {
    const { load, records } = importerOf(await createWorld());
    expect(await load('customers', readFileSync(outsideData('northwind', 'customers.csv')))).toMatchObject({
      added: 91,
    });
    expect(await load('products', readFileSync(outsideData('northwind', 'products.csv')))).toMatchObject({ added: 77 });

    expect((await records('customers'))[1]).toMatchObject({
      code: 'ANATR',
      area: 'México D.F.',
      phone: '(5) 555-4729',
    });
    const products = await records('products');
    expect(products[0]).toMatchObject({ code: '1', name: 'Chai', price: 18, stock: 39, active: true });
    expect(products.filter(({ active }) => !active)).toHaveLength(8);
  });
});
