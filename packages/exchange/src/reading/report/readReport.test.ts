import { readText } from '../../../test/readText';

const read = async (...lines: string[]) => {
  const { rows, problems, report } = await readText('portfolio', lines);
  return { documents: rows.map(({ customer, balance }) => `${customer} ${balance}`), problems, ...report };
};

const GROUPED = 'Invoice No,Due Date,Amount Due';
const FLAT = 'Customer,Number,Due Date,Balance';

test('a customer above its documents, across a page break', async () => {
  const report = await read(
    'Open items,,',
    'As of 31 December 2026,,',
    GROUPED,
    'Customer: Acme,,',
    '1,2026-11-01,100',
    'Page 1 of 2,,',
    'Open items,,',
    GROUPED,
    '2,2026-11-02,50',
    'Total Acme,,150',
    'Beta,,',
    '3,2026-11-03,20',
    'Total Beta,,20',
    'Total,,170',
    'Percentage of total,,100%',
  );
  expect(report).toEqual({
    documents: ['Acme 100', 'Acme 50', 'Beta 20'],
    problems: [],
    asOf: '2026-12-31',
    total: 170,
    wrongSubtotals: [],
  });
});

test.each([
  'Cobros pendientes a 31/12/2026',
  'Cartera a fecha de 31/12/2026',
  'De 01/01/2026 al 31/12/2026',
  'Plan A Ltd as of 31 Dec 2026',
])('the title "%s" gives the day', async (title) =>
  expect((await read(title, FLAT, 'Acme,1,2026-11-01,100')).asOf).toBe('2026-12-31'),
);

test('a customer is not mistaken for a date or a page number', async () => {
  const lines = ['Acme,,', '2026-11-01,1,100', '45001,,', '2026-11-01,2,50', 'Page 3 Books,,', '2026-11-01,3,20'];
  expect((await read('Date,Num,Balance', ...lines)).documents).toEqual(['Acme 100', '45001 50', 'Page 3 Books 20']);
});

test("a group's total on its heading", async () => {
  const lines = ['Acme,,150', '1,2026-11-01,100', '2,2026-11-02,50', 'Beta,,150', '3,2026-11-03,150', 'Total,,300'];
  expect(await read(GROUPED, ...lines)).toMatchObject({ documents: ['Acme 100', 'Acme 50', 'Beta 150'], total: 300 });
});

test('groups within groups, each closed by a plain "Total"', async () => {
  const north = ['North,,', 'Acme,,', '1,2026-11-01,100', 'Total,,100', 'Beta,,', '2,2026-11-01,20', 'Total,,20'];
  const south = ['South,,', 'Gamma,,', '3,2026-11-01,5', 'Total,,5'];
  const report = await read(GROUPED, ...north, 'Total North,,120', ...south, 'Total South,,5');
  expect(report).toMatchObject({ documents: ['Acme 100', 'Beta 20', 'Gamma 5'], total: 125, wrongSubtotals: [] });
});

test('a customer on its first document only counts when a subtotal closes the group', async () => {
  const lines = [FLAT, 'Acme,1,2026-11-01,100', ',2,2026-11-02,50'];
  expect((await read(...lines, 'Total Acme,,,150')).documents).toEqual(['Acme 100', 'Acme 50']);
  expect((await read(...lines)).problems).toMatchObject([{ row: 3, column: 'customer' }]);
  expect((await read(...lines, 'Total,,,150')).problems).toMatchObject([{ row: 3, column: 'customer' }]);
});

test("a document after a group's total does not join that group", async () => {
  const { problems } = await read(GROUPED, 'Acme,,', '1,2026-11-01,100', 'Total Acme,,100', '2,2026-11-02,50');
  expect(problems).toMatchObject([{ row: 5, column: 'customer' }]);
});

test('a subtotal that its documents do not add up to is reported', async () => {
  const report = await read(GROUPED, 'Acme,,', '1,2026-11-01,100', 'Total Acme,,150');
  expect(report.wrongSubtotals).toEqual([{ row: 4, stated: 150 }]);
});

test('a debt with no date is never taken for a total', async () => {
  const report = await read(FLAT, 'Acme,1,2026-11-01,100', 'Acme,,,100', 'Total Foods,2,,100');
  expect(report.documents.sort()).toEqual(['Acme 100', 'Acme 100', 'Total Foods 100']);
});

test('unreadable and missing amounts and dates are named', async () => {
  const { problems } = await read(FLAT, 'Acme,1,2026-11-01,n/a', 'Acme,2,2026-11-01,', 'Acme,3,soon,5');
  expect(problems.map(({ row, column }) => `${row} ${column}`)).toEqual(['2 balance', '3 balance', '4 due_date']);
});

test('credits printed without a sign take it from their kind', async () => {
  const headings = 'A/C,Type,Date,Outstanding';
  const unsigned = await read(
    headings,
    'A,SI,2026-11-01,100',
    'A,SC,2026-11-02,30',
    'A,SA,2026-11-03,5',
    'Totals,,,65',
  );
  expect(unsigned).toMatchObject({ documents: ['A 100', 'A -30', 'A -5'], total: 65 });
  const signed = await read(headings, 'A,Credit memo,2026-11-02,-30', 'A,Payment,2026-11-03,5');
  expect(signed.documents).toEqual(['A -30', 'A 5']);
});

