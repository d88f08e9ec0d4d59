import { countOf } from '@sfr/domain';
import { DEFAULT_PURGE_DAYS, purgeSentOrders } from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { object, string } from 'yup';

import { Button, Column, FormField, ProblemNotice, Screen, Text, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useTask } from '../../hooks';

const DAYS_RULE = 'Enter a whole number of days, from 0 to 9999';

const purgeSchema = object({
  days: string()
    .required(DAYS_RULE)
    .matches(/^\d{1,4}$/, DAYS_RULE),
});

export const PurgeScreen = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const { run, busy, problem } = useTask();

  const finish = (count: number) => {
    showMessage(count === 0 ? 'No uploaded order is that old' : `${countOf(count, 'order')} purged`);
    navigation.goBack();
  };

  const form = useFormik({
    initialValues: { days: String(DEFAULT_PURGE_DAYS) },
    validationSchema: purgeSchema,
    onSubmit: ({ days }) => run(() => dispatch(purgeSentOrders(Number(days))), finish),
  });

  return (
    <Screen
      title="Purge uploaded orders"
      scroll
      footer={<Button tone="danger" label="Purge" busy={busy} onPress={() => void form.submitForm()} />}
    >
      <FormikProvider value={form}>
        <Column padded>
          <Text tone="muted">
            The office keeps these orders, but the reports on this phone will no longer count them. Drafts, ready and
            rejected orders are never purged.
          </Text>
          <FormField name="days" label="Older than, in days" inputMode="numeric" selectTextOnFocus />
          <ProblemNotice problem={problem} />
        </Column>
      </FormikProvider>
    </Screen>
  );
};
