import { confirmOrder, type LocalOrder, selectLineNotices } from '@sfr/offline';
import { useState } from 'react';

import { Button, Dialog, Notice, Row, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats } from '../../../hooks';
import { CreditLeft, useCreditWarning } from '../../Receivables';

import { OrderTotals } from './OrderTotals';

export const DraftFooter = ({ order }: { order: LocalOrder }) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const showMessage = useSnackbar();
  const notices = useAppSelector((state) => selectLineNotices(state, order.id));
  const creditWarning = useCreditWarning(order.id);
  const [warning, setWarning] = useState(false);

  const isFlagged = [...notices.values()].some((notice) => notice.flag !== null);
  const shortages = order.lines.flatMap(({ productId, productName, qty }) => {
    const stock = notices.get(productId)?.stockLeft ?? null;
    return stock === null ? [] : `${productName}: ${formats.number(qty)} ordered, ${formats.number(stock)} in stock`;
  });

  const confirm = async () => {
    setWarning(false);
    const result = await dispatch(confirmOrder(order.id));
    showMessage(result.ok ? null : result.error.message);
  };

  // A flagged line stops Confirm altogether, so its message comes before any warning.
  const warnOrConfirm = () => {
    if (!isFlagged && (shortages.length > 0 || creditWarning !== null)) setWarning(true);
    else void confirm();
  };

  // Every edit is stored as it is made, so there is nothing left to write.
  const leave = () => {
    showMessage(order.status === 'draft' ? `Draft ${order.number} saved` : 'Changes saved');
    navigation.goBack();
  };

  const isEmpty = order.lines.length === 0;

  return (
    <>
      <OrderTotals order={order} />
      <CreditLeft customerId={order.customerId} orderId={order.id} />
      <Row>
        <Button
          grow
          mode="outlined"
          label={order.status === 'draft' ? 'Save as draft' : 'Finish later'}
          disabled={isEmpty}
          onPress={leave}
        />
        <Button grow label="Confirm" disabled={isEmpty} onPress={warnOrConfirm} />
      </Row>
      {warning && (
        <Dialog
          title="Before you confirm"
          confirm={{ label: 'Confirm anyway', onPress: () => void confirm() }}
          dismissLabel="Review"
          onDismiss={() => setWarning(false)}
        >
          {creditWarning !== null && <Notice tone="warning" title="Credit" text={creditWarning} />}
          {shortages.length > 0 && <Notice tone="warning" title="Quantity above stock" text={shortages.join('\n')} />}
        </Dialog>
      )}
    </>
  );
};
