import { documentsNamedBy } from './documentNumbers';
import { postingDateOf } from './postingDateOf';

test.each([
  ['SO-12', 'SO-', [12]],
  [' so-012 ', 'SO-', [12]],
  ['12', 'SO-', [12]],
  ['2712', '27', [12, 2712]],
  ['PO-12', 'SO-', []],
  ['SO-', 'SO-', []],
  ['1e3', '', []],
  ['9'.repeat(20), '', []],
])('"%s" under the prefix "%s" names the documents %j', (text, prefix, documents) => {
  expect(documentsNamedBy(text, prefix)).toEqual(documents);
});

test.each([
  ['2026-11-15', '2026-12-31', '2027-01-01'],
  ['2028-02-28', '2028-02-28', '2028-02-29'],
  ['2027-01-01', '2026-12-31', '2027-01-01'],
  ['2020-01-01', null, '2020-01-01'],
])('an order of %s with the books closed through %s is posted on %s', (date, closedThrough, posted) => {
  expect(postingDateOf(date, closedThrough)).toBe(posted);
});
