import type { Order, OrderStatus, VisitStatus } from '@sfr/domain';
import type { Wording } from '@sfr/messages';

import type { Tone } from '../theme';

import type { IconName } from './Icon';
import { statusWords } from './words';

export interface StatusLook {
  label: Wording;
  icon: IconName;
  tone: Tone;
}

/** A state has one word, one icon and one colour everywhere. */
export const STATUS_LOOKS: Record<OrderStatus | VisitStatus | 'cancelled' | 'held', StatusLook> = {
  draft: { label: statusWords.draft, icon: 'pencil', tone: 'mark' },
  ready: { label: statusWords.ready, icon: 'arrow-up-bold', tone: 'info' },
  sent: { label: statusWords.sent, icon: 'check-bold', tone: 'success' },
  rejected: { label: statusWords.rejected, icon: 'alert', tone: 'danger' },
  held: { label: statusWords.held, icon: 'pause', tone: 'warning' },
  cancelled: { label: statusWords.cancelled, icon: 'cancel', tone: 'muted' },
  pending: { label: statusWords.pending, icon: 'circle-outline', tone: 'muted' },
  ordered: { label: statusWords.ordered, icon: 'check-bold', tone: 'success' },
  no_sale: { label: statusWords.noSale, icon: 'cart-off', tone: 'warning' },
};

export const orderLook = ({
  status,
  cancelReason,
  holdReason,
}: Pick<Order, 'status' | 'cancelReason' | 'holdReason'>): StatusLook => {
  if (cancelReason !== null) return STATUS_LOOKS.cancelled;
  return STATUS_LOOKS[holdReason ? 'held' : status];
};
