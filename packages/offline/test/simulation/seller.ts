import assert from 'node:assert/strict';

import { localDay } from '@sfr/domain';

import {
  chooseCompany,
  confirmOrder,
  deleteOrder,
  purgeSentOrders,
  recordNoSale,
  recordPing,
  removeNoSale,
  resetCompanyData,
  type Result,
  saveCustomer,
  selectActiveCompanyId,
  selectCustomer,
  selectOffers,
  selectOrder,
  selectReasons,
  selectUnsentOrders,
  selectVisit,
  setLine,
  signOut,
  startOrder,
} from '../../src';

import { attempt, note, pickWeighted } from './happenings';
import { PRODUCT_IDS } from './office';
import { sellerEditsAddress } from './sharedEdits';
import type { ExpectedOrder, Handset, History, Seat } from './types';

type Action = (history: History, seat: Seat) => Promise<unknown>;

export const seatOf = ({ seats, phone }: Handset) =>
  seats.find(({ company }) => company.id === selectActiveCompanyId(phone.state));

const wasKilled = (result: Result<unknown>) => !result.ok && result.error.code === 'killed';

/** What may be stored after an attempt to save `next`. */
const afterSaving = <Value>(result: Result<unknown>, before: Value[], next: Value): Value[] => {
  if (result.ok) return [next];
  return wasKilled(result) ? [...before, next] : before;
};

const anyCustomerId = ({ random }: History, seat: Seat) =>
  random.pick([...seat.handset.customerIds, ...seat.createdCustomerIds]);

const todayOf = ({ handset }: Seat) => localDay(handset.phone.now());

const expectOutcome = (seat: Seat, customerId: string, change: (before: (string | null)[]) => (string | null)[]) => {
  const key = `${todayOf(seat)} ${customerId}`;
  seat.outcomes.set(key, change(seat.outcomes.get(key) ?? [null]));
};

const showsNoSale = (seat: Seat, customerId: string) =>
  selectVisit(seat.handset.phone.state, customerId, todayOf(seat)).status === 'no_sale';

export const confirm = async (history: History, order: ExpectedOrder) => {
  const { seat } = order;
  const { phone } = seat.handset;
  const stocks = () => PRODUCT_IDS.map((id) => selectOffers(phone.state)(id, null).stock);
  const { customerId, total } = selectOrder(phone.state, order.id)!;
  const stocksBefore = stocks();

  const result = await attempt(history, seat.handset, confirmOrder(order.id));
  order.fates = afterSaving(result, order.fates, 'confirmed');
  if (!result.ok && !wasKilled(result)) return;
  order.total = total;
  // The no-sale stays under the order, and goes with it if that is deleted.
  expectOutcome(seat, customerId, (before) => [...before, null]);
  if (!result.ok) return;

  const lowered = PRODUCT_IDS.map((id, index) => stocksBefore[index]! - (order.quantities.get(id) ?? 0));
  assert.deepEqual(stocks(), lowered, 'Confirm lowers the local stock by its quantities');
};

const typeLine = async (history: History, order: ExpectedOrder) => {
  const line = { productId: history.random.pick(PRODUCT_IDS), qty: history.random.between(1, 5) };
  const result = await attempt(history, order.seat.handset, setLine({ orderId: order.id, ...line }));
  if (result.ok) order.quantities.set(line.productId, line.qty);
  return result.ok;
};

const finishOrder = async (history: History, order: ExpectedOrder) => {
  const { lines } = selectOrder(order.seat.handset.phone.state, order.id)!;
  order.quantities = new Map(lines.map(({ productId, qty }) => [productId, qty]));
  if ((await typeLine(history, order)) && history.random.chance(85)) await confirm(history, order);
};

export const editCustomer = async (history: History, seat: Seat, id: string) => {
  const { phone, field } = seat.handset;
  const customer = selectCustomer(phone.state, id);
  if (!customer) return;
  const value = `Edit ${history.events.length}`;
  const result = await attempt(history, seat.handset, saveCustomer({ id, details: { ...customer, [field]: value } }));
  seat.edits.set(id, afterSaving(result, seat.edits.get(id) ?? [''], value));
};

