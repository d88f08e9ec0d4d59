import { createTranslator } from '@sfr/messages';

import { createFormats } from '../formats';
import { oldDebtMessage } from '../payments';

import { creditLeftOf, creditWarningMessage, creditWarningOf } from './credit';

const standing = (creditLimit: number | null, totalDue = 0, unseenOrders = 0) => ({
  creditLimit,
  totalDue,
  unseenOrders,
});

test.each([
  ['reaching the limit exactly', standing(0.3, 0.1), 0.2, 0, undefined],
  ['a cent over the limit', standing(1_000, 400), 600.01, -0.01, 'overLimit'],
  ['a limit of 0', standing(0), 1, -1, 'overLimit'],
  ['a limit of 0 and money on account', standing(0, -50), 50, 0, undefined],
  ['no limit', standing(null, 1e9, 1e9), 1e9, null, undefined],
  ['a second order of 600 on a limit of 1,000', standing(1_000, 0, 600), 600, -200, 'withUnseenOrders'],
  ['being over with and without unseen orders', standing(1_000, 900, 600), 200, -700, 'overLimit'],
])('%s', (_, credit, orderTotal, left, warning) => {
  expect(creditLeftOf(credit, orderTotal)).toBe(left);
  expect(creditWarningOf(credit, orderTotal)?.kind).toBe(warning);
});

test('the warnings are worded apart, and give both parts of the editor’s figure', () => {
  const t = createTranslator('en', createFormats('USD', 'en-US'));
  const textOf = (credit) => t(creditWarningMessage(creditWarningOf(credit, 600)!));
  expect(creditLeftOf(standing(1_000, 700, 220), 600)).toBe(-520);
  expect(textOf(standing(1_000, 700, 220))).toMatch(
    /^Over the credit limit by \$520.00: .* \$300.00 above .* \$220.00/,
  );
  expect(textOf(standing(1_000, 500))).toBe(
    'Over the credit limit: the total due plus this order is $100.00 above the limit of $1,000.00.',
  );
  expect(textOf(standing(1_000, 0, 600))).toBe(
    'Earlier orders of $600.00 are not invoiced yet. With them, this order passes the limit of $1,000.00 by $200.00.',
  );
});

test.each([
  ['owes nothing', standing(0), { code: 'cash_sale', params: { due: 600 } }],
  ['has paid part in advance', { ...standing(0), collected: 200 }, { code: 'cash_sale', params: { due: 400 } }],
  ['has a debt', standing(0, 50), { code: 'cash_sale_with_debt', params: { due: 600, owed: 50 } }],
])('an order of a cash customer who %s is worded as a cash sale', (_, credit, message) => {
  expect(creditWarningMessage(creditWarningOf(credit, 600)!)).toEqual(message);
});

test('Confirm mentions debt past the first ageing edge, as far as credits and payments leave any', () => {
  const payables = [30, 31].map((daysOverdue) => ({
    invoiceId: '',
    number: '',
    dueDate: null,
    open: 100,
    daysOverdue,
  }));
  const mentioned = [200, 40, 0].map((total) => oldDebtMessage(payables, total, [30, 60])?.params);
  expect(mentioned).toEqual([{ amount: 100, days: 30 }, { amount: 40, days: 30 }, undefined]);
});
