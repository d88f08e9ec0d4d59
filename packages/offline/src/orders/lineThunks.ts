import {
  discountProblem,
  LIMITS,
  lineOf,
  newLine,
  type OrderedBefore,
  orderSizeProblem,
  priceAt,
  priceProblem,
  PRODUCT_BLOCK_MESSAGES,
  qtyProblem,
  quantitiesIn,
  suggestLines,
  withLine,
  withoutChangesTo,
  withoutLine,
  withTerms,
} from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { selectCustomerHistory } from '../cached/selectors';
import { Refusal } from '../problems';
import { selectProductByBarcode } from '../products/selectors';
import { selectCompany } from '../session/selectors';
import type { SellerState } from '../state';
import type { Workspace } from '../workspace/types';

import { editOrder, orderThunk, refuseIf } from './changeOrder';
import { selectOrderOffers } from './orderOffers';
import { selectPastOrders } from './pastOrders';
import { selectOrder } from './selectors';
import type { LocalOrder } from './types';

interface LineRef {
  orderId: string;
  productId: string;
}

export interface LineInput extends LineRef {
  /** Left out, it stays as it is; a new line starts at 1. */
  qty?: number;
  discountPct?: number;
}

const lineFrom = (workspace: Workspace, order: LocalOrder, { productId, ...input }: Omit<LineInput, 'orderId'>) => {
  const state = workspace.getState();
  const before = lineOf(order, productId);
  const { qty = before?.qty ?? 1, discountPct = before?.discountPct ?? 0 } = input;
  refuseIf(qtyProblem(qty));
  if (input.discountPct !== undefined) refuseIf(discountProblem(discountPct, selectCompany(state).maxDiscountPct));

  const { product, block, taxRate, ...pricing } = selectOrderOffers(state, order.id)(productId);
  const unitPrice = priceAt(pricing, qty);
  if (block !== null || !product || unitPrice === null)
    throw new Refusal(PRODUCT_BLOCK_MESSAGES[block ?? 'discontinued']);
  refuseIf(priceProblem(unitPrice));

  const terms = { qty, unitPrice, discountPct, taxRate };
  return before ? withTerms(before, terms, order.decimals) : newLine(workspace.newId(), product, terms, order.decimals);
};

const withInput = (workspace: Workspace, order: LocalOrder, input: Omit<LineInput, 'orderId'>) => {
  const line = lineFrom(workspace, order, input);
  const keepsPrice = line.unitPrice === lineOf(order, line.productId)?.unitPrice;
  const edited = withLine(keepsPrice ? order : withoutChangesTo(order, line.productId), line);
  refuseIf(orderSizeProblem(edited));
  return edited;
};

const without = (order: LocalOrder, productId: string) => withoutChangesTo(withoutLine(order, productId), productId);

const qtyOf = (order: LocalOrder, productId: string) => lineOf(order, productId)?.qty ?? 0;

export const setLine = orderThunk((workspace, { orderId, ...input }: LineInput) =>
  editOrder(workspace, orderId, (order) => withInput(workspace, order, input)),
);

export const removeLine = orderThunk((workspace, { orderId, productId }: LineRef) =>
  editOrder(workspace, orderId, (order) => without(order, productId)),
);

/** One more or one fewer. It counts from the stored line, so that no quick tap is lost. */
export const stepLine = orderThunk((workspace, { orderId, productId, by }: LineRef & { by: 1 | -1 }) =>
  editOrder(workspace, orderId, (order) => {
    const qty = qtyOf(order, productId) + by;
    return qty > 0 ? withInput(workspace, order, { productId, qty }) : without(order, productId);
  }),
);

/** Adds the product, or one more of it, and resolves to its line. */
export const addByBarcode = orderThunk(
  async (workspace, { orderId, barcode }: { orderId: string; barcode: string }) => {
    const productId = selectProductByBarcode(workspace.getState(), barcode)?.id;
    if (productId === undefined) throw new Refusal({ code: 'unknown_barcode' });

    const edited = await editOrder(workspace, orderId, (order) =>
      withInput(workspace, order, { productId, qty: qtyOf(order, productId) + 1 }),
    );
    return lineFrom(workspace, edited, { productId });
  },
);

/** Resolves to the number of lines added. Lines that the seller has already typed stay as they are. */
export const applySuggestion = orderThunk(async (workspace, orderId: string) => {
  let added = 0;
  await editOrder(workspace, orderId, (order, state) => {
    const history = selectCustomerHistory(state, order.customerId);
    if (history.length === 0) throw new Refusal({ code: 'no_history' });

    const offerOf = selectOrderOffers(state, orderId);
    const canSuggest = (productId: string) => offerOf(productId).block === null && offerOf(productId).stock > 0;
    const suggested = suggestLines(history, canSuggest);
    if (suggested.length === 0) throw new Refusal({ code: 'nothing_to_suggest' });

    const missing = suggested
      .filter(({ productId }) => !lineOf(order, productId))
      .slice(0, LIMITS.linesPerOrder - order.lines.length);
    added = missing.length;
    return missing.reduce((edited, line) => withInput(workspace, edited, line), order);
  });
  return added;
});

export interface Repetition {
  added: number;
  /** Each product that was not added, and why. */
  leftOut: Message[];
}

const pastOrderOf = (state: SellerState, customerId: string, id: string): OrderedBefore => {
  const past = selectOrder(state, id) ?? selectPastOrders(state, customerId).find((order) => order.id === id);
  if (!past) throw new Refusal({ code: 'order_gone' });
  return past;
};

/** Adds a past order's quantities at today's prices, without its discounts. Lines already typed stay as they are. */
export const repeatOrder = orderThunk(async (workspace, ids: { orderId: string; pastOrderId: string }) => {
  const repetition: Repetition = { added: 0, leftOut: [] };
  await editOrder(workspace, ids.orderId, (draft, state) => {
    const past = pastOrderOf(state, draft.customerId, ids.pastOrderId);
    const offerOf = selectOrderOffers(state, draft.id);

    const obstacleTo = (order: LocalOrder, productId: string): Message | null => {
      const { block } = offerOf(productId);
      if (block !== null) return PRODUCT_BLOCK_MESSAGES[block];
      if (lineOf(order, productId)) return { code: 'already_in_order' };
      const most = LIMITS.linesPerOrder;
      return order.lines.length < most ? null : { code: 'order_has_too_many_lines', params: { most } };
    };
    const nameOf = (productId: string) =>
      offerOf(productId).product?.name ??
      past.lines.find((line) => line.productId === productId)?.productName ??
      productId;

    return quantitiesIn(past).reduce((order, line) => {
      const problem = obstacleTo(order, line.productId);
      if (problem)
        repetition.leftOut.push({ code: 'line_problem', params: { product: nameOf(line.productId), problem } });
      else repetition.added += 1;
      return problem ? order : withInput(workspace, order, line);
    }, draft);
  });
  return repetition;
});
