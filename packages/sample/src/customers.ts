import { type Day, groupBy, type Weekday } from '@sfr/domain';

import { PRICE_LISTS } from './catalogue';
import type { Random } from './random';
import type { SampleCustomer, SampleSeller, WeeklyStop } from './types';
import { AREAS, CONTACTS, SHOP_KINDS, SHOP_NAMES, STREETS, TERRITORIES } from './vocabulary';

const TOWN_CENTRE = { lat: 41.88, lng: -87.7 };
const MAX_STOPS_A_DAY = 30;

export const generateSellers = (count: number): SampleSeller[] =>
  Array.from({ length: count }, (_, index) => ({
    code: `S${String(index + 1).padStart(2, '0')}`,
    name: `${TERRITORIES[index] ?? `Territory ${index + 1}`} seller`,
  }));

const coordinate = (value: number) => Number(value.toFixed(5));

/** Customers are dealt to the sellers in turn, and each seller's to the seven areas, one area a weekday. */
export const generateCustomers = (random: Random, sellers: SampleSeller[], count: number, today: Day) => {
  const taken = new Set<string>();
  return Array.from({ length: count }, (_, index): SampleCustomer => {
    const id = random.uuid();
    const turn = Math.floor(index / sellers.length);
    const areaIndex = turn % AREAS.length;
    const drawName = () => `${random.pick(SHOP_NAMES)} ${random.pick(SHOP_KINDS)}`;
    const name =
      [drawName(), drawName(), drawName()].find((drawn) => !taken.has(drawn)) ?? `${drawName()} ${index + 1}`;
    taken.add(name);
    const isLocated = random.chance(95);

    return {
      id,
      serverId: id,
      code: `C${String(index + 1).padStart(4, '0')}`,
      taxId: `${900_100_000 + index * 37}-${random.between(0, 9)}`,
      name,
      contact: random.pick(CONTACTS),
      phone: `555-01${String(random.between(0, 99)).padStart(2, '0')}`,
      address: `${random.between(1, 240)} ${random.pick(STREETS)}`,
      area: AREAS[areaIndex] ?? '',
      priceListId: random.chance(60) ? null : random.pick(PRICE_LISTS).id,
      creditLimit: random.chance(10) ? null : random.pick([1_500, 2_500, 4_000, 6_000]),
      termsDays: random.pick([15, 30, 30, 45]),
      lat: isLocated ? coordinate(TOWN_CENTRE.lat + areaIndex * 0.02 + random.between(0, 1_500) / 1e5) : null,
      lng: isLocated ? coordinate(TOWN_CENTRE.lng + random.between(0, 2_500) / 1e5) : null,
      syncState: 'synced',
      updatedAt: `${today}T00:00:00.000Z`,
      sellerCode: sellers[index % sellers.length]?.code ?? '',
    };
  });
};

/** A route for every day of the week, walked from west to east. */
export const generateStops = (customers: SampleCustomer[]): WeeklyStop[] =>
  [...groupBy(customers, ({ sellerCode, area }) => `${sellerCode} ${area}`).values()].flatMap((neighbours) =>
    neighbours
      .slice(0, MAX_STOPS_A_DAY)
      .sort((a, b) => (a.lng ?? 0) - (b.lng ?? 0))
      .map(({ id, sellerCode, area }, index) => ({
        sellerCode,
        weekday: (AREAS.indexOf(area) + 1) as Weekday,
        routeName: area,
        customerId: id,
        sequence: index + 1,
      })),
  );
