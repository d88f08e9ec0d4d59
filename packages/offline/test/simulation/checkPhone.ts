import assert from 'node:assert/strict';

import {
  type LocalOrder,
  selectCacheProblem,
  selectCustomer,
  selectHasMasterData,
  selectOffers,
  selectOrder,
  type SellerState,
} from '../../src';

import { note } from './happenings';
import { CUSTOMER_IDS, nameIn, priceIn, PRODUCT_IDS } from './office';
import { checkCollected } from './payments';
import { seatOf } from './seller';
import type { ExpectedOrder, Fate, Handset, History, Seat } from './types';

const fateShown = (expected: ExpectedOrder, order: LocalOrder | undefined): Fate | undefined => {
  const [settled] = expected.fates;
  if (!order) return expected.wasSent ? settled : 'deleted';
  if (order.status === 'draft') return 'draft';
  const cameBack = order.status === 'sent' && (settled === 'deleted' || settled === 'returned');
  return cameBack ? 'returned' : 'confirmed';
};

const checkOrder = (history: History, expected: ExpectedOrder, state: SellerState) => {
  const order = selectOrder(state, expected.id);
  const fate = fateShown(expected, order)!;
  // A start discards a draft that has no line.
  if (expected.fates.includes('draft') && !expected.quantities.size) expected.fates.push('deleted');
  const isNewlyReturned = fate === 'returned' && expected.fates.includes('deleted');
  if (isNewlyReturned) {
    note(history, expected.seat.handset.name, 'order returned');
    // It outranks a no-sale that was recorded while it was deleted.
    expected.seat.outcomes.get(`${order?.date} ${order?.customerId}`)?.push(null);
  }
  // A draft that never got a line goes at the next start.
  const wasBlank = fate === 'deleted' && expected.fates.includes('draft') && expected.quantities.size === 0;
  assert.ok(
    isNewlyReturned || wasBlank || expected.fates.includes(fate),
    `Order ${expected.id} shows as ${fate}, not ${expected.fates}`,
  );

  if (order?.status === 'rejected') history.counts.set('histories with a rejection', 1);
  if (order?.status === 'ready') assert.equal(order.total, expected.total, 'A ready order keeps its total');
  expected.fates = [fate];
  expected.wasSent ||= order?.status === 'sent';
};

/** Products, prices and customers are stored apart, and the office changes them together. */
const checkWholeDownload = (seat: Seat, state: SellerState) => {
  assert.equal(selectCacheProblem(state), null, 'Half a download: it cannot be read');
  assert.ok(selectHasMasterData(state) || !seat.hasMasterData, 'Half a download: it has gone');
  seat.hasMasterData = selectHasMasterData(state);
  if (!seat.hasMasterData) return;

  const offers = PRODUCT_IDS.map((id) => selectOffers(state)(id, null));
  const edition = offers[0]!.price! - priceIn(0);
  const names = [
    ...offers.map(({ product }) => product?.name),
    ...CUSTOMER_IDS.map((id) => selectCustomer(state, id)?.name),
  ];
  assert.deepEqual(new Set(names), new Set([nameIn(edition)]), 'Half a download: it mixes two editions');
};

/** What must hold on the open company at any moment. */
export const checkPhone = (history: History, handset: Handset) => {
  const seat = seatOf(handset);
  if (!seat) return;
  const { state } = handset.phone;
  checkWholeDownload(seat, state);
  checkCollected(history, seat);
  for (const order of history.orders.values()) {
    if (order.seat === seat) checkOrder(history, order, state);
    else assert.equal(selectOrder(state, order.id), undefined, 'An order shows under another company');
  }
};
