import type { CustomersAnswer, CustomerUpload } from '@sfr/contract';
import { chunksOf, LIMITS } from '@sfr/domain';

import { NO_REASON_GIVEN } from '../problems';
import type { SellerState } from '../state';
import type { SyncRun } from '../sync/types';
import { selectDownloadCounter } from '../syncNotes/selectors';
import { withNextRevision } from '../syncNotes/withNextRevision';

import { selectCustomer, selectUnsentCustomers } from './selectors';
import type { CustomerChange } from './types';

type Answer = CustomersAnswer['results'][number];

const uploadOf = ({ customer, unsent }: CustomerChange): CustomerUpload => {
  const { id, serverId, taxId, name, contact, phone, address, area, priceListId, lat, lng } = customer;
  const upload = { id, serverId, taxId, name, contact, phone, address, area, priceListId, lat, lng };
  return serverId === null ? upload : { ...upload, changed: unsent };
};

/** An id that the phone knows already is a customer in its own right, such as one that the office merged this into. */
const withServerId = (change: CustomerChange, answer: Answer, state: SellerState): CustomerChange => {
  if (change.customer.serverId !== null) return change;
  const serverId = answer.serverId ?? change.id;
  return {
    ...change,
    customer: { ...change.customer, serverId, syncState: 'edited' },
    hasServerAlias: selectCustomer(state, serverId) === undefined,
  };
};

const answered = (
  current: CustomerChange,
  sent: CustomerChange,
  answer: Answer,
  state: SellerState,
): CustomerChange => {
  const wasEditedMeanwhile = current !== sent;
  if (answer.status === 'rejected') {
    return wasEditedMeanwhile ? current : { ...current, rejectReason: answer.reason ?? NO_REASON_GIVEN };
  }

  const known = withServerId(current, answer, state);
  if (wasEditedMeanwhile) return known;
  return {
    ...known,
    customer: { ...known.customer, syncState: 'synced' },
    unsent: [],
    rejectReason: null,
    acknowledgedAtDownload: selectDownloadCounter(state),
  };
};

/** Refused customers go up again each time, since the office may have removed the cause. */
export const uploadCustomers = async ({ workspace, api, progress, accepted, problem }: SyncRun) => {
  const waiting = selectUnsentCustomers(workspace.getState());

  for (const [batchIndex, batch] of chunksOf(waiting, LIMITS.customersPerBatch).entries()) {
    progress(batchIndex * LIMITS.customersPerBatch, waiting.length);
    const answers = await api.uploadCustomers(await withNextRevision(workspace, batch.map(uploadOf)));
    for (const [index, sent] of batch.entries()) {
      const answer = answers[index];
      if (!answer) continue;
      await workspace.change(
        'customers',
        sent.id,
        (current) => current && answered(current, sent, answer, workspace.getState()),
      );
      if (answer.status === 'accepted') accepted(1);
      else problem({ subject: sent.customer.name, reason: answer.reason ?? NO_REASON_GIVEN, customerId: sent.id });
    }
  }
};
