import type { Order, OrderStatus, VisitStatus } from '@sfr/domain';

import type { Tone } from '../theme';

import type { IconName } from './Icon';

export interface StatusLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A state has one word, one icon and one colour everywhere. */
export const STATUS_LOOKS: Record<OrderStatus | VisitStatus | 'cancelled', StatusLook> = {
  draft: { label: 'Draft', icon: 'pencil', tone: 'mark' },
  ready: { label: 'Ready', icon: 'arrow-up-bold', tone: 'info' },
  sent: { label: 'Sent', icon: 'check-bold', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'alert', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'muted' },
  pending: { label: 'Pending', icon: 'circle-outline', tone: 'muted' },
  ordered: { label: 'Ordered', icon: 'check-bold', tone: 'success' },
  no_sale: { label: 'No sale', icon: 'cart-off', tone: 'warning' },
};

export const orderLook = ({ status, cancelReason }: Pick<Order, 'status' | 'cancelReason'>): StatusLook =>
  STATUS_LOOKS[cancelReason === null ? status : 'cancelled'];
