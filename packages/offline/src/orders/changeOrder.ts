import { canEditOrder } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { Refusal } from '../problems';
import type { SellerState } from '../state';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { atTodaysPrices } from './repriceDrafts';
import type { LocalOrder } from './types';

/** Waits for the catalogue, and for the taps before it: each tap on an order sees what the last one did. */
export const orderThunk = <Inputs extends unknown[], Value>(
  run: (workspace: Workspace, ...inputs: Inputs) => Promise<Value>,
) =>
  workspaceThunk((workspace, ...inputs: Inputs) =>
    workspace.inTurn(async () => {
      await workspace.whenLoaded();
      return run(workspace, ...inputs);
    }),
  );

export const existing = (order: LocalOrder | undefined): LocalOrder => {
  if (order?.withdrawal !== null) throw new Refusal({ code: 'order_gone' });
  return order;
};

export const changeOrder = (
  workspace: Workspace,
  orderId: string,
  update: (order: LocalOrder, state: SellerState) => LocalOrder,
) => workspace.change('orders', orderId, (order) => update(existing(order), workspace.getState()));

/** Changes a draft or a rejected order, which is first brought to today's prices. */
export const editOrder = (
  workspace: Workspace,
  orderId: string,
  edit: (order: LocalOrder, state: SellerState) => LocalOrder,
) =>
  changeOrder(workspace, orderId, (order, state) => {
    if (!canEditOrder(order)) throw new Refusal({ code: 'order_confirmed' });
    return edit(atTodaysPrices(state, order), state);
  });

export const refuseIf = (problem: Message | null) => {
  if (problem !== null) throw new Refusal(problem);
};
