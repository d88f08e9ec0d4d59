import { entryOf, type Key, pressKey, valueOf } from './keypadEntry';

const afterKeys = (value: number, keys: string) =>
  keys.split(' ').reduce((entry, key) => pressKey(entry, key as Key), entryOf(value)).text;

test.each([
  ['the first key replaces the value', 12, '3 4', '34'],
  ['erasing first clears the whole value', 12, 'erase', ''],
  ['erasing later takes one digit', 1, '4 5 erase', '4'],
  ['a leading zero gives way', 1, '0 0 7', '7'],
  ['a point comes once, after a zero if need be', 0, 'point 5 point 5', '0.55'],
  ['a held key cannot overflow the box', 1, '9 9 9 9 9 9 9 9', '999999'],
])('%s', (_, value, keys, text) => {
  expect(afterKeys(value, keys)).toBe(text);
});

test.each([
  ['2 cases 3', 27],
  ['2 cases', 24],
  ['cases', 12],
  ['2 cases cases 1 5', 39],
  ['2 cases erase 5', 25],
])('with 12 in a case, %s is %d units', (keys, units) => {
  expect(valueOf({ text: afterKeys(7, keys), selected: false }, 12)).toBe(units);
});
