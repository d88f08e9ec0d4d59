import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createWorld } from '../../../test/createWorld';

let world, sfr;

const lines = (quantities: Record<string, number>) =>
  Object.entries(quantities).map(([productId, qty]) => ({ productId, qty }));

beforeEach(async () => {
  world = await createWorld();
  sfr = (...args) => world.sfr(...args, '--company', 'acme', '--json');
  await world.seed({
    customers: [
      { code: 'C1', name: 'Zinc Shop', address: '1 <Hill> Road' },
      { code: 'C2', name: 'Alder Shop' },
    ],
    products: [
      { code: 'P1', name: 'Rice', caseQty: 12 },
      { code: 'P2', name: 'Brooms' },
    ],
  });
  const seller = await world.seller('S1');
  await seller.order({ customerId: 'C1', lines: lines({ P1: 8, P2: 2 }), note: 'Back door', poNumber: 'OC-77' });
  await seller.order({ customerId: 'C1', lines: lines({ P1: 7 }) });
  await seller.order({ customerId: 'C2', lines: lines({ P1: 12 }) });
  await sfr('export', 'orders', '--out', world.folder);
  await seller.order({ customerId: 'C2', lines: lines({ P1: 500 }) });
});

test("a batch's load is each product in cases and units", async () => {
  expect((await sfr('report', 'load', '--batch', '1')).json).toEqual({
    rows: [
      { key: 'P2', label: 'Brooms', qty: 2, caseQty: null, cases: 0, units: 2 },
      { key: 'P1', label: 'Rice', qty: 27, caseQty: 12, cases: 2, units: 3 },
    ],
    totals: { qty: 29, cases: 2, units: 5 },
  });
});

test('each shop has a sheet, with its address and what it asked for', async () => {
  const file = path.join(world.folder, 'shops.html');
  const { json } = await sfr('report', 'load', '--batch', '1', '--by', 'customer', '--out', file);

  expect(json).toMatchObject({
    rows: [
      { key: 'C2', qty: 12 },
      { key: 'C1', qty: 17, products: [{ qty: 2 }, { qty: 15, cases: 1, units: 3 }] },
    ],
    totals: { qty: 29 },
  });
  const [, alder, zinc] = readFileSync(file, 'utf8').split('<section>');
  expect(alder).toMatch(/Alder Shop.*Order 3.*Rice/s);
  expect(alder).not.toContain('Brooms');
  expect(zinc).toMatch(/1 &lt;Hill&gt; Road.*Order 1 · PO OC-77 · Back door.*Order 2.*Brooms/s);
});

test('it needs a batch that stands', async () => {
  const refusalOf = async (...args) => (await sfr('report', ...args)).stderr;
  expect(await refusalOf('load')).toMatch(/for one batch/);
  expect(await refusalOf('load', '--batch', '2')).toMatch(/no batch 2/);
  expect(await refusalOf('sales', '--batch', '1')).toMatch(/not for a batch/);

  await sfr('export', 'void', '1', '--reason', 'Wrong day');
  expect(await refusalOf('load', '--batch', '1')).toMatch(/was voided/);
});
