import {
  type Dispute,
  disputeProblem,
  LIMITS,
  type Payment,
  paymentNumber,
  paymentProblem,
  promiseProblem,
  promiseStatusOf,
  type PromiseToPay,
} from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { selectCustomer } from '../customers/selectors';
import { Refusal } from '../problems';
import { selectCustomerInvoices } from '../receivables/portfolioSelectors';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { selectCollecting } from './selectCollecting';
import { selectCustomerPromises, selectIsCollecting, selectLastPaymentSequence, selectOwnPayment } from './selectors';
import type { LocalPayment } from './types';

/** In turn, since each decides by looking at the others, and only once every invoice is loaded. */
const collectingThunk = <Input, Value>(run: (workspace: Workspace, input: Input) => Promise<Value>) =>
  workspaceThunk(async (workspace, input: Input) => {
    await workspace.whenLoaded();
    return workspace.inTurn(() => run(workspace, input));
  });

const refuseIf = (problem: Message | null) => {
  if (problem) throw new Refusal(problem);
};

const newRecord = (workspace: Workspace, customerId: string) => {
  const state = workspace.getState();
  const customer = selectCustomer(state, customerId);
  if (!customer) throw new Refusal({ code: 'unknown_customer' });
  if (!selectIsCollecting(state)) throw new Refusal({ code: 'payment_while_off' });
  return {
    id: workspace.newUuid(),
    customerId,
    customerName: customer.name,
    date: workspace.today(),
    createdAt: workspace.now().toISOString(),
    acknowledgedAtDownload: null,
  };
};

export type NewPayment = Pick<Payment, 'customerId' | 'amount' | 'method' | 'reference' | 'allocations'>;

export const collectPayment = collectingThunk((workspace, given: NewPayment) => {
  const state = workspace.getState();
  const payment: LocalPayment = {
    ...given,
    ...newRecord(workspace, given.customerId),
    number: paymentNumber(workspace.sellerCode, selectLastPaymentSequence(state) + 1),
    reference: given.reference.trim(),
    voidReason: null,
    flags: [],
    resend: false,
  };
  refuseIf(paymentProblem(payment, selectCollecting(state, payment.customerId, payment.date).payables));
  return workspace.change('payments', payment.id, () => payment);
});

/** The receipt keeps its number, and the office sees the reason. */
export const voidPayment = collectingThunk(
  async (workspace, { paymentId, reason }: { paymentId: string; reason: string }) => {
    const own = selectOwnPayment(workspace.getState(), paymentId);
    if (own?.state === 'voided') return;
    if (own?.state !== 'collected') throw new Refusal({ code: 'payment_closed' });
    const voidReason = reason.trim().slice(0, LIMITS.noteLength);
    if (voidReason === '') throw new Refusal({ code: 'payment_needs_void_reason' });

    // After a reset, only the download has it.
    const { state, stateReason, isSent, ...downloaded } = own;
    await workspace.change('payments', paymentId, (stored) => ({
      ...(stored ?? { ...downloaded, flags: [], resend: false }),
      voidReason,
      acknowledgedAtDownload: null,
    }));
  },
);

const withdrawOpenPromises = async (workspace: Workspace, customerId: string, exceptId?: string) => {
  const customerName = selectCustomer(workspace.getState(), customerId)?.name ?? '';
  for (const { sellerCode, paid, ...promise } of selectCustomerPromises(workspace.getState(), customerId)) {
    const isOpen = promiseStatusOf({ ...promise, paid }, workspace.today()) === 'open';
    if (!isOpen || sellerCode !== workspace.sellerCode || promise.id === exceptId) continue;
    await workspace.change('promises', promise.id, () => ({
      ...promise,
      customerName,
      withdrawn: true,
      acknowledgedAtDownload: null,
    }));
  }
};

/** It replaces the seller's open promise from that customer. One that is kept or broken stays on record. */
export const recordPromise = collectingThunk(
  async (workspace, given: Pick<PromiseToPay, 'customerId' | 'dueOn' | 'amount'>) => {
    const promise = { ...given, ...newRecord(workspace, given.customerId), withdrawn: false };
    refuseIf(promiseProblem(promise));
    await workspace.change('promises', promise.id, () => promise);
    await withdrawOpenPromises(workspace, promise.customerId, promise.id);
    return promise;
  },
);

export const withdrawPromise = collectingThunk((workspace, customerId: string) =>
  withdrawOpenPromises(workspace, customerId),
);

type NewDispute = Pick<Dispute, 'customerId' | 'invoiceId' | 'number' | 'cause' | 'note'>;

export const disputeInvoice = collectingThunk((workspace, given: NewDispute) => {
  const state = workspace.getState();
  const { customerId, invoiceId, number } = given;
  const invoice = selectCustomerInvoices(state, customerId).find(
    (open) => open.id === invoiceId && open.number === number,
  );
  if (!invoice || invoice.balance <= 0) throw new Refusal({ code: 'dispute_invoice_gone' });
  if (selectCollecting(state, customerId, workspace.today()).disputeOn.get(invoiceId)?.answer === null) {
    throw new Refusal({ code: 'dispute_is_open' });
  }

  const { dueDate, balance } = invoice;
  const dispute = { ...given, ...newRecord(workspace, customerId), note: given.note.trim(), dueDate, balance };
  refuseIf(disputeProblem(dispute));
  return workspace.change('disputes', dispute.id, () => dispute);
});
