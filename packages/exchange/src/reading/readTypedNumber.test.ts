import { readTypedNumber } from './readTypedNumber';

it.each([
  ['4,75', Infinity, [4.75]],
  ['4.75', Infinity, [4.75]],
  ['1.500.000', Infinity, [1_500_000]],
  [' $ 1,500,000.50 ', Infinity, [1_500_000.5]],
  ['1.500', Infinity, [1.5, 1_500]],
  ['1,500', Infinity, [1.5, 1_500]],
  ['4,598', 90, [4.598]],
  ['1.50.0', Infinity, []],
  ['many', Infinity, []],
])('reads %p, up to %p, as %p', (text, most, values) => {
  expect(readTypedNumber(text, most)).toEqual(values);
});
