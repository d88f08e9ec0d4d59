import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import type { Response, Test } from 'supertest';

import { createWorld } from './createWorld';
import type { WorldOptions } from './openWorld';
import type { GivenOrder } from './orderOf';

export const rowsOfCsv = (file: string) =>
  Papa.parse<Record<string, string>>(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;

/** The document numbers in files of the csv format. */
export const documentsIn = (files: string[]) => [
  ...new Set(files.flatMap(rowsOfCsv).map((row) => Number(row.document))),
];

export const bytesOf = async (request: Test): Promise<Buffer> => {
  const response: Response = await request.responseType('blob').expect(200);
  return response.body;
};

/** A company with two customers, two products at 10.00 and a seller, and short ways to order and export. */
export const openExportWorld = async (options?: WorldOptions) => {
  const world = await createWorld(options);
  await world.seed({
    customers: [
      { code: 'C1', name: 'Corner Shop', termsDays: 30 },
      { code: 'C2', name: 'Café Ñandú' },
    ],
    products: [{ code: 'P1' }, { code: 'P2' }],
  });
  const seller = await world.seller('S1');
  const sfr = (...args: string[]) => world.sfr(...args, '--company', world.company.id, '--json');
  let folders = 0;
  const newFolder = () => path.join(world.folder, `out-${(folders += 1)}`);

  /** One unit of P1 for C1, unless told otherwise: 10.00 net and 11.90 in all. */
  const order = (given: Partial<GivenOrder> = {}) =>
    seller.order({ customerId: 'C1', lines: [{ productId: 'P1' }], ...given });

  const orders = async (count: number) => {
    const sent = [];
    for (let made = 0; made < count; made += 1) sent.push(await order());
    return sent;
  };

  let receipts = 0;
  /** 10.00 in cash from C1, on account, unless told otherwise. */
  const pay = async (given: object = {}) => {
    const createdAt = world.backend.now().toISOString();
    const payment = {
      ...{
        id: randomUUID(),
        number: `S1-R${(receipts += 1)}`,
        customerId: 'C1',
        date: createdAt.slice(0, 10),
        createdAt,
      },
      ...{ method: 'cash', reference: '', amount: 10, allocations: [], ...given },
    };
    const { body } = await seller.post('/payments', { payments: [payment] }).expect(200);
    if (body.results[0].status !== 'accepted') throw new Error(body.results[0].reason);
    return payment;
  };

  const exportPayments = (...args: string[]) => sfr('export', 'payments', '--out', newFolder(), ...args);

  const exportNow = (...args: string[]) => sfr('export', 'orders', '--out', newFolder(), ...args);

  return {
    ...world,
    addSeller: world.seller,
    runSfr: world.sfr,
    seller,
    sfr,
    newFolder,
    order,
    orders,
    exportNow,
    pay,
    exportPayments,
  };
};
