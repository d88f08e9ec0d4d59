import { Typography } from '@mui/material';
import { type OfficeOrder, ordersApi } from '@sfr/contract';
import { countOf, LIMITS, type OrderAction } from '@sfr/domain';
import * as yup from 'yup';

import { useOfficeAction } from '../../../api';
import { FormDialog, InputField } from '../../../components';
import { useNotify } from '../../../hooks';

export const ACTION_WORDS: Record<OrderAction, { verb: string; done: string; effect: string }> = {
  hold: { verb: 'Hold', done: 'Held', effect: 'A held order stays out of every export until it is released.' },
  release: { verb: 'Release', done: 'Released', effect: 'A released order goes out with the next export.' },
  cancel: {
    verb: 'Cancel',
    done: 'Cancelled',
    effect:
      'A cancelled order is never exported, and this cannot be undone. The seller sees the reason at the next sync.',
  },
};

const reason = yup.string().trim().max(LIMITS.noteLength, `Use at most ${LIMITS.noteLength} characters`);

interface Props {
  action: OrderAction;
  orders: readonly OfficeOrder[];
  onClose: () => void;
}

export const OrderActionDialog = ({ action, orders, onClose }: Props) => {
  const act = useOfficeAction(ordersApi.act);
  const notify = useNotify();
  const { verb, done, effect } = ACTION_WORDS[action];
  const isCancel = action === 'cancel';
  const subject = orders.length === 1 ? `order ${orders[0]?.documentLabel}` : countOf(orders.length, 'order');

  return (
    <FormDialog
      title={`${verb} ${subject}?`}
      submitLabel={`${verb} ${subject}`}
      danger={isCancel}
      initialValues={{ reason: '' }}
      validationSchema={yup.object({ reason: isCancel ? reason.required('Give the reason') : reason })}
      onSubmit={async (values) => {
        await act({ body: { action, documents: orders.map((order) => order.document), reason: values.reason } });
        notify.success(`${done} ${subject}`);
      }}
      onClose={onClose}
    >
      <Typography>{effect}</Typography>
      <InputField name="reason" label={isCancel ? 'Reason' : 'Reason (optional)'} autoFocus />
    </FormDialog>
  );
};
