import type { OrderState } from '../orders';

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  waiting: 'Waiting',
  held: 'Held',
  exported: 'Exported',
  withdrawn: 'Withdrawn',
  cancelled: 'Cancelled',
};
