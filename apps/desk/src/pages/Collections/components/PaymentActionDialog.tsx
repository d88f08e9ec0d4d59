import { Typography } from '@mui/material';
import { collectionsApi, type OfficePayment } from '@sfr/contract';
import { LIMITS, type PaymentAction, sumOf } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { useOfficeAction } from '../../../api';
import { FormDialog, InputField, validateWith } from '../../../components';
import { useT } from '../../../hooks';
import { actionEffects, actionWords, paymentListWords } from '../words';

interface Props {
  action: PaymentAction;
  payments: OfficePayment[];
  onClose: () => void;
}

export const PaymentActionDialog = ({ action, payments, onClose }: Props) => {
  const t = useT();
  const act = useOfficeAction(collectionsApi.act);
  const needsReason = action === 'bounced';
  const reasonSchema = z
    .string()
    .trim()
    .min(needsReason ? 1 : 0, saying({ code: 'enter_reason' }))
    .max(LIMITS.noteLength);

  return (
    <FormDialog
      danger={needsReason}
      title={t(paymentListWords.someTitle, { count: payments.length, amount: sumOf(payments, ({ amount }) => amount) })}
      submitLabel={t(actionWords[action])}
      initialValues={{ reason: '' }}
      validate={validateWith(z.object({ reason: reasonSchema }))}
      onSubmit={({ reason }) => act({ body: { action, reason, documents: payments.map(({ document }) => document) } })}
      onClose={onClose}
    >
      <Typography>{t(actionEffects[action])}</Typography>
      <InputField
        name="reason"
        label={t(needsReason ? paymentListWords.reason : paymentListWords.optionalNote)}
        autoFocus
      />
    </FormDialog>
  );
};
