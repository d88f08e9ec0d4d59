import type { Day } from '@sfr/domain';
import { selectCustomerOrders, selectCustomerTimeline } from '@sfr/offline';
import { useState } from 'react';

import { Column, OrderRow, Segments, Text } from '../../../components';
import { useAppNavigation, useAppSelector, useT } from '../../../hooks';
import { PastOrderRow } from '../../History';
import { visitScreenWords } from '../words';

/** More than these are a tap away, in History and in Orders. */
const EARLIER_ORDERS_SHOWN = 10;

export const VisitOrders = ({ customerId, today }: { customerId: string; today: Day }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const onPhone = useAppSelector((state) => selectCustomerOrders(state, customerId));
  const timeline = useAppSelector((state) => selectCustomerTimeline(state, customerId));
  const [view, setView] = useState<'today' | 'earlier'>('today');

  // An older draft or rejected order still needs the seller, so it stays with today's work.
  const current = onPhone.filter(({ date, status }) => date >= today || status === 'draft' || status === 'rejected');
  const pastOrders = timeline.filter((entry) => entry.kind === 'order');
  const onlyInHistory = pastOrders.filter(({ id, date }) => date >= today && !current.some((order) => order.id === id));
  const todays = [...current, ...onlyInHistory];
  const earlier = pastOrders.filter(({ date }) => date < today).slice(0, EARLIER_ORDERS_SHOWN);
  const shown = view === 'today' ? todays : earlier;

  return (
    <>
      <Segments
        label={t(visitScreenWords.orders)}
        options={[
          { value: 'today', label: t(visitScreenWords.todaysOrders), count: todays.length },
          { value: 'earlier', label: t(visitScreenWords.earlierOrders), count: earlier.length },
        ]}
        value={view}
        onChange={setView}
      />
      {shown.map(({ id }) => {
        const local = onPhone.find((order) => order.id === id);
        const past = pastOrders.find((order) => order.id === id);
        if (local) return <OrderRow key={id} order={local} titledBy="number" />;
        const open = () => navigation.navigate('History', { customerId, orderId: id });
        return past && <PastOrderRow key={id} order={past} onPress={open} />;
      })}
      {shown.length === 0 && (
        <Column padded>
          <Text variant="detail" align="center">
            {view === 'today' ? t(visitScreenWords.noneToday) : t(visitScreenWords.noneEarlier)}
          </Text>
        </Column>
      )}
    </>
  );
};
