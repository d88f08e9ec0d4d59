import { PILES } from '../owned/kinds';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { downloadDebts, downloadHistory, downloadMasterData } from './downloads';
import { runSync } from './runSync';
import { runUpload } from './runUpload';
import type { SyncJob } from './SyncRun';

/** Piles can share an upload, which then runs once. */
const UPLOADS = new Map(PILES.flatMap(({ upload, collection }) => (upload ? [[upload, collection] as const] : [])));

const UPLOAD: SyncJob = {
  kind: 'upload',
  steps: [...UPLOADS].map(([upload, collection]) => ({ ...upload, run: (run) => runUpload(run, collection, upload) })),
};

const masterJob = ({ whole }: { whole: boolean }): SyncJob => ({
  kind: 'master',
  steps: [
    {
      part: 'master',
      label: { code: 'sync_master' },
      activity: { code: 'downloading_master' },
      run: (run) => downloadMasterData(run, { whole }),
    },
  ],
});

const HISTORY: SyncJob = {
  kind: 'history',
  steps: [
    {
      part: 'history',
      label: { code: 'sync_history' },
      activity: { code: 'downloading_history' },
      run: downloadHistory,
    },
  ],
};

const DEBTS: SyncJob = {
  kind: 'debts',
  steps: [
    {
      part: 'debts',
      label: { code: 'sync_debts' },
      activity: { code: 'downloading_debts' },
      isOptional: true,
      run: downloadDebts,
    },
  ],
};

export const uploadWork = workspaceThunk((workspace) => runSync(workspace, [UPLOAD]));

export const downloadMaster = workspaceThunk((workspace) => runSync(workspace, [masterJob({ whole: false })]));

export const fetchHistory = workspaceThunk((workspace) => runSync(workspace, [HISTORY]));

export const refreshDebts = workspaceThunk((workspace) => runSync(workspace, [DEBTS]));

/** Uploads first, so that the downloaded stock and debts reflect the seller's own orders. */
export const syncAll = workspaceThunk((workspace) => {
  const { epoch } = selectSyncNotes(workspace.getState());
  const isNeeded = (state: SellerState) => epoch !== null && selectSyncNotes(state).epoch !== epoch;
  const master = masterJob({ whole: false });
  const afterRestore = [UPLOAD, master].map((job) => ({ ...job, isNeeded }));
  return runSync(workspace, [UPLOAD, master, ...afterRestore, HISTORY]);
});

/** Downloads everything anew. What the phone holds goes only once its replacement has arrived. */
export const clearCache = workspaceThunk((workspace) => runSync(workspace, [masterJob({ whole: true }), HISTORY]));
