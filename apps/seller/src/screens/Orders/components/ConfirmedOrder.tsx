import { canDeleteOrder } from '@sfr/domain';
import { canReopen, type LocalOrder, reopenOrder } from '@sfr/offline';
import { useState } from 'react';

import { Badge, Button, Card, Column, kitWords, List, orderLook, Row, Screen, Text } from '../../../components';
import { useAppDispatch, useAppNavigation, useFormats, useT } from '../../../hooks';
import { useReceipt } from '../../../printing';
import { useDeleteOrder } from '../useDeleteOrder';
import { useReportedEdit } from '../useReportedEdit';
import { orderWords } from '../words';

import { LineRow } from './LineRow';
import { OrderDetailLines } from './OrderDetailLines';
import { OrderTotals } from './OrderTotals';
import { ShareReceiptDialog } from './ShareReceiptDialog';
import { Shortcuts } from './Shortcuts';

export const ConfirmedOrder = ({ order, onDone }: { order: LocalOrder; onDone: () => void }) => {
  const t = useT();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const report = useReportedEdit();
  const receipt = useReceipt(order);
  const deletion = useDeleteOrder(order);
  const [sharing, setSharing] = useState(false);

  const look = orderLook(order);
  const facts = [
    formats.day(order.date),
    t(kitWords.lines, { count: order.lines.length }),
    order.printedCount > 0 && t(orderWords.printed, { count: order.printedCount }),
  ];
  const whereItStands =
    order.cancelReason === null
      ? t(order.status === 'sent' ? orderWords.atOffice : orderWords.onPhone)
      : t(orderWords.cancelled, { reason: order.cancelReason });

  const reopen = () => report(dispatch(reopenOrder(order.id)));
  const repeat = () => navigation.replace('OrderEditor', { customerId: order.customerId, repeats: order.id });

  return (
    <Screen
      title={t(orderWords.title, { number: order.number })}
      actions={[
        { icon: 'share-variant', label: t(orderWords.share), onPress: () => setSharing(true) },
        canDeleteOrder(order) && deletion.action,
      ]}
      footer={
        <>
          <OrderTotals order={order} />
          <Row>
            <Button
              grow
              mode="outlined"
              icon="printer"
              label={t(orderWords.print)}
              onPress={() => void receipt.print()}
            />
            <Button grow label={t(orderWords.done)} onPress={onDone} />
          </Row>
        </>
      }
    >
      <List
        items={order.lines}
        keyOf={(line) => line.id}
        renderItem={(line) => <LineRow line={line} usualRate={order.taxRate} />}
        header={
          <>
            <Shortcuts
              shortcuts={[
                canReopen(order) && { icon: 'pencil-outline', label: t(orderWords.reopen), onPress: reopen },
                { icon: 'repeat', label: t(orderWords.again), onPress: repeat },
              ]}
            />
            <Column padded>
              <Card tone={look.tone}>
                <Text variant="name">{order.customerName}</Text>
                <Row wrap>
                  <Badge {...look} />
                  <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
                </Row>
                <Text variant="detail">{order.holdReason ? t(order.holdReason) : whereItStands}</Text>
                <OrderDetailLines order={order} />
              </Card>
            </Column>
          </>
        }
      />
      {deletion.dialog}
      {sharing && <ShareReceiptDialog order={order} onDismiss={() => setSharing(false)} />}
    </Screen>
  );
};
