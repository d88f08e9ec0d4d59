import { customerSchema, type CustomerUpload, messageSchema, type UploadResultOf } from '@sfr/contract/seller';
import { CUSTOMER_EDITABLE_FIELDS, detailsOf, LIMITS, pickDetails } from '@sfr/domain';
import { plainText } from '@sfr/messages';
import * as z from 'zod';

import { selectMasterDownload } from '../cached/selectors';
import { isInDownload } from '../owned/isInDownload';
import { type Outgoing, phoneOnlyKind, type RecordKind, type Upload } from '../owned/RecordKind';
import type { SellerState } from '../state';

import { selectCustomer, waitingNoticeOf } from './selectors';
import { type CustomerChange, type CustomerDraft } from './types';

type Answer = UploadResultOf<'customers'>;

const detailsSchema = () =>
  z.object({
    taxId: z.string(),
    name: z.string(),
    contact: z.string(),
    phone: z.string(),
    address: z.string(),
    area: z.string(),
    priceListId: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    shopName: z.string(),
    email: z.string(),
  });

const schema = () =>
  z.object({
    id: z.string(),
    customer: customerSchema,
    hasServerAlias: z.boolean(),
    changed: z.array(z.enum(CUSTOMER_EDITABLE_FIELDS)),
    unsent: z.array(z.enum(CUSTOMER_EDITABLE_FIELDS)),
    base: detailsSchema().partial().default({}),
    editId: z.string().nullable().default(null),
    waiting: z.array(z.enum(CUSTOMER_EDITABLE_FIELDS)).default([]),
    rejectReason: messageSchema.nullable(),
    acknowledgedAtDownload: z.int().nullable(),
  });

const uploadOf = ({
  record: { customer, unsent, base, editId },
  revised,
}: Outgoing<CustomerChange>): CustomerUpload => {
  const { id, serverId } = customer;
  const upload = { id, serverId, ...detailsOf(customer), editId, ...revised };
  return serverId === null
    ? upload
    : {
        ...upload,
        changed: unsent,
        base: pickDetails(
          base,
          unsent.filter((field) => field in base),
        ),
      };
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
    const waiting = CUSTOMER_EDITABLE_FIELDS.filter((field) => field in (answer.standing ?? {}));
    const standing = pickDetails(answer.standing ?? {}, waiting);
    return {
      ...known,
      customer: { ...known.customer, ...standing, syncState: 'synced' },
      base: { ...known.base, ...standing },
      waiting,
      unsent: [],
      rejectReason: null,
      acknowledgedAtDownload: download,
    };
  },
  noticeOf: waitingNoticeOf,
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

export const customerDraftKind = phoneOnlyKind<CustomerDraft>({
  schema: () =>
    z.object({
      id: z.string(),
      customerId: z.string(),
      start: detailsSchema(),
      details: detailsSchema(),
      date: z.string(),
    }),
  isPurgeable: ({ date }, { before }) => date < before,
});
