import { discardEmptyDraft, refreshPrices, repeatOrder, type Repetition, type Result, startOrder } from '@sfr/offline';
import { useEffect, useState } from 'react';

import { useAppDispatch, useTask } from '../../hooks';
import type { StackParams } from '../../navigation/params';

export interface OpenedOrder {
  orderId: string;
  /** What came of repeating a past order into it. */
  repetition?: Repetition;
}

/** The order that the editor shows: the one asked for, or a customer's draft. A draft left empty is not kept. */
export const useOpenOrder = (params: StackParams['OrderEditor']) => {
  const dispatch = useAppDispatch();
  const { run, problem } = useTask();
  const [started, setStarted] = useState<OpenedOrder>();
  const { customerId, repeats } = 'customerId' in params ? params : {};
  const opened: OpenedOrder | undefined = 'orderId' in params ? params : started;
  const orderId = opened?.orderId;

  useEffect(() => {
    if (customerId === undefined) return;
    const start = async (): Promise<Result<OpenedOrder>> => {
      const draft = await dispatch(startOrder(customerId));
      if (!draft.ok) return draft;
      if (repeats === undefined) return { ok: true, value: { orderId: draft.value } };
      const repeated = await dispatch(repeatOrder({ orderId: draft.value, pastOrderId: repeats }));
      if (repeated.ok) return { ok: true, value: { orderId: draft.value, repetition: repeated.value } };
      await dispatch(discardEmptyDraft(draft.value));
      return repeated;
    };
    void run(start, setStarted);
  }, [customerId, repeats, dispatch, run]);

  useEffect(() => {
    if (orderId === undefined) return;
    // Confirm prices the order again, so a failure here loses nothing.
    void dispatch(refreshPrices(orderId));
    return () => void dispatch(discardEmptyDraft(orderId));
  }, [orderId, dispatch]);

  return { opened, problem };
};
