import { allocate, type Amount, type PaymentMethod, paymentProblem } from '@sfr/domain';
import { selectCollecting, selectCustomerInvoices } from '@sfr/offline';
import { useMemo, useState } from 'react';

import { type Entry, entryOf } from '../../components';
import { useAppSelector, useToday } from '../../hooks';

const NO_SHARES: ReadonlyMap<string, Entry> = new Map();

const amountIn = ({ text }: Entry): Amount => Number(text);

/** A payment being typed. It starts as cash for all that is overdue, or for the invoice that it was opened from. */
export const usePaymentDraft = (customerId: string, from: { invoiceId?: string; number?: string }) => {
  const today = useToday();
  const { payables: byAge, toCollect } = useAppSelector((state) => selectCollecting(state, customerId, today));
  const invoices = useAppSelector((state) => selectCustomerInvoices(state, customerId));
  const first = byAge.find(({ invoiceId, number }) => invoiceId === from.invoiceId && number === from.number);
  const payables = useMemo(
    () => (first ? [first, ...byAge.filter((other) => other !== first)] : byAge),
    [byAge, first],
  );

  const [typed, setTyped] = useState<Entry | null>(null);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [reference, setReference] = useState('');
  // A download gives the invoices new ids, so shares that were set before it no longer hold.
  const [own, setOwn] = useState({ invoices, shares: NO_SHARES, typingId: null as string | null });
  const { shares, typingId } = own.invoices === invoices ? own : { shares: NO_SHARES, typingId: null };

  const entry = typed ?? entryOf(first?.open ?? (toCollect.overdue || toCollect.total));
  const amount = amountIn(entry);
  const allocations = allocate(amount, payables, new Map([...shares].map(([id, share]) => [id, amountIn(share)])));
  const payment = { customerId, amount, method, reference: method === 'cash' ? '' : reference.trim(), allocations };
  const shareOf = (id: string) => allocations.find(({ invoiceId }) => invoiceId === id)?.amount ?? 0;
  const typing = payables.find(({ invoiceId }) => invoiceId === typingId);

  return {
    payment,
    problem: paymentProblem(payment, payables),
    payables,
    toCollect,
    entry,
    reference,
    /** The invoice whose share the keypad types, if not the amount. */
    share: typing && {
      number: typing.number,
      entry: shares.get(typing.invoiceId) ?? entryOf(shareOf(typing.invoiceId)),
    },
    hasOwnShares: shares.size > 0,
    isChanged: typed !== null || reference !== '' || shares.size > 0,
    shareOf,
    setMethod,
    setReference,
    setAmount: (next: Amount) => setTyped(entryOf(next)),
    typeInto: (id: string | null) => {
      const selected = id === null || !shares.has(id) ? shares : new Map(shares).set(id, entryOf(shareOf(id)));
      setOwn({ invoices, shares: selected, typingId: id });
    },
    type: (change: (entry: Entry) => Entry) => {
      if (typingId === null) return setTyped((before) => change(before ?? entry));
      const share = change(shares.get(typingId) ?? entryOf(shareOf(typingId)));
      setOwn({ invoices, shares: new Map(shares).set(typingId, share), typingId });
    },
    resetShares: () => setOwn({ invoices, shares: NO_SHARES, typingId: null }),
  };
};

export type PaymentDraft = ReturnType<typeof usePaymentDraft>;
