import { PAYMENT_FORMATS } from '@sfr/contract';
import { readSheet } from 'read-excel-file/node';

import { filesOf, frozen, paymentFormatOf, textOf, formatOf } from '../../../test/writing';

// 1,100 paid on an invoice of 1,000.
const payment = {
  ...{ document: 7, id: 'p-1', number: 'S1-R1', date: '2027-01-04', postingDate: '2027-01-05', sellerCode: 'S1' },
  ...{ currency: 'USD', customer: frozen().customer, method: 'cheque', reference: '0042', amount: 1100 },
  lines: [
    { line: 1, invoice: 'FV-1-25', dueDate: '2026-12-20', amount: 1000 },
    { line: 2, invoice: '', dueDate: null, amount: 100 },
  ],
};

test.each(PAYMENT_FORMATS)('%s takes a plain payment on its defaults', (name) => {
  expect(paymentFormatOf(name).check(payment)).toEqual([]);
});

test.each(['quickbooks-online', 'tryton', 'ubl'])('%s takes no payments', (name) => {
  expect(paymentFormatOf(name)).toBeUndefined();
});

test.each([
  [
    'csv',
    'receipt,payment_id,date,customer_code,customer_name,seller_code,method,reference,invoice,amount,currency',
    'S1-R1,p-1,2027-01-04,C1,Corner Shop,S1,cheque,0042,FV-1-25,1000.00,USD',
    'S1-R1,p-1,2027-01-04,C1,Corner Shop,S1,cheque,0042,,100.00,USD',
  ],
  [
    'xero',
    '*Date,*Amount,Payee,Description,Reference,Cheque Number',
    '05/01/2027,1100.00,Corner Shop,S1-R1: FV-1-25,0042,0042',
  ],
  [
    'sage50',
    'Type,Account Reference,Nominal A/C Ref,Department Code,Date,Reference,Details,Net Amount,Tax Code,Tax Amount',
    'SA,C1,1200,0,05/01/2027,S1-R1,S1-R1: FV-1-25,1100.00,T9,0.00',
  ],
  [
    'odoo',
    'id,payment_type,partner_type,partner_id,amount,date,journal_id,memo',
    'sfr_payment_p_1,inbound,customer,Corner Shop,1100.00,2027-01-05,Bank,S1-R1: FV-1-25',
  ],
  [
    'erpnext',
    'Series,Payment Type,Party Type,Party,Posting Date,Paid Amount,Received Amount,Account Paid From,Account Paid To,Mode of Payment,Cheque/Reference No,Cheque/Reference Date,Company,Type (Payment References),Name (Payment References),Allocated (Payment References)',
    'ACC-PAY-.YYYY.-,Receive,Customer,Corner Shop,2027-01-05,1100.00,1100.00,Debtors - AW,Bank - AW,Cheque,0042,2027-01-04,Acme Wholesale,Sales Invoice,FV-1-25,1000.00',
  ],
  [
    'quickbooks-iif',
    '!TRNS\tTRNSID\tTRNSTYPE\tDATE\tACCNT\tNAME\tAMOUNT\tDOCNUM\tMEMO\tPAYMETH',
    '!SPL\tSPLID\tTRNSTYPE\tDATE\tACCNT\tNAME\tAMOUNT\tMEMO',
    '!ENDTRNS',
    'TRNS\t\tPAYMENT\t01/05/2027\tUndeposited Funds\tCorner Shop\t1100.00\t7\tS1-R1: FV-1-25\tCheck',
    'SPL\t\tPAYMENT\t01/05/2027\tAccounts Receivable\tCorner Shop\t-1100.00\t0042',
    'ENDTRNS',
  ],
])('%s', async (name, ...rows) => {
  expect((await textOf(paymentFormatOf(name), payment)).split('\r\n')).toEqual([...rows, '']);
});

test('json has each allocation, and money on account under no invoice', async () => {
  const { payments } = JSON.parse(await textOf(paymentFormatOf('json'), payment));
  expect(payments).toMatchObject([
    {
      number: 'S1-R1',
      amount: 1100,
      customer: { code: 'C1' },
      allocations: [{ invoice: 'FV-1-25' }, { invoice: null, amount: 100 }],
    },
  ]);
});

test('siigo has a voucher of 27 columns that balances, and names the invoice on its credit alone', async () => {
  const [file] = await filesOf(paymentFormatOf('siigo'), [payment]);
  const [headings, ...rows] = await readSheet(file.bytes, 'Datos', { trim: false });

  expect(headings.join('|')).toBe(
    'Tipo de comprobante|Consecutivo comprobante|Fecha de elaboración |Sigla moneda|Tasa de cambio|Código cuenta contable|Identificación tercero|Sucursal|Código producto|Código de bodega|Acción|Cantidad producto|Prefijo|Consecutivo|No. cuota|Fecha vencimiento|Código impuesto|Código grupo activo fijo|Código activo fijo|Descripción|Código centro/subcentro de costos|Débito|Crédito|Observaciones|Base gravable libro compras/ventas  |Base exenta libro compras/ventas|Mes de cierre',
  );
  expect(rows.map((row) => [1, 5, 12, 13, 14, 15, 21, 22].map((column) => row[column]))).toEqual([
    ['7', '11100501', null, null, null, null, 1100, null],
    ['7', '13050501', 'FV-1', '25', 1, new Date('2026-12-20'), null, 1000],
    ['7', '13050501', null, null, null, null, null, 100],
  ]);
});

test('codes confirmed before there were payments keep their receivable, and take the default bank with a notice', async () => {
  const format = paymentFormatOf('journal', { codes: [{ format: 'journal', receivableAccount: 'assets:debtors' }] });
  expect(await textOf(format, payment)).toMatch(/assets:bank +1100.00 USD\n +assets:debtors +-1100.00 USD/);
  expect(format.notices[0].message).toContain('("assets:cash", "assets:bank")');
});

test("a company's own layout of payments is no format for orders", async () => {
  const columns = [
    { heading: 'r', field: 'receipt' },
    { heading: 'v', field: 'payment_amount' },
  ];
  const layouts = [{ name: 'Own', kind: 'payments', rowPer: 'order', delimiter: ';', decimalMark: ',', columns }];
  expect(await textOf(paymentFormatOf('Own', { layouts }), payment)).toBe('r;v\r\nS1-R1;1100,00\r\n');
  expect(formatOf('Own', { layouts })).toBeUndefined();
});
