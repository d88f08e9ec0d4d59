import { addDays, type Day, type Invoice, scaleRounded } from '@sfr/domain';

import type { Market } from './markets/market';
import type { Random } from './random';
import type { SampleCustomer } from './types';

/** How old a customer's open invoices get, in days: most pay on time, and a few very late. */
const PAYING_HABITS = [14, 14, 28, 28, 50, 80, 160];

const creditFor = (random: Random, market: Market, serial: number, issueDate: Day) => {
  const kind = random.chance(40) ? ('payment' as const) : ('credit_note' as const);
  const amount = market.money(-random.between(1_000, 18_000));
  return {
    number: `${market.documentPrefixes[kind]}-${serial}`,
    kind,
    issueDate,
    dueDate: null,
    amount,
    balance: amount,
  };
};

const invoiceFor = (random: Random, market: Market, serial: number, issueDate: Day, termsDays: number) => {
  const cents = random.between(6_000, 95_000);
  return {
    number: `${market.documentPrefixes.invoice}-${serial}`,
    kind: 'invoice' as const,
    issueDate,
    dueDate: addDays(issueDate, termsDays),
    amount: market.money(cents),
    balance: market.money(random.chance(20) ? scaleRounded(cents, random.between(20, 80), 100) : cents),
  };
};

export const generatePortfolio = (
  random: Random,
  market: Market,
  customers: SampleCustomer[],
  count: number,
  today: Day,
) => {
  // One customer in six owes nothing, and one in twenty has only paid in advance.
  const accounts = customers
    .filter((_, index) => index % 6 !== 5)
    .map((customer, index) => ({ customer, oldest: random.pick(PAYING_HABITS), isInCredit: index % 20 === 8 }));

  return Array.from({ length: accounts.length === 0 ? 0 : count }, (_, index): Invoice => {
    const { customer, oldest, isInCredit } = accounts[index] ?? random.pick(accounts);
    const issueDate = addDays(today, -random.between(1, oldest));
    const serial = 10_001 + index;
    return {
      id: String(serial),
      customerId: customer.id,
      ...(isInCredit || random.chance(6)
        ? creditFor(random, market, serial, issueDate)
        : invoiceFor(random, market, serial, issueDate, customer.termsDays)),
    };
  });
};
