import fc from 'fast-check';

import { parseNumber } from './parseNumber';
import { BadCell, Spelled } from './reading';

const readings = (text: string) => {
  const reading = parseNumber(text);
  if (reading instanceof BadCell) return [];
  return reading instanceof Spelled ? Object.values(reading.values).filter((value) => value !== undefined) : [reading];
};

test.each([
  ['1250', 1250],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1 250,50', 1250.5],
  ["1'250.50", 1250.5],
  ['12,34,567.80', 1234567.8],
  ['1.234.567', 1234567],
  ['0.125', 0.125],
  ['1234,567', 1234.567],
  ['$ 351.04', 351.04],
  ['351,04 €', 351.04],
  ['COP 80', 80],
  ['($200.00)', -200],
  ['-$200.00', -200],
  ['200.00-', -200],
  ['200.00 CR', -200],
  ['−200', -200],
  ['1.5E+01', 15],
  ['$ -', 0],
])('%s can only be %d', (text, value) => {
  expect(readings(text)).toEqual([value]);
});

test('a lone mark before three digits could be either', () => {
  expect(readings('1.234')).toEqual([1.234, 1234]);
  expect(readings('1,234')).toEqual([1234, 1.234]);
});

test.each(['N/A', 'NaN', '#REF!', '12 kg', '1,2,3', '1.2.3', '--5', '(-5)', '.', '7.70123E+12', '0x10', '3-4'])(
  '%s is not a number',
  (text) => expect(readings(text)).toEqual([]),
);

test('reads any amount as the usual locales print it', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'es-CO', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'sv-SE');
  fc.assert(
    fc.property(fc.integer({ min: -1e11, max: 1e11 }), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'USD' });
      expect(readings(text)).toEqual([cents / 100]);
    }),
  );
});
