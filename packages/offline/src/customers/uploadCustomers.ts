import type { CustomersAnswer, CustomerUpload } from '@sfr/contract';
import { chunksOf, LIMITS } from '@sfr/domain';

import { selectDownloadCounter } from '../ledger/selectors';
import { NO_REASON_GIVEN } from '../problems';
import type { SyncRun } from '../sync/types';

import { selectUnsentCustomers } from './selectors';
import type { CustomerChange } from './types';

type Answer = CustomersAnswer['results'][number];

const uploadOf = ({ customer, unsent }: CustomerChange): CustomerUpload => {
  const { id, serverId, taxId, name, contact, phone, address, area, priceListId, lat, lng } = customer;
  const upload = { id, serverId, taxId, name, contact, phone, address, area, priceListId, lat, lng };
  return serverId === null ? upload : { ...upload, changed: unsent };
};

const answered = (current: CustomerChange, sent: CustomerChange, answer: Answer, download: number): CustomerChange => {
  const wasEditedMeanwhile = current !== sent;
  if (answer.status === 'rejected') {
    return wasEditedMeanwhile ? current : { ...current, rejectReason: answer.reason ?? NO_REASON_GIVEN };
  }

  const serverId = answer.serverId ?? current.customer.serverId ?? current.id;
  if (wasEditedMeanwhile) return { ...current, customer: { ...current.customer, serverId, syncState: 'edited' } };
  const customer = { ...current.customer, serverId, syncState: 'synced' } as const;
  return { ...current, customer, unsent: [], rejectReason: null, acknowledgedAtDownload: download };
};

/** Refused customers go up again each time, since the office may have removed the cause. */
export const uploadCustomers = async ({ workspace, api, progress, accepted, problem }: SyncRun) => {
  const waiting = selectUnsentCustomers(workspace.getState());
  const download = selectDownloadCounter(workspace.getState());

  for (const [batchIndex, batch] of chunksOf(waiting, LIMITS.customersPerBatch).entries()) {
    progress(batchIndex * LIMITS.customersPerBatch, waiting.length);
    const answers = await api.uploadCustomers(batch.map(uploadOf));
    for (const [index, sent] of batch.entries()) {
      const answer = answers[index];
      if (!answer) continue;
      await workspace.change('customers', sent.id, (current) => current && answered(current, sent, answer, download));
      if (answer.status === 'accepted') accepted(1);
      else problem({ subject: sent.customer.name, reason: answer.reason ?? NO_REASON_GIVEN, customerId: sent.id });
    }
  }
};
