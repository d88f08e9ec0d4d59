import { addDays, type Day, isConfirmed } from '@sfr/domain';

import { selectMasterStamp } from '../cached/selectors';
import { cacheDropped } from '../cached/slice';
import { isInDownload, selectCustomerChanges } from '../customers/selectors';
import { selectOrderRecords } from '../orders/selectors';
import { selectLastSequence } from '../orders/sequence';
import type { LocalOrder } from '../orders/types';
import { Refusal } from '../problems';
import type { SellerState } from '../state';
import { exclusively } from '../sync/runSync';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { selectSyncNotes } from '../syncNotes/selectors';
import { purgeVisits } from '../visits/lifecycle';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { selectResetBlockers } from './selectors';

export const DEFAULT_PURGE_DAYS = 30;
const MAX_PURGE_DAYS = 3_650;

/** The notes are written first: sequences and revisions must never restart, and reports must know which days are incomplete. */
const removeOrders = async (workspace: Workspace, orders: readonly LocalOrder[]) => {
  const days = orders.filter((order) => order.withdrawal === null && isConfirmed(order)).map((order) => order.date);
  await changeSyncNotes(workspace, (notes) => ({
    retiredSequence: selectLastSequence(workspace.getState()),
    retiredRevision: [...workspace.getState().owned.visits.values()].reduce(
      (highest, { revision }) => Math.max(highest, revision),
      notes.retiredRevision,
    ),
    purgedDays: [...new Set([...notes.purgedDays, ...days])].sort(),
  }));
  for (const { id } of orders) await workspace.change('orders', id, () => undefined);
};

/** A sent order still counts in the stock and the credit left until a download reflects it. */
const isSettled = (order: LocalOrder, state: SellerState) => {
  if (order.withdrawal === 'pending') return selectSyncNotes(state).unsupported.includes('withdrawals');
  if (order.withdrawal === 'done' || order.cancelReason !== null) return true;
  const download = selectMasterStamp(state)?.download ?? 0;
  return order.status === 'sent' && !order.resend && download > (order.acknowledgedAtDownload ?? download);
};

const purgeCustomerChanges = async (workspace: Workspace, before: Day) => {
  const download = selectMasterStamp(workspace.getState())?.download ?? 0;
  for (const id of selectCustomerChanges(workspace.getState()).keys()) {
    await workspace.change('customers', id, (change) => {
      const isNeeded = change?.customer.serverId !== id || !isInDownload(change, download);
      return isNeeded || change.customer.updatedAt >= before ? change : undefined;
    });
  }
};

/** Removes the sent orders that are older than this many days. Resolves to how many went. */
export const purgeSentOrders = workspaceThunk(async (workspace, days: number) => {
  if (!Number.isInteger(days) || days < 0 || days > MAX_PURGE_DAYS) {
    throw new Refusal({ code: 'invalid_days', params: { most: MAX_PURGE_DAYS } });
  }
  return exclusively(workspace, async () => {
    const state = workspace.getState();
    const before = addDays(workspace.today(), -days);
    const old = [...selectOrderRecords(state).values()].filter(
      (order) => order.date < before && isSettled(order, state),
    );
    await removeOrders(workspace, old);
    await purgeVisits(workspace, before);
    await purgeCustomerChanges(workspace, before);
    return old.filter((order) => order.withdrawal === null).length;
  });
});

const reset = async (workspace: Workspace) => {
  const state = workspace.getState();
  const blockers = selectResetBlockers(state);
  if (blockers.length > 0) throw new Refusal('reset_blocked', `Reset would lose work: ${blockers.join(', ')}.`);

  await removeOrders(workspace, [...selectOrderRecords(state).values()]);
  await changeSyncNotes(workspace, () => ({ log: [], lastUploadAt: null }));
  await workspace.cache.clear();
  workspace.dispatch(cacheDropped(null));
  await workspace.cache.sweep();
  for (const collection of ['visits', 'noteDrafts', 'dayPlans', 'customers', 'pings'] as const) {
    for (const id of state.owned[collection].keys()) await workspace.change(collection, id, () => undefined);
  }
};

/** Removes the open company's data from the phone, drafts included. */
export const resetCompanyData = workspaceThunk((workspace) =>
  exclusively(workspace, () => workspace.inTurn(() => reset(workspace))),
);
