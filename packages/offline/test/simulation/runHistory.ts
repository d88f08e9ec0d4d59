import assert from 'node:assert/strict';

import { createRandom } from '@sfr/sample';

import { START, type World } from '../../../../apps/backend/test/openWorld';
import {
  clearCache,
  downloadMaster,
  fetchHistory,
  refreshDebts,
  selectUnsentOrders,
  syncAll,
  uploadWork,
} from '../../src';

import { checkBackend, checkPhoneAtRest } from './checkBackend';
import { checkPhone } from './checkPhone';
import { faultyNetwork } from './faultyNetwork';
import { connect, finishRequests, handOutPhones, reopen } from './handsets';
import { attempt, deliverLateRequests, note, pickWeighted } from './happenings';
import { exportWaiting, importPrices, importStock, officeActs, openCompany, PRODUCT_IDS, releaseHeld } from './office';
import { overtakeAnUpload } from './overtaking';
import { checkCollectedAtRest, checkStoredPayments, exportPayments, importBooks, sellerCollects } from './payments';
import type { Sabotage } from './sabotage';
import { confirm, seatOf, sellerActs } from './seller';
import { officeDecidesEdit, officeEditsAddress, sellerEditsAddress } from './sharedEdits';
import type { Handset, History, Seat } from './types';

const STEPS = 44;
const MINUTE = 60_000;
const DAY = 1_440 * MINUTE;
const SYNCS = { syncAll, uploadWork, downloadMaster, fetchHistory, refreshDebts, clearCache };

const sync = async (history: History, handset: Handset, sabotage: Sabotage) => {
  const weights = { syncAll: 3, uploadWork: 8, downloadMaster: 4, fetchHistory: 1, refreshDebts: 1, clearCache: 1 };
  const name = pickWeighted(history.random, weights);
  note(history, handset.name, name);
  connect(history, handset, sabotage, faultyNetwork(history, handset));
  await attempt(history, handset, SYNCS[name]());
};

/** The office and a seller change one field in quick turns, which chance alone seldom brings about. */
const editAtOnce = async (history: History, handset: Handset, sabotage: Sabotage) => {
  const seat = seatOf(handset)!;
  for (let turn = 0; turn < 5 && handset.phone.isAlive() && seatOf(handset) === seat; turn += 1) {
    const action = pickWeighted(history.random, { seller: 3, office: 2, upload: 3, decision: 1 });
    note(history, 'rivals', action);
    if (action === 'seller') await sellerEditsAddress(history, seat);
    if (action === 'office') await officeEditsAddress(history, seat.company);
    if (action === 'upload') await sync(history, handset, sabotage);
    if (action === 'decision') await officeDecidesEdit(history, seat.company);
    await finishRequests(history);
  }
};

/** The fault lasts for one step. */
const breakStorage = (
  history: History,
  { name, phone: { device } }: Handset,
  likelyWrites: number,
  killPercent = 20,
) => {
  const { random } = history;
  if (random.chance(killPercent)) {
    device.killAt = { write: device.writes + random.between(1, likelyWrites), lands: random.chance(50) };
    note(
      history,
      name,
      'kill planned',
      `at write ${device.killAt.write - device.writes}, which lands: ${device.killAt.lands}`,
    );
  } else if (random.chance(8)) {
    device.capacity = device.usedLength() + random.pick([-1, 0, 600, 1_100, 2_500]);
    note(history, name, 'disk full');
  }
};

const takeStep = async (history: History, sabotage: Sabotage) => {
  const { random, clock, handsets } = history;
  const handset = handsets[random.chance(70) ? 0 : 1]!;
  const { phone } = handset;
  clock.now += random.chance(4) ? DAY : 5 * MINUTE;

  const weights = {
    seller: 24,
    collecting: 7,
    sync: 13,
    morning: 1,
    office: 8,
    clock: 2,
    late: 2,
    overtaking: 1,
    rivals: 3,
    restart: 1,
  };
  const kind = pickWeighted(random, weights);
  if (kind === 'office') await officeActs(history);
  if (kind === 'late') await deliverLateRequests(history);
  if (kind === 'overtaking') await overtakeAnUpload(history, seatOf(handset)!, sabotage);
  if (kind === 'rivals') await editAtOnce(history, handset, sabotage);
  if (kind === 'restart') await phone.restart();
  if (kind === 'clock') {
    handset.clockError = handset.clockError === 0 ? random.pick([-400, -1, 1, 40]) * DAY : 0;
    note(history, handset.name, 'clock set', `${handset.clockError / DAY} days wrong`);
  }
  if (kind === 'morning') {
    note(history, handset.name, 'download of new prices');
    await importPrices(history, seatOf(handset)!.company);
    breakStorage(history, handset, 9, 70);
    await attempt(history, handset, downloadMaster());
  }
  if (kind === 'collecting') {
    breakStorage(history, handset, 1);
    await sellerCollects(history, seatOf(handset));
  }
  if (kind === 'seller' || kind === 'sync') {
    breakStorage(history, handset, kind === 'sync' ? 14 : 4);
    await (kind === 'sync' ? sync(history, handset, sabotage) : sellerActs(history, handset));
  }

  await finishRequests(history);
  Object.assign(phone.device, { killAt: null, capacity: Infinity });
  connect(history, handset, sabotage);
  await reopen(history, handset);
};

