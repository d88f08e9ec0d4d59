import { Box, Stack } from '@mui/material';
import { companyApi, companySettingsSchema, type OfficeCompany } from '@sfr/contract';
import { parseTypedDecimal } from '@sfr/domain';

import { useOfficeAction } from '../../../api';
import {
  CheckField,
  FormFailure,
  InputField,
  LeaveGuard,
  OfficeForm,
  Section,
  SubmitButton,
  validateWith,
} from '../../../components';
import { useCompany, useNotify } from '../../../hooks';

/** Moves the decimal point in the text, since multiplying would turn 0.07 into 7.000000000000001. */
const shifted = (value: number, places: number) => Number(`${value}e${places}`);

const toValues = ({ id, ...company }: OfficeCompany) => ({
  ...company,
  taxRate: String(shifted(company.taxRate, 2)),
  maxDiscountPct: String(company.maxDiscountPct),
  ageingEdges: company.ageingEdges.join(', '),
});

type Values = ReturnType<typeof toValues>;

const toSettings = (values: Values) => ({
  ...values,
  taxRate: shifted(parseTypedDecimal(values.taxRate) ?? NaN, -2),
  maxDiscountPct: parseTypedDecimal(values.maxDiscountPct) ?? NaN,
  ageingEdges: values.ageingEdges
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number),
});

const validate = (values: Values) => {
  const errors = validateWith(companySettingsSchema, toSettings)(values);
  return errors.taxRate ? { ...errors, taxRate: 'Enter a percentage from 0 to 100' } : errors;
};

export const CompanySection = () => {
  const company = useCompany();
  const change = useOfficeAction(companyApi.change);
  const notify = useNotify();

  const save = async (values: Values) => {
    await change({ body: toSettings(values) });
    notify.success('Saved. Sellers get it with their next download.');
  };

  return (
    <Section title="Company">
      <OfficeForm initialValues={toValues(company)} validate={validate} onSubmit={save}>
        <Stack spacing={2}>
          <Box
            sx={{
              display: 'grid',
              gridTemplateColumns: 'repeat(auto-fill, minmax(min(280px, 100%), 1fr))',
              gap: 2,
              pt: 1,
            }}
          >
            <InputField name="name" label="Name" hint="On receipts and statements." />
            <InputField name="currency" label="Currency" hint="A code such as USD. Changing it converts nothing." />
            <InputField
              name="timeZone"
              label="Time zone"
              hint="It decides the company's day, such as America/Bogota."
            />
            <InputField name="taxRate" label="Tax rate, %" hint="Orders taken at an earlier rate are held for you." />
            <InputField
              name="maxDiscountPct"
              label="Discount limit, %"
              hint="The most that a seller may give on a line."
            />
            <InputField
              name="defaultPriceListId"
              label="Default price list"
              hint="For customers with no list of their own."
            />
            <InputField
              name="ageingEdges"
              label="Ageing edges"
              hint="The last day of each bucket, such as 30, 60, 90."
            />
          </Box>
          <CheckField
            name="blockOutOfStock"
            label="Block out-of-stock products"
            hint="Sellers cannot order a product whose stock is 0 or less."
          />
          <CheckField
            name="trackingEnabled"
            label="Track sellers' positions"
            hint="Only while the app is open. Tell your sellers before you turn it on."
          />
          <FormFailure />
          <LeaveGuard />
          <SubmitButton sx={{ alignSelf: 'start' }}>Save settings</SubmitButton>
        </Stack>
      </OfficeForm>
    </Section>
  );
};
