import { createTranslator } from '@sfr/messages';

import { createFormats } from '../formats';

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
