import { type CustomerDetails, customerProblems } from '@sfr/domain';
import { saveCustomer, selectCustomer } from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';

import { Button, Column, Notice, ProblemNotice, Screen, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { CustomerFields } from './components/CustomerFields';
import { LeaveGuard } from './components/LeaveGuard';
import { RefusedChange } from './components/RefusedChange';

const BLANK: CustomerDetails = {
  taxId: '',
  name: '',
  contact: '',
  phone: '',
  address: '',
  area: '',
  priceListId: null,
  lat: null,
  lng: null,
};

export const CustomerFormScreen = ({ route }: ScreenProps<'CustomerForm'>) => {
  const id = route.params?.customerId;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const customer = useAppSelector((state) => (id === undefined ? undefined : selectCustomer(state, id)));
  const { run, busy, problem } = useTask();
  const [ending, setEnding] = useState<'saved' | 'discarded' | null>(null);

  const finishSaving = (customerId: string) => {
    const open = { label: 'Open', onPress: () => navigation.navigate('Visit', { customerId }) };
    showMessage('Customer saved on this phone', id === undefined ? open : undefined);
    setEnding('saved');
  };

  const form = useFormik<CustomerDetails>({
    initialValues: customer ?? BLANK,
    validate: customerProblems,
    onSubmit: (details) => run(() => dispatch(saveCustomer({ id, details })), finishSaving),
  });

  // Leaving waits for a render, by which the guard has stood down.
  useEffect(() => {
    if (ending === 'saved') navigation.goBack();
    if (ending === 'discarded') navigation.popToTop();
  }, [ending, navigation]);

  return (
    <Screen
      title={id === undefined ? 'New customer' : 'Edit customer'}
      subtitle={customer?.name}
      scroll
      footer={
        <>
          <ProblemNotice problem={problem} />
          {form.submitCount > 0 && !form.isValid && <Notice tone="danger" text="Correct the fields marked in red." />}
          <Button label="Save" busy={busy} onPress={() => void form.submitForm()} />
        </>
      }
    >
      <FormikProvider value={form}>
        <Column padded>
          {id !== undefined && <RefusedChange customerId={id} onDiscarded={() => setEnding('discarded')} />}
          <CustomerFields customer={customer} />
        </Column>
      </FormikProvider>
      <LeaveGuard hasChanges={form.dirty && ending === null} />
    </Screen>
  );
};
