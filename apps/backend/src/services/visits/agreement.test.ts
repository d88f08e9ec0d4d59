import { addDays, defaultReasons, type Visit } from '@sfr/domain';
import {
  closeDay,
  confirmOrder,
  deleteOrder,
  downloadMaster,
  recordNoSale,
  removeNoSale,
  selectPendingCounts,
  selectVisit,
  setLine,
  stampVisitPosition,
  startOrder,
  syncAll,
  uploadWork,
} from '@sfr/offline';
import fc from 'fast-check';

import { ANSWER_LOST, type Network, OFFLINE, ONLINE } from '../../../../../packages/offline/test/createTestPhone';
import { createVisitsWorld, TODAY, type VisitsWorld } from '../../../test/visitsWorld';

const PLANNED = ['C1', 'C2'];
const CUSTOMERS = [...PLANNED, 'C3'];

const customer = fc.constantFrom(...CUSTOMERS);
const step = <Kind extends string, Fields>(
  kind: Kind,
  fields = {} as { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => fc.record(fields).map((values) => ({ kind, ...(values as Fields) }));

const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: step('noSale', {
      customer,
      reason: fc.constantFrom(...defaultReasons('en')),
      note: fc.constantFrom('a', '=b\n🍋'),
    }),
  },
  { weight: 2, arbitrary: step('order', { customer }) },
  { weight: 2, arbitrary: step('deleteOrder', { pick: fc.nat() }) },
  { weight: 2, arbitrary: step('undo', { customer }) },
  {
    weight: 4,
    arbitrary: step('upload', {
      network: fc.constantFrom('online', 'answerLost', 'delayed', 'changedMeanwhile'),
      customer,
    }),
  },
  { weight: 2, arbitrary: step('download') },
  { weight: 2, arbitrary: step('replay', { pick: fc.nat() }) },
  step('position', { customer }),
  step('closeDay'),
  step('restart'),
);

type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

let world: VisitsWorld;
let today = TODAY;

const outcomeOf = ({ status, nonSaleReasonId, note }: Visit) => ({
  status,
  nonSaleReasonId,
  note,
});

/** Plays the steps on a phone, beside a plain model of what the seller meant. */
const play = async (steps: Step[]) => {
  const phone = await world.installPhone();
  const noSales = new Map<string, { nonSaleReasonId: string; note: string | null }>();
  const orders = new Map<string, string>();
  const requests: (() => Promise<unknown>)[] = [];
  const hasOrder = (customerId: string) => [...orders.values()].includes(customerId);

  const expected = (customerId: string) => {
    const noSale = noSales.get(customerId);
    if (noSale) return { status: 'no_sale', ...noSale };
    return { status: hasOrder(customerId) ? 'ordered' : 'pending', nonSaleReasonId: null, note: null };
  };
  const noSale = async (customerId: string, reasonId: string, note: string) => {
    const result = await phone.attempt(recordNoSale({ customerId, reasonId, note }));
    expect(result.ok).toBe(!hasOrder(customerId));
    if (result.ok) noSales.set(customerId, { nonSaleReasonId: reasonId, note });
  };
  const upload = async (network: Network) => {
    phone.network = (request, send) => {
      requests.push(send);
      return network(request, send);
    };
    await phone.attempt(uploadWork());
    phone.network = ONLINE;
  };

  for (const next of steps) {
    if (next.kind === 'noSale') await noSale(next.customer, next.reason.id, next.note);
    if (next.kind === 'download') await phone.run(downloadMaster());
    if (next.kind === 'restart') await phone.restart();
    if (next.kind === 'replay') await requests[next.pick % requests.length]?.();
    if (next.kind === 'undo') {
      await phone.run(removeNoSale({ customerId: next.customer, date: today }));
      noSales.delete(next.customer);
    }
    if (next.kind === 'position') {
      const visit = selectVisit(phone.state, next.customer, today);
      await phone.run(stampVisitPosition({ visit, position: { lat: 4.6, lng: -74 } }));
    }
    if (next.kind === 'closeDay') {
      await phone.run(closeDay({ reasonId: 'NO_TIME' }));
      const pending = PLANNED.filter((customerId) => expected(customerId).status === 'pending');
      for (const customerId of pending) noSales.set(customerId, { nonSaleReasonId: 'NO_TIME', note: null });
    }
    if (next.kind === 'order') {
      const orderId = await phone.run(startOrder(next.customer));
      await phone.run(setLine({ orderId, productId: 'P1', qty: 1 }));
      await phone.run(confirmOrder(orderId));
      orders.set(orderId, next.customer);
      noSales.delete(next.customer);
    }
    if (next.kind === 'deleteOrder') {
      const orderId = [...orders.keys()][next.pick % orders.size];
      if (orderId && (await phone.attempt(deleteOrder(orderId))).ok) orders.delete(orderId);
    }
    if (next.kind === 'upload') {
      const changedMeanwhile: Network = async (request, send) => {
        const answer = await send();
        if (request.url?.endsWith('/visits')) await noSale(next.customer, 'PRICE', 'meanwhile');
        return answer;
      };
      await upload({ online: ONLINE, answerLost: ANSWER_LOST, delayed: OFFLINE, changedMeanwhile }[next.network]);
    }
    expect(CUSTOMERS.map((id) => outcomeOf(selectVisit(phone.state, id, today)))).toEqual(CUSTOMERS.map(expected));
  }

  await phone.run(syncAll());
  for (const send of [...requests].reverse()) await send();
  return { phone, expected: CUSTOMERS.map(expected) };
};

test('the phone and the backend end up agreeing, whatever is lost, repeated or reordered on the way', async () => {
  world = await createVisitsWorld();

  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 8, maxLength: 30 }), async (steps) => {
    // Each history has a day of its own.
    today = addDays(today, 1);
    world.setDay(today);
    await world.planRoute({ date: today }, PLANNED);
    const { phone, expected } = await play(steps);
    const reinstalled = await world.installPhone();

    for (const { state } of [phone, reinstalled]) {
      expect(CUSTOMERS.map((id) => outcomeOf(selectVisit(state, id, today)))).toEqual(expected);
    }
    expect(selectPendingCounts(phone.state).visits).toBe(0);
    const count = (status: string) => expected.filter((outcome) => outcome.status === status).length;
    const { totals } = await world.report('visits', '--from', today, '--to', today);
    expect(totals).toMatchObject({ planned: 2, ordered: count('ordered'), noSale: count('no_sale') });
  });
  await fc.assert(property, { numRuns: Number(process.env.HISTORIES ?? 25) });
});
