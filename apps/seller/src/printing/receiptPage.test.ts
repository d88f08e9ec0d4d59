import { NO_DETAILS } from '@sfr/domain';

import { createReader } from '../hooks/useLanguage';

import { receiptPage } from './receiptPage';
import { receiptText } from './receiptText';

const ORDER = {
  number: 'S1-7',
  customerName: 'Tom & <script>Jerry</script>',
  date: '2027-01-06',
  taxRate: 0.19,
  decimals: 2,
  ...NO_DETAILS,
  subtotal: 599.93,
  tax: 113.99,
  total: 713.92,
  cancelReason: null,
  lines: [
    {
      productName: 'Rye "<img>"',
      productCode: '007',
      qty: 30,
      unitPrice: 21.05,
      discountPct: 5,
      taxRate: 0.19,
      lineTotal: 599.93,
    },
  ],
};

const receipt = (order = {}, customer?) =>
  receiptPage(
    { company: { name: 'Hill <i>Foods' }, customer, order: { ...ORDER, ...order } },
    createReader('en', 'en-US', 'USD'),
  );

const wordsOf = (page: string) => page.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

test('lists the company, the customer as named on the order, the lines and the totals', () => {
  const words = wordsOf(receipt({ customerName: 'Corner Market' }, { name: 'Renamed since', taxId: '900-1' }));
  expect(words).toMatch(/Foods Order S1-7 Corner Market Tax ID 900-1 Date Jan 6, 2027/);
  expect(words).toContain('007 30 $21.05 5% $599.93 Subtotal $599.93 Tax 19% $113.99 Total $713.92');
});

test('users’ text stays text', () => {
  const page = receipt(
    { cancelReason: '<a href="x">', note: '<img>', poNumber: '<a>' },
    { name: '', address: '<iframe>' },
  );
  expect(page).not.toMatch(/<(script|img|i|a|iframe)\b/);
  expect(page).toContain('Tom &amp; &lt;script&gt;Jerry');
  expect(wordsOf(page)).toContain('Cancelled.');
});

describe('a basket at several rates, in Spanish', () => {
  const line = { discountPct: 0, productCode: 'P', caseQty: 12 };
  const order = {
    ...ORDER,
    ...{ customerName: 'La Esquina', subtotal: 69_400, tax: 1_900, total: 71_300 },
    ...{ note: 'Por la puerta de atrás', poNumber: 'OC-77', deliveryDate: '2027-01-08' },
    lines: [
      { ...line, productName: 'Arroz', qty: 27, unitPrice: 2_200, taxRate: 0, lineTotal: 59_400 },
      { ...line, productName: 'Jabón', qty: 2, unitPrice: 5_000, taxRate: 0.19, lineTotal: 10_000 },
    ],
  };
  const inputs = [{ company: { name: 'La Sabana' }, order }, createReader('es', 'es-CO', 'COP')];

  test("on paper has each line's rate, each rate's tax, and the order's details", () => {
    const words = wordsOf(receiptPage(...inputs)).replace(/ %/g, '%');
    expect(words).toMatch(/Entrega 8 .*ene.* 2027 Orden de compra OC-77/);
    expect(words).toContain('27 2 cajas + 3 $ 2.200 0% $ 59.400');
    expect(words).toContain('Impuesto 0% sobre $ 59.400 $ 0 Impuesto 19% sobre $ 10.000 $ 1.900 Total $ 71.300');
    expect(words).toContain('Nota Por la puerta de atrás');
  });

  test('as text says the same', () => {
    const text = receiptText(...inputs).replace(/\u00a0/g, ' ');
    expect(text).toContain('Arroz\n  27 (2 cajas + 3) × $ 2.200 = $ 59.400\nJabón\n  2 × $ 5.000 = $ 10.000');
    expect(text).toMatch(/Orden de compra: OC-77.*\$ 1\.900\nTotal: \$ 71\.300\n\nNota: Por la puerta/s);
  });
});
