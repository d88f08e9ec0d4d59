import { messageSchema, type VisitUpload, whichSchema } from '@sfr/contract/seller';
import { LIMITS, noSaleDetailsOf } from '@sfr/domain';
import * as z from 'zod';

import { selectCustomer } from '../customers/selectors';
import { type Outgoing, phoneOnlyKind, type RecordKind, type Upload } from '../owned/RecordKind';
import type { SellerState } from '../state';

import { selectVisitLookup } from './selectors';
import type { DayPlan, NoteDraft, Outcome } from './types';

const visitRefSchema = () => z.object({ id: z.string(), customerId: z.string(), date: z.string() });

const outcomeSchema = () =>
  visitRefSchema().extend({
    nonSaleReasonId: z.string().nullable(),
    reasonLabel: z.string().nullable(),
    countsAsVisited: z.boolean().nullable().default(null),
    which: whichSchema.nullable().default(null),
    note: z.string().nullable(),
    visitedAt: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    followUpOn: z.string().nullable(),
    revision: z.int().nullable(),
    acknowledgedAtDownload: z.int().nullable(),
    rejectReason: messageSchema.nullable(),
  });

const uploadOf = ({ record, customerId, revised }: Outgoing<Outcome>, state: SellerState): VisitUpload => {
  const { id, routeId } = selectVisitLookup(state)(record);
  // A no-sale goes up also under an order, since it stands again if that order is refused.
  const status = record.nonSaleReasonId === null ? 'pending' : 'no_sale';
  const revision = record.revision ?? revised.revision;
  return { id, ...revised, revision, routeId, customerId, date: record.date, status, ...noSaleDetailsOf(record) };
};

const upload: Upload<Outcome> = {
  part: 'visits',
  label: { code: 'sync_visits' },
  activity: { code: 'uploading_visits' },
  isOptional: true,
  perBatch: LIMITS.visitsPerBatch,
  customerOf: (outcome) => outcome.customerId,
  beforeSending: (outcome, revision) => (outcome.revision === null ? { ...outcome, revision } : outcome),
  send: (api, batch, state) =>
    api.upload(
      'visits',
      batch.map((outgoing) => uploadOf(outgoing, state)),
    ),
  // A change made while the upload was on its way has no revision yet, and is still to be sent.
  settle: (current, { sent, refusal, download }) =>
    current.revision === sent.revision
      ? { ...current, acknowledgedAtDownload: refusal ? null : download, rejectReason: refusal }
      : current,
  subjectOf: ({ customerId }, state) => {
    const name = selectCustomer(state, customerId)?.name;
    return name === undefined
      ? { subject: { code: 'visit_to_former_customer' } }
      : { subject: { code: 'visit_to_customer', params: { name } }, customerId };
  },
};

export const outcomeKind: RecordKind<Outcome, 'visits' | 'rejectedVisits'> = {
  schema: outcomeSchema,
  pileOf: ({ acknowledgedAtDownload, rejectReason }) => {
    if (rejectReason !== null) return 'rejectedVisits';
    return acknowledgedAtDownload === null ? 'visits' : null;
  },
  piles: {
    visits: { counted: 'unsent_visits', upload, atReset: { refuse: 'visits_to_upload' } },
    rejectedVisits: { counted: 'unsent_rejected_visits', isRefused: true, upload: null, atReset: 'warn' },
  },
  afterRestore: (outcome) => ({ ...outcome, acknowledgedAtDownload: null, rejectReason: null }),
  isPurgeable: (outcome, { before }) => outcome.date < before && outcomeKind.pileOf(outcome) !== 'visits',
  keptOf: () => ({}),
};

export const noteDraftKind = phoneOnlyKind<NoteDraft>({
  schema: () => visitRefSchema().extend({ text: z.string() }),
  isPurgeable: ({ date }, { before }) => date < before,
});

export const dayPlanKind = phoneOnlyKind<DayPlan>({
  schema: () => z.object({ id: z.string(), routeId: z.string(), customerIds: z.array(z.string()) }),
  isPurgeable: ({ id: day }, { before }) => day < before,
});
