import { changesBetween, withChanges } from '@sfr/domain';
import fc from 'fast-check';

import { GroupedList } from './GroupedList';

const rowsOf = (group: number) => Array.from({ length: group % 4 }, (_, row) => `${group}.${row}`);

test('changes between groups, told in rows, turn the earlier rows into the later', async () => {
  const groups = fc.uniqueArray(fc.nat(20));
  await fc.assert(
    fc.asyncProperty(groups, groups, async (earlier, later) => {
      const list = new GroupedList(
        later.map((group) => ({ size: rowsOf(group).length, identity: group })),
        async (places) => places.flatMap((place) => rowsOf(later[place])),
      );
      const changes = changesBetween(earlier.map(String), later.map(String), [...later.keys()], false);
      const sizes = earlier.map((group) => rowsOf(group).length);
      expect(withChanges(earlier.flatMap(rowsOf), await list.inRows(sizes, changes))).toEqual(later.flatMap(rowsOf));
    }),
  );
});