/** The first try can find that the sign-in has ended. */
const syncWell = async (history: History, { handset, company }: Seat, thunk: typeof syncAll) => {
  await reopen(history, handset, company);
  if (!(await attempt(history, handset, thunk())).ok) {
    await reopen(history, handset, company);
    assert.deepEqual(await attempt(history, handset, thunk()).then((result) => result.ok || result.error), true);
  }
  checkPhone(history, handset);
};

const uploadEverything = async (history: History, seat: Seat) => {
  seat.handset.clockError = 0;
  await syncWell(history, seat, uploadWork);
  const rejected = selectUnsentOrders(seat.handset.phone.state).filter(({ status }) => status === 'rejected');
  if (rejected.length === 0) return;

  await importStock(
    history,
    seat.company,
    PRODUCT_IDS.map((id) => [id, 1_000]),
  );
  await syncWell(history, seat, downloadMaster);
  for (const { id, lines } of rejected) {
    const order = history.orders.get(id)!;
    order.quantities = new Map(lines.map((line) => [line.productId, line.qty]));
    await confirm(history, order);
  }
  await syncWell(history, seat, uploadWork);
};

/** The faults end, everybody finishes their work, and the books are checked. */
const closeBooks = async (history: History) => {
  note(history, 'all', 'closing');
  await deliverLateRequests(history);
  for (const company of history.companies) {
    const seats = history.handsets.flatMap((handset) => handset.seats).filter((seat) => seat.company === company);
    for (const seat of seats) await uploadEverything(history, seat);
    await releaseHeld(history, company);
    await exportWaiting(history, company);
    await exportPayments(history, company);
    await importBooks(history, company);
    await checkStoredPayments(history, company);

    const stocks = await checkBackend(history, company);
    for (const seat of seats) {
      await syncWell(history, seat, syncAll);
      checkPhoneAtRest(history, seat, stocks);
      checkCollectedAtRest(history, seat);
    }
  }
  await finishRequests(history);
};

/** Plays one seeded history on companies of its own, and returns how often each event happened. */
export const runHistory = async (world: World, seed: number, sabotage: Sabotage = {}): Promise<History['counts']> => {
  let now = 0;
  const clock = {
    get now() {
      return now;
    },
    set now(moment: number) {
      now = moment;
      world.clock.set(new Date(moment).toISOString());
    },
  };
  clock.now = Date.parse(START);
  const history: History = {
    world,
    random: createRandom(seed),
    clock,
    companies: [],
    handsets: [],
    orders: new Map(),
    payments: [],
    lateRequests: [],
    requests: [],
    counts: new Map(),
    events: [],
  };

  try {
    history.companies = [await openCompany(history, `first-${seed}`), await openCompany(history, `second-${seed}`)];
    for (const company of history.companies) await importBooks(history, company);
    history.handsets = await handOutPhones(history, sabotage);
    for (const handset of history.handsets) {
      connect(history, handset, sabotage);
      for (const seat of [...handset.seats].reverse()) await syncWell(history, seat, downloadMaster);
    }
    for (let step = 0; step < STEPS; step += 1) await takeStep(history, sabotage);
    await closeBooks(history);
    return history.counts;
  } catch (error) {
    const replay = `Replay it with: npm run soak -- --seed ${seed} --histories 1`;
    throw new Error([...history.events, `Seed ${seed} failed: ${(error as Error).message}`, replay].join('\n'), {
      cause: error,
    });
  }
};
