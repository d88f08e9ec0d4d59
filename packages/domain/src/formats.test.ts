import { createFormats, parseTypedDecimal } from './formats';

test("shows money in the reader's locale and the company's currency, with its cents", () => {
  expect(createFormats('USD', 'en-US').money(1234.5)).toBe('$1,234.50');
  expect(createFormats('EUR', 'de-DE').money(1234.5)).toBe('1.234,50\u00a0€');
  expect(createFormats('JPY', 'en-US').money(0.5)).toBe('¥0.50');
  expect(createFormats('USD', 'en-US').price(0.1234)).toBe('$0.1234');
});

test('reads a typed decimal point or comma, and nothing else', () => {
  expect(['2.5', '2,5', ' 7 ', ',5', '3.'].map(parseTypedDecimal)).toEqual([2.5, 2.5, 7, 0.5, 3]);
  expect(['', '-1', '1e3', '1.2.3', 'five'].map(parseTypedDecimal)).toEqual([null, null, null, null, null]);
});

test('whole pesos and yen show no cents, and whole dollars do', () => {
  const pesos = createFormats('COP', 'es-CO');
  expect([pesos.money(881_180), pesos.money(0.5), pesos.price(2_200)]).toEqual([
    '$\u00a0881.180',
    '$\u00a00,50',
    '$\u00a02.200',
  ]);
  expect([createFormats('JPY', 'en-US').money(1_240), createFormats('USD', 'en-US').money(5)]).toEqual([
    '¥1,240',
    '$5.00',
  ]);
});

test('a short day in Spanish has no “de”, and a long one keeps it', () => {
  const { day, longDay } = createFormats('COP', 'es-CO');
  expect([day('2027-01-06'), longDay('2027-01-06')]).toEqual(['6 ene 2027', 'miércoles, 6 de enero']);
});
