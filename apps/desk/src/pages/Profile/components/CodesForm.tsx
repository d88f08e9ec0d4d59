import { Alert, Box, Stack, Typography } from '@mui/material';
import { type Account, profileApi, type SavedProfile } from '@sfr/contract';
import { codeFieldsOf, codesToConfirm, type FormatSummary, taxCodeField, unitCodeField } from '@sfr/exchange/portable';

import { useOfficeAction } from '../../../api';
import { FormFailure, InputField, LeaveGuard, OfficeForm, SubmitButton, useFieldLook } from '../../../components';
import { useFormats, useNotify } from '../../../hooks';

const ACCOUNT_LABELS: Record<Account, string> = {
  receivableAccount: 'Receivables account',
  salesAccount: 'Sales account',
  discountAccount: 'Discounts account',
  taxAccount: 'Tax account',
};

interface Props {
  format: FormatSummary;
  saved: SavedProfile;
}

/** `field` is the code's name in an edit. */
const CodeField = ({ field, ...input }: { field: string; name: string; label: string }) => {
  useFieldLook(field, input);
  return <InputField {...input} />;
};

export const CodesForm = ({ format, saved }: Props) => {
  const change = useOfficeAction(profileApi.changeCodes);
  const formats = useFormats();
  const notify = useNotify();
  const { accounts, usesTaxCodes, usesUnitCodes, label } = format;
  if (accounts.length === 0 && !usesTaxCodes && !usesUnitCodes) {
    return (
      <Typography color="textSecondary">
        {label} carries no account or tax codes, so there is nothing to confirm.
      </Typography>
    );
  }

  const initialValues = codesToConfirm(format.name, saved);
  const isConfirmed = saved.profile.codes.some((codes) => codes.format === format.name);

  return (
    <OfficeForm
      initialValues={initialValues}
      toFields={codeFieldsOf}
      onSubmit={async (_values, { base, ...codes }) => {
        await change({ params: { format: format.name }, body: { codes: codes as Record<string, string>, base } });
        notify.success(`The codes for ${label} are confirmed`);
      }}
    >
      <Stack spacing={2} sx={{ maxWidth: 560 }}>
        {!isConfirmed && (
          <Alert severity="warning">These are defaults. Compare them with your own books, then confirm.</Alert>
        )}
        {accounts.map((account) => (
          <InputField key={account} name={account} label={ACCOUNT_LABELS[account]} />
        ))}
        {usesTaxCodes &&
          initialValues.taxCodes.map(({ rate }, index) => (
            <CodeField
              key={rate}
              field={taxCodeField(rate)}
              name={`taxCodes.${index}.code`}
              label={`Tax code for ${formats.percent(rate)}`}
            />
          ))}
        {usesUnitCodes &&
          initialValues.unitCodes.map(({ unit }, index) => (
            <CodeField
              key={unit}
              field={unitCodeField(unit)}
              name={`unitCodes.${index}.code`}
              label={unit ? `Unit for "${unit}" (optional)` : 'Unit for products with none (optional)'}
            />
          ))}
        <FormFailure />
        <LeaveGuard />
        <Box>
          <SubmitButton>{isConfirmed ? 'Save' : 'Confirm the codes'}</SubmitButton>
        </Box>
      </Stack>
    </OfficeForm>
  );
};
