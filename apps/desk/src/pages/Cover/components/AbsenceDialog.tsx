import { Stack, Typography } from '@mui/material';
import { absenceInputSchema, coverApi } from '@sfr/contract';

import { useOfficeAction } from '../../../api';
import { ChoiceField, FormDialog, InputField, validateWith } from '../../../components';
import { useNotify, useSellerChoices, useT, useToday } from '../../../hooks';
import { coverWords } from '../words';

/** No seller's code has spaces around it. */
const EVERYONE = ' everyone ';

export const AbsenceDialog = ({ isCover, onClose }: { isCover: boolean; onClose: () => void }) => {
  const t = useT();
  const notify = useNotify();
  const sellers = useSellerChoices().filter(({ value }) => value !== '');
  const add = useOfficeAction(coverApi.addAbsence);

  const blank = { seller: '', coveredBy: '', from: String(useToday()), to: '' };
  const toInput = ({ seller, coveredBy, from, to }: typeof blank) => ({
    seller: seller === EVERYONE ? null : seller,
    coveredBy: isCover ? coveredBy : null,
    from,
    to: to || from,
  });
  const save = async (values: typeof blank) => {
    const { stops } = await add({ body: toInput(values) });
    notify.success(t(coverWords.saved, { stops }));
  };

  return (
    <FormDialog
      title={t(isCover ? coverWords.coverTitle : coverWords.dayOffTitle)}
      submitLabel={t(coverWords.save)}
      initialValues={blank}
      validate={validateWith(absenceInputSchema, toInput)}
      onSubmit={save}
      onClose={onClose}
    >
      <Typography color="textSecondary">{t(isCover ? coverWords.coverHint : coverWords.dayOffHint)}</Typography>
      <ChoiceField
        name="seller"
        label={t(coverWords.absent)}
        choices={isCover ? sellers : [{ value: EVERYONE, label: t(coverWords.holiday) }, ...sellers]}
      />
      {isCover && <ChoiceField name="coveredBy" label={t(coverWords.coveredBy)} choices={sellers} />}
      <Stack direction="row" spacing={2}>
        <InputField name="from" type="date" label={t(coverWords.firstDay)} />
        <InputField name="to" type="date" label={t(coverWords.lastDay)} hint={t(coverWords.lastDayHint)} />
      </Stack>
    </FormDialog>
  );
};
