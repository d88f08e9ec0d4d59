import { discardCustomerChange, selectCustomerRejection } from '@sfr/offline';
import { useState } from 'react';

import { Dialog, Notice, ProblemNotice } from '../../../components';
import { useAppDispatch, useAppSelector, useTask, useT } from '../../../hooks';
import { customerWords } from '../words';

interface Props {
  customerId: string;
  onDiscarded: () => void;
}

/** Why the server refused the seller's last change, with a way to give it up. */
export const RefusedChange = ({ customerId, onDiscarded }: Props) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const reason = useAppSelector((state) => selectCustomerRejection(state, customerId));
  const { run, busy, problem } = useTask();
  const [asking, setAsking] = useState(false);
  if (reason === null) return null;

  const discard = () => void run(() => dispatch(discardCustomerChange(customerId)), onDiscarded);

  return (
    <>
      <Notice
        tone="danger"
        title={t(customerWords.rejected)}
        text={t(reason)}
        action={{ label: t(customerWords.giveUp), onPress: () => setAsking(true) }}
      />
      {asking && (
        <Dialog
          title={t(customerWords.giveUpTitle)}
          message={t(customerWords.giveUpEffect)}
          confirm={{ label: t(customerWords.giveUp), tone: 'danger', busy, onPress: discard }}
          onDismiss={() => setAsking(false)}
        >
          <ProblemNotice problem={problem} />
        </Dialog>
      )}
    </>
  );
};
