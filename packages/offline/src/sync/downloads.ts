import type { MasterAnswer } from '@sfr/contract';
import { countOf } from '@sfr/domain';

import { buildIndexes } from '../cached/loadCache';
import { selectHasMasterData } from '../cached/selectors';
import { cacheFilled } from '../cached/slice';
import type { DownloadStamp, Sections, Stamps } from '../cached/types';
import { repriceDrafts } from '../orders/repriceDrafts';
import { selectOrder } from '../orders/selectors';
import { orderProblem } from '../orders/uploadOrders';
import { selectCompany } from '../session/selectors';
import type { SectionVersions } from '../storage/createCacheStorage';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { selectSyncNotes } from '../syncNotes/selectors';
import { mergeVisits } from '../visits/lifecycle';
import type { Workspace } from '../workspace/types';

import { historySectionsOf, masterSectionsOf, portfolioDateOf, withPhoneIds, withRouteInvoices } from './readDownloads';
import { resendAll } from './resendAll';
import type { SyncRun } from './types';

interface Download {
  stamps: Partial<Stamps>;
  sections: Partial<Sections>;
  versions?: SectionVersions;
}

const heldSections = (workspace: Workspace) => workspace.getState().cached.sections;

/** Shows how far a long stage has come, and lets the screen draw it. */
const showing =
  ({ workspace, progress }: SyncRun, activity: string) =>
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
      await workspace.cache.commit(pointer, update, showing(run, 'Saving the download'));
      workspace.dispatch(cacheFilled({ stamps, sections }));
    } finally {
      await workspace.cache.sweep();
    }
  };
  return {
    stamp,
    heldVersions: pointer?.versions ?? {},
    onRowsRead: showing(run, 'Checking the download'),
    makeCurrent,
  };
};

/** The records are marked before the new epoch is stored, so a kill in between only repeats the marking. */
const followEpoch = async (workspace: Workspace, epoch: string | null) => {
  const previous = selectSyncNotes(workspace.getState()).epoch;
  if (epoch === null || epoch === previous) return false;
  if (previous !== null) await resendAll(workspace);
  await changeSyncNotes(workspace, () => ({ epoch }));
  return previous !== null;
};

const masterStampOf = (workspace: Workspace, answer: MasterAnswer, stamp: DownloadStamp) => {
  const state = workspace.getState();
  return {
    ...stamp,
    company: answer.company ?? selectCompany(state),
    trackingEnabled: answer.trackingEnabled ?? state.session.account?.trackingEnabled ?? false,
    lastOrderSequence: answer.lastOrderSequence,
  };
};

export const downloadMasterData = async (run: SyncRun, { whole = false } = {}) => {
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
  const counts = `${countOf(customers.length, 'customer')}, ${countOf(products.length, 'product')}`;
  return wasRestored ? `${counts}. The server was restored from a backup, so your work goes up again.` : counts;
};

export const downloadDebts = async (run: SyncRun) => {
  // Debts mean nothing without their customers.
  if (!selectHasMasterData(run.workspace.getState())) return downloadMasterData(run);

  const { stamp, onRowsRead, makeCurrent } = await beginDownload(run);
  const { portfolioAsOf, ...sections } = await run.api.getPortfolio(onRowsRead);
  await makeCurrent({ stamps: { portfolio: { ...stamp, ...portfolioDateOf({ portfolioAsOf }) } }, sections });
  return countOf(sections.invoices.length, 'open document');
};

export const downloadHistory = async (run: SyncRun) => {
  const { workspace, api, problem } = run;
  const { stamp, onRowsRead, makeCurrent } = await beginDownload(run);
  const answer = await api.getHistory(onRowsRead);

  for (const { id, reason } of answer.cancelled) {
    const order = selectOrder(workspace.getState(), id);
    if (order?.cancelReason !== null) continue;
    const cancelled = { status: 'sent', cancelReason: reason, resend: false } as const;
    await workspace.change('orders', id, (current) => current && { ...current, ...cancelled });
    problem(orderProblem(order, `Cancelled by the office: ${reason}`));
  }

  await makeCurrent({ stamps: { history: stamp }, sections: historySectionsOf(answer, heldSections(workspace)) });
  return countOf(
    new Set(answer.history.map((row) => row.orderId ?? `${row.customerId} ${row.date}`)).size,
    'past order',
  );
};
