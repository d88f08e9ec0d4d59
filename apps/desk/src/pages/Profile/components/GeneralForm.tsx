import { Box, Stack } from '@mui/material';
import { profileApi, profileChangeSchema, type SavedProfile } from '@sfr/contract';
import { documentLabel } from '@sfr/domain';
import { listFormats } from '@sfr/exchange/portable';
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
import { useNotify } from '../../../hooks';
import { formatChoices } from '../formatChoices';

const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first (31/12/2027)' },
  { value: 'mdy', label: 'Month first (12/31/2027)' },
];

const valuesOf = ({ profile: { format, dateOrder, documentPrefix, closedThrough }, nextDocument }: SavedProfile) => ({
  format,
  dateOrder,
  documentPrefix,
  nextDocument,
  closedThrough: closedThrough ?? '',
});

type Values = ReturnType<typeof valuesOf>;

const toFields = (values: Values) => ({ ...values, closedThrough: values.closedThrough || null });

const Fields = ({ saved }: { saved: SavedProfile }) => {
  const { values } = useFormikContext<Values>();
  const followDateOrder = listFormats(saved.profile).filter((format) => format.usesDateOrder);
  return (
    <Stack spacing={2.5} sx={{ maxWidth: 560, pt: 1 }}>
      <ChoiceField
        name="format"
        label="Format"
        choices={formatChoices(saved.profile)}
        hint="Exports use it unless told otherwise."
      />
      <ChoiceField
        name="dateOrder"
        label="Date order"
        choices={DATE_ORDERS}
        hint={`For ${followDateOrder.map((format) => format.label).join(' and ')}, whose editions differ.`}
      />
      <Stack direction="row" spacing={2}>
        <InputField name="documentPrefix" label="Document prefix" hint="Also for orders that are waiting." />
        <NumberField
          name="nextDocument"
          label="Next document number"
          decimals={0}
          hint={`The next order uploaded is ${documentLabel(values.nextDocument || saved.nextDocument, values.documentPrefix)}.`}
        />
      </Stack>
      <InputField
        name="closedThrough"
        label="Books closed through"
        type="date"
        hint="A late order keeps its own date and is posted on the first open day. Leave blank if none are closed."
      />
      <FormFailure />
      <LeaveGuard />
      <Box>
        <SubmitButton>Save</SubmitButton>
      </Box>
    </Stack>
  );
};

export const GeneralForm = ({ saved }: { saved: SavedProfile }) => {
  const change = useOfficeAction(profileApi.change);
  const notify = useNotify();

  return (
    <Section title="Format, numbering and closed books">
      <OfficeForm
        initialValues={valuesOf(saved)}
        toFields={toFields}
        validate={validateWith(profileChangeSchema, toFields)}
        onSubmit={async (_values, edit) => {
          await change({ body: edit });
          notify.success('The profile is saved');
        }}
      >
        <Fields saved={saved} />
      </OfficeForm>
    </Section>
  );
};
