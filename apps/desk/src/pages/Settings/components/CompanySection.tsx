import { Box, Stack } from '@mui/material';
import { companyApi, type CompanySettings, companySettingsSchema } from '@sfr/contract';
import { BILLING_WINDOW_DAYS, type Decimals, DISCOUNT_DECIMALS, ORDER_DECIMALS, TAX_RATE_DECIMALS } from '@sfr/domain';
import { LANGUAGE_NAMES, LANGUAGES } from '@sfr/messages';

import { useOfficeAction } from '../../../api';
import {
  CheckField,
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
import { useCan, useCompany, useNotify, useT } from '../../../hooks';

import { companyWords } from './companyWords';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const toValues = ({ id, role, ...company }: ReturnType<typeof useCompany>) => ({
  ...company,
  decimals: String(company.decimals),
  ageingEdges: company.ageingEdges.join(', '),
});

const toSettings = (values: ReturnType<typeof toValues>) => ({
  ...values,
  decimals: Number(values.decimals) as Decimals,
  ageingEdges: values.ageingEdges
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number),
});

export const CompanySection = () => {
  const company = useCompany();
  const change = useOfficeAction(companyApi.change);
  const notify = useNotify();

  const t = useT();
  const canChange = useCan()(companyApi.change);

  const save = async (_values: unknown, edit: Partial<CompanySettings>) => {
    await change({ body: edit });
    notify.success(t(companyWords.saved));
  };

  return (
    <Section title={t(companyWords.title)}>
      <OfficeForm
        initialValues={toValues(company)}
        toFields={toSettings}
        validate={validateWith(companySettingsSchema, toSettings)}
        onSubmit={save}
      >
        <Stack component="fieldset" disabled={!canChange} spacing={2} sx={{ border: 0, m: 0, p: 0, minWidth: 0 }}>
          <Box
            sx={{
              display: 'grid',
              gridTemplateColumns: 'repeat(auto-fill, minmax(min(280px, 100%), 1fr))',
              gap: 2,
              pt: 1,
            }}
          >
            <InputField name="name" label={t(companyWords.name)} hint={t(companyWords.nameHint)} />
            <ChoiceField
              name="language"
              label={t(companyWords.language)}
              hint={t(companyWords.languageHint)}
              choices={LANGUAGE_CHOICES}
              disabled={!canChange}
            />
            <InputField name="currency" label={t(companyWords.currency)} hint={t(companyWords.currencyHint)} />
            <InputField name="timeZone" label={t(companyWords.timeZone)} hint={t(companyWords.timeZoneHint)} />
            <NumberField
              name="taxRate"
              asPercent
              min={0}
              max={100}
              decimals={TAX_RATE_DECIMALS - 2}
              label={t(companyWords.taxRate)}
              hint={t(companyWords.taxRateHint)}
            />
            <ChoiceField
              name="decimals"
              label={t(companyWords.decimals)}
              hint={t(companyWords.decimalsHint)}
              choices={ORDER_DECIMALS.map((decimals) => ({
                value: String(decimals),
                label: t(companyWords.roundedTo, { decimals }),
              }))}
              disabled={!canChange}
            />
            <NumberField
              name="maxDiscountPct"
              min={0}
              max={100}
              decimals={DISCOUNT_DECIMALS}
              label={t(companyWords.discount)}
              hint={t(companyWords.discountHint)}
            />
            <InputField
              name="defaultPriceListId"
              label={t(companyWords.priceList)}
              hint={t(companyWords.priceListHint)}
            />
            <InputField name="ageingEdges" label={t(companyWords.edges)} hint={t(companyWords.edgesHint)} />
            <NumberField
              name="unbilledDays"
              min={1}
              max={BILLING_WINDOW_DAYS}
              decimals={0}
              label={t(companyWords.unbilledDays)}
              hint={t(companyWords.unbilledDaysHint)}
            />
            <NumberField
              name="holdOverdueDays"
              min={0}
              decimals={0}
              label={t(companyWords.holdOverdue)}
              hint={t(companyWords.holdOverdueHint)}
            />
          </Box>
          <CheckField
            name="holdOverLimit"
            label={t(companyWords.holdOverLimit)}
            hint={t(companyWords.holdOverLimitHint)}
          />
          <CheckField name="holdNewCustomers" label={t(companyWords.holdNew)} hint={t(companyWords.holdNewHint)} />
          <CheckField
            name="blockOutOfStock"
            label={t(companyWords.blockOutOfStock)}
            hint={t(companyWords.blockOutOfStockHint)}
          />
          <CheckField name="showPricesWithTax" label={t(companyWords.withTax)} hint={t(companyWords.withTaxHint)} />
          <CheckField name="collecting" label={t(companyWords.collecting)} hint={t(companyWords.collectingHint)} />
          <CheckField name="trackingEnabled" label={t(companyWords.tracking)} hint={t(companyWords.trackingHint)} />
          <FormFailure />
          <LeaveGuard />
          {canChange && <SubmitButton sx={{ alignSelf: 'start' }}>{t(companyWords.save)}</SubmitButton>}
        </Stack>
      </OfficeForm>
    </Section>
  );
};
