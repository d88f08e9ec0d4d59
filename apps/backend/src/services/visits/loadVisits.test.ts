import { addDays, ORDER_STATES } from '@sfr/domain';
import fc from 'fast-check';

import { createVisitsWorld, noSaleOf, TODAY } from '../../../test/visitsWorld';

import { loadVisits, standingNoSales } from './loadVisits';
import { idOf } from './visitRows';

test('the no-sales that SQL counts are those that the rule leaves standing', async () => {
  const world = await createVisitsWorld();
  await world.load('customers', [
    { code: 'C1', name: 'Shared', seller: null },
    { code: 'C2', name: 'Too', seller: null },
  ]);
  const days = [addDays(TODAY, -1), TODAY];
  const visits = [world.north, world.south].flatMap((seller) =>
    ['C1', 'C2'].flatMap((customerId) => days.map((date) => ({ seller, customerId, date }))),
  );
  for (const { seller, customerId, date } of visits) {
    await seller.upload(noSaleOf(customerId, 'PRICE', { date }));
    await seller.sell(customerId, date);
    await seller.sell(customerId, date);
  }

  const states = fc.array(fc.constantFrom(...ORDER_STATES, 'cancelled', 'withdrawn'), { minLength: 16, maxLength: 16 });
  const property = fc.asyncProperty(states, (drawn) =>
    world.backend.db.write('acme', async (sql) => {
      for (const [index, state] of drawn.entries()) {
        await sql
          .updateTable('orders')
          .set({ state })
          .where('document', '=', index + 1)
          .execute();
      }
      const byRule = await loadVisits(sql, { companyId: 'acme', today: TODAY, from: days[0]!, to: TODAY });
      const bySql = await standingNoSales(sql, 'acme').selectAll().execute();
      expect(new Set(bySql.map(idOf))).toEqual(new Set(byRule.filter(({ status }) => status === 'no_sale').map(idOf)));
    }),
  );
  await fc.assert(property, { numRuns: 50 });
});