export const SELLER_ACTIONS = {
  'take an order': async (history, seat) => {
    const started = await attempt(history, seat.handset, startOrder(anyCustomerId(history, seat)));
    if (!started.ok) return;
    const id = started.value;
    const order: ExpectedOrder = {
      id,
      seat,
      fates: ['draft'],
      quantities: new Map(),
      total: null,
      wasSent: false,
      wasCancelled: false,
    };
    history.orders.set(id, order);
    if (await typeLine(history, order)) await finishOrder(history, order);
  },

  'fix a rejected order': async (history, { handset }) => {
    const rejected = selectUnsentOrders(handset.phone.state).find(({ status }) => status === 'rejected');
    if (!rejected) return;
    await finishOrder(history, history.orders.get(rejected.id)!);
  },

  'delete an order': async (history, seat) => {
    const unsent = selectUnsentOrders(seat.handset.phone.state).filter(({ id }) => history.orders.has(id));
    if (unsent.length === 0) return;
    const { id } = unsent.find(({ wasUploaded }) => wasUploaded) ?? history.random.pick(unsent);
    const order = history.orders.get(id)!;
    const result = await attempt(history, seat.handset, deleteOrder(id));
    order.fates = afterSaving(result, order.fates, 'deleted');
    if (result.ok && result.value.withdrawalQueued) note(history, seat.handset.name, 'withdrawal queued');
  },

  'record a no-sale': async (history, seat) => {
    const reason = selectReasons(seat.handset.phone.state).find(({ asksFollowUp }) => !asksFollowUp);
    if (!reason) return;
    const input = {
      customerId: anyCustomerId(history, seat),
      reasonId: reason.id,
      note: `Note ${history.events.length}`,
    };
    const result = await attempt(history, seat.handset, recordNoSale(input));
    // The server refuses a no-sale whose day is far off, and the seller is told.
    const mayBeRefused = seat.handset.clockError !== 0;
    expectOutcome(seat, input.customerId, (before) => [
      ...(mayBeRefused ? before : []),
      ...afterSaving(result, before, input.note),
    ]);
  },

  'undo a no-sale': async (history, seat) => {
    const customerId = seat.handset.customerIds.find((id) => showsNoSale(seat, id));
    if (customerId === undefined) return;
    const result = await attempt(history, seat.handset, removeNoSale({ customerId, date: todayOf(seat) }));
    expectOutcome(seat, customerId, (before) => afterSaving(result, before, null));
  },

  'edit a customer': (history, seat) => editCustomer(history, seat, anyCustomerId(history, seat)),

  'edit an address': sellerEditsAddress,

  'create a customer': async (history, seat) => {
    const details = { name: `New ${history.events.length}` };
    const result = await attempt(history, seat.handset, saveCustomer({ details }));
    if (result.ok) seat.createdCustomerIds.push(result.value);
  },

  ping: (history, { handset }) => attempt(history, handset, recordPing({ lat: 4.6, lng: -74.1, accuracy: 10 })),

  'switch company': async (history, { handset, company }) => {
    const other = handset.seats.find((seat) => seat.company !== company);
    if (other && (await attempt(history, handset, chooseCompany(other.company.id))).ok) await handset.phone.settle();
  },

  purge: (history, { handset }) => attempt(history, handset, purgeSentOrders(0)),

  reset: async (history, seat) => {
    const result = await attempt(history, seat.handset, resetCompanyData());
    if (!result.ok && ['reset_blocked', 'sync_running'].includes(result.error.code)) return;
    // Its dialog says that drafts go.
    seat.hasMasterData = false;
    for (const order of history.orders.values()) {
      if (order.seat === seat && order.fates.includes('draft')) order.fates.push('deleted');
    }
  },

  'sign out': (history, { handset }) => attempt(history, handset, signOut()),
} satisfies Record<string, Action>;

export const sellerActs = async (history: History, handset: Handset) => {
  const seat = seatOf(handset);
  if (!seat || !handset.phone.isAlive()) return;
  const action = pickWeighted<keyof typeof SELLER_ACTIONS>(history.random, {
    'take an order': 14,
    'fix a rejected order': 3,
    'delete an order': 6,
    'record a no-sale': 7,
    'undo a no-sale': 2,
    'edit a customer': 4,
    'edit an address': 3,
    'create a customer': 2,
    ping: 1,
    'switch company': 3,
    purge: 2,
    reset: 1,
    'sign out': 1,
  });
  note(history, handset.name, action, seat.company.id);
  await SELLER_ACTIONS[action](history, seat);
};
