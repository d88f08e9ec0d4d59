import { ApiError } from '@sfr/client';

import type { SyncRun } from '../sync/types';
import { selectDownloadCounter } from '../syncNotes/selectors';

import { selectPendingWithdrawals } from './selectors';
import type { LocalOrder } from './types';
import { orderProblem } from './uploadOrders';

const ALREADY_EXPORTED =
  'Could not be deleted: accounting has it already. It is back as sent; ring the office to cancel it.';
const CANNOT_WITHDRAW = 'Deleted here, but it may have reached the office. Ring the office to cancel it.';

const withdraw = async ({ workspace, api, accepted, problem }: SyncRun, order: LocalOrder) => {
  const answer = await api.withdrawOrder(order.id);
  const acknowledgedAtDownload = selectDownloadCounter(workspace.getState());
  const changes: Partial<LocalOrder> =
    answer === 'withdrawn'
      ? { withdrawal: 'done' }
      : { withdrawal: null, status: 'sent', rejectReason: null, acknowledgedAtDownload };

  await workspace.change('orders', order.id, (current) => current && { ...current, ...changes });
  if (answer === 'withdrawn') accepted(1);
  else problem(orderProblem({ ...order, ...changes }, ALREADY_EXPORTED));
};

export const uploadWithdrawals = async (run: SyncRun) => {
  const waiting = selectPendingWithdrawals(run.workspace.getState());
  try {
    for (const [index, order] of waiting.entries()) {
      run.progress(index, waiting.length);
      await withdraw(run, order);
    }
  } catch (error) {
    if (error instanceof ApiError && error.failure === 'not_supported') {
      // A rejected order is known not to be on the server.
      const mayHaveArrived = waiting.filter((order) => order.status !== 'rejected');
      for (const order of mayHaveArrived) run.problem(orderProblem(order, CANNOT_WITHDRAW));
    }
    throw error;
  }
};
