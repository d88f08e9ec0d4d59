import { foldText, groupBy, type OrderStatus } from '@sfr/domain';
import { selectOrders } from '@sfr/offline';
import { useMemo, useState } from 'react';

import { Chips, EmptyState, List, OrderRow, Screen, STATUS_LOOKS } from '../../components';
import { useAppSelector, useT } from '../../hooks';

import { orderWords } from './words';

/** Those that need the seller come first. */
const STATUSES: readonly OrderStatus[] = ['rejected', 'draft', 'ready', 'sent'];

export const OrdersScreen = () => {
  const t = useT();
  const orders = useAppSelector(selectOrders);
  const [status, setStatus] = useState<OrderStatus | null>(null);
  const [query, setQuery] = useState('');

  const byStatus = useMemo(() => {
    const wanted = foldText(query.trim());
    const found = orders.filter((order) => foldText(`${order.number} ${order.customerName}`).includes(wanted));
    return groupBy(found, (order) => order.status);
  }, [orders, query]);

  const all = STATUSES.flatMap((each) => byStatus.get(each) ?? []);
  const filters = STATUSES.filter((each) => byStatus.has(each) || each === status).map((each) => ({
    value: each,
    label: t(STATUS_LOOKS[each].label),
    count: byStatus.get(each)?.length ?? 0,
  }));

  return (
    <Screen
      title={t(orderWords.orders)}
      search={{ label: t(orderWords.searchOrders), value: query, onChange: setQuery }}
      top={
        <Chips
          label={t(orderWords.status)}
          options={[{ value: null, label: t(orderWords.all), count: all.length }, ...filters]}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <List
        items={status === null ? all : (byStatus.get(status) ?? [])}
        keyOf={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} />}
        resetKey={`${status} ${query}`}
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            title={t(orders.length === 0 ? orderWords.noOrders : orderWords.noneFound)}
            text={t(orderWords.howToOrder)}
          />
        }
      />
    </Screen>
  );
};
