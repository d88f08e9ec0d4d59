import { Alert, Box, Stack, Typography } from '@mui/material';
import { type Account, type FormatCodes, profileApi, type SavedProfile } from '@sfr/contract';
import { codesOf, type FormatSummary } from '@sfr/exchange/portable';

import { useOfficeAction } from '../../../api';
import { FormFailure, InputField, LeaveGuard, OfficeForm, SubmitButton } from '../../../components';
import { useCompany, useFormats, useNotify } from '../../../hooks';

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

/** The saved or default codes, with a field for each rate and unit that orders can have. */
const valuesOf = ({ format, saved: { profile, taxRates, units } }: Props, taxRate: number): FormatCodes => {
  const codes = codesOf(format.name, profile, taxRate);
  const taxCodeOf = (rate: number) =>
    codesOf(format.name, profile, rate).taxCodes.find((tax) => tax.rate === rate)?.code;
  const rates = new Set([...taxRates, ...codes.taxCodes.map((tax) => tax.rate)]);
  const unitCodes = new Map(codes.unitCodes.map(({ unit, code }) => [unit, code]));
  return {
    ...codes,
    taxCodes: [...rates].map((rate) => ({ rate, code: taxCodeOf(rate) ?? '' })),
    unitCodes: [...new Set([...units, ...unitCodes.keys()])].map((unit) => ({ unit, code: unitCodes.get(unit) ?? '' })),
  };
};

export const CodesForm = ({ format, saved }: Props) => {
  const change = useOfficeAction(profileApi.change);
  const { taxRate } = useCompany();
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

  const initialValues = valuesOf({ format, saved }, taxRate);
  const isConfirmed = saved.profile.codes.some((codes) => codes.format === format.name);
  const filledIn = (values: FormatCodes) => ({
    ...values,
    unitCodes: values.unitCodes.filter(({ code }) => code.trim()),
  });

  return (
    <OfficeForm
      initialValues={initialValues}
      onSubmit={async (values) => {
        await change({ body: { codes: filledIn(values) } });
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
            <InputField key={rate} name={`taxCodes.${index}.code`} label={`Tax code for ${formats.percent(rate)}`} />
          ))}
        {usesUnitCodes &&
          initialValues.unitCodes.map(({ unit }, index) => (
            <InputField
              key={unit}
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
