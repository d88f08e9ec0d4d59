import { discardEmptyDraft, startOrder } from '@sfr/offline';
import { useEffect, useState } from 'react';

import { useAppDispatch, useTask } from '../../hooks';
import type { StackParams } from '../../navigation/params';

/** The order that the editor shows: the one asked for, or a customer's draft. A draft left empty is not kept. */
export const useOpenOrder = (params: StackParams['OrderEditor']) => {
  const dispatch = useAppDispatch();
  const { run, problem } = useTask();
  const [startedId, setStartedId] = useState<string | null>(null);
  const customerId = 'customerId' in params ? params.customerId : null;
  const orderId = 'orderId' in params ? params.orderId : startedId;

  useEffect(() => {
    if (customerId !== null) void run(() => dispatch(startOrder(customerId)), setStartedId);
  }, [customerId, dispatch, run]);

  useEffect(() => {
    if (orderId === null) return;
    return () => void dispatch(discardEmptyDraft(orderId));
  }, [orderId, dispatch]);

  return { orderId, problem };
};
