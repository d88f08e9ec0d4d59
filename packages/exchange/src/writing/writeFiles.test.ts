import { BUILT_IN_FORMATS } from '@sfr/contract';
import { chunksOf } from '@sfr/domain';
import fc from 'fast-check';

import { filesOf, formatOf, frozen, manyOrders, ownFormat, recordsOf } from '../../test/writing';

import { writeFiles } from './writeFiles';

const columns = [{ heading: 'document', field: 'document_digits' }];

test('no orders give no files', async () => {
  expect(await filesOf(formatOf('csv'), [], [])).toEqual([]);
});

test('a page is written before the next one is read', async () => {
  const events = [];
  const pages = function* () {
    for (const order of manyOrders(2, 1)) {
      events.push(`read ${order.document}`);
      yield [order];
    }
  };
  for await (const { documents, isLast } of writeFiles(formatOf('csv'), pages(), 'batch')) {
    events.push(isLast ? 'closed' : `wrote ${documents}`);
  }
  expect(events).toEqual(['read 1', 'wrote 1', 'read 2', 'wrote 2', 'closed']);
});

test.each(BUILT_IN_FORMATS.filter((name) => name !== 'xlsx'))('%s does not depend on the paging', async (name) => {
  const orders = manyOrders(5, 2);
  expect(await filesOf(formatOf(name), [], ...chunksOf(orders, 2))).toEqual(await filesOf(formatOf(name), orders));
});

test('files are filled up to their limits, and each says which whole orders it holds', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(
      sizes,
      fc.integer({ min: 6, max: 12 }),
      fc.integer({ min: 2, max: 4 }),
      async (lineCounts, rowsPerFile, ordersPerFile) => {
        const orders = lineCounts.map((count, index) => frozen({ document: index, lines: Array(count).fill({}) }));
        const files = await filesOf(ownFormat({ columns, rowsPerFile, ordersPerFile }), ...chunksOf(orders, 3));

        expect(files.flatMap((file) => file.documents)).toEqual(orders.map((order) => order.document));
        files.forEach(({ text, documents }, index) => {
          const rows = recordsOf(text).map((record) => Number(record.document));
          expect(rows).toEqual(documents.flatMap((document) => Array(lineCounts[document]).fill(document)));
          expect(rows.length + 1).toBeLessThanOrEqual(rowsPerFile);
          expect(documents.length).toBeLessThanOrEqual(ordersPerFile);

          const nextSize = lineCounts[files[index + 1]?.documents[0]] ?? Infinity;
          expect(documents.length === ordersPerFile || rows.length + 1 + nextSize > rowsPerFile).toBe(true);
        });
      },
    ),
  );
});

test('files are numbered where a format can split, and named by document where each holds one order', async () => {
  const namesIn = async (name) => (await filesOf(formatOf(name), [frozen({ document: 7 })])).map((file) => file.name);
  expect(await Promise.all(['csv', 'xero', 'ubl'].map(namesIn))).toEqual([
    ['batch.csv'],
    ['batch-001.csv'],
    ['batch-7.xml'],
  ]);
});
