import { disputeSchema, messageSchema, paymentSchema, promiseSchema, type UploadResultOf } from '@sfr/contract/seller';
import { compareKeys, type Day, LIMITS } from '@sfr/domain';
import { plainText } from '@sfr/messages';
import * as z from 'zod';

import { selectPortfolioDownload } from '../cached/selectors';
import { isInDownload } from '../owned/isInDownload';
import type { Purge, RecordKind, Upload } from '../owned/RecordKind';

import { selectLastPaymentSequence } from './selectors';
import type { AtVisit, LocalDispute, LocalPayment, LocalPromise } from './types';

const atVisit = () => ({ customerName: z.string(), acknowledgedAtDownload: z.int().nullable() });

type Recorded = AtVisit & { customerId: string; date: Day; createdAt: string };

const SENDING = {
  isOptional: true,
  perBatch: LIMITS.paymentsPerBatch,
  customerOf: ({ customerId }: Recorded) => customerId,
  compare: (a: Recorded, b: Recorded) => compareKeys(a.createdAt, b.createdAt),
  subjectOf: ({ customerName, customerId }: Recorded) => ({ subject: plainText(customerName), customerId }),
};

const isUnsent = ({ acknowledgedAtDownload }: AtVisit) => acknowledgedAtDownload === null;

const isOldAndDownloaded = (record: Recorded, { before, state }: Purge) =>
  record.date < before && isInDownload(record, selectPortfolioDownload(state));

const paymentUpload: Upload<LocalPayment, UploadResultOf<'payments'>> = {
  ...SENDING,
  part: 'payments',
  label: { code: 'sync_payments' },
  activity: { code: 'uploading_payments' },
  send: (api, batch) =>
    api.upload(
      'payments',
      batch.map(({ record: { customerName, acknowledgedAtDownload, flags, resend, ...payment }, customerId }) => ({
        ...payment,
        customerId,
        resent: resend,
      })),
    ),
  // One that was voided while it was on its way is still to be sent.
  settle: (payment, { sent, answer, refusal, download }) =>
    refusal || payment.voidReason !== sent.voidReason
      ? payment
      : { ...payment, acknowledgedAtDownload: download, flags: answer.flags, resend: false },
  subjectOf: ({ number, customerName, customerId }) => ({
    subject: plainText(`${number} · ${customerName}`),
    customerId,
  }),
  whenUnsupported: () => ({ code: 'payments_unsupported' }),
};

export const paymentKind: RecordKind<LocalPayment, 'payments'> = {
  schema: () =>
    paymentSchema.extend({
      ...atVisit(),
      voidReason: z.string().nullable(),
      flags: z.array(messageSchema),
      resend: z.boolean(),
    }),
  pileOf: (payment) => (isUnsent(payment) ? 'payments' : null),
  piles: { payments: { counted: 'unsent_payments', upload: paymentUpload, atReset: { refuse: 'payments_to_upload' } } },
  afterRestore: (payment) => (isUnsent(payment) ? payment : { ...payment, acknowledgedAtDownload: null, resend: true }),
  // Until the books show it, this copy is what would bring it back after a restore.
  isPurgeable: (payment, purge) =>
    isOldAndDownloaded(payment, purge) &&
    !purge.state.cached.sections.collected.some(({ paymentId }) => paymentId === payment.id),
  keptOf: (_payments, state) => ({ retiredPaymentSequence: selectLastPaymentSequence(state) }),
};

const promiseUpload: Upload<LocalPromise> = {
  ...SENDING,
  part: 'promises',
  label: { code: 'sync_promises' },
  activity: { code: 'uploading_promises' },
  send: (api, batch) =>
    api.upload(
      'promises',
      batch.map(({ record: { customerName, acknowledgedAtDownload, ...promise }, customerId }) => ({
        ...promise,
        customerId,
      })),
    ),
  settle: (promise, { sent, refusal, download }) =>
    refusal || promise.withdrawn !== sent.withdrawn ? promise : { ...promise, acknowledgedAtDownload: download },
};

export const promiseKind: RecordKind<LocalPromise, 'promises'> = {
  schema: () => promiseSchema.extend({ ...atVisit(), withdrawn: z.boolean() }),
  pileOf: (promise) => (isUnsent(promise) ? 'promises' : null),
  piles: { promises: { counted: 'unsent_promises', upload: promiseUpload, atReset: { refuse: 'unsent_promises' } } },
  afterRestore: (promise) => ({ ...promise, acknowledgedAtDownload: null }),
  isPurgeable: (promise, purge) => promise.dueOn < purge.before && isOldAndDownloaded(promise, purge),
  keptOf: () => ({}),
};

const disputeUpload: Upload<LocalDispute> = {
  ...SENDING,
  part: 'disputes',
  label: { code: 'sync_disputes' },
  activity: { code: 'uploading_disputes' },
  send: (api, batch) =>
    api.upload(
      'disputes',
      batch.map(({ record: { customerName, acknowledgedAtDownload, ...dispute }, customerId }) => ({
        ...dispute,
        customerId,
      })),
    ),
  settle: (dispute, { refusal, download }) => (refusal ? dispute : { ...dispute, acknowledgedAtDownload: download }),
};

export const disputeKind: RecordKind<LocalDispute, 'disputes'> = {
  schema: () => disputeSchema.extend(atVisit()),
  pileOf: (dispute) => (isUnsent(dispute) ? 'disputes' : null),
  piles: { disputes: { counted: 'unsent_disputes', upload: disputeUpload, atReset: { refuse: 'unsent_disputes' } } },
  afterRestore: (dispute) => ({ ...dispute, acknowledgedAtDownload: null }),
  isPurgeable: isOldAndDownloaded,
  keptOf: () => ({}),
};
