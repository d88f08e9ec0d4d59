import type { Order, OrderState } from './types';

type WithStatus = Pick<Order, 'status'>;

/** Only confirmed orders count in totals and make a visit ordered. */
export const isConfirmed = ({ status, cancelReason }: Pick<Order, 'status' | 'cancelReason'>): boolean =>
  (status === 'ready' || status === 'sent') && cancelReason === null;

export const canEditOrder = ({ status }: WithStatus): boolean => status === 'draft' || status === 'rejected';

export const canDeleteOrder = ({ status }: WithStatus): boolean => status !== 'sent';

/** The backend's orders that still stand. */
export const LIVE_ORDER_STATES = ['waiting', 'held', 'exported'] as const satisfies readonly OrderState[];

export const orderNumber = (sellerCode: string, sequence: number): string => `${sellerCode}-${sequence}`;

/** The sequence at the end of an order number, or 0 when it has none. */
export const sequenceOf = (number: string): number => Number(/-(\d{1,9})$/.exec(number)?.[1] ?? 0);
