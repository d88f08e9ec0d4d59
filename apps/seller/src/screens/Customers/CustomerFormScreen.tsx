import { type CustomerDetails, type CustomerProblems, detailsOf, isSameValue, problemsInEdit } from '@sfr/domain';
import { saying } from '@sfr/messages';
import {
  saveCustomer,
  selectCustomer,
  selectCustomerChanges,
  selectCustomerDraft,
  waitingNoticeOf,
} from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';

import { Button, Column, Notice, ProblemNotice, Screen, useSnackbar, LeaveGuard } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useAppStore, useT, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { CustomerFields } from './components/CustomerFields';
import { RefusedChange } from './components/RefusedChange';
import { useCustomerDraft } from './useCustomerDraft';
import { customerWords } from './words';

const errorsOf = (problems: CustomerProblems) =>
  Object.fromEntries(Object.entries(problems).map(([field, problem]) => [field, saying(problem)]));

export const CustomerFormScreen = ({ route }: ScreenProps<'CustomerForm'>) => {
  const t = useT();
  const id = route.params?.customerId;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const customer = useAppSelector((state) => (id === undefined ? undefined : selectCustomer(state, id)));
  const change = useAppSelector((state) => (id === undefined ? undefined : selectCustomerChanges(state).get(id)));
  const waitingNotice = change && waitingNoticeOf(change);
  const store = useAppStore();
  const [draft] = useState(() => selectCustomerDraft(store.getState(), id));
  // A download may change the customer while the form is open. Only what differs from this is the seller's.
  const [start] = useState(() => draft?.start ?? detailsOf(customer ?? {}));
  const { run, busy, problem } = useTask();
  const [ending, setEnding] = useState<'saved' | 'discarded' | 'left' | null>(null);

  const finishSaving = (customerId: string) => {
    const open = { label: t(customerWords.open), onPress: () => navigation.navigate('Visit', { customerId }) };
    showMessage(t(customerWords.saved), id === undefined ? open : undefined);
    setEnding('saved');
  };

  const form = useFormik<CustomerDetails>({
    initialValues: draft?.details ?? start,
    validate: (details) => errorsOf(problemsInEdit(details, customer && start)),
    onSubmit: (details) => run(() => dispatch(saveCustomer({ id, details, start })), finishSaving),
  });

  const dropDraft = useCustomerDraft({ id, start, details: form.values, isClosing: busy || ending !== null });
  const hasChanges = !isSameValue(form.values, start) && ending === null;
  const giveUp = () => {
    dropDraft();
    setEnding('discarded');
  };

  // Leaving waits for a render, by which the guard has stood down.
  useEffect(() => {
    if (ending === 'saved') navigation.goBack();
    if (ending === 'discarded') navigation.popToTop();
  }, [ending, navigation]);

  return (
    <Screen
      title={id === undefined ? t(customerWords.newCustomer) : t(customerWords.editCustomer)}
      subtitle={customer?.name}
      scroll
      footer={
        <>
          <ProblemNotice problem={problem} />
          {form.submitCount > 0 && !form.isValid && <Notice tone="danger" text={t(customerWords.correctFields)} />}
          <Button label={t(customerWords.save)} busy={busy} onPress={() => void form.submitForm()} />
        </>
      }
    >
      <FormikProvider value={form}>
        <Column padded>
          {id !== undefined && <RefusedChange customerId={id} onDiscarded={giveUp} />}
          {waitingNotice && <Notice tone="warning" text={t(waitingNotice)} />}
          {draft && <Notice text={t(customerWords.draftBack)} />}
          <CustomerFields customer={customer} />
        </Column>
      </FormikProvider>
      <LeaveGuard
        hasChanges={hasChanges}
        onDiscard={() => {
          dropDraft();
          setEnding('left');
        }}
      />
    </Screen>
  );
};
