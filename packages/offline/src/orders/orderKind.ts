import {
  amountSchema,
  messageSchema,
  type OrderUpload,
  unitPriceSchema,
  type UploadResult,
} from '@sfr/contract/seller';
import { isConfirmed, LIMITS } from '@sfr/domain';
import { plainText } from '@sfr/messages';
import * as z from 'zod';

import { selectMasterDownload } from '../cached/selectors';
import { isInDownload } from '../owned/isInDownload';
import type { Outgoing, RecordKind, Upload } from '../owned/RecordKind';
import type { SyncSubject } from '../sync/types';
import { selectSyncNotes } from '../syncNotes/selectors';

import { newestFirst } from './selectors';
import { selectLastSequence } from './sequence';
import type { LocalOrder } from './types';

const schema = () =>
  z.object({
    id: z.string(),
    number: z.string(),
    customerId: z.string(),
    customerName: z.string(),
    visitId: z.string().nullable(),
    createdAt: z.string(),
    date: z.string(),
    status: z.enum(['draft', 'ready', 'sent', 'rejected']),
    priceListId: z.string().nullable().default(null),
    taxExempt: z.boolean().default(false),
    taxRate: z.number(),
    decimals: z.literal([0, 2]).default(2),
    note: z.string().nullable().default(null),
    deliveryDate: z.string().nullable().default(null),
    poNumber: z.string().nullable().default(null),
    lines: z.array(
      z.object({
        id: z.string(),
        productId: z.string(),
        productCode: z.string(),
        productName: z.string(),
        supplierName: z.string(),
        caseQty: z.number().nullable().default(null),
        taxRate: z.number(),
        qty: z.number(),
        unitPrice: unitPriceSchema,
        discountPct: z.number(),
        lineTotal: amountSchema,
      }),
    ),
    subtotal: amountSchema,
    tax: amountSchema,
    total: amountSchema,
    rejectReason: messageSchema.nullable(),
    cancelReason: z.string().nullable(),
    holdReason: messageSchema.nullish(),
    printedCount: z.int(),
    priceChanges: z.array(z.object({ productId: z.string(), previousPrice: unitPriceSchema })),
    taxChanges: z.array(z.object({ productId: z.string(), previousRate: z.number() })).default([]),
    confirmedAtDownload: z.int().nullable(),
    acknowledgedAtDownload: z.int().nullable(),
    wasUploaded: z.boolean(),
    withdrawal: z.enum(['pending', 'done']).nullable(),
    resend: z.boolean(),
  });

export const subjectOfOrder = (order: LocalOrder): SyncSubject => ({
  subject: plainText(`${order.number} · ${order.customerName}`),
  ...(order.withdrawal === null && { orderId: order.id }),
});

const uploadOf = ({ record: order, customerId, revised }: Outgoing<LocalOrder>): OrderUpload => {
  const { id, number, visitId, createdAt, date, note, deliveryDate, poNumber, resend: resent } = order;
  const { taxRate, decimals, subtotal, tax, total } = order;
  const lines = order.lines.map(({ productCode, productName, supplierName, caseQty, ...line }) => line);
  const figures = { taxRate, decimals, subtotal, tax, total, lines };
  return {
    id,
    number,
    customerId,
    visitId,
    createdAt,
    date,
    note,
    deliveryDate,
    poNumber,
    ...figures,
    resent,
    ...revised,
  };
};

