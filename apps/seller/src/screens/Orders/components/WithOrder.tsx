import { type LocalOrder, selectOrder } from '@sfr/offline';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../../hooks';

/** Only what is inside one of these is drawn again when the order changes. */
export const WithOrder = ({ orderId, children }: { orderId: string; children: (order: LocalOrder) => ReactNode }) => {
  const order = useAppSelector((state) => selectOrder(state, orderId));
  return order && children(order);
};
