import fc from 'fast-check';

import { changesBetween, withChanges } from './rowChanges';

const list = fc.array(fc.constantFrom(...'abcdefgh'), { maxLength: 30 });

test('any list is rebuilt from any earlier one, repeats and moves included', () => {
  fc.assert(
    fc.property(list, list, fc.boolean(), (earlier, later, inPlace) => {
      expect(withChanges(earlier, changesBetween(earlier, later, later, inPlace))).toEqual(later);
    }),
  );
});

test('only the new rows are sent', () => {
  const [earlier, later] = [[...'abcdef'], [...'abXdfYZ']];
  expect(changesBetween(earlier, later, later, false)).toEqual({ runs: [0, 2, 1, 1, 1, 0, 1, 1, 2], rows: [...'XYZ'] });
});

test.each([[[0, 3, 1]], [[-1, 1, 1]], [[0, 2, 2]], [[0, 2, 0]], [[0, 2]]])('the runs %j do not fit', (runs) => {
  expect(withChanges(['a', 'b'], { runs, rows: ['c'] })).toBeNull();
});
