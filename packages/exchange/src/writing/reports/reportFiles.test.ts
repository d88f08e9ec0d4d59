import { createFormats, reportTableOf } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';
import { readSheet } from 'read-excel-file/node';

import { COMPANY } from '../../../test/writing';

import { reportCsv } from './reportCsv';
import { reportPage } from './reportPage';
import { reportWorkbook } from './reportWorkbook';

const table = reportTableOf(inEnglish, {
  title: 'Debts',
  subtitle: 'January',
  columns: [
    { heading: 'Day', kind: 'day', value: (row) => row.day },
    { heading: 'Customer', kind: 'text', value: (row) => row.name },
    { heading: 'Share', kind: 'rate', value: (row) => row.share },
    { heading: 'Balance', kind: 'amount', value: (row) => row.balance, total: 1229.5 },
  ],
  rows: [
    { day: '2027-01-04', name: '=1+1', share: null, balance: -5 },
    { day: '2027-01-05', name: '<b>007', share: 0.125, balance: 1234.5 },
  ],
});

test('in CSV a name like a formula stays text, a credit stays a number, and 1,234.50 is one cell', () => {
  expect(reportCsv(table)).toBe(
    "\uFEFFDay,Customer,Share,Balance\r\n2027-01-04,'=1+1,,-5.00\r\n2027-01-05,<b>007,0.125,1234.50\r\n",
  );
});

test('a workbook has its title, typed cells and the totals', async () => {
  expect(await readSheet(await reportWorkbook(table, COMPANY, inEnglish))).toEqual([
    ['Debts', null, null, null],
    ['Acme Wholesale · January · USD', null, null, null],
    [null, null, null, null],
    ['Day', 'Customer', 'Share', 'Balance'],
    [new Date('2027-01-04'), '=1+1', null, -5],
    [new Date('2027-01-05'), '<b>007', 0.125, 1234.5],
    ['Total', null, null, 1229.5],
  ]);
});

test("the print page shows figures in the reader's locale, and names as text", () => {
  const page = reportPage([table], 'A & B', createFormats('USD', 'en-US'), 'en');
  expect(
    page
      .split('<body>')[1]
      .replace(/<[^>]+>/g, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  ).toBe(
    'A &amp; B Debts January Day Customer Share Balance ' +
      'Jan 4, 2027 =1+1 -$5.00 Jan 5, 2027 &lt;b&gt;007 12.5% $1,234.50 Total $1,229.50',
  );
});
