import { localNoon } from '../days';

import { freshnessOf } from './freshness';

test.each([
  ['2027-01-04', '2027-01-04', 2, null],
  ['2027-01-03', '2027-01-06', 3, 'notImported'],
  ['2027-01-01', '2027-01-03', 5, 'notSynced'],
  [null, '2027-01-03', 3, 'notSynced'],
  ['2027-01-09', '2027-01-09', 0, null],
])('on 6 January, books of %s synced on %s are %d days old', (asOf, syncDay, daysOld, staleBecause) => {
  expect(freshnessOf(asOf, localNoon(syncDay).toISOString(), '2027-01-06')).toMatchObject({ daysOld, staleBecause });
});
