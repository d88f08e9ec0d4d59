import { decimalText, percentText } from './decimalText';

test.each([
  [5, '5.00'],
  [0.0125, '0.0125'],
  [0.0000001, '0.0000001'],
  [99_999_998.9999, '99999998.9999'],
  [-0, '0.00'],
])('the price %d is written %s', (price, text) => {
  expect(decimalText(price, 2, 7)).toBe(text);
});

test('a rate is written as its exact percentage', () => {
  expect([0, 0.07, 0.075, 0.088751, 1].map(percentText)).toEqual(['0', '7', '7.5', '8.8751', '100']);
});
