import { onAccountOf } from '@sfr/domain';
import type { Translator } from '@sfr/messages';
import { collectPayment, type NewPayment, selectCustomer } from '@sfr/offline';
import { useEffect, useState } from 'react';

import { Button, Dialog, LeaveGuard, ProblemNotice, Screen, Segments, Text } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useT, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { AmountPane } from './components/AmountPane';
import { PaymentFacts } from './components/PaymentFacts';
import { SharesPane } from './components/SharesPane';
import { usePaymentDraft } from './usePaymentDraft';
import { collectWords } from './words';

const NUMBERS_NAMED = 2;

const destinationOf = (payment: NewPayment, t: Translator): string => {
  const numbers = payment.allocations.map(({ number }) => number || t(collectWords.noNumber));
  const onAccount = onAccountOf(payment);
  const invoices =
    numbers.length > NUMBERS_NAMED
      ? t(collectWords.goesToMany, { count: numbers.length })
      : t(collectWords.goesTo, { numbers });
  return [numbers.length > 0 && invoices, onAccount > 0 && t(collectWords.leftOnAccount, { amount: onAccount })]
    .filter(Boolean)
    .join(' · ');
};

export const CollectScreen = ({ route: { params } }: ScreenProps<'Collect'>) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const customer = useAppSelector((state) => selectCustomer(state, params.customerId));
  const draft = usePaymentDraft(params.customerId, params);
  const { run, busy, problem: failure } = useTask();
  const [view, setView] = useState<'amount' | 'invoices'>('amount');
  // What the seller is asked about is what is stored, whatever a sync changes meanwhile.
  const [asked, setAsked] = useState<NewPayment | null>(null);
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const { payment, problem } = draft;

  useEffect(() => {
    if (paymentId !== null) navigation.replace('Receipt', { paymentId });
  }, [navigation, paymentId]);

  const issue = (confirmed: NewPayment) =>
    void run(
      () => dispatch(collectPayment(confirmed)),
      ({ id }) => setPaymentId(id),
    ).then(() => setAsked(null));

  const views = [
    { value: 'amount', label: t(collectWords.amount) },
    { value: 'invoices', label: t(collectWords.invoices), count: payment.allocations.length },
  ] as const;

  return (
    <Screen
      title={t(collectWords.collect)}
      subtitle={customer?.name}
      scroll={view === 'amount'}
      top={<Segments label={t(collectWords.view)} options={views} value={view} onChange={setView} />}
      footer={
        <>
          <ProblemNotice problem={failure} />
          <Text aria-live="polite" variant="detail" tone={problem && payment.amount > 0 ? 'danger' : 'text'}>
            {problem ? t(problem) : destinationOf(payment, t)}
          </Text>
          <Button
            label={problem ? t(collectWords.collect) : t(collectWords.collectAmount, { amount: payment.amount })}
            disabled={problem !== null || paymentId !== null}
            onPress={() => setAsked(payment)}
          />
        </>
      }
    >
      {view === 'amount' ? (
        <AmountPane draft={draft} />
      ) : (
        <SharesPane
          draft={draft}
          onChoose={(invoiceId) => {
            draft.typeInto(invoiceId);
            setView('amount');
          }}
        />
      )}
      {asked && (
        <Dialog
          title={t(collectWords.confirmTitle, { amount: asked.amount })}
          confirm={{ label: t(collectWords.confirm), busy, onPress: () => issue(asked) }}
          dismissLabel={t(collectWords.review)}
          onDismiss={() => setAsked(null)}
        >
          <PaymentFacts payment={asked} />
          <Text variant="detail">{t(collectWords.confirmText)}</Text>
        </Dialog>
      )}
      <LeaveGuard hasChanges={draft.isChanged && paymentId === null} />
    </Screen>
  );
};
