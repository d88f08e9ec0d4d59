import type { OfficeCompany, Positions } from '@sfr/contract';
import { addDays, type Day, dayInZone } from '@sfr/domain';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';

type Ping = Tables['pings'];
type Seller = Tables['companySellers'];
type Feature = Positions['features'][number];

const coordinatesOf = ({ lng, lat }: Ping) => [lng, lat];

const pointOf = (seller: Seller, ping: Ping): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: coordinatesOf(ping) },
  properties: { sellerCode: seller.code, sellerName: seller.name, at: ping.at, accuracy: ping.accuracy },
});

/** GeoJSON wants two positions for a line, so a track of one ping is a point. */
const trackOf = (seller: Seller, pings: Ping[]): Feature | undefined => {
  const last = pings.at(-1);
  if (!last) return undefined;
  const { geometry, properties } = pointOf(seller, last);
  return {
    type: 'Feature',
    geometry: pings.length > 1 ? { type: 'LineString', coordinates: pings.map(coordinatesOf) } : geometry,
    properties: { ...properties, times: pings.map((ping) => ping.at) },
  };
};

const pingsOf = (sql: Sql, { companyId, code }: Seller) =>
  sql.selectFrom('pings').selectAll().where('companyId', '=', companyId).where('sellerCode', '=', code);

const featuresBySeller = async (
  sql: Sql,
  companyId: string,
  featureOf: (seller: Seller) => Promise<Feature | undefined>,
): Promise<Positions> => {
  const sellers = await sql
    .selectFrom('companySellers')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();
  const features = await Promise.all(sellers.map(featureOf));
  return { type: 'FeatureCollection', features: features.filter((feature) => feature !== undefined) };
};

export const latestPositions = (sql: Sql, companyId: string): Promise<Positions> =>
  featuresBySeller(sql, companyId, async (seller) => {
    const ping = await pingsOf(sql, seller).orderBy('at', 'desc').limit(1).executeTakeFirst();
    return ping && pointOf(seller, ping);
  });

export const tracksOn = (sql: Sql, company: OfficeCompany, day: Day, sellerCode?: string): Promise<Positions> =>
  featuresBySeller(sql, company.id, async (seller) => {
    if (sellerCode !== undefined && seller.code !== sellerCode) return undefined;
    // In any time zone, the day lies within the three UTC days around it.
    const nearby = await pingsOf(sql, seller)
      .where('at', '>=', `${addDays(day, -1)}T00`)
      .where('at', '<', `${addDays(day, 2)}T00`)
      .orderBy('at')
      .execute();
    return trackOf(
      seller,
      nearby.filter((ping) => dayInZone(new Date(ping.at), company.timeZone) === day),
    );
  });
