import { addDays, type Invoice } from '@sfr/domain';

import { readyOrder, smallCompany, syncedPhone, TODAY } from '../../test/fakeSetUp';
import { selectDownloadedVisits } from '../cached/selectors';

import { type DebtView, selectDebtCounts, selectDebtList, selectDebtTotals } from './debtListSelectors';
import { selectCustomerDebt } from './portfolioSelectors';
import { selectOverdueOf } from './selectOverdueOf';

const ACCOUNTS = [
  {
    name: 'Late',
    creditLimit: 450,
    documents: [
      [300, 40],
      [100, -20],
    ],
  },
  { name: 'Véry late', creditLimit: 10, documents: [[50, 200]], taxId: '900.555.111-2' },
  { name: 'Soon', creditLimit: null, documents: [[900, -7]] },
  {
    name: 'Credit',
    creditLimit: 0,
    documents: [
      [100, 10],
      [-200, 0],
    ],
  },
  {
    name: 'Settled',
    creditLimit: null,
    documents: [
      [70, 10],
      [-70, 0],
    ],
  },
];

const setUp = async () => {
  const sample = smallCompany();
  const customers = sample.customers.map((customer, index) => ({ ...customer, ...ACCOUNTS[index] }));
  const invoices = ACCOUNTS.flatMap(({ documents }, account) =>
    documents.map(([balance, daysAgo], line): Invoice => {
      const [number, dueDate] = [`FV-${account}0${line}`, addDays(TODAY, -daysAgo)];
      const customerId = customers[account].id;
      return { id: number, customerId, number, kind: 'invoice', issueDate: dueDate, dueDate, amount: null, balance };
    }),
  );
  const { phone } = await syncedPhone({ ...sample, customers, invoices });
  const viewOf = (given: Partial<DebtView>): DebtView => ({
    today: TODAY,
    filter: 'all',
    sort: 'amount',
    query: '',
    ...given,
  });
  const list = (given: Partial<DebtView> = {}) => selectDebtList(phone.state, viewOf(given));
  const names = (given: Partial<DebtView> = {}) => list(given).map(({ customer }) => customer.name);
  return { phone, ids: customers.map(({ id }) => id), viewOf, list, names };
};

test('filters, sorts, counts and totals the debtors', async () => {
  const { phone, viewOf, list, names } = await setUp();

  expect(names()).toEqual(['Soon', 'Late', 'Véry late']);
  expect(names({ sort: 'age' })).toEqual(['Véry late', 'Late', 'Soon']);
  expect(names({ filter: 'overdue' })).toEqual(['Late', 'Véry late']);
  expect(names({ filter: 'overLimit' })).toEqual(['Véry late']);
  expect(names({ filter: 'dueSoon' })).toEqual(['Soon']);
  expect(names({ filter: 'inCredit' })).toEqual(['Credit']);

  const planned = selectDownloadedVisits(phone.state).filter(({ date }) => date === TODAY);
  const onRoute = list().filter(({ customer }) => planned.some(({ customerId }) => customerId === customer.id));
  expect(onRoute).not.toEqual([]);
  expect(list({ filter: 'onRoute' })).toEqual(onRoute);
  expect(list({ filter: 'onRoute', today: addDays(TODAY, 30) })).toEqual([]);

  expect(Object.fromEntries(selectDebtCounts(phone.state, viewOf({})))).toMatchObject({
    all: 3,
    overdue: 2,
    inCredit: 1,
  });
  expect(selectDebtTotals(phone.state, viewOf({ filter: 'overdue' }))).toEqual({
    notDue: 100,
    buckets: [0, 300, 0, 50],
    overdue: 350,
    credits: 0,
    total: 450,
  });
});

test('searches by name, tax ID and invoice number', async () => {
  const { names } = await setUp();

  expect(names({ query: 'late very' })).toEqual(['Véry late']);
  expect(names({ query: '9005551112' })).toEqual(['Véry late']);
  expect(names({ query: 'fv001' })).toEqual(['Late']);
  expect(names({ query: '#fv.001' })).toEqual(['Late']);
  expect(names({ query: 'FV-300' })).toEqual(['Credit']);
  expect(names({ query: 'FV-300', filter: 'overdue' })).toEqual([]);
});

test('a filter, a sort, a search or a new order ages nothing again', async () => {
  const { phone, ids, list, names } = await setUp();
  const debtOfLate = (given = {}) => list(given).find(({ customer }) => customer.name === 'Late')!.debt;
  const aged = debtOfLate();

  await readyOrder(phone, ids[0], { P0001: 10 });

  expect(names({ filter: 'overLimit' })).toEqual(['Late', 'Véry late']);
  for (const given of [{ filter: 'overdue' }, { sort: 'age' }, { query: 'late' }]) expect(debtOfLate(given)).toBe(aged);
});

test('days keep counting with no sync', async () => {
  const { phone, ids } = await setUp();
  expect(selectCustomerDebt(phone.state, ids[2], addDays(TODAY, 8))).toMatchObject({
    overdue: 900,
    worstDaysOverdue: 1,
  });
});

test('a route’s overdue leaves out customers who are settled or in credit', async () => {
  const { phone, ids } = await setUp();
  expect(selectOverdueOf(phone.state, ids, TODAY)).toEqual({ amount: 350, customers: 2 });
});
