import { Typography } from '@mui/material';
import { coverApi, handOverSchema } from '@sfr/contract';
import type { Weekday } from '@sfr/domain';
import { weekdayWords } from '@sfr/messages';

import { useOfficeAction } from '../../../api';
import { ChoiceField, FormDialog, validateWith } from '../../../components';
import { useNotify, useSellerChoices, useT } from '../../../hooks';
import { coverWords } from '../words';

const BLANK = { from: '', to: '', weekday: '' };

const toInput = ({ weekday, ...sellers }: typeof BLANK) => ({
  ...sellers,
  weekday: weekday === '' ? null : (Number(weekday) as Weekday),
});

export const HandOverDialog = ({ onClose }: { onClose: () => void }) => {
  const t = useT();
  const notify = useNotify();
  const sellers = useSellerChoices().filter(({ value }) => value !== '');
  const handOver = useOfficeAction(coverApi.handOver);
  const weekdays = Object.entries(weekdayWords).map(([value, day]) => ({ value, label: t(day) }));

  return (
    <FormDialog
      title={t(coverWords.handOverTitle)}
      submitLabel={t(coverWords.handOver)}
      initialValues={BLANK}
      validate={validateWith(handOverSchema, toInput)}
      onSubmit={async (values) => notify.success(t(coverWords.handedOver, await handOver({ body: toInput(values) })))}
      onClose={onClose}
    >
      <Typography color="textSecondary">{t(coverWords.handOverHint)}</Typography>
      <ChoiceField name="from" label={t(coverWords.giver)} choices={sellers} />
      <ChoiceField name="to" label={t(coverWords.taker)} choices={sellers} />
      <ChoiceField
        name="weekday"
        label={t(coverWords.routes)}
        choices={[{ value: '', label: t(coverWords.allRoutes) }, ...weekdays]}
      />
    </FormDialog>
  );
};
