import type { PaymentState } from '@sfr/domain';
import { paymentStateWords, type Wording } from '@sfr/messages';
import type { OwnPayment } from '@sfr/offline';

import type { IconName } from '../../components';
import type { Tone } from '../../theme';

import { receiptWords } from './words';

const LOOKS: Record<PaymentState, { tone: Tone; icon: IconName }> = {
  collected: { tone: 'info', icon: 'clock-outline' },
  posted: { tone: 'success', icon: 'check-bold' },
  bounced: { tone: 'danger', icon: 'alert' },
  voided: { tone: 'muted', icon: 'cancel' },
};

export const paymentLook = ({ state, isSent }: OwnPayment): { tone: Tone; icon: IconName; label: Wording } =>
  state === 'collected' && !isSent
    ? { tone: 'info', icon: 'arrow-up-bold', label: receiptWords.notSent }
    : { ...LOOKS[state], label: paymentStateWords[state] };
