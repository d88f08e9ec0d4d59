import { Refusal } from '../problems';
import type { StoreContext } from '../runtime';
import { sellerThunk } from '../sellerThunk';
import type { SellerState } from '../state';

import { createCheckIn } from './createCheckIn';
import { downloadDebts, downloadHistory, downloadMasterData } from './downloads';
import { runSync } from './runSync';
import type { SyncJob } from './SyncRun';
import { UPLOAD, uploadElsewhere } from './uploadJobs';

const masterJob = ({ whole }: { whole: boolean }): SyncJob => ({
  kind: 'master',
  steps: () => [
    {
      part: 'master',
      label: { code: 'sync_master' },
      activity: { code: 'downloading_master' },
      run: (run) => downloadMasterData(run, { whole }),
    },
  ],
});

const MASTER = masterJob({ whole: false });

const historyJob = ({ whole }: { whole: boolean }): SyncJob => ({
  kind: 'history',
  steps: () => [
    {
      part: 'history',
      label: { code: 'sync_history' },
      activity: { code: 'downloading_history' },
      run: (run) => downloadHistory(run, { whole }),
    },
  ],
});

const HISTORY = historyJob({ whole: false });

const DEBTS: SyncJob = {
  kind: 'debts',
  steps: () => [
    {
      part: 'debts',
      label: { code: 'sync_debts' },
      activity: { code: 'downloading_debts' },
      isOptional: true,
      run: downloadDebts,
    },
  ],
};

const learnedLateOfRestore = ({ sync }: SellerState) =>
  sync.reports.some(({ summary }) => summary?.code === 'got_master_after_restore');

/** For when only the download, and not the check-in before the upload, brought word of a restore. */
const AGAIN_AFTER_RESTORE = [UPLOAD, MASTER].map((job): SyncJob => ({
  ...job,
  steps: (state) => (learnedLateOfRestore(state) ? job.steps(state) : []),
}));

const syncThunk = (jobsOf: (context: StoreContext) => SyncJob[]) =>
  sellerThunk((context) => {
    const { workspace } = context.runtime;
    if (!workspace) throw new Refusal({ code: 'no_company' });
    return runSync(workspace, jobsOf(context), createCheckIn(context));
  });

/** For every company of the seller's. */
export const uploadWork = syncThunk((context) => [UPLOAD, uploadElsewhere(context)]);

export const downloadMaster = syncThunk(() => [MASTER]);

export const fetchHistory = syncThunk(() => [HISTORY]);

export const refreshDebts = syncThunk(() => [DEBTS]);

/** Uploads first, so that the downloaded stock and debts reflect the seller's own orders. */
export const syncAll = syncThunk((context) => [
  UPLOAD,
  uploadElsewhere(context),
  MASTER,
  ...AGAIN_AFTER_RESTORE,
  HISTORY,
]);

/** Downloads everything anew. What the phone holds goes only once its replacement has arrived. */
export const clearCache = syncThunk(() => [masterJob({ whole: true }), historyJob({ whole: true })]);
