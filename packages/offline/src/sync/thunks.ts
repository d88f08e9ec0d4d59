import { uploadCustomers } from '../customers/uploadCustomers';
import { uploadOrders } from '../orders/uploadOrders';
import { uploadWithdrawals } from '../orders/uploadWithdrawals';
import { uploadPings } from '../pings/thunks';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';
import { uploadVisits } from '../visits/uploadVisits';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { downloadDebts, downloadHistory, downloadMasterData } from './downloads';
import { runSync } from './runSync';
import type { SyncJob } from './types';

/** Orders and visits name customers, and a withdrawal gives back stock that an order may need. */
const UPLOAD: SyncJob = {
  kind: 'upload',
  steps: [
    { part: 'customers', label: 'Customers', activity: 'Uploading customers', run: uploadCustomers },
    {
      part: 'withdrawals',
      label: 'Deleted orders',
      activity: 'Withdrawing deleted orders',
      isOptional: true,
      run: uploadWithdrawals,
    },
    { part: 'orders', label: 'Orders', activity: 'Uploading orders', run: uploadOrders },
    { part: 'visits', label: 'Visits', activity: 'Uploading visits', isOptional: true, run: uploadVisits },
    { part: 'pings', label: 'Positions', activity: 'Uploading positions', run: uploadPings },
  ],
};

const masterJob = ({ whole }: { whole: boolean }): SyncJob => ({
  kind: 'master',
  steps: [
    {
      part: 'master',
      label: 'Master data',
      activity: 'Downloading master data',
      run: (run) => downloadMasterData(run, { whole }),
    },
  ],
});

const HISTORY: SyncJob = {
  kind: 'history',
  steps: [{ part: 'history', label: 'History', activity: 'Fetching history', run: downloadHistory }],
};

const DEBTS: SyncJob = {
  kind: 'debts',
  steps: [{ part: 'debts', label: 'Debts', activity: 'Refreshing debts', isOptional: true, run: downloadDebts }],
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
