import { confirmOrder, type LocalOrder, selectLineNotices } from '@sfr/offline';
import { useState } from 'react';

import { Button, Dialog, Notice, Row, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useT } from '../../../hooks';
import { CreditLeft, useCreditWarning } from '../../Receivables';
import { orderWords } from '../words';

import { OrderTotals } from './OrderTotals';

export const DraftFooter = ({ order }: { order: LocalOrder }) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const t = useT();
  const showMessage = useSnackbar();
  const notices = useAppSelector((state) => selectLineNotices(state, order.id));
  const creditWarning = useCreditWarning(order.id);
  const [warning, setWarning] = useState(false);

  const isFlagged = [...notices.values()].some((notice) => notice.flag !== null);
  const shortages = order.lines.flatMap(({ productId, productName, qty }) => {
    const stock = notices.get(productId)?.stockLeft ?? null;
    return stock === null ? [] : t(orderWords.shortage, { product: productName, qty, stock });
  });

  const confirm = async () => {
    setWarning(false);
    const result = await dispatch(confirmOrder(order.id));
    showMessage(result.ok ? null : t(result.error));
  };

  // A flagged line stops Confirm altogether, so its message comes before any warning.
  const warnOrConfirm = () => {
    if (!isFlagged && (shortages.length > 0 || creditWarning !== null)) setWarning(true);
    else void confirm();
  };

  // Every edit is stored as it is made, so there is nothing left to write.
  const leave = () => {
    showMessage(
      order.status === 'draft' ? t(orderWords.draftSaved, { number: order.number }) : t(orderWords.changesSaved),
    );
    navigation.goBack();
  };

  const isEmpty = order.lines.length === 0;

  return (
    <>
      <OrderTotals order={order} />
      <CreditLeft customerId={order.customerId} orderId={order.id} />
      <Row wrap>
        <Button
          grow
          mode="outlined"
          label={t(order.status === 'draft' ? orderWords.saveDraft : orderWords.finishLater)}
          disabled={isEmpty}
          onPress={leave}
        />
        <Button grow label={t(orderWords.confirm)} disabled={isEmpty} onPress={warnOrConfirm} />
      </Row>
      {warning && (
        <Dialog
          title={t(orderWords.beforeConfirming)}
          confirm={{ label: t(orderWords.confirmAnyway), onPress: () => void confirm() }}
          dismissLabel={t(orderWords.review)}
          onDismiss={() => setWarning(false)}
        >
          {creditWarning !== null && <Notice tone="warning" title={t(orderWords.credit)} text={creditWarning} />}
          {shortages.length > 0 && (
            <Notice tone="warning" title={t(orderWords.aboveStock)} text={shortages.join('\n')} />
          )}
        </Dialog>
      )}
    </>
  );
};
