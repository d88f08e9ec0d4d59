import { groupBy } from '@sfr/domain';

// Each package's report of receivables, written here from descriptions of it and with no help from the reader's modules.

export interface Debt {
  code: string;
  name: string;
  number: string;
  issued: string;
  due: string;
  cents: number;
}

/** Cells by their heading, or a line that is printed from the left whatever the columns are. */
export type Printed = Record<string, string | number> | string[];

export interface Layout {
  package: string;
  /** How it names a customer. */
  names: 'code' | 'name';
  lacks?: 'issued' | 'due';
  titles: string[][];
  headings: string[];
  print: (debts: Debt[]) => Printed[];
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const mdy = (day: string) => day.replace(/(.+)-(.+)-(.+)/, '$2/$3/$1');
const dmy = (day: string) => day.replace(/(.+)-(.+)-(.+)/, '$3/$2/$1');
const named = (day: string) => `${Number(day.slice(8))}-${MONTHS[Number(day.slice(5, 7)) - 1]}-${day.slice(2, 4)}`;
const money = (cents: number, locale = 'en-US') => (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
const drOrCr = (cents: number) => `${money(Math.abs(cents), 'en-IN')} ${cents < 0 ? 'Cr' : 'Dr'}`;
const sum = (debts: Debt[]) => debts.reduce((total, { cents }) => total + cents, 0);
const typeOf = ({ cents }: Debt, invoice: string, credit: string) => (cents < 0 ? credit : invoice);

const eachCustomer = (debts: Debt[], print: (first: Debt, own: Debt[]) => Printed[]) =>
  [...groupBy(debts, ({ code }) => code).values()].flatMap((own) => print(own[0] as Debt, own));

const eachAge = (debts: Debt[], print: (age: string, own: Debt[]) => Printed[]) =>
  [...groupBy(debts, ({ due }) => (due < '2026-12-01' ? '31 - 60' : 'Current'))].flatMap(([age, own]) =>
    print(age, own),
  );

const SAGE_HEADINGS = ['No', 'Type', 'Date', 'Ref', 'Details', 'Balance', 'Future', 'Current', 'Period 1', 'Older'];

export const LAYOUTS: Layout[] = [
  {
    package: 'Xero',
    names: 'name',
    titles: [['Aged Receivables Detail'], ['As at 31 December 2026'], []],
    headings: ['Invoice Date', 'Due Date', 'Invoice Number', 'Current', '< 1 Month', 'Older', 'Total'],
    print: (debts) => [
      ...eachCustomer(debts, ({ name }, own) => [
        { 'Invoice Date': name },
        ...own.map((debt) => ({
          'Invoice Date': debt.issued,
          'Due Date': debt.due,
          'Invoice Number': debt.number,
          Older: debt.cents / 100,
          Total: debt.cents / 100,
        })),
        { 'Invoice Date': `Total ${name}`, Total: sum(own) / 100 },
      ]),
      { 'Invoice Date': 'Total', Total: sum(debts) / 100 },
      { 'Invoice Date': 'Percentage of total', Older: 1, Total: 1 },
    ],
  },
  {
    package: 'QuickBooks Online',
    names: 'name',
    titles: [['A/R Aging Detail Report'], ['As of Dec 31, 2026'], []],
    headings: ['', 'Date', 'Transaction type', 'Num', 'Customer full name', 'Due date', 'Amount', 'Open balance'],
    print: (debts) => [
      ...eachAge(debts, (age, own) => [
        { '': age },
        ...own.map((debt) => ({
          Date: mdy(debt.issued),
          'Transaction type': typeOf(debt, 'Invoice', 'Credit Memo'),
          Num: debt.number,
          'Customer full name': debt.name,
          'Due date': mdy(debt.due),
          'Open balance': money(debt.cents),
        })),
        { '': `Total for ${age}`, 'Open balance': `$${money(sum(own))}` },
      ]),
      { '': 'TOTAL', 'Open balance': `$${money(sum(debts))}` },
      [' Monday, January 4, 2027 09:12 AM GMT-05:00'],
    ],
  },
  {
    package: 'QuickBooks Desktop',
    names: 'name',
    titles: [],
    headings: ['', 'Type', 'Date', 'Num', 'P. O. #', 'Name', 'Terms', 'Due Date', 'Aging', 'Open Balance'],
    print: (debts) => [
      ...eachAge(debts, (age, own) => [
        { '': age },
        ...own.map((debt) => ({
          Type: typeOf(debt, 'Invoice', 'Payment'),
          Date: debt.issued,
          Num: debt.number,
          Name: debt.name,
          Terms: 'Net 30',
          'Due Date': debt.due,
          'Open Balance': debt.cents / 100,
        })),
        { '': `Total ${age}`, 'Open Balance': sum(own) / 100 },
      ]),
      { '': 'TOTAL', 'Open Balance': sum(debts) / 100 },
    ],
  },
  {
    package: 'Sage 50 UK',
    names: 'code',
    lacks: 'due',
    titles: [['Date:', '04/01/2027', '', 'Page:', '1'], ['Report Date:', '31/12/2026'], []],
    headings: SAGE_HEADINGS,
    print: (debts) => [
      ...eachCustomer(debts, ({ code, name }, own) => [
        ['A/C:', code, 'Name:', name, 'Contact:', 'Owner', 'Tel:', '0113'],
        Object.fromEntries(SAGE_HEADINGS.map((heading) => [heading, heading])),
        ...own.map((debt, index) => ({
          No: index + 1,
          Type: typeOf(debt, 'SI', 'SC'),
          Date: dmy(debt.issued),
          Ref: debt.number,
          Balance: money(debt.cents),
        })),
        { Details: 'Totals:', Balance: money(sum(own)) },
        ['Turnover:', '9,000.00'],
        ['Credit Limit £', '5,000.00'],
      ]),
      { Details: 'Grand Totals:', Balance: money(sum(debts)) },
    ],
  },
  {
    package: 'Sage 50 US',
    names: 'code',
    titles: [],
    headings: ['Customer ID', 'Customer', 'Invoice/CM #', '0 - 30', 'Amount Due', 'Date', 'Date Due'],
    print: (debts) => [
      ...eachCustomer(debts, ({ code, name }, own) => [
        ...own.map((debt) => ({
          'Customer ID': code,
          Customer: name,
          'Invoice/CM #': debt.number,
          'Amount Due': money(debt.cents),
          Date: mdy(debt.issued),
          'Date Due': mdy(debt.due),
        })),
        { 'Customer ID': code, Customer: name, 'Amount Due': money(sum(own)) },
        [],
      ]),
      { 'Customer ID': 'Report Total', 'Amount Due': money(sum(debts)) },
    ],
  },
  {
    package: 'Odoo',
    names: 'name',
    titles: [],
    headings: [
      'Number',
      'Invoice Partner Display Name',
      'Invoice/Bill Date',
      'Due Date',
      'Amount Due Signed',
      'Payment Status',
      'Status',
    ],
    print: (debts) =>
      debts.flatMap((debt, index) =>
        ['Posted', index % 2 ? 'Draft' : 'Cancelled'].map((Status) => ({
          Number: debt.number,
          'Invoice Partner Display Name': debt.name,
          'Invoice/Bill Date': debt.issued,
          'Due Date': debt.due,
          'Amount Due Signed': debt.cents / 100,
          'Payment Status': 'Not Paid',
          Status,
        })),
      ),
  },
  {
    package: 'ERPNext',
    names: 'name',
    titles: [],
    headings: [
      'Posting Date',
      'Party Type',
      'Party',
      'Voucher Type',
      'Voucher No',
      'Due Date',
      'Outstanding Amount',
      'Currency',
    ],
    print: (debts) => [
      ...debts.map((debt) => ({
        'Posting Date': debt.issued,
        'Party Type': 'Customer',
        Party: debt.name,
        'Voucher Type': typeOf(debt, 'Sales Invoice', 'Payment Entry'),
        'Voucher No': debt.number,
        'Due Date': debt.due,
        'Outstanding Amount': debt.cents / 100,
        Currency: 'USD',
      })),
      { 'Posting Date': 'Total', 'Outstanding Amount': sum(debts) / 100 },
    ],
  },
  {
    package: 'Siigo',
    names: 'name',
    lacks: 'issued',
    titles: [['Cuentas por cobrar detallada por documento'], ['901000000'], ['Al 31 de diciembre de 2026'], []],
    headings: [
      'Identificación',
      'Cliente',
      'Sucursal',
      'Documento',
      'Fecha vencimiento',
      'Saldo a favor',
      'Total cartera',
    ],
    print: (debts) => [
      ...debts.map((debt) => ({
        Identificación: '900111222',
        Cliente: debt.name,
        Sucursal: 0,
        Documento: debt.number,
        'Fecha vencimiento': dmy(debt.due),
        'Saldo a favor': Math.max(0, -debt.cents) / 100,
        'Total cartera': debt.cents / 100,
      })),
      { Identificación: 'Total general', 'Total cartera': sum(debts) / 100 },
      ['Procesado en: Enero 04 2027 08:10'],
    ],
  },
  {
    package: 'Business Central',
    names: 'code',
    titles: [['Aged Accounts Receivable', '', '', 'Page 1'], ['Aged as of 12/31/26']],
    headings: ['Posting Date', 'Document Type', 'Document No.', 'Due Date', 'Original Amount', 'Balance'],
    print: (debts) => [
      ...eachCustomer(debts, ({ code, name }, own) => [
        { 'Posting Date': code, 'Document Type': name },
        ...own.map((debt) => ({
          'Posting Date': mdy(debt.issued),
          'Document Type': typeOf(debt, 'Invoice', 'Credit Memo'),
          'Document No.': debt.number,
          'Due Date': mdy(debt.due),
          Balance: money(debt.cents),
        })),
        { 'Posting Date': `Total for ${name}`, 'Due Date': 'USD', Balance: money(sum(own)) },
      ]),
      { 'Posting Date': 'Total (LCY)', Balance: money(sum(debts)) },
    ],
  },
  {
    package: 'Tally',
    names: 'name',
    titles: [['Bills Receivable'], ['1-Apr-26 to 31-Dec-26']],
    headings: ['Date', 'Ref. No.', "Party's Name", 'Pending Amount', 'Due on', 'Overdue by days'],
    print: (debts) => [
      ...debts.map((debt) => ({
        Date: named(debt.issued),
        'Ref. No.': debt.number,
        "Party's Name": debt.name,
        'Pending Amount': drOrCr(debt.cents),
        'Due on': named(debt.due),
      })),
      { "Party's Name": 'Grand Total', 'Pending Amount': drOrCr(sum(debts)) },
    ],
  },
];
