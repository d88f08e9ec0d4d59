import { addDays } from '@sfr/domain';
import fc from 'fast-check';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';

import { LAYOUTS } from '../../test/packageLayouts';
import { readFile } from '../reading';

import { PACKAGES } from '.';

const NAMES = [
  'Piñón Market',
  'Total Foods',
  'Norte, Sur & Co',
  'The "Corner"',
  '7 Days',
  'Page 3 Books',
  'Current',
  '24',
];
const CODES = ['LAMP01', '007', '45001', 'C-2', 'TOTAL1', 'A/1', 'MAY', '20261101'];
const EXTRAS = { Collector: 'North desk', 'Cost centre': 'CC-10', Rate: '1.00', Remarks: '' };

const portfolios = fc
  .array(
    fc.record({
      customer: fc.nat(NAMES.length - 1),
      age: fc.nat(400),
      terms: fc.constantFrom(0, 8, 30),
      cents: fc.oneof(fc.integer({ min: -1e6, max: 1e11 }), fc.constantFrom(10_000, -10_000)).filter(Boolean),
      prefix: fc.constantFrom('', '00', 'INV-', 'FV-1-', 'S/2026/'),
    }),
    { minLength: 1, maxLength: 10 },
  )
  .map((drawn) =>
    drawn.map(({ customer, age, terms, cents, prefix }, index) => {
      const issued = addDays('2026-12-31', -age);
      return {
        code: CODES[customer],
        name: NAMES[customer],
        number: `${prefix}${1_041 + index}`,
        issued,
        due: addDays(issued, terms),
        cents,
      };
    }),
  );

const sheetOf = (layout, debts, headings) => {
  const lines = layout.print(debts).map((line) => {
    if (Array.isArray(line)) return line;
    if (layout.headings.every((heading) => line[heading] === heading)) return headings;
    const isDocument = debts.some(({ number }) => Object.values(line).includes(number));
    return headings.map((heading) => line[heading] ?? (isDocument ? EXTRAS[heading] : '') ?? '');
  });
  return [...layout.titles, ...(lines.includes(headings) ? [] : [headings]), ...lines];
};

const bytesOf = (sheet, form) =>
  form === 'xlsx'
    ? writeWorkbook(sheet.map((cells) => cells.map((cell) => (cell === '' ? null : cell)))).toBuffer()
    : Buffer.from(Papa.unparse(sheet, { delimiter: form }));

test('every package has a layout here', () =>
  expect(LAYOUTS.map((layout) => layout.package).sort()).toEqual(PACKAGES.map(({ name }) => name).sort()));

test.each(LAYOUTS)(
  'any portfolio reads back from the layout of $package, with shuffled and extra columns',
  (layout) => {
    const columns = fc.subarray(Object.keys(EXTRAS)).chain((extras) => {
      const all = [...layout.headings, ...extras];
      return fc.shuffledSubarray(all, { minLength: all.length });
    });
    const dateOrder = { 'QuickBooks Online': 'mdy', 'Business Central': 'mdy' }[layout.package];

    return fc.assert(
      fc.asyncProperty(portfolios, columns, fc.constantFrom(',', ';', '\t', 'xlsx'), async (debts, headings, form) => {
        const table = await readFile('portfolio', await bytesOf(sheetOf(layout, debts, headings), form), {
          settings: { dateOrder },
        });
        const read = table.rows.map((row) => [row.number, row.customer, row.issue_date, row.due_date, row.balance]);
        const dayOf = (debt, which) => (layout.lacks === which ? undefined : debt[which]);
        const written = debts.map((debt) => [
          debt.number,
          debt[layout.names],
          dayOf(debt, 'issued'),
          dayOf(debt, 'due'),
          debt.cents / 100,
        ]);

        expect(table.problems.byRow()).toEqual([]);
        expect(read.sort()).toEqual(written.sort());
        expect(table.layout.recognised.package).toBe(layout.package);
        expect(table.report).toMatchObject({
          asOf: layout.titles.length > 0 ? '2026-12-31' : null,
          wrongSubtotals: [],
        });
        expect([null, debts.reduce((total, { cents }) => total + cents, 0) / 100]).toContain(table.report.total);
      }),
      { numRuns: 60 },
    );
  },
);
