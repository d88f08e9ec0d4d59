import type { VisitUpload } from '@sfr/contract';
import { localNoon } from '@sfr/domain';
import { downloadMaster } from '@sfr/offline';

import { createTestPhone } from '../../../packages/offline/test/createTestPhone';
import { companyToday } from '../src/services/companies';
import { importRows } from '../src/services/imports';

import { createWorld } from './createWorld';
import { PASSWORD } from './openWorld';

export const TODAY = '2027-01-06';
export const WEDNESDAY = 3;

export const noSaleOf = (customerId: string, nonSaleReasonId: string, given: Partial<VisitUpload> = {}) => ({
  id: `${given.date ?? TODAY}/${customerId}`,
  installId: 'phone',
  revision: 1,
  customerId,
  date: TODAY,
  status: 'no_sale',
  nonSaleReasonId,
  ...given,
});

/** Seller S1 has customers C1 to C4 in the North, and S2 has C5 and C6 in the South. No routes yet. */
export const createVisitsWorld = async () => {
  const world = await createWorld();
  const inNorth = { sellerCode: 'S1', area: 'North', lat: 4.6, lng: -74.08 };
  const inSouth = { sellerCode: 'S2', area: 'South' };
  await world.seed({
    customers: [1, 2, 3, 4, 5, 6].map((number) => ({ code: `C${number}`, ...(number <= 4 ? inNorth : inSouth) })),
    products: [{ code: 'P1' }],
  });

  const sellerNamed = async (code: string) => {
    const seller = await world.seller(code);
    return {
      ...seller,
      upload: async (...visits: unknown[]) => (await seller.post('/visits', { visits }).expect(200)).body.results,
      master: async () => (await seller.get('/master').expect(200)).body,
      sell: (customerId: string, date = TODAY, qty = 1) =>
        seller.order({ customerId, date, lines: [{ productId: 'P1', qty }] }),
    };
  };
  const load = (kind: Parameters<typeof importRows>[2], rows: Parameters<typeof importRows>[3]) =>
    importRows(world.backend, world.company, kind, rows, { by: 'test', source: 'test' });

  const north = await sellerNamed('S1');

  /** A fresh install of the real store, signed in as S1 unless told, whose calendar follows the company's. */
  const installPhone = async ({ accessCode } = north) => {
    const now = () => localNoon(companyToday(world.backend, world.company));
    const phone = await createTestPhone({ serverAddress: world.url, now });
    await phone.signInTo(world.company.id, { accessCode, password: PASSWORD });
    await phone.run(downloadMaster());
    return phone;
  };

  return {
    ...world,
    north,
    installPhone,
    south: await sellerNamed('S2'),
    load,
    setDay: (day: string) => world.clock.set(`${day}T15:00:00.000Z`),
    planRoute: (slot: { weekday: number } | { date: string }, customers: string[], seller = 'S1') =>
      load(
        'routes',
        customers.map((customer, index) => ({ seller, customer, sequence: index + 1, name: 'Town', ...slot })),
      ),
    report: async (name: string, ...options: string[]) =>
      (await world.sfr('report', name, '--company', 'acme', '--json', ...options)).json,
  };
};

export type VisitsWorld = Awaited<ReturnType<typeof createVisitsWorld>>;
