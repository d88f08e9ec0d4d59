import { addDays, type Day, groupBy, weekdayOf } from '@sfr/domain';

import type { Market } from './markets/market';
import type { Random } from './random';
import type { SampleCustomer, SampleSeller, WeeklyStop } from './types';

const MAX_STOPS_A_DAY = 30;

/** The week is laid out around today, so that a sample has the same route and the same past on any weekday. */
const TODAYS_AREA = 2;

export const generateSellers = (market: Market, count: number): SampleSeller[] =>
  Array.from({ length: count }, (_, index) => ({
    code: `S${String(index + 1).padStart(2, '0')}`,
    name: market.sellerOf(index),
  }));

const coordinate = (value: number) => Number(value.toFixed(5));

/** Customers are dealt to the sellers in turn, and each seller's to the seven areas, one area a weekday. */
export const generateCustomers = (
  random: Random,
  market: Market,
  sellers: SampleSeller[],
  count: number,
  today: Day,
) => {
  const taken = new Set<string>();
  return Array.from({ length: count }, (_, index): SampleCustomer => {
    const id = random.uuid();
    const turn = Math.floor(index / sellers.length);
    const areaIndex = turn % market.areas.length;
    const drawName = () => market.shopOf(random.pick(market.shopNames), random.pick(market.shopKinds));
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
      contact: random.pick(market.contacts),
      phone: `555-01${String(random.between(0, 99)).padStart(2, '0')}`,
      address: market.addressOf(random.between(1, 240), random.pick(market.streets)),
      area: market.areas[areaIndex] ?? '',
      priceListId: random.chance(60) ? null : random.pick(market.priceLists),
      creditLimit: random.chance(10) ? null : market.money(random.pick([1_500, 2_500, 4_000, 6_000]) * 100),
      termsDays: random.pick([15, 30, 30, 45]),
      lat: isLocated ? coordinate(market.townCentre.lat + areaIndex * 0.02 + random.between(0, 1_500) / 1e5) : null,
      lng: isLocated ? coordinate(market.townCentre.lng + random.between(0, 2_500) / 1e5) : null,
      syncState: 'synced',
      updatedAt: `${today}T00:00:00.000Z`,
      sellerCode: sellers[index % sellers.length]?.code ?? '',
    };
  });
};

/** A route for every day of the week, walked from west to east. */
export const generateStops = (market: Market, customers: SampleCustomer[], today: Day): WeeklyStop[] =>
  [...groupBy(customers, ({ sellerCode, area }) => `${sellerCode} ${area}`).values()].flatMap((neighbours) =>
    neighbours
      .slice(0, MAX_STOPS_A_DAY)
      .sort((a, b) => (a.lng ?? 0) - (b.lng ?? 0))
      .map(({ id, sellerCode, area }, index) => ({
        sellerCode,
        weekday: weekdayOf(addDays(today, market.areas.indexOf(area) - TODAYS_AREA)),
        routeName: area,
        customerId: id,
        sequence: index + 1,
      })),
  );
