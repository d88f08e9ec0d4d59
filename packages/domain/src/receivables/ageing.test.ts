import { inEnglish } from '@sfr/messages';
import fc from 'fast-check';

import { addDays, dayInZone } from '../days';
import { sumOf } from '../money';

import { addAgeings, bandsOf, debtOf, standingOf } from './ageing';
import { ageDocument, findByNumber, sortDocuments } from './documents';
import type { Invoice } from './types';

const TODAY = '2027-01-06';
const BASIS = { today: TODAY, edges: [30, 60, 90] };

const invoice = (balance: number, daysAgo: number | null, rest: Partial<Invoice> = {}): Invoice => ({
  id: '1',
  customerId: 'C1',
  number: 'F-1',
  kind: 'invoice',
  issueDate: null,
  dueDate: daysAgo === null ? null : addDays(TODAY, -daysAgo),
  amount: null,
  balance,
  ...rest,
});

const debt = (...invoices: Invoice[]) => debtOf(invoices, 0, BASIS);

describe('cases from the field', () => {
  test('100 each, due 30, 60 and 90 days ago, fall one in each bucket', () => {
    expect(debt(invoice(100, 30), invoice(100, 60), invoice(100, 90)).buckets).toEqual([100, 100, 100, 0]);
  });

  test('100 due in 10 days and 50 due today are not overdue', () => {
    expect(debt(invoice(100, -10), invoice(50, 0))).toMatchObject({ notDue: 150, overdue: 0, dueSoon: 50 });
  });

  test.each([
    ['20:00 in Chicago', '2027-01-07T02:00:00Z', 'America/Chicago'],
    ['00:30 in São Paulo', '2027-01-06T03:30:00Z', 'America/Sao_Paulo'],
  ])('at %s on the due date, nothing is overdue', (_, instant, zone) => {
    const basis = { ...BASIS, today: dayInZone(new Date(instant), zone) };
    expect(ageDocument(invoice(100, 0), 0, basis)).toMatchObject({ daysOverdue: 0, dueInDays: 0, band: 'notDue' });
  });

  test('an invoice of 100 and a credit note of 30 leave 70 due', () => {
    expect(debt(invoice(100, -5), invoice(-30, 5, { kind: 'credit_note' }))).toMatchObject({
      total: 70,
      credits: -30,
      overdue: 0,
    });
  });

  test('an overdue 100 against a credit of 200 is no debtor', () => {
    const owed = debt(invoice(100, 40), invoice(-200, null, { kind: 'payment' }));
    expect([owed.total, owed.overdue, standingOf(owed)]).toEqual([-100, 100, 'inCredit']);
  });

  test('1,000 with 648.96 paid leaves 351.04, aged from its due date', () => {
    expect(ageDocument(invoice(351.04, 95, { amount: 1_000 }), 30, BASIS)).toMatchObject({
      paid: 648.96,
      daysOverdue: 95,
      band: 3,
    });
  });

  test('three instalments of one number each keep their due date', () => {
    const instalments = [invoice(30, 31), invoice(30, 1), invoice(40, -29)];
    expect(instalments.map((part) => ageDocument(part, 0, BASIS).band)).toEqual([1, 0, 'notDue']);
  });

  test('on 2019-04-23, 100 due on 2018-06-22 is 305 days overdue', () => {
    const invoices = [invoice(100, null, { dueDate: '2018-06-22' }), invoice(50, null, { dueDate: '2019-05-07' })];
    expect(debtOf(invoices, 0, { ...BASIS, today: '2019-04-23' })).toMatchObject({ worstDaysOverdue: 305, total: 150 });
  });
});

test('the day after an edge belongs to the next bucket', () => {
  expect(debt(invoice(1, 1), invoice(2, 31), invoice(4, 61), invoice(8, 91)).buckets).toEqual([1, 2, 4, 8]);
});

test('a company sets its own edges', () => {
  expect(debtOf([invoice(1, 7), invoice(2, 8), invoice(4, 16)], 0, { today: TODAY, edges: [7, 15] }).buckets).toEqual([
    1, 2, 4,
  ]);
  const labels = bandsOf(addAgeings([], [7, 15]), [7, 15]).map(({ label }) => inEnglish(label));
  expect(labels).toEqual(['Not due', '1–7 days', '8–15 days', 'Over 15 days', 'Credits']);
});

test('with no due date, a document is due by the terms; a credit never is', () => {
  const issued = { issueDate: '2026-12-01' };
  expect(ageDocument(invoice(10, null, issued), 30, BASIS)).toMatchObject({ dueDate: '2026-12-31', daysOverdue: 6 });
  expect(ageDocument(invoice(10, null, issued), 0, BASIS).daysOverdue).toBe(36);
  expect(ageDocument(invoice(-10, 99, issued), 30, BASIS)).toMatchObject({ dueDate: null, daysOverdue: 0 });
});

test('the oldest invoice counts from its issue date, and neither a credit nor a paid one counts', () => {
  const owed = debt(
    invoice(10, -20, { issueDate: '2026-10-08' }),
    invoice(10, 12, { issueDate: '2026-12-25' }),
    invoice(-5, null, { issueDate: '2020-01-01' }),
    invoice(0, 400, { issueDate: '2020-01-01' }),
  );
  expect(owed).toMatchObject({ oldestInvoiceDays: 90, worstDaysOverdue: 12 });
});

test('a document is marked up to 7 days before it is due', () => {
  expect([8, 7, 0, -1].map((days) => ageDocument(invoice(1, -days), 0, BASIS).dueInDays)).toEqual([null, 7, 0, null]);
});

test('documents sort by due date with credits last, and are found without their punctuation', () => {
  const documents = [
    invoice(-5, null, { number: 'NC-1', issueDate: '2027-01-02' }),
    invoice(20, -3, { number: 'FV 0012', issueDate: '2026-12-10' }),
    invoice(10, 9, { number: 'fv-0120', issueDate: '2026-12-20' }),
  ].map((document) => ageDocument(document, 0, BASIS));
  const numbers = (found: { number: string }[]) => found.map(({ number }) => number);

  expect(numbers(sortDocuments(documents, 'due'))).toEqual(['fv-0120', 'FV 0012', 'NC-1']);
  expect(numbers(sortDocuments(documents, 'newest'))).toEqual(['NC-1', 'fv-0120', 'FV 0012']);
  expect(numbers(sortDocuments(documents, 'balance'))).toEqual(['FV 0012', 'fv-0120', 'NC-1']);
  expect(numbers(findByNumber(documents, 'FV-0012'))).toEqual(['FV 0012']);
});

test('the bands add up to the total, and each to its own documents, however they are split', () => {
  const documents = fc.array(
    fc
      .tuple(fc.integer({ min: -1e9, max: 1e11 }), fc.option(fc.integer({ min: -40, max: 130 })))
      .map(([cents, daysAgo]) => invoice(cents / 100, daysAgo)),
  );
  fc.assert(
    fc.property(documents, documents, (some, others) => {
      const all = [...some, ...others];
      const sum = addAgeings([debt(...some), debt(...others)], BASIS.edges);
      const aged = all.map((document) => ageDocument(document, 0, BASIS));

      expect(debt(...all)).toMatchObject(sum);
      expect(sumOf(bandsOf(sum, BASIS.edges), ({ amount }) => amount)).toBe(sum.total);
      for (const { band, amount } of bandsOf(sum, BASIS.edges)) {
        expect(sumOf(aged, (document) => (document.band === band ? document.balance : 0))).toBe(amount);
      }
    }),
  );
});