test('the open balance beats the running balance, and the code beats the name', async () => {
  const { documents } = await read('Customer,Customer ID,Date,Balance,Open Balance', 'Acme,C1,2026-11-01,900,100');
  expect(documents).toEqual(['C1 100']);
});

test('Spanish headings and titles', async () => {
  const report = await read(
    'Cartera por edades;;;',
    'Corte: 03/01/2027;;;',
    'NIT;Factura;Vencimiento;Saldo',
    '900.100.200-1;FV-1;15/11/2026;$ 1.250.000',
    'Total general;;;$ 1.250.000',
  );
  expect(report).toMatchObject({ documents: ['900.100.200-1 1250000'], total: 1_250_000, asOf: '2027-01-03' });
});

describe('the day of the balances', () => {
  const DOCUMENT = 'Acme,1,2026-11-01,100';

  test.each([
    'Aging Date: 12/31/2026',
    '"As of December 31, 2026",,,Page 1',
    'Printed 2027-01-04,,As at 31-Dec-26',
    'Desde 1 de enero de 2026 hasta 31 de diciembre de 2026',
    'Corte: diciembre de 2026',
    '"Tienda 20 de Julio 2010",,Thursday 31 December 2026',
  ])('is in "%s"', async (title) => expect((await read(title, FLAT, DOCUMENT)).asOf).toBe('2026-12-31'));

  test('is otherwise the day of printing', async () =>
    expect((await read(FLAT, DOCUMENT, 'Procesado en: Enero 04 2027 08:10')).asOf).toBe('2027-01-04'));

  test.each([
    ['As of 01/06/2027', 'dateOrder'],
    ['As of period 12', 'asOf'],
  ])('is asked for when the title says "%s"', async (title, setting) => {
    expect((await read(title, FLAT, DOCUMENT)).problems).toMatchObject([{ row: 1, setting }]);
    expect((await readText('portfolio', [title, FLAT, DOCUMENT], { asOf: '2027-01-06' })).problems).toEqual([]);
  });
});

test.each([100, 130])('drafts and void documents are no debts, under a total of %d', async (total) => {
  const lines = ['Acme,1,2026-11-01,100,Vencida', 'Acme,,2026-11-02,30,Borrador', 'Acme,3,2026-11-02,,ANULADA'];
  const report = await read(`${FLAT},Estado`, ...lines, `Total Acme,,,${total},`, `Total,,,${total},`);
  expect(report).toMatchObject({ documents: ['Acme 100'], total: 100, wrongSubtotals: [], problems: [] });
});

test('a status that is new to us counts, with a notice, and a yes answers its heading', async () => {
  const { rows, notices } = await readText('portfolio', [`${FLAT},Status`, 'Acme,1,2026-11-01,100,Sin cancelar']);
  expect([rows.length, notices[0].code]).toEqual([1, 'report_unknown_statuses']);
  expect((await read(`${FLAT},Anulada`, 'A,1,2026-11-01,1,Sí', 'B,2,2026-11-01,2,No')).documents).toEqual(['B 2']);
});

test('subtotals may only repeat the customer, and totals may have no label', async () => {
  const [acme, beta] = [['Acme,1,2026-11-01,100', 'Acme,2,2026-11-01,50'], ['Beta,3,2026-11-01,20']];
  const expected = { documents: ['Acme 100', 'Acme 50', 'Beta 20'], total: 170, wrongSubtotals: [], problems: [] };
  expect(await read(FLAT, ...acme, 'Acme,,,150', ...beta, 'Beta,,,20')).toMatchObject(expected);
  expect(await read(FLAT, ...acme, ',,,150', ...beta, ',,,20', ',,,170', 'Percentage of total,,,1')).toMatchObject(
    expected,
  );
});

test("Xero's invoices that await approval are drafts", async () => {
  const lines = ['Acme,1,2026-11-01,100,40,Awaiting Payment', 'Acme,2,2026-11-01,9,9,Submitted'];
  const { documents } = await read('ContactName,InvoiceNumber,DueDate,Total,InvoiceAmountDue,Status', ...lines);
  expect(documents).toEqual(['Acme 40']);
});

test('each customer may have headings of its own', async () => {
  const report = await read('Open items', 'Acme', GROUPED, '1,2026-11-01,100', 'Beta', GROUPED, '2,2026-11-01,20');
  expect(report.documents).toEqual(['Acme 100', 'Beta 20']);
});

test('numbers under an unknown heading raise a doubt, until the column is chosen or declined', async () => {
  const lines = ['Customer,Days late,Beleg,Date,Balance', 'A,3,RE-1,2026-11-01,1', 'A,4,RE-2,2026-11-02,2'];
  expect((await readText('portfolio', lines)).doubts).toMatchObject([{ params: { heading: 'Beleg' } }]);
  for (const map of ['number=Beleg', 'number='])
    expect((await readText('portfolio', lines, { map })).doubts).toEqual([]);
});
