import { Box, Stack } from '@mui/material';
import { profileApi, profileChangeSchema, type SavedProfile } from '@sfr/contract';
import { documentLabel } from '@sfr/domain';
import { formatLabel, usualFormat } from '@sfr/exchange/portable';
import { useFormikContext } from 'formik';

import { useOfficeAction } from '../../../api';
import {
  ChoiceField,
  FormFailure,
  InputField,
  LeaveGuard,
  NumberField,
  OfficeForm,
  Section,
  SubmitButton,
  validateWith,
} from '../../../components';
import { useNotify, useT, useCan } from '../../../hooks';
import { formatChoices } from '../formatChoices';
import { profileWords } from '../words';

const valuesOf = ({
  profile: { format, paymentFormat, dateOrder, documentPrefix, closedThrough },
  nextDocument,
}: SavedProfile) => ({
  format,
  paymentFormat: paymentFormat ?? '',
  dateOrder,
  documentPrefix,
  nextDocument,
  closedThrough: closedThrough ?? '',
});

type Values = ReturnType<typeof valuesOf>;

const toFields = (values: Values) => ({
  ...values,
  paymentFormat: values.paymentFormat || null,
  closedThrough: values.closedThrough || null,
});

const Fields = ({ saved }: { saved: SavedProfile }) => {
  const t = useT();
  const { values } = useFormikContext<Values>();
  const disabled = !useCan()(profileApi.change);
  const followed = formatLabel(
    usualFormat('payments', { ...saved.profile, format: values.format, paymentFormat: null }),
  );
  return (
    <Stack spacing={2.5} sx={{ maxWidth: 560, pt: 1 }}>
      <ChoiceField
        name="format"
        disabled={disabled}
        label={t(profileWords.format)}
        choices={formatChoices(t, saved.profile, 'orders')}
        hint={t(profileWords.formatHint)}
      />
      <ChoiceField
        name="paymentFormat"
        disabled={disabled}
        label={t(profileWords.paymentFormat)}
        choices={[
          { value: '', label: t(profileWords.followsOrders, { format: followed }) },
          ...formatChoices(t, saved.profile, 'payments'),
        ]}
      />
      <ChoiceField
        name="dateOrder"
        disabled={disabled}
        label={t(profileWords.dateOrder)}
        choices={[
          { value: 'dmy', label: t(profileWords.dayFirst) },
          { value: 'mdy', label: t(profileWords.monthFirst) },
        ]}
        hint={t(profileWords.dateOrderHint)}
      />
      <Stack direction="row" spacing={2}>
        <InputField
          name="documentPrefix"
          disabled={disabled}
          label={t(profileWords.prefix)}
          hint={t(profileWords.prefixHint)}
        />
        <NumberField
          name="nextDocument"
          disabled={disabled}
          label={t(profileWords.nextDocument)}
          decimals={0}
          hint={t(profileWords.nextDocumentHint, {
            name: documentLabel(values.nextDocument || saved.nextDocument, values.documentPrefix),
          })}
        />
      </Stack>
      <InputField
        name="closedThrough"
        disabled={disabled}
        label={t(profileWords.closedThrough)}
        type="date"
        hint={t(profileWords.closedThroughHint)}
      />
      <FormFailure />
      <LeaveGuard />
      {!disabled && (
        <Box>
          <SubmitButton>{t(profileWords.save)}</SubmitButton>
        </Box>
      )}
    </Stack>
  );
};

export const GeneralForm = ({ saved }: { saved: SavedProfile }) => {
  const t = useT();
  const change = useOfficeAction(profileApi.change);
  const notify = useNotify();

  return (
    <Section title={t(profileWords.general)}>
      <OfficeForm
        initialValues={valuesOf(saved)}
        toFields={toFields}
        validate={validateWith(profileChangeSchema, toFields)}
        onSubmit={async (_values, edit) => {
          await change({ body: edit });
          notify.success(t(profileWords.saved));
        }}
      >
        <Fields saved={saved} />
      </OfficeForm>
    </Section>
  );
};
