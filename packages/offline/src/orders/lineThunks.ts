import {
  canEditOrder,
  discountProblem,
  LIMITS,
  lineOf,
  newLine,
  orderSizeProblem,
  priceProblem,
  PRODUCT_BLOCK_MESSAGES,
  qtyProblem,
  suggestLines,
  withLine,
  withoutLine,
  withTerms,
} from '@sfr/domain';
import { inEnglish, type Message } from '@sfr/messages';

import { selectCustomerHistory } from '../cached/selectors';
import { Refusal } from '../problems';
import { selectProductByBarcode } from '../products/selectors';
import { selectCompany } from '../session/selectors';
import type { SellerState } from '../state';
import type { Workspace } from '../workspace/types';

import { changeOrder, orderThunk } from './changeOrder';
import { offersFor } from './repriceDrafts';
import type { LocalOrder } from './types';

export interface LineInput {
  orderId: string;
  productId: string;
  /** Left out, it stays as it is; a new line starts at 1. */
  qty?: number;
  discountPct?: number;
}

const refuseIf = (code: string, problem: Message | null) => {
  if (problem !== null) throw new Refusal(code, inEnglish(problem));
};

const editOrder = (
  workspace: Workspace,
  orderId: string,
  edit: (order: LocalOrder, state: SellerState) => LocalOrder,
) =>
  changeOrder(workspace, orderId, (order, state) => {
    if (!canEditOrder(order)) throw new Refusal('order_confirmed', 'A confirmed order cannot be changed.');
    return edit(order, state);
  });

const lineFor = (workspace: Workspace, order: LocalOrder, productId: string) => {
  const { product, price, block } = offersFor(workspace.getState(), order)(productId);
  if (block !== null || !product || price === null) {
    throw new Refusal('product_blocked', inEnglish(PRODUCT_BLOCK_MESSAGES[block ?? 'discontinued']));
  }
  refuseIf('invalid_price', priceProblem(price));
  return lineOf(order, productId) ?? newLine(workspace.newId(), product, price, 1);
};

const withInput = (workspace: Workspace, order: LocalOrder, input: Omit<LineInput, 'orderId'>) => {
  const { productId, qty, discountPct } = input;
  if (qty !== undefined) refuseIf('invalid_qty', qtyProblem(qty));
  if (discountPct !== undefined) {
    refuseIf('invalid_discount', discountProblem(discountPct, selectCompany(workspace.getState()).maxDiscountPct));
  }
  const edited = withLine(order, withTerms(lineFor(workspace, order, productId), { qty, discountPct }));
  refuseIf('order_too_large', orderSizeProblem(edited));
  return edited;
};

export const setLine = orderThunk((workspace, { orderId, ...input }: LineInput) =>
  editOrder(workspace, orderId, (order) => withInput(workspace, order, input)),
);

export const removeLine = orderThunk((workspace, { orderId, productId }: Pick<LineInput, 'orderId' | 'productId'>) =>
  editOrder(workspace, orderId, (order) => ({
    ...withoutLine(order, productId),
    priceChanges: order.priceChanges.filter((change) => change.productId !== productId),
  })),
);

/** Adds the product, or one more of it. */
export const addByBarcode = orderThunk(
  async (workspace, { orderId, barcode }: { orderId: string; barcode: string }) => {
    const productId = selectProductByBarcode(workspace.getState(), barcode)?.id;
    if (productId === undefined) throw new Refusal('unknown_barcode', 'Product not in catalogue');

    const edited = await editOrder(workspace, orderId, (order) =>
      withInput(workspace, order, { productId, qty: (lineOf(order, productId)?.qty ?? 0) + 1 }),
    );
    return lineFor(workspace, edited, productId);
  },
);

/** Resolves to the number of lines added. Lines that the seller has already typed stay as they are. */
export const applySuggestion = orderThunk(async (workspace, orderId: string) => {
  let added = 0;
  await editOrder(workspace, orderId, (order, state) => {
    const history = selectCustomerHistory(state, order.customerId);
    if (history.length === 0) throw new Refusal('no_history', 'No history for suggestion');

    const offerOf = offersFor(state, order);
    const canSuggest = (productId: string) => offerOf(productId).block === null && offerOf(productId).stock > 0;
    const suggested = suggestLines(history, canSuggest);
    if (suggested.length === 0) throw new Refusal('nothing_to_suggest', 'None of their usual products is available');

    const missing = suggested
      .filter(({ productId }) => !lineOf(order, productId))
      .slice(0, LIMITS.linesPerOrder - order.lines.length);
    added = missing.length;
    return missing.reduce((edited, line) => withInput(workspace, edited, line), order);
  });
  return added;
});
