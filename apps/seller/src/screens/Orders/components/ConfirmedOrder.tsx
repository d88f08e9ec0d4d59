import { canDeleteOrder, countOf } from '@sfr/domain';
import type { LocalOrder } from '@sfr/offline';

import { Badge, Button, Card, Column, List, orderLook, Row, Screen, Text } from '../../../components';
import { useFormats } from '../../../hooks';
import { usePrintReceipt } from '../../../printing';
import { useDeleteOrder } from '../useDeleteOrder';

import { LineRow } from './LineRow';
import { OrderTotals } from './OrderTotals';

const whereItStands = ({ status, cancelReason }: LocalOrder) => {
  if (cancelReason !== null) return `The office cancelled it: ${cancelReason}`;
  return status === 'sent'
    ? 'The office has it. To change it, ring the office.'
    : 'Saved on this phone. It goes to the office at your next upload.';
};

export const ConfirmedOrder = ({ order, onDone }: { order: LocalOrder; onDone: () => void }) => {
  const formats = useFormats();
  const printReceipt = usePrintReceipt();
  const deletion = useDeleteOrder(order);
  const look = orderLook(order);
  const printed = order.printedCount > 0 && `printed ${countOf(order.printedCount, 'time')}`;

  return (
    <Screen
      title={`Order ${order.number}`}
      actions={[canDeleteOrder(order) && deletion.action]}
      footer={
        <>
          <OrderTotals order={order} />
          <Row>
            <Button grow mode="outlined" icon="printer" label="Print" onPress={() => void printReceipt(order)} />
            <Button grow label="Done" onPress={onDone} />
          </Row>
        </>
      }
    >
      <List
        items={order.lines}
        keyOf={(line) => line.id}
        renderItem={(line) => <LineRow line={line} />}
        header={
          <Column padded>
            <Card tone={look.tone}>
              <Text variant="name">{order.customerName}</Text>
              <Row wrap>
                <Badge {...look} />
                <Text variant="detail">
                  {[formats.day(order.date), countOf(order.lines.length, 'line'), printed].filter(Boolean).join(' · ')}
                </Text>
              </Row>
              <Text variant="detail">{whereItStands(order)}</Text>
            </Card>
          </Column>
        }
      />
      {deletion.dialog}
    </Screen>
  );
};
