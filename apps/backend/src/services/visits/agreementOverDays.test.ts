import { addDays, daysIn, weekdayOf } from '@sfr/domain';
import {
  closeDay,
  confirmOrder,
  recordNoSale,
  selectDailySummaries,
  selectPendingCounts,
  selectRouteDay,
  setLine,
  startOrder,
  syncAll,
} from '@sfr/offline';
import fc from 'fast-check';

import { createVisitsWorld, TODAY } from '../../../test/visitsWorld';

const SELLERS = ['S1', 'S2'] as const;
const SHOPS = { S1: ['C1', 'C2', 'C3', 'C4'], S2: ['C5', 'C6'] };
const FIGURES = ['planned', 'plannedMade', 'made', 'ordered', 'noSale', 'strikeRate', 'compliance'];

const seller = fc.constantFrom(...SELLERS);
const pick = fc.nat(9);
const step = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), seller, pick, ...fields }),
});

const anyStep = fc.oneof(
  step(6, 'noSale', { reason: fc.constantFrom('CLOSED', 'NO_TIME'), inDays: fc.constantFrom(undefined, 1, 2) }),
  step(2, 'order'),
  step(1, 'closeDay'),
  step(4, 'sync'),
  step(2, 'cover'),
  step(1, 'off'),
  step(1, 'resume'),
  step(1, 'handOver'),
  step(2, 'changeToday'),
  step(1, 'editReason'),
  step(2, 'nextDay'),
);

const figuresOf = (row: object) => FIGURES.map((figure) => row[figure]);

const play = async (steps) => {
  const world = await createVisitsWorld();
  const desk = await world.desk();
  const weekly = (code: string, offset: number) =>
    SHOPS[code].filter((_, index) => (index + offset) % 3 > 0).map((customer) => ({ seller: code, customer }));
  const week = daysIn({ from: TODAY, to: addDays(TODAY, 6) });
  await world.load(
    'routes',
    week.flatMap((day, offset) =>
      SELLERS.flatMap((code) => weekly(code, offset)).map((stop) => ({ ...stop, weekday: weekdayOf(day) })),
    ),
  );
  const phones = { S1: await world.installPhone(world.north), S2: await world.installPhone(world.south) };

  let today = TODAY;
  let closedCounts = true;
  /** What the sellers did, as a plain model: the last word on each visit. */
  const done = new Map<string, { shop: string; date: string; ordered?: true; made: boolean; due?: string }>();
  const nextDay = () => world.setDay((today = addDays(today, 1)));

  for (const { kind, seller: code, pick: place, reason, inDays } of steps) {
    const phone = phones[code];
    const other = code === 'S1' ? 'S2' : 'S1';
    const { planned, followUps } = selectRouteDay(phone.state, today);
    const stops = [...planned, ...followUps];
    const stop = stops[place % stops.length];
    const note = ({ customerId: shop, made, followUpOn }, ordered?: true) =>
      done.set(`${code} ${today} ${shop}`, { shop, date: today, ordered, made, due: followUpOn ?? undefined });

    if (kind === 'noSale' && stop && stop.visit.status !== 'ordered') {
      const input = { customerId: stop.customer.id, reasonId: reason, followUpInDays: inDays };
      note((await phone.run(recordNoSale(input))).after);
    }
    if (kind === 'order' && stop) {
      const orderId = await phone.run(startOrder(stop.customer.id));
      await phone.run(setLine({ orderId, productId: 'P1', qty: 1 }));
      await phone.run(confirmOrder(orderId));
      note({ customerId: stop.customer.id, made: true, followUpOn: null }, true);
    }
    if (kind === 'closeDay') for (const { after } of await phone.run(closeDay({ reasonId: 'NO_ACCESS' }))) note(after);
    if (kind === 'sync') await phone.run(syncAll());
    if (kind === 'nextDay' && today < addDays(TODAY, 4)) nextDay();

    // The office may be refused, as when the other seller is away too.
    const days = { seller: code, from: today, to: addDays(today, place % 2) };
    if (kind === 'cover') await desk.post('/absences', { ...days, coveredBy: other });
    if (kind === 'off') await desk.post('/absences', days);
    if (kind === 'resume') await desk.delete(`/absences/${today}?seller=${code}`);
    if (kind === 'handOver')
      await desk.post('/hand-overs', { from: code, to: other, weekday: place < 3 ? null : weekdayOf(today) });
    if (kind === 'changeToday')
      await world.planRoute({ date: today }, [`C${(place % 6) + 1}`, `C${((place + 1) % 6) + 1}`], code);
    if (kind === 'editReason') {
      closedCounts = !closedCounts;
      await desk.patch('/reasons', { reasons: [{ code: 'CLOSED', countsAsVisited: closedCounts }] }).expect(204);
    }
  }

  nextDay();
  for (const code of [...SELLERS, ...SELLERS]) await phones[code].run(syncAll());
  return { world, desk, phones, today, done };
};

test('phones and office agree on every figure and follow-up, through cover, handover and changes on the day', async () => {
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 12, maxLength: 30 }), async (steps) => {
    const { desk, phones, today, done } = await play(steps);

    for (const code of SELLERS) {
      const { state } = phones[code];
      expect(selectPendingCounts(state)).toMatchObject({ visits: 0, rejectedVisits: 0, orders: 0 });
      const { rows } = (await desk.get(`/analysis/rates?from=${TODAY}&to=${today}&by=date&seller=${code}`)).body;
      const onPhone = selectDailySummaries(state, { from: TODAY, to: today });
      // A phone that was off all day knows nothing of a plan that it got only through cover.
      const known = rows.filter((row) => row.made + row.noSale > 0 || onPhone.some(({ date }) => date === row.key));
      expect(onPhone.map((day) => [day.date, ...figuresOf(day)]).reverse()).toEqual(
        known.map((row) => [row.key, ...figuresOf(row)]),
      );
    }

    const visits = [...done.values()];
    const isOpen = ({ shop, date, due }) =>
      !visits.some(
        (later) =>
          later.shop === shop && (later.ordered ? later.date >= date : later.date >= due && (later.made || later.due)),
      );
    const dueShops = visits.filter((visit) => visit.due! <= today && isOpen(visit)).map(({ shop }) => shop);
    const { rows: customers } = (await desk.get('/data/customers')).body;
    const shownTo = (code: string) => {
      const { planned, followUps } = selectRouteDay(phones[code].state, today);
      return [...planned, ...followUps].filter((stop) => stop.followsUp).map((stop) => stop.customer.id);
    };
    expect(new Set(SELLERS.flatMap(shownTo))).toEqual(new Set(dueShops));
    for (const shop of dueShops) expect(shownTo(customers.find(({ code }) => code === shop).seller)).toContain(shop);
  });
  await fc.assert(property, { numRuns: Number(process.env.HISTORIES ?? 10) });
});
