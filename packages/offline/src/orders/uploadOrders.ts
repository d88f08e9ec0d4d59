import type { OrderUpload, UploadResult } from '@sfr/contract';
import { chunksOf, LIMITS } from '@sfr/domain';

import { selectCustomerRejection, selectServerCustomerId } from '../customers/selectors';
import { NO_REASON_GIVEN } from '../problems';
import type { SyncProblem, SyncRun } from '../sync/types';
import { selectDownloadCounter } from '../syncNotes/selectors';
import { withNextRevision } from '../syncNotes/withNextRevision';

import { awaitsUpload, selectOrderRecords, selectOrdersToUpload } from './selectors';
import type { LocalOrder } from './types';

export const orderProblem = (order: LocalOrder, reason: string): SyncProblem => ({
  subject: `${order.number} · ${order.customerName}`,
  reason,
  ...(order.withdrawal === null && { orderId: order.id }),
});

const uploadOf = (order: LocalOrder, customerId: string): OrderUpload => {
  const { id, number, visitId, createdAt, date, taxRate, decimals, subtotal, tax, total } = order;
  const lines = order.lines.map(({ productCode, productName, supplierName, caseQty, ...line }) => line);
  return {
    id,
    number,
    customerId,
    visitId,
    createdAt,
    date,
    taxRate,
    decimals,
    note: order.note,
    deliveryDate: order.deliveryDate,
    poNumber: order.poNumber,
    subtotal,
    tax,
    total,
    lines,
    resent: order.resend,
  };
};

const answered = (order: LocalOrder, { status, reason }: UploadResult, download: number): LocalOrder =>
  status === 'accepted'
    ? { ...order, status: 'sent', resend: false, acknowledgedAtDownload: download }
    : { ...order, status: 'rejected', resend: false, rejectReason: reason ?? NO_REASON_GIVEN };

/** Null when the order cannot go: it was deleted meanwhile, or the server does not have its customer yet. */
const prepare = async ({ workspace, problem }: SyncRun, waiting: LocalOrder): Promise<OrderUpload | null> => {
  const customerId = selectServerCustomerId(workspace.getState(), waiting.customerId);
  if (customerId === null) {
    const rejection = selectCustomerRejection(workspace.getState(), waiting.customerId);
    const cause = rejection === null ? 'is not uploaded yet' : `was refused: ${rejection}`;
    problem({ ...orderProblem(waiting, `Waits for its new customer, which ${cause}`), customerId: waiting.customerId });
    return null;
  }

  const order = await workspace.change('orders', waiting.id, (current) =>
    current && !current.wasUploaded ? { ...current, wasUploaded: true } : current,
  );
  return order && awaitsUpload(order) ? uploadOf(order, customerId) : null;
};

const settle = async ({ workspace, accepted, problem }: SyncRun, result: UploadResult) => {
  const download = selectDownloadCounter(workspace.getState());
  // An order that was deleted while its upload was under way stays a withdrawal.
  await workspace.change('orders', result.id, (current) =>
    current && awaitsUpload(current) ? answered(current, result, download) : current,
  );

  const order = selectOrderRecords(workspace.getState()).get(result.id);
  if (order?.withdrawal !== null) return;
  if (result.status === 'accepted') accepted(1);
  else problem(orderProblem(order, result.reason ?? NO_REASON_GIVEN));
};

/** Oldest first, so that the earlier order gets the last of the stock. */
export const uploadOrders = async (run: SyncRun) => {
  const waiting = [...selectOrdersToUpload(run.workspace.getState())].reverse();

  for (const [batchIndex, batch] of chunksOf(waiting, LIMITS.ordersPerBatch).entries()) {
    run.progress(batchIndex * LIMITS.ordersPerBatch, waiting.length);
    const uploads: OrderUpload[] = [];
    for (const order of batch) {
      const upload = await prepare(run, order);
      if (upload) uploads.push(upload);
    }
    if (uploads.length === 0) continue;
    const results = await run.api.uploadOrders(await withNextRevision(run.workspace, uploads));
    for (const result of results) await settle(run, result);
  }
};
