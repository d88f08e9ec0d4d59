import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Random = ReturnType<typeof createRandom>;

export const createRandom = (seed: number) => {
  const generator = xoroshiro128plus(seed);
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  const pick = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item;
  const hex = (length: number) =>
    between(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, '0');

  return {
    between,
    pick,
    chance: (percent: number) => between(1, 100) <= percent,
    /** Up to `count` different items. */
    several: <Item>(items: readonly Item[], count: number): Item[] => {
      const picked = new Set<Item>();
      while (picked.size < Math.min(count, items.length)) picked.add(pick(items));
      return [...picked];
    },
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
};