const orderUpload: Upload<LocalOrder> = {
  part: 'orders',
  label: { code: 'sync_orders' },
  activity: { code: 'uploading_orders' },
  isOptional: false,
  perBatch: LIMITS.ordersPerBatch,
  customerOf: (order) => order.customerId,
  // The earlier order gets the last of the stock.
  compare: (a, b) => newestFirst(b, a),
  beforeSending: (order) => (order.wasUploaded ? order : { ...order, wasUploaded: true }),
  send: (api, batch) => api.upload('orders', batch.map(uploadOf)),
  settle: (order, { refusal, download }) => {
    if (!refusal)
      return { ...order, status: 'sent', resend: false, rejectReason: null, acknowledgedAtDownload: download };
    // One that was sent before a restore may have been billed, so it never opens for editing. It goes up again.
    if (order.resend) return { ...order, rejectReason: { code: 'resend_refused', params: { why: refusal } } };
    return { ...order, status: 'rejected', rejectReason: refusal };
  },
  subjectOf: subjectOfOrder,
};

const withdrawalUpload: Upload<LocalOrder> = {
  part: 'withdrawals',
  label: { code: 'sync_withdrawals' },
  activity: { code: 'uploading_withdrawals' },
  isOptional: true,
  perBatch: 1,
  customerOf: () => null,
  send: (api, batch) =>
    Promise.all(
      batch.map(async ({ record: { id } }): Promise<UploadResult> =>
        (await api.withdrawOrder(id)) === 'withdrawn'
          ? { id, status: 'accepted', reason: null }
          : { id, status: 'rejected', reason: null, code: 'withdrawal_too_late' },
      ),
    ),
  settle: (order, { refusal, download }) =>
    refusal
      ? { ...order, withdrawal: null, status: 'sent', rejectReason: null, acknowledgedAtDownload: download }
      : { ...order, withdrawal: 'done' },
  subjectOf: subjectOfOrder,
  // A rejected order is known not to be on the server.
  whenUnsupported: (order) => (order.status === 'rejected' ? null : { code: 'withdrawal_unsupported' }),
};

export const orderKind: RecordKind<LocalOrder, 'withdrawals' | 'orders' | 'refusedResends' | 'rejected' | 'drafts'> = {
  schema,
  pileOf: ({ withdrawal, status, resend, rejectReason }) => {
    if (withdrawal !== null) return withdrawal === 'pending' ? 'withdrawals' : null;
    if (resend) return rejectReason ? 'refusedResends' : 'orders';
    if (status === 'ready') return 'orders';
    if (status === 'rejected') return 'rejected';
    return status === 'draft' ? 'drafts' : null;
  },
  piles: {
    // A withdrawal gives back stock that an order may need.
    withdrawals: {
      counted: 'unsent_withdrawals',
      upload: withdrawalUpload,
      atReset: { refuse: 'withdrawals_to_upload' },
    },
    orders: { counted: 'unsent_orders', upload: orderUpload, atReset: { refuse: 'orders_to_upload' } },
    refusedResends: { counted: 'unsent_refused_resends', upload: orderUpload, atReset: 'warn' },
    rejected: { counted: 'unsent_rejected', isRefused: true, upload: null, atReset: { refuse: 'unsent_rejected' } },
    drafts: { counted: 'unsent_drafts', upload: null, atReset: 'warn' },
  },
  afterRestore: (order) => {
    if (order.withdrawal === 'done') return { ...order, withdrawal: 'pending' };
    return order.status === 'sent' && order.cancelReason === null ? { ...order, resend: true } : order;
  },
  isPurgeable: (order, { before, state }) => {
    if (order.date >= before) return false;
    if (order.withdrawal === 'pending') return selectSyncNotes(state).unsupported.includes('withdrawals');
    if (order.withdrawal === 'done' || order.cancelReason !== null) return true;
    // A sent order still counts in the stock and the credit left until a download reflects it.
    return order.status === 'sent' && !order.resend && isInDownload(order, selectMasterDownload(state));
  },
  // Sequences must never restart, and reports must know which days are incomplete.
  keptOf: (orders, state) => {
    const days = orders.filter((order) => order.withdrawal === null && isConfirmed(order)).map(({ date }) => date);
    const purgedDays = [...new Set([...selectSyncNotes(state).purgedDays, ...days])].sort();
    return { retiredSequence: selectLastSequence(state), purgedDays };
  },
};
