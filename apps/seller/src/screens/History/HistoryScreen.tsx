import { countOf } from '@sfr/domain';
import { selectCustomer, selectCustomerTimeline, selectHistoryStamp, type TimelineEntry } from '@sfr/offline';
import { useState } from 'react';

import { EmptyState, List, Screen, SectionTitle } from '../../components';
import { useAppNavigation, useAppSelector, useFormats } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { NoSaleRow } from './components/NoSaleRow';
import { PastLines } from './components/PastLines';
import { PastOrderRow } from './components/PastOrderRow';

export const HistoryScreen = ({ route: { params } }: ScreenProps<'History'>) => {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const customerName = useAppSelector((state) => selectCustomer(state, params.customerId)?.name);
  const entries = useAppSelector((state) => selectCustomerTimeline(state, params.customerId));
  const stamp = useAppSelector(selectHistoryStamp);
  const orders = entries.filter((entry) => entry.kind === 'order');
  const [openIds, setOpenIds] = useState([params.orderId ?? orders[0]?.id]);

  const renderEntry = (entry: TimelineEntry) => {
    if (entry.kind === 'no_sale') return <NoSaleRow visit={entry} />;
    const isOpen = openIds.includes(entry.id);
    const toggle = () => setOpenIds(isOpen ? openIds.filter((id) => id !== entry.id) : [...openIds, entry.id]);
    return (
      <>
        <PastOrderRow order={entry} expanded={isOpen} onPress={toggle} />
        {isOpen && <PastLines lines={entry.lines} />}
      </>
    );
  };

  const summary = `${countOf(orders.length, 'order')}, ${countOf(entries.length - orders.length, 'no-sale')}`;
  const age = stamp ? `As of ${formats.moment(stamp.syncedAt)}` : 'History not fetched yet';

  return (
    <Screen title="History" subtitle={customerName}>
      <List
        items={entries}
        keyOf={(entry) => `${entry.kind}:${entry.id}`}
        getItemType={(entry) => entry.kind}
        renderItem={renderEntry}
        header={entries.length > 0 ? <SectionTitle title={summary} note={age} /> : null}
        empty={
          stamp ? (
            <EmptyState icon="history" title="No orders or visits yet" text={`${age}.`} />
          ) : (
            <EmptyState
              icon="cloud-download-outline"
              title={age}
              text="Fetch history once, and past orders stay on this phone."
              action={{ label: 'Go to Sync', onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
            />
          )
        }
      />
    </Screen>
  );
};
