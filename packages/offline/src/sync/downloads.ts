import { ApiError, type Downloaded } from '@sfr/client';
import { type MasterAnswer, masterAnswerSchema, portfolioAnswerSchema } from '@sfr/contract/seller';
import type { Message } from '@sfr/messages';

import { buildIndexes } from '../cached/loadCache';
import { selectHasMasterData } from '../cached/selectors';
import { cachedReducer, cacheFilled } from '../cached/slice';
import type { DownloadStamp, Stamps } from '../cached/types';
import { followHolds } from '../orders/followHolds';
import { subjectOfOrder } from '../orders/orderKind';
import { repriceDrafts } from '../orders/repriceDrafts';
import { selectOrder } from '../orders/selectors';
import { selectCompany } from '../session/selectors';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { mergeVisits } from '../visits/lifecycle';
import type { Workspace } from '../workspace/types';

import { followEpoch } from './followEpoch';
import {
  changedSections,
  completed,
  heldLists,
  HISTORY_SHELVING,
  portfolioDateOf,
  type Shelving,
  shelvingFor,
  withPhoneIds,
  withRouteInvoices,
} from './readDownloads';
import type { SyncRun } from './SyncRun';

const REQUIRED_LISTS = ['customers', 'products', 'prices'] as const;

const heldSections = (workspace: Workspace) => workspace.getState().cached.sections;

/** Shows how far a long stage has come, and lets the screen draw it. */
const showing =
  ({ workspace, progress }: SyncRun, activity: Message) =>
  (done: number, total: number) => {
    progress(done, total, activity);
    return workspace.pause();
  };

/** Raises the counter before asking, so that whatever the seller does from here on counts as after this download. */
const beginDownload = async (run: SyncRun, shelving: Shelving, { whole = false } = {}) => {
  const { workspace } = run;
  const { downloadCounter } = await changeSyncNotes(workspace, (notes) => ({
    downloadCounter: notes.downloadCounter + 1,
  }));
  const stamp: DownloadStamp = { download: downloadCounter, syncedAt: workspace.now().toISOString() };
  // Nothing is kept of a stored download that could not be read.
  const pointer = workspace.getState().cached.problem ? null : await workspace.cache.readPointer();

  const makeCurrent = async (answer: Downloaded<object>, newStamps: Partial<Stamps>) => {
    const state = workspace.getState();
    const held = state.cached.sections;
    const stamps = { ...state.cached.stamps, ...newStamps };
    const { sections: changed, versions } = changedSections(shelving, answer, held);
    const sections = withRouteInvoices(withPhoneIds(completed(changed, held), state), held);
    const filled = cacheFilled({ stamps, sections });
    const cached = cachedReducer(state.cached, filled);
    await buildIndexes(workspace, () => ({ ...workspace.getState(), cached }));
    try {
      const update = { download: downloadCounter, stamps, sections, versions };
      await workspace.cache.commit(pointer, update, showing(run, { code: 'saving_download' }));
      workspace.dispatch(filled);
    } finally {
      await workspace.cache.sweep();
    }
  };
  return {
    stamp,
    held: whole ? {} : heldLists(shelving, heldSections(workspace), pointer?.versions ?? {}),
    onRowsRead: showing(run, { code: 'checking_download' }),
    makeCurrent,
  };
};

const masterStampOf = (workspace: Workspace, answer: Downloaded<MasterAnswer>, stamp: DownloadStamp) => {
  const state = workspace.getState();
  return {
    ...stamp,
    company: answer.company ?? selectCompany(state),
    trackingEnabled: answer.trackingEnabled ?? state.session.account?.trackingEnabled ?? false,
    lastOrderSequence: answer.lastOrderSequence,
    lastPaymentSequence: answer.lastPaymentSequence,
  };
};

export const downloadMasterData = async (run: SyncRun, { whole = false } = {}): Promise<Message> => {
  const { workspace, api } = run;
  const { stamp, held, onRowsRead, makeCurrent } = await beginDownload(run, shelvingFor(masterAnswerSchema), { whole });
  const answer = await api.getMaster(held, onRowsRead);
  if (REQUIRED_LISTS.some((list) => !answer[list])) throw new ApiError('unreadable_answer');

  const wasRestored = await followEpoch(workspace, answer.epoch);
  const stamps = {
    master: masterStampOf(workspace, answer, stamp),
    portfolio: { ...stamp, ...portfolioDateOf(answer) },
  };
  await makeCurrent(answer, stamps);
  await mergeVisits(workspace);
  await repriceDrafts(workspace);

  const { customers, products } = heldSections(workspace);
  const params = { customers: customers.length, products: products.length };
  return wasRestored ? { code: 'got_master_after_restore', params } : { code: 'got_master', params };
};

export const downloadDebts = async (run: SyncRun): Promise<Message> => {
  // Debts mean nothing without their customers.
  if (!selectHasMasterData(run.workspace.getState())) return downloadMasterData(run);

  const { stamp, held, onRowsRead, makeCurrent } = await beginDownload(run, shelvingFor(portfolioAnswerSchema));
  const answer = await run.api.getPortfolio(held, onRowsRead);
  await makeCurrent(answer, { portfolio: { ...stamp, ...portfolioDateOf(answer) } });
  return { code: 'got_debts', params: { count: answer.invoices.length } };
};

export const downloadHistory = async (run: SyncRun, { whole = false } = {}): Promise<Message> => {
  const { workspace, api, notice } = run;
  const { stamp, held, onRowsRead, makeCurrent } = await beginDownload(run, HISTORY_SHELVING, { whole });
  const answer = await api.getHistory(held, onRowsRead);

  for (const { id, reason } of answer.cancelled) {
    const order = selectOrder(workspace.getState(), id);
    if (order?.cancelReason !== null) continue;
    const cancelled = { status: 'sent', cancelReason: reason, resend: false } as const;
    await workspace.change('orders', id, (current) => current && { ...current, ...cancelled });
    notice({ ...subjectOfOrder(order), reason: { code: 'office_cancelled_order', params: { reason } } });
  }
  await followHolds(run, answer.held);

  await makeCurrent(answer, { history: stamp });
  const orders = new Set(answer.history.map((row) => row.orderId ?? `${row.customerId} ${row.date}`));
  return { code: 'got_history', params: { count: orders.size } };
};
