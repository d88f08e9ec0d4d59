import { type FollowedPromise, promiseStatusOf } from '@sfr/domain';
import { selectSellerCode, withdrawPromise } from '@sfr/offline';
import { useState } from 'react';

import { Dialog, Notice, ProblemNotice } from '../../../components';
import { useAppDispatch, useAppSelector, useT, useTask, useToday } from '../../../hooks';
import { promiseWords } from '../words';

const LOOKS = {
  open: { tone: 'info', words: promiseWords.open },
  kept: { tone: 'success', words: promiseWords.kept },
  broken: { tone: 'warning', words: promiseWords.broken },
} as const;

export const PromiseNotice = ({ promise }: { promise: FollowedPromise }) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const status = promiseStatusOf(promise, useToday());
  const isOwn = useAppSelector(selectSellerCode) === promise.sellerCode;
  const [isAsking, setAsking] = useState(false);
  const { run, busy, problem } = useTask();

  const { amount, paid, dueOn: day, customerId } = promise;
  const promised = t(LOOKS[status].words, { amount, day });
  const text = status !== 'kept' && paid > 0 ? `${promised} ${t(promiseWords.paidSoFar, { paid })}` : promised;
  const remove = () =>
    void run(
      () => dispatch(withdrawPromise(customerId)),
      () => setAsking(false),
    );

  return (
    <>
      <Notice
        tone={LOOKS[status].tone}
        icon="handshake-outline"
        text={text}
        action={
          status === 'open' && isOwn ? { label: t(promiseWords.withdraw), onPress: () => setAsking(true) } : undefined
        }
      />
      {isAsking && (
        <Dialog
          title={t(promiseWords.withdrawTitle)}
          message={text}
          confirm={{ label: t(promiseWords.withdraw), tone: 'danger', busy, onPress: remove }}
          onDismiss={() => setAsking(false)}
        >
          <ProblemNotice problem={problem} />
        </Dialog>
      )}
    </>
  );
};
