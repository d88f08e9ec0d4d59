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
