import { layoutSchema, LAYOUT_FIELDS } from '@sfr/contract';
import { readSheet } from 'read-excel-file/node';

import { filesOf, frozen, manyOrders, ownFormat, textOf } from '../../../test/writing';
import { fieldOf } from '../layouts/columns';

const order = frozen({ lines: [{ qty: 30, unitPrice: 21.05, discountPct: 5, productName: 'Aceite de oliva €' }, {}] });

test.each(['orders', 'payments'])('each field of %s has the scope that the layout schema gives it', (kind) => {
  for (const [scope, fields] of Object.entries(LAYOUT_FIELDS[kind])) {
    expect(fields.filter((field) => fieldOf(kind, field).scope !== scope)).toEqual([]);
  }
});

test('a constant that is a number goes out as it is, and one that could run is guarded', async () => {
  const columns = ['-1', '+0,5', '=A1'].map((value) => ({ heading: '', field: 'constant', value }));
  const format = ownFormat({ rowPer: 'order', delimiter: ';', headingRow: false, columns });
  expect(await textOf(format, order)).toBe("-1;+0,5;'=A1\r\n");
});

test('a guarded phone gets a note, and a layout can send it as it is', async () => {
  const layout = { rowPer: 'order', headingRow: false, columns: [{ heading: 'phone', field: 'customer_phone' }] };
  const called = frozen({ customer: { phone: '+57 300 123' } });
  expect(ownFormat(layout).check(called)).toMatchObject([{ kind: 'formula', blocking: false }]);

  const unguarded = ownFormat({ ...layout, guardsFormulas: false });
  expect([await textOf(unguarded, called), unguarded.check(called)]).toEqual(['+57 300 123\r\n', []]);
});

test('fixed width in UTF-8 counts bytes, and cuts no character in half', async () => {
  const columns = [
    { heading: 'Descripción', field: 'product_name', width: 10 },
    { heading: 'Año', field: 'qty', width: 5 },
  ];
  const named = frozen({ lines: ['Piña', 'Jalapeño €', 'ñññññ茶'].map((productName) => ({ productName })) });
  const rows = (await textOf(ownFormat({ file: 'fixed-width', columns }), named)).split('\r\n').slice(0, -1);

  expect(rows).toEqual(['Descripci  Año', 'Piña         2', 'Jalapeño     2', 'ñññññ    2']);
  expect(rows.map((row) => Buffer.byteLength(row))).toEqual([15, 15, 15, 15]);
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
