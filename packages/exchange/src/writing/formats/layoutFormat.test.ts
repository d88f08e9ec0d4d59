import { LINE_FIELDS, layoutSchema, ORDER_FIELDS, ROW_FIELDS } from '@sfr/contract';
import { readSheet } from 'read-excel-file/node';

import { filesOf, frozen, manyOrders, ownFormat, textOf } from '../../../test/writing';
import { FIELDS } from '../layouts/fields';

const order = frozen({ lines: [{ qty: 30, unitPrice: 21.05, discountPct: 5, productName: 'Aceite de oliva €' }, {}] });

test('each field has the scope that the layout schema gives it', () => {
  const scopesOf = (fields) => [...new Set(fields.map((field) => FIELDS[field].scope))];
  expect([ORDER_FIELDS, ROW_FIELDS, LINE_FIELDS].map(scopesOf)).toEqual([['order'], ['row'], ['line']]);
});

test('ERPNext: dotted child columns, and blank order cells on later rows', async () => {
  const format = ownFormat({
    orderCells: 'blank',
    columns: [
      { heading: 'customer', field: 'customer_name' },
      { heading: 'order_type', field: 'order_constant', value: 'Sales' },
      { heading: 'items.item_code', field: 'product_code' },
      { heading: 'items.warehouse', field: 'constant', value: 'Stores' },
    ],
  });
  expect(await textOf(format, order)).toBe(
    'customer,order_type,items.item_code,items.warehouse\r\nCorner Shop,Sales,P1,Stores\r\n,,P2,Stores\r\n',
  );
});

test('Siigo: a 31-column workbook with a digits-only number, the discount as money and 500 rows a file', async () => {
  const filled = ['document_digits', 'barcode', 'posting_date', 'discount_amount'].map((field) => ({
    heading: field,
    field,
  }));
  const blanks = Array.from({ length: 27 }, (_, index) => ({ heading: `Blank ${index}`, field: 'constant' }));
  const format = ownFormat({ file: 'workbook', rowsPerFile: 500, columns: [...filled, ...blanks] });
  const lines = Array(300).fill({ qty: 30, unitPrice: 21.05, discountPct: 5, barcode: '1234567890123456789' });

  const files = await filesOf(format, [frozen({ document: 41, lines }), frozen({ document: 42, lines })]);
  const [headings, ...rows] = await readSheet(files[1].bytes);

  expect(files.map((file) => file.name)).toEqual(['batch-001.xlsx', 'batch-002.xlsx']);
  expect([headings.length, rows.length]).toEqual([31, 300]);
  expect(rows[0].slice(0, 4)).toEqual(['42', '1234567890123456789', new Date('2027-01-04'), 31.57]);
});

test('an older billing system: fixed width in Windows-1252, with decimal commas', async () => {
  const format = ownFormat({
    file: 'fixed-width',
    headingRow: false,
    encoding: 'windows-1252',
    decimalMark: ',',
    dateStyle: 'DDMMYYYY',
    columns: [
      { heading: 'Date', field: 'date', width: 8 },
      { heading: 'Code', field: 'product_code', width: 4 },
      { heading: 'Name', field: 'product_name', width: 8 },
      { heading: 'Net', field: 'net', width: 9 },
    ],
  });
  const named = frozen({ lines: [{ productName: '=1 €\nañejo', unitPrice: 617.25 }, {}] });
  const [{ name, bytes }] = await filesOf(format, [named]);

  expect(name).toBe('batch.txt');
  expect(bytes.toString('latin1')).toBe('04012027P1  =1 \x80 añe  1234,50\r\n04012027P2  Rice        10,00\r\n');
});

test('a row per order, with decimal commas quoted when the delimiter is a comma too', async () => {
  const columns = ['document', 'order_discount', 'tax_pct'].map((field) => ({ heading: field, field }));
  const layout = { rowPer: 'order', decimalMark: ',', headingRow: false, columns };
  expect(await textOf(ownFormat(layout), order)).toBe('SO-1,"31,57",19\r\n');
  expect(await textOf(ownFormat({ ...layout, delimiter: ';', encoding: 'utf-8-bom' }), order)).toBe(
    '\uFEFFSO-1;31,57;19\r\n',
  );
});

test('a workbook splits at its own row limit, whatever the layout allows', async () => {
  const format = ownFormat({ file: 'workbook', rowsPerFile: 2_000_000, columns: [{ heading: 'qty', field: 'qty' }] });
  const files = await filesOf(format, manyOrders(51, 500));
  expect(files.map((file) => file.documents.length)).toEqual([49, 2]);
  expect(await readSheet(files[1].bytes)).toHaveLength(1_001);
});

test.each([
  [{ rowPer: 'order', columns: [{ heading: 'a', field: 'qty' }] }, 'columns.0.field'],
  [{ file: 'fixed-width', columns: [{ heading: 'a', field: 'qty' }] }, 'columns.0.width'],
  [{ columns: [{ heading: 'a', field: 'constant', value: 'abc', width: 2 }] }, 'columns.0.value'],
  [{ rowsPerFile: 1, columns: [{ heading: 'a', field: 'qty' }] }, 'rowsPerFile'],
  [{ name: '../up', columns: [{ heading: 'a', field: 'qty' }] }, 'name'],
  [{ columns: [] }, 'columns'],
])('%j is refused at %s', (layout, path) => {
  const { error } = layoutSchema.safeParse({ name: 'Own', ...layout });
  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});
