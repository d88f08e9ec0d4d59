import type { Order } from '@sfr/domain';

import { useAppNavigation, useFormats, useT } from '../hooks';

import { Badge } from './Badge';
import { ListRow } from './ListRow';
import { orderLook } from './statusLooks';
import { Text } from './Text';
import { kitWords } from './words';

interface Props {
  order: Order;
  /** On a customer's own screen the number leads, since the name is known. */
  titledBy?: 'customer' | 'number';
}

export const OrderRow = ({ order, titledBy = 'customer' }: Props) => {
  const navigation = useAppNavigation();
  const t = useT();
  const formats = useFormats();
  const look = orderLook(order);
  const summary = `${formats.day(order.date)} · ${t(kitWords.lines, { count: order.lines.length })}`;
  const why = order.rejectReason ?? order.holdReason;
  const reason = order.cancelReason ?? (why && t(why));

  return (
    <ListRow
      mark={{ icon: look.icon, tone: look.tone }}
      title={titledBy === 'customer' ? order.customerName : order.number}
      detail={titledBy === 'customer' ? `${order.number} · ${summary}` : summary}
      right={
        <>
          <Text variant="name">{formats.money(order.total)}</Text>
          <Badge label={look.label} tone={look.tone} />
        </>
      }
      onPress={() => navigation.navigate('OrderEditor', { orderId: order.id })}
    >
      {reason ? (
        <Text variant="detail" tone={order.holdReason ? 'warning' : 'danger'}>
          {reason}
        </Text>
      ) : null}
    </ListRow>
  );
};
