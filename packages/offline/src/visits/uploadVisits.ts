import type { UploadResult, VisitUpload } from '@sfr/contract';
import { chunksOf, indexBy, LIMITS, noSaleDetailsOf } from '@sfr/domain';

import { selectCustomer, selectServerCustomerId } from '../customers/selectors';
import type { SellerState } from '../state';
import type { SyncRun } from '../sync/types';
import { selectDownloadCounter, selectInstallId } from '../syncNotes/selectors';

import { isUnsent, selectVisitLookup, selectOutcomes } from './selectors';
import type { Outcome } from './types';

const toUpload = (state: SellerState, record: Outcome, customerId: string): VisitUpload => {
  const { id, routeId, status } = selectVisitLookup(state)(record);
  return {
    id,
    installId: selectInstallId(state),
    revision: record.revision,
    routeId,
    customerId,
    date: record.date,
    status,
    ...noSaleDetailsOf(record),
  };
};

const reportProblem = (run: SyncRun, { customerId }: Outcome, reason: string) => {
  const name = selectCustomer(run.workspace.getState(), customerId)?.name ?? 'a former customer';
  run.problem({ subject: `Visit to ${name}`, reason, customerId });
};

const applyResult = async (run: SyncRun, sent: Outcome, result: UploadResult) => {
  const { workspace } = run;
  const rejectReason = result.status === 'rejected' ? (result.reason ?? 'The server gave no reason') : null;
  const acknowledgedAtDownload = rejectReason === null ? selectDownloadCounter(workspace.getState()) : null;
  // A change made while the upload was on its way has a higher revision, and is still to be sent.
  await workspace.change('visits', sent.id, (record) =>
    record?.revision === sent.revision ? { ...record, acknowledgedAtDownload, rejectReason } : record,
  );
  if (rejectReason === null) run.accepted(1);
  else reportProblem(run, sent, rejectReason);
};

export const uploadVisits = async (run: SyncRun): Promise<void> => {
  const state = run.workspace.getState();
  const waiting: { record: Outcome; upload: VisitUpload }[] = [];
  for (const record of [...selectOutcomes(state).values()].filter(isUnsent)) {
    const serverId = selectServerCustomerId(state, record.customerId);
    if (serverId === null) reportProblem(run, record, 'Waits until its customer has been accepted');
    else waiting.push({ record, upload: toUpload(state, record, serverId) });
  }

  for (const [index, batch] of chunksOf(waiting, LIMITS.visitsPerBatch).entries()) {
    run.progress(index * LIMITS.visitsPerBatch, waiting.length);
    const results = await run.api.uploadVisits(batch.map(({ upload }) => upload));
    const resultById = indexBy(results, (result) => result.id);
    for (const { record, upload } of batch) {
      const result = resultById.get(upload.id);
      if (result) await applyResult(run, record, result);
      else reportProblem(run, record, 'The server did not answer for it; it will be sent again');
    }
  }
};
