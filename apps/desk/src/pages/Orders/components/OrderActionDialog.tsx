import { Typography } from '@mui/material';
import { type OfficeOrder, ordersApi } from '@sfr/contract';
import { LIMITS, type OrderAction } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as yup from 'yup';

import { useOfficeAction } from '../../../api';
import { FormDialog, InputField } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { countWords } from '../../Batches/words';
import { ordersWords, actionWords, doneWords, effectWords } from '../words';

const reason = yup
  .string()
  .trim()
  .max(LIMITS.noteLength, saying({ code: 'field_too_long', params: { most: LIMITS.noteLength } }));

interface Props {
  action: OrderAction;
  orders: readonly OfficeOrder[];
  onClose: () => void;
}

export const OrderActionDialog = ({ action, orders, onClose }: Props) => {
  const t = useT();
  const act = useOfficeAction(ordersApi.act);
  const notify = useNotify();
  const isCancel = action === 'cancel';
  const subject =
    orders.length === 1
      ? t(ordersWords.oneOrder, { name: orders[0]?.documentLabel ?? '' })
      : t(countWords.orders, { count: orders.length });
  const doing = t(actionWords[action], { subject });

  return (
    <FormDialog
      title={t(ordersWords.asking, { action: doing })}
      submitLabel={doing}
      danger={isCancel || action === 'billed'}
      initialValues={{ reason: '' }}
      validationSchema={yup.object({ reason: isCancel ? reason.required(saying({ code: 'enter_reason' })) : reason })}
      onSubmit={async (values) => {
        await act({ body: { action, documents: orders.map((order) => order.document), reason: values.reason } });
        notify.success(t(doneWords[action], { subject }));
      }}
      onClose={onClose}
    >
      <Typography>{t(effectWords[action])}</Typography>
      <InputField name="reason" label={isCancel ? t(ordersWords.reason) : t(ordersWords.optionalReason)} autoFocus />
    </FormDialog>
  );
};
