import {
  canDeleteOrder,
  canEditOrder,
  deliveryProblem,
  NO_DETAILS,
  type OrderDetails,
  orderNumber,
  orderSizeProblem,
  sequenceOf,
} from '@sfr/domain';

import { selectCustomer } from '../customers/selectors';
import { Refusal } from '../problems';
import { selectCompany } from '../session/selectors';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { selectDownloadCounter } from '../syncNotes/selectors';
import { clearNoSale } from '../visits/lifecycle';
import { selectVisitId } from '../visits/selectors';
import type { Workspace } from '../workspace/types';

import { discardIfBlank } from './blankDrafts';
import { changeOrder, editOrder, existing, orderThunk, refuseIf } from './changeOrder';
import { atTodaysPrices } from './repriceDrafts';
import { selectLineNotices } from './selectLineNotices';
import { canReopen, selectOrder, selectUnsentOrders } from './selectors';
import { selectLastSequence } from './sequence';
import type { LocalOrder } from './types';

const newDraft = (workspace: Workspace, customerId: string): LocalOrder => {
  const state = workspace.getState();
  const customer = selectCustomer(state, customerId);
  if (!customer) throw new Refusal({ code: 'unknown_customer' });
  const { taxRate, decimals } = selectCompany(state);
  return {
    id: workspace.newUuid(),
    number: orderNumber(workspace.sellerCode, selectLastSequence(state) + 1),
    customerId,
    customerName: customer.name,
    visitId: null,
    createdAt: workspace.now().toISOString(),
    date: workspace.today(),
    status: 'draft',
    priceListId: customer.priceListId,
    taxExempt: customer.taxExempt ?? false,
    taxRate,
    decimals,
    ...NO_DETAILS,
    lines: [],
    subtotal: 0,
    tax: 0,
    total: 0,
    rejectReason: null,
    cancelReason: null,
    printedCount: 0,
    priceChanges: [],
    taxChanges: [],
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
  await discardIfBlank(workspace, orderId);
});

/** For an order that is opened: it may have been rejected, or its customer edited, since the last download. */
export const refreshPrices = orderThunk((workspace, orderId: string) =>
  changeOrder(workspace, orderId, (order, state) => atTodaysPrices(state, order)),
);

export const setOrderDetails = orderThunk((workspace, { orderId, ...details }: OrderDetails & { orderId: string }) =>
  editOrder(workspace, orderId, (order) => ({
    ...order,
    note: details.note?.trim() || null,
    deliveryDate: details.deliveryDate,
    poNumber: details.poNumber?.trim() || null,
  })),
);

const confirmed = (workspace: Workspace, order: LocalOrder): LocalOrder => {
  const state = workspace.getState();
  refuseIf(orderSizeProblem(order));
  const notices = selectLineNotices(state, order.id);
  for (const { productId, productName } of order.lines) {
    const flag = notices.get(productId)?.flag;
    if (flag) throw new Refusal({ code: 'flagged_line', params: { product: productName, problem: flag } });
  }

  const date = workspace.today();
  refuseIf(deliveryProblem(order, date));
  return {
    ...order,
    status: 'ready',
    // The server judges by this moment whether a restore may have lost the order, so an upload fixes it.
    createdAt: order.wasUploaded ? order.createdAt : workspace.now().toISOString(),
    date,
    visitId: selectVisitId(state, order.customerId, date),
    customerName: selectCustomer(state, order.customerId)?.name ?? order.customerName,
    rejectReason: null,
    priceChanges: [],
    taxChanges: [],
    confirmedAtDownload: selectDownloadCounter(state),
  };
};

/** A second tap finds the order confirmed, and changes nothing. */
export const confirmOrder = orderThunk(async (workspace, orderId: string) => {
  const order = await changeOrder(workspace, orderId, (current, state) => {
    if (!canEditOrder(current)) return current;
    const repriced = atTodaysPrices(state, current);
    const isAsShown =
      repriced.lines.every((line, index) => line === current.lines[index]) && repriced.total === current.total;
    return isAsShown ? confirmed(workspace, repriced) : repriced;
  });
  if (canEditOrder(order)) throw new Refusal({ code: 'prices_changed' });
  return order;
});

/** Its number may be on a receipt, so no later order takes it. */
const retireNumber = (workspace: Workspace, { number }: LocalOrder) =>
  changeSyncNotes(workspace, ({ retiredSequence }) => ({
    retiredSequence: Math.max(retiredSequence, sequenceOf(number)),
  }));

/** Makes a confirmed order a draft again, which gives its stock back and takes it off the next upload. */
export const reopenOrder = orderThunk(async (workspace, orderId: string) => {
  const reopenable = (order: LocalOrder) => {
    if (!canReopen(order)) throw new Refusal({ code: 'order_uploaded' });
    return order;
  };

  const order = reopenable(existing(selectOrder(workspace.getState(), orderId)));
  await retireNumber(workspace, order);
  return changeOrder(workspace, orderId, (current, state) =>
    atTodaysPrices(state, { ...reopenable(current), status: 'draft', visitId: null, confirmedAtDownload: null }),
  );
});

/** An order that was ever uploaded may be on the server, so it stays on the phone as a withdrawal. */
export const deleteOrder = orderThunk(async (workspace, orderId: string) => {
  const deletable = (order: LocalOrder | undefined) => {
    if (!canDeleteOrder(existing(order))) throw new Refusal({ code: 'order_sent' });
    return existing(order);
  };

  const order = deletable(selectOrder(workspace.getState(), orderId));
  if (order.status === 'ready') await clearNoSale(workspace, order);
  if (order.status !== 'draft') await retireNumber(workspace, order);

  const left = await workspace.change('orders', orderId, (stored): LocalOrder | undefined => {
    const current = deletable(stored);
    return current.wasUploaded ? { ...current, withdrawal: 'pending' } : undefined;
  });
  return { withdrawalQueued: left !== undefined };
});

export const markPrinted = orderThunk((workspace, orderId: string) =>
  changeOrder(workspace, orderId, (order) => ({ ...order, printedCount: order.printedCount + 1 })),
);
