import { createFormats } from '@sfr/domain';

import { receiptPage } from './receiptPage';

const ORDER = {
  number: 'S1-7',
  customerName: 'Tom & <script>Jerry</script>',
  date: '2027-01-06',
  taxRate: 0.19,
  subtotal: 599.93,
  tax: 113.99,
  total: 713.92,
  cancelReason: null,
  lines: [
    { productName: 'Rye "<img>"', productCode: '007', qty: 30, unitPrice: 21.05, discountPct: 5, lineTotal: 599.93 },
  ],
};

const receipt = (order = {}, customer?) =>
  receiptPage(
    { company: { name: 'Hill <i>Foods' }, customer, order: { ...ORDER, ...order } },
    createFormats('USD', 'en-US'),
  );

const wordsOf = (page: string) => page.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

test('lists the company, the customer as named on the order, the lines and the totals', () => {
  const words = wordsOf(receipt({ customerName: 'Corner Market' }, { name: 'Renamed since', taxId: '900-1' }));
  expect(words).toMatch(/Foods Order S1-7 Corner Market Tax ID 900-1 Date Jan 6, 2027/);
  expect(words).toContain('007 30 $21.05 5% $599.93 Subtotal $599.93 Tax 19% $113.99 Total $713.92');
});

test('users’ text stays text', () => {
  const page = receipt({ cancelReason: '<a href="x">' }, { name: '', address: '<iframe>' });
  expect(page).not.toMatch(/<(script|img|i|a|iframe)\b/);
  expect(page).toContain('Tom &amp; &lt;script&gt;Jerry');
  expect(wordsOf(page)).toContain('Cancelled.');
});
