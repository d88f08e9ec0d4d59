import { DISPUTE_CAUSES, type DisputeCause, LIMITS } from '@sfr/domain';
import { disputeCauseWords } from '@sfr/messages';
import { disputeInvoice, selectCustomer } from '@sfr/offline';
import { useState } from 'react';

import { Button, Column, Field, LeaveGuard, RadioList, Screen, useSnackbar } from '../../components';
import { useAppDispatch, useAppSelector, useT, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { useLeaveOnceSaved } from './useLeaveOnceSaved';
import { disputeWords } from './words';

export const DisputeScreen = ({ route: { params } }: ScreenProps<'Dispute'>) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const show = useSnackbar();
  const customer = useAppSelector((state) => selectCustomer(state, params.customerId));
  const [cause, setCause] = useState<DisputeCause | null>(null);
  const [note, setNote] = useState('');
  const { run, busy, problem } = useTask();
  const { isSaved, leave } = useLeaveOnceSaved();

  const saved = () => {
    show(t(disputeWords.saved));
    leave();
  };
  const save = () => cause && void run(() => dispatch(disputeInvoice({ ...params, cause, note })), saved);

  return (
    <Screen
      title={t(disputeWords.title, { number: params.number })}
      subtitle={customer?.name}
      scroll
      footer={
        <Button
          label={t(cause ? disputeWords.save : disputeWords.chooseCause)}
          disabled={!cause}
          busy={busy}
          onPress={save}
        />
      }
    >
      <Column padded>
        <RadioList<DisputeCause | null>
          label={t(disputeWords.cause)}
          options={DISPUTE_CAUSES.map((value) => ({ value, label: t(disputeCauseWords[value]) }))}
          value={cause}
          onChange={setCause}
        />
        <Field
          multiline
          label={t(disputeWords.note)}
          hint={t(disputeWords.noteHint)}
          error={problem && t(problem)}
          value={note}
          onChangeText={setNote}
          maxLength={LIMITS.noteLength}
        />
      </Column>
      <LeaveGuard hasChanges={note !== '' && !isSaved} />
    </Screen>
  );
};
