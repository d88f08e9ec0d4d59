import { customerSchema, type CustomerUpload, messageSchema, type UploadResultOf } from '@sfr/contract';
import { CUSTOMER_EDITABLE_FIELDS, LIMITS } from '@sfr/domain';
import { plainText } from '@sfr/messages';
import * as z from 'zod';

import { selectMasterDownload } from '../cached/selectors';
import { isInDownload } from '../owned/isInDownload';
import type { Outgoing, RecordKind, Upload } from '../owned/RecordKind';
import type { SellerState } from '../state';

import { selectCustomer } from './selectors';
import type { CustomerChange } from './types';

type Answer = UploadResultOf<'customers'>;

const schema = () =>
  z.object({
    id: z.string(),
    customer: customerSchema,
    hasServerAlias: z.boolean(),
    changed: z.array(z.enum(CUSTOMER_EDITABLE_FIELDS)),
    unsent: z.array(z.enum(CUSTOMER_EDITABLE_FIELDS)),
    rejectReason: messageSchema.nullable(),
    acknowledgedAtDownload: z.int().nullable(),
  });

const uploadOf = ({ record: { customer, unsent }, revised }: Outgoing<CustomerChange>): CustomerUpload => {
  const { id, serverId, taxId, name, contact, phone, address, area, priceListId, lat, lng } = customer;
  const upload = { id, serverId, taxId, name, contact, phone, address, area, priceListId, lat, lng, ...revised };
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

const upload: Upload<CustomerChange, Answer> = {
  part: 'customers',
  label: { code: 'sync_customers' },
  activity: { code: 'uploading_customers' },
  isOptional: false,
  perBatch: LIMITS.customersPerBatch,
  customerOf: () => null,
  send: (api, batch) => api.upload('customers', batch.map(uploadOf)),
  settle: (current, { sent, answer, refusal, download, state }) => {
    const wasEditedMeanwhile = current !== sent;
    if (refusal) return wasEditedMeanwhile ? current : { ...current, rejectReason: refusal };

    const known = withServerId(current, answer, state);
    if (wasEditedMeanwhile) return known;
    return {
      ...known,
      customer: { ...known.customer, syncState: 'synced' },
      unsent: [],
      rejectReason: null,
      acknowledgedAtDownload: download,
    };
  },
  subjectOf: ({ id, customer }) => ({ subject: plainText(customer.name), customerId: id }),
};

export const customerKind: RecordKind<CustomerChange, 'customers' | 'rejectedCustomers'> = {
  schema,
  pileOf: ({ acknowledgedAtDownload, rejectReason }) => {
    if (acknowledgedAtDownload !== null) return null;
    return rejectReason === null ? 'customers' : 'rejectedCustomers';
  },
  piles: {
    customers: { counted: 'unsent_customers', upload, atReset: { refuse: 'customers_to_upload' } },
    // They go up again each time, since the office may have removed the cause.
    rejectedCustomers: { counted: 'unsent_rejected_customers', isRefused: true, upload, atReset: 'warn' },
  },
  afterRestore: (change) => {
    if (change.customer.serverId === null) return change;
    const customer = { ...change.customer, syncState: 'edited' } as const;
    return { ...change, customer, unsent: change.changed, acknowledgedAtDownload: null };
  },
  // One that the server knows by another id stays, to link the two.
  isPurgeable: (change, { before, state }) =>
    change.customer.serverId === change.id &&
    change.customer.updatedAt < before &&
    isInDownload(change, selectMasterDownload(state)),
  keptOf: () => ({}),
};
