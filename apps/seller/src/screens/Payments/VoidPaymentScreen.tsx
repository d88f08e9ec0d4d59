import { LIMITS } from '@sfr/domain';
import { selectOwnPayment, voidPayment } from '@sfr/offline';
import { useState } from 'react';

import { Button, Column, Field, LeaveGuard, Screen } from '../../components';
import { useAppDispatch, useAppSelector, useT, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { useLeaveOnceSaved } from './useLeaveOnceSaved';
import { receiptWords } from './words';

export const VoidPaymentScreen = ({ route: { params } }: ScreenProps<'VoidPayment'>) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const payment = useAppSelector((state) => selectOwnPayment(state, params.paymentId));
  const [reason, setReason] = useState('');
  const { run, busy, problem } = useTask();
  const { isSaved, leave } = useLeaveOnceSaved();

  return (
    <Screen
      title={t(receiptWords.voidTitle, { number: payment?.number ?? '' })}
      subtitle={payment?.customerName}
      scroll
      footer={
        <Button
          tone="danger"
          label={t(receiptWords.voidAmount, { amount: payment?.amount ?? 0 })}
          busy={busy}
          onPress={() => void run(() => dispatch(voidPayment({ ...params, reason })), leave)}
        />
      }
    >
      <Column padded>
        <Field
          multiline
          autoFocus
          label={t(receiptWords.voidReason)}
          hint={t(receiptWords.voidHint)}
          error={problem && t(problem)}
          value={reason}
          onChangeText={setReason}
          maxLength={LIMITS.noteLength}
        />
      </Column>
      <LeaveGuard hasChanges={reason !== '' && !isSaved} />
    </Screen>
  );
};
