import { selectCustomer, selectCustomerTimeline, selectHistoryStamp, type TimelineEntry } from '@sfr/offline';
import { useState } from 'react';

import { EmptyState, kitWords, List, Screen, SectionTitle } from '../../components';
import { useAppNavigation, useAppSelector, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { NoSaleRow } from './components/NoSaleRow';
import { PastLines } from './components/PastLines';
import { PastOrderRow } from './components/PastOrderRow';
import { historyWords } from './words';

export const HistoryScreen = ({ route: { params } }: ScreenProps<'History'>) => {
  const navigation = useAppNavigation();
  const t = useT();
  const customerName = useAppSelector((state) => selectCustomer(state, params.customerId)?.name);
  const entries = useAppSelector((state) => selectCustomerTimeline(state, params.customerId));
  const stamp = useAppSelector(selectHistoryStamp);
  const orders = entries.filter((entry) => entry.kind === 'order');
  const [openIds, setOpenIds] = useState([params.orderId ?? orders[0]?.id]);

  const renderEntry = (entry: TimelineEntry) => {
    if (entry.kind === 'no_sale') return <NoSaleRow visit={entry} />;
    const isOpen = openIds.includes(entry.id);
    const toggle = () => setOpenIds(isOpen ? openIds.filter((id) => id !== entry.id) : [...openIds, entry.id]);
    const repeat = () => navigation.navigate('OrderEditor', { customerId: params.customerId, repeats: entry.id });
    return (
      <>
        <PastOrderRow order={entry} expanded={isOpen} onPress={toggle} />
        {isOpen && <PastLines lines={entry.lines} onRepeat={repeat} />}
      </>
    );
  };

  const summary = t(historyWords.summary, { orders: orders.length, noSales: entries.length - orders.length });
  const age = stamp ? t(historyWords.asOf, { at: stamp.syncedAt }) : t(historyWords.notFetched);

  return (
    <Screen title={t(historyWords.title)} subtitle={customerName}>
      <List
        items={entries}
        keyOf={(entry) => `${entry.kind}:${entry.id}`}
        getItemType={(entry) => entry.kind}
        renderItem={renderEntry}
        header={entries.length > 0 ? <SectionTitle title={summary} note={age} /> : null}
        empty={
          stamp ? (
            <EmptyState icon="history" title={t(historyWords.empty)} text={age} />
          ) : (
            <EmptyState
              icon="cloud-download-outline"
              title={age}
              text={t(historyWords.fetchOnce)}
              action={{ label: t(kitWords.goToSync), onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
            />
          )
        }
      />
    </Screen>
  );
};
