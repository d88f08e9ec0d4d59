import { billOrders } from './billing';

const order = (document: number, total: number, rest = {}) => ({
  document,
  total,
  id: `uuid-${document}`,
  number: `S1-${document}`,
  exportedName: `INV-${document}`,
  customerIds: ['C1'],
  date: '2027-01-04',
  lineCount: 2,
  deliveredOn: '2027-01-04',
  counts: true,
  isBilled: false,
  invoiceNumber: null,
  ...rest,
});

const invoice = (number: string, balance: number, rest = {}) => ({
  number,
  balance,
  customerId: 'C1',
  issueDate: '2027-01-05',
  dueDate: '2027-02-05',
  amount: null,
  order: null,
  isNew: true,
  ...rest,
});

const billed = (orders, invoices) =>
  billOrders(orders, invoices, { asOf: '2027-01-06', documentPrefix: 'F27-' }).map(
    (bill) => `${bill.order.document} ${bill.invoiceNumber}${bill.isShort ? ' short' : ''}`,
  );

test.each([
  ['its name as it went out', [order(1, 100)], [invoice('inv-1', 30, { isNew: false })], ['1 inv-1 short']],
  ['not the name that today’s prefix would give', [order(1, 100)], [invoice('F27-1', 30)], []],
  ['its seller’s number', [order(1, 100), order(2, 100)], [invoice('S1-2', 100)], ['2 S1-2']],
  ['its UUID in the order cell', [order(1, 100), order(2, 100)], [invoice('A', 100, { order: 'UUID-2' })], ['2 A']],
  ['a new invoice of its total, the oldest first', [order(2, 100), order(1, 100)], [invoice('A', 100)], ['1 A']],
  ['the amount before the balance', [order(1, 40), order(2, 100)], [invoice('A', 40, { amount: 100 })], ['2 A']],
  ['rounding', [order(1, 100), order(2, 35_700.4)], [invoice('A', 100.02), invoice('B', 35_701)], ['1 A', '2 B']],
  ['instalments together', [order(1, 90)], [30, 30, 30].map((part) => invoice('A', part)), ['1 A']],
  ['half of its total', [order(1, 100)], [invoice('A', 50)], ['1 A short']],
  ['an exact total before a short one', [order(1, 100), order(2, 80)], [invoice('A', 80)], ['2 A']],
  [
    'its accounting name',
    [order(1, 100, { customerIds: ['C1', 'HQ'] })],
    [invoice('A', 100, { customerId: 'HQ' })],
    ['1 A'],
  ],
  [
    'one that counts before one that stopped',
    [order(1, 100, { counts: false }), order(2, 100)],
    [invoice('A', 100)],
    ['2 A'],
  ],
  ['a late invoice before a short one', [order(1, 80, { counts: false }), order(2, 100)], [invoice('A', 80)], ['1 A']],
])('an order is billed by %s', (_, orders, invoices, expected) => {
  expect(billed(orders, invoices)).toEqual(expected);
});

test.each([
  ['is for under half', [order(1, 100)], invoice('A', 49.99)],
  ['is for more', [order(1, 100)], invoice('A', 101)],
  ['is not new', [order(1, 100)], invoice('A', 100, { isNew: false })],
  ['is another customer’s', [order(1, 100)], invoice('INV-1', 100, { customerId: 'C2' })],
  ['is dated before the order', [order(1, 100)], invoice('INV-1', 100, { issueDate: '2027-01-03' })],
  ['fell due before the order', [order(1, 100)], invoice('A', 100, { issueDate: null, dueDate: '2027-01-03' })],
  ['fits an undelivered order', [order(1, 100, { deliveredOn: null })], invoice('INV-1', 100)],
  [
    'names an order that is billed',
    [order(1, 100, { isBilled: true }), order(2, 100)],
    invoice('A', 100, { order: '1' }),
  ],
  ['billed an order before', [order(1, 100, { isBilled: true, invoiceNumber: 'A' }), order(2, 100)], invoice('A', 100)],
])('an invoice bills nothing when it %s', (_, orders, document) => {
  expect(billed(orders, [document])).toEqual([]);
});
