import { Typography } from '@mui/material';
import { type OfficeOrder, ordersApi } from '@sfr/contract';
import { countOf, LIMITS, type OrderAction } from '@sfr/domain';
import * as yup from 'yup';

import { useOfficeAction } from '../../../api';
import { FormDialog, InputField } from '../../../components';
import { useNotify } from '../../../hooks';

interface ActionWords {
  doing: (subject: string) => string;
  done: string;
  effect: string;
}

export const ACTION_WORDS: Record<OrderAction, ActionWords> = {
  hold: {
    doing: (subject) => `Hold ${subject}`,
    done: 'Held',
    effect: 'A held order stays out of every export until it is released.',
  },
  release: {
    doing: (subject) => `Release ${subject}`,
    done: 'Released',
    effect: 'A released order goes out with the next export.',
  },
  cancel: {
    doing: (subject) => `Cancel ${subject}`,
    done: 'Cancelled',
    effect:
      'A cancelled order is never exported, and this cannot be undone. The seller sees the reason at the next sync.',
  },
  billed: {
    doing: (subject) => `Mark ${subject} as billed`,
    done: 'Marked as billed:',
    effect:
      'Do this only once you have found the order in accounting. It then counts as exported and never goes out again. This cannot be undone.',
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
  const { doing, done, effect } = ACTION_WORDS[action];
  const isCancel = action === 'cancel';
  const subject = orders.length === 1 ? `order ${orders[0]?.documentLabel}` : countOf(orders.length, 'order');

  return (
    <FormDialog
      title={`${doing(subject)}?`}
      submitLabel={doing(subject)}
      danger={isCancel || action === 'billed'}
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
