import { canDeleteOrder, canEditOrder, orderNumber, orderSizeProblem, sequenceOf } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';

import { selectCustomer } from '../customers/selectors';
import { Refusal } from '../problems';
import { selectCompany } from '../session/selectors';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { selectDownloadCounter } from '../syncNotes/selectors';
import { clearNoSale } from '../visits/lifecycle';
import { selectVisitId } from '../visits/selectors';
import type { Workspace } from '../workspace/types';

import { changeOrder, existing, orderThunk } from './changeOrder';
import { atTodaysPrices } from './repriceDrafts';
import { selectLineNotices } from './selectLineNotices';
import { selectOrder, selectUnsentOrders } from './selectors';
import { selectLastSequence } from './sequence';
import type { LocalOrder } from './types';

const newDraft = (workspace: Workspace, customerId: string): LocalOrder => {
  const state = workspace.getState();
  const customer = selectCustomer(state, customerId);
  if (!customer) throw new Refusal('unknown_customer', 'This customer is no longer on your list.');
  return {
    id: workspace.newUuid(),
    number: orderNumber(workspace.sellerCode, selectLastSequence(state) + 1),
    customerId,
    customerName: customer.name,
    visitId: null,
    createdAt: workspace.now().toISOString(),
    date: workspace.today(),
    status: 'draft',
    taxRate: selectCompany(state).taxRate,
    lines: [],
    subtotal: 0,
    tax: 0,
    total: 0,
    rejectReason: null,
    cancelReason: null,
    printedCount: 0,
    priceChanges: [],
    confirmedAtDownload: null,
    acknowledgedAtDownload: null,
    wasUploaded: false,
    withdrawal: null,
    resend: false,
  };
};

/** Resolves to the id of the customer's draft, which is a new one unless there is one already. */
export const startOrder = orderThunk(async (workspace, customerId: string) => {
  const isTheDraft = (order: LocalOrder) => order.customerId === customerId && order.status === 'draft';
  const draft = selectUnsentOrders(workspace.getState()).find(isTheDraft) ?? newDraft(workspace, customerId);
  await workspace.change('orders', draft.id, (stored) => stored ?? draft);
  return draft.id;
});

export const discardEmptyDraft = orderThunk(async (workspace, orderId: string) => {
  await workspace.change('orders', orderId, (order) =>
    order?.status === 'draft' && order.lines.length === 0 ? undefined : order,
  );
});

const confirmed = (workspace: Workspace, order: LocalOrder): LocalOrder => {
  const state = workspace.getState();
  const sizeProblem = orderSizeProblem(order);
  if (sizeProblem !== null) throw new Refusal('invalid_order', inEnglish(sizeProblem));
  const notices = selectLineNotices(state, order.id);
  for (const { productId, productName } of order.lines) {
    const flag = notices.get(productId)?.flag;
    if (flag)
      throw new Refusal('flagged_line', `${productName}: ${inEnglish(flag)}. Change or remove that line first.`);
  }

  const date = workspace.today();
  return {
    ...order,
    status: 'ready',
    date,
    visitId: selectVisitId(state, order.customerId, date),
    customerName: selectCustomer(state, order.customerId)?.name ?? order.customerName,
    rejectReason: null,
    priceChanges: [],
    confirmedAtDownload: selectDownloadCounter(state),
  };
};

/** A second tap finds the order confirmed, and changes nothing. */
export const confirmOrder = orderThunk(async (workspace, orderId: string) => {
  const order = await changeOrder(workspace, orderId, (current, state) => {
    if (!canEditOrder(current)) return current;
    const repriced = atTodaysPrices(state, current);
    return repriced === current ? confirmed(workspace, current) : repriced;
  });
  if (order.status === 'draft')
    throw new Refusal('prices_changed', 'Prices have changed. Check them and confirm again.');

  // The order is saved, and outranks a no-sale in any case. If this fails, deleting the order clears it first.
  await clearNoSale(workspace, order).catch(() => undefined);
  return order;
});

/** An order that was ever uploaded may be on the server, so it stays on the phone as a withdrawal. */
export const deleteOrder = orderThunk(async (workspace, orderId: string) => {
  const deletable = (order: LocalOrder | undefined) => {
    if (!canDeleteOrder(existing(order)))
      throw new Refusal('order_sent', 'A sent order cannot be deleted. Ring the office.');
    return existing(order);
  };

  const order = deletable(selectOrder(workspace.getState(), orderId));
  if (order.status === 'ready') await clearNoSale(workspace, order);
  // Its number may be on a printed receipt.
  if (order.status !== 'draft') {
    await changeSyncNotes(workspace, ({ retiredSequence }) => ({
      retiredSequence: Math.max(retiredSequence, sequenceOf(order.number)),
    }));
  }

  const left = await workspace.change('orders', orderId, (stored): LocalOrder | undefined => {
    const current = deletable(stored);
    return current.wasUploaded ? { ...current, withdrawal: 'pending' } : undefined;
  });
  return { withdrawalQueued: left !== undefined };
});

export const markPrinted = orderThunk((workspace, orderId: string) =>
  changeOrder(workspace, orderId, (order) => ({ ...order, printedCount: order.printedCount + 1 })),
);
