import type { MasterAnswer } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import { buildIndexes } from '../cached/loadCache';
import { selectHasMasterData } from '../cached/selectors';
import { cacheFilled } from '../cached/slice';
import type { DownloadStamp, Sections, Stamps } from '../cached/types';
import { subjectOfOrder } from '../orders/orderKind';
import { repriceDrafts } from '../orders/repriceDrafts';
import { selectOrder } from '../orders/selectors';
import { selectCompany } from '../session/selectors';
import type { SectionVersions } from '../storage/createCacheStorage';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { mergeVisits } from '../visits/lifecycle';
import type { Workspace } from '../workspace/types';

import { followEpoch } from './followEpoch';
import { historySectionsOf, masterSectionsOf, portfolioDateOf, withPhoneIds, withRouteInvoices } from './readDownloads';
import type { SyncRun } from './SyncRun';

interface Download {
  stamps: Partial<Stamps>;
  sections: Partial<Sections>;
  versions?: SectionVersions;
}

const heldSections = (workspace: Workspace) => workspace.getState().cached.sections;

/** Shows how far a long stage has come, and lets the screen draw it. */
const showing =
  ({ workspace, progress }: SyncRun, activity: Message) =>
  (done: number, total: number) => {
    progress(done, total, activity);
    return workspace.pause();
  };

/** Raises the counter before asking, so that whatever the seller does from here on counts as after this download. */
const beginDownload = async (run: SyncRun) => {
  const { workspace } = run;
  const { downloadCounter } = await changeSyncNotes(workspace, (notes) => ({
    downloadCounter: notes.downloadCounter + 1,
  }));
  const stamp: DownloadStamp = { download: downloadCounter, syncedAt: workspace.now().toISOString() };
  // Nothing is kept of a stored download that could not be read.
  const pointer = workspace.getState().cached.problem ? null : await workspace.cache.readPointer();

  const makeCurrent = async ({ versions = {}, ...download }: Download) => {
    const state = workspace.getState();
    const stamps = { ...state.cached.stamps, ...download.stamps };
    const sections = withRouteInvoices(withPhoneIds(download.sections, state), state.cached.sections);
    try {
      const update = { download: downloadCounter, stamps, sections, versions };
      await workspace.cache.commit(pointer, update, showing(run, { code: 'saving_download' }));
      workspace.dispatch(cacheFilled({ stamps, sections }));
    } finally {
      await workspace.cache.sweep();
    }
  };
  return {
    stamp,
    heldVersions: pointer?.versions ?? {},
    onRowsRead: showing(run, { code: 'checking_download' }),
    makeCurrent,
  };
};

const masterStampOf = (workspace: Workspace, answer: MasterAnswer, stamp: DownloadStamp) => {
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
  const { stamp, heldVersions, onRowsRead, makeCurrent } = await beginDownload(run);
  const known = whole ? {} : heldVersions;
  const answer = await api.getMaster(known, onRowsRead);
  const sections = masterSectionsOf(answer, known, heldSections(workspace));

  const wasRestored = await followEpoch(workspace, answer.epoch);
  const stamps = {
    master: masterStampOf(workspace, answer, stamp),
    portfolio: { ...stamp, ...portfolioDateOf(answer) },
  };
  await makeCurrent({ stamps, sections, versions: answer.versions });
  await mergeVisits(workspace);
  await buildIndexes(workspace);
  await repriceDrafts(workspace);

  const { customers, products } = heldSections(workspace);
  const params = { customers: customers.length, products: products.length };
  return wasRestored ? { code: 'got_master_after_restore', params } : { code: 'got_master', params };
};

export const downloadDebts = async (run: SyncRun): Promise<Message> => {
  // Debts mean nothing without their customers.
  if (!selectHasMasterData(run.workspace.getState())) return downloadMasterData(run);

  const { stamp, onRowsRead, makeCurrent } = await beginDownload(run);
  const { portfolioAsOf, ...sections } = await run.api.getPortfolio(onRowsRead);
  await makeCurrent({ stamps: { portfolio: { ...stamp, ...portfolioDateOf({ portfolioAsOf }) } }, sections });
  return { code: 'got_debts', params: { count: sections.invoices.length } };
};

export const downloadHistory = async (run: SyncRun): Promise<Message> => {
  const { workspace, api, notice } = run;
  const { stamp, onRowsRead, makeCurrent } = await beginDownload(run);
  const answer = await api.getHistory(onRowsRead);

  for (const { id, reason } of answer.cancelled) {
    const order = selectOrder(workspace.getState(), id);
    if (order?.cancelReason !== null) continue;
    const cancelled = { status: 'sent', cancelReason: reason, resend: false } as const;
    await workspace.change('orders', id, (current) => current && { ...current, ...cancelled });
    notice({ ...subjectOfOrder(order), reason: { code: 'office_cancelled_order', params: { reason } } });
  }

  await makeCurrent({ stamps: { history: stamp }, sections: historySectionsOf(answer, heldSections(workspace)) });
  const orders = new Set(answer.history.map((row) => row.orderId ?? `${row.customerId} ${row.date}`));
  return { code: 'got_history', params: { count: orders.size } };
};
