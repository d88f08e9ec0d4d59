import { readSheet } from 'read-excel-file/node';

import { defaultCodesOf, filesOf, formatOf, frozen, manyOrders, recordsOf, textOf } from '../../../test/writing';
import { bareTaxId } from '../text/bareTaxId';

const confirmed = (format, changes) => ({ codes: [{ ...defaultCodesOf(format), ...changes }] });

const kindsIn = (format, order) => format.check(order).map(({ blocking, why }) => [blocking, why.code]);

describe('siigo', () => {
  const profile = confirmed('siigo', { warehouse: '15', sellerCodes: [{ seller: 'S1', code: '1020304050' }] });
  const customer = { taxId: '900.123.456-8' };
  const sheetOf = async (...orders) => {
    const [file] = await filesOf(formatOf('siigo', profile), orders);
    return readSheet(file.bytes, 'Hoja1', { trim: false });
  };

  test("has the template's 31 columns, with Siigo's own example: 10 × 100 less 50 at 19% is 1,130.50", async () => {
    const lines = [
      { qty: 10, unitPrice: 100, discountPct: 5 },
      { qty: 1, unitPrice: 0 },
    ];
    const [headings, first, second] = await sheetOf(frozen({ document: 41, customer, lines }));

    expect(headings.join('|')).toBe(
      'Tipo de comprobante|Consecutivo|Identificación tercero|Sucursal|Código centro/subcentro de costos|Fecha de elaboración  |Sigla Moneda|Tasa de cambio|Nombre contacto|Email Contacto|Orden de compra|Orden de entrega|Fecha orden de entrega|Código producto|Descripción producto|Identificación vendedor|Código de Bodega|Cantidad producto|Valor unitario|Valor Descuento|Base AIU|Identificación ingreso para terceros|Código impuesto cargo|Código impuesto cargo dos|Código impuesto retención|Código ReteICA|Código ReteIVA|Código forma de pago|Valor Forma de Pago|Fecha Vencimiento|Observaciones',
    );
    expect(first.filter((cell) => cell !== null)).toEqual([
      ...['1', '41', '900123456', '0', new Date('2027-01-04'), 'P1', 'Rice', '1020304050', '15', 10, 100, 50],
      ...['1', '2', 1130.5, new Date('2027-02-03'), 'S1-41'],
    ]);
    expect(second[28]).toBeNull();
  });

  test('carries the total that Siigo works out, and says by how much it differs', async () => {
    const order = frozen({ customer, lines: [0.55, 0.55, 0.55].map((unitPrice) => ({ qty: 1, unitPrice })) });
    expect([order.total, (await sheetOf(order))[1][28]]).toEqual([1.96, 1.95]);
    expect(formatOf('siigo', profile).check(order)).toMatchObject([{ difference: { total: -0.01 } }]);
  });

  test('stops an order whose customer has no tax ID, or whose seller has no ID', () => {
    const format = formatOf('siigo', profile);
    expect(kindsIn(format, frozen({ customer: { taxId: '' } }))).toEqual([[true, 'value_blank']]);
    expect(kindsIn(format, frozen({ sellerCode: 'S2' }))).toEqual([[true, 'no_seller_id']]);
  });

  test('splits before 500 rows', async () => {
    const files = await filesOf(formatOf('siigo'), manyOrders(51, 10));
    expect(files.map((file) => file.documents.length)).toEqual([49, 2]);
  });

  // 800197268-4 is the tax office's own NIT.
  test.each([
    ['NIT 800.197.268-4', '800197268'],
    ['8001972684', '800197268'],
    ['8001972685', '8001972685'],
    ['1.020.304.050', '1020304050'],
  ])('the tax ID %s goes out as %s', (taxId, bare) => expect(bareTaxId(taxId)).toBe(bare));
});

describe('erpnext', () => {
  test('has the order and its tax on the first row, and only the item on later ones', async () => {
    expect((await textOf(formatOf('erpnext'), frozen({ lines: [{}, {}] }))).split('\r\n')).toEqual([
      'customer,company,transaction_date,delivery_date,po_no,currency,items.item_code,items.qty,items.uom,items.rate,items.warehouse,items.item_tax_template,taxes.charge_type,taxes.account_head,taxes.description,taxes.rate',
      'Corner Shop,Acme Wholesale,2027-01-04,2027-01-04,SO-1,USD,P1,2,Nos,5.00,Stores - AW,,On Net Total,VAT - AW,VAT - AW,19',
      ',,,,,,P2,2,Nos,5.00,Stores - AW,,,,,',
      '',
    ]);
  });

  test('gives mixed rates a template on each item, and a tax row at 0 for each account', async () => {
    const profile = confirmed('erpnext', {
      taxCodes: [
        { rate: 0.19, code: 'IVA 19' },
        { rate: 0.05, code: 'IVA 5' },
      ],
      taxAccounts: [{ rate: 0.05, code: 'Low' }],
    });
    const order = frozen({ lines: [0.19, 0.05, 0.19].map((taxRate) => ({ taxRate })) });
    const records = recordsOf(await textOf(formatOf('erpnext', profile), order));
    expect(
      records.map((row) => [row['items.item_tax_template'], row['taxes.account_head'], row['taxes.rate']]),
    ).toEqual([
      ['IVA 19', 'VAT - AW', '0'],
      ['IVA 5', 'Low', '0'],
      ['IVA 19', '', ''],
    ]);
  });

  test('predicts a price rounded to cents: 30 × 20.00 is 600.00 for our 599.93', () => {
    const order = frozen({ lines: [{ qty: 30, unitPrice: 21.05, discountPct: 5 }] });
    expect(formatOf('erpnext').check(order)).toMatchObject([{ difference: { net: 0.07, tax: 0.01, total: 0.08 } }]);
  });
});

describe("Odoo's taxes", () => {
  const withTaxes = (...codes) =>
    formatOf(
      'odoo',
      confirmed('odoo', { taxCodes: codes.map((code, index) => ({ rate: [0.19, 0.05][index], code })) }),
    );

  test('go by external id when the codes are ids, and a name among them stops its order', async () => {
    const format = withTaxes('account.1_l10n_co_tax_8', 'IVA 5%');
    expect(recordsOf(await textOf(format, frozen()))[0]['order_line/tax_ids/id']).toBe('account.1_l10n_co_tax_8');
    expect(format.notices).toEqual([]);
    expect(kindsIn(format, frozen({ taxRate: 0.05 }))).toEqual([[true, 'odoo_taxes_mixed']]);
  });

  test('get a warning while they go by name', () => {
    expect(withTaxes('7.5%').notices).toMatchObject([{ why: { code: 'odoo_tax_by_name' } }]);
  });
});

test.each([
  ['quickbooks-online', { customer: { name: 'Tienda: La 14' } }, [false, 'quickbooks_colon']],
  ['quickbooks-online', { lines: [{ productName: 'Mix 2:1' }] }, [false, 'quickbooks_colon']],
  ['quickbooks-online', { customer: { name: 'Two\nlines' } }, [true, 'quickbooks_line_break']],
  ['quickbooks-online', { lines: [{ productName: 'N'.repeat(101) }] }, [true, 'value_too_long']],
  ['quickbooks-iif', { lines: [{ productCode: 'A:1' }] }, [false, 'quickbooks_colon']],
])('%s with %j finds %j', (name, order, finding) => {
  expect(kindsIn(formatOf(name), frozen(order))).toEqual([finding]);
});
