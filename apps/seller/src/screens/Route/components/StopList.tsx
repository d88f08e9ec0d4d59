import { useFocusEffect } from '@react-navigation/native';
import { nextStopOf } from '@sfr/domain';
import { pendingStopsOf, type RouteDay } from '@sfr/offline';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Column, EmptyState, List, type ListHandle, Notice, SectionTitle } from '../../../components';
import { useAppNavigation, useT } from '../../../hooks';
import { type RouteItem, routeItems, type StatusFilter } from '../routeItems';
import { noStopWords, routeWords } from '../words';

import { StopRow } from './StopRow';

interface Props {
  day: RouteDay;
  filter: StatusFilter;
  onOpen: (customerId: string) => void;
}

/** The stop just dealt with stays in sight above the next one. */
const NEXT_STOP_POSITION = 0.4;

export const StopList = ({ day, filter, onOpen }: Props) => {
  const t = useT();
  const navigation = useAppNavigation();
  const list = useRef<ListHandle<RouteItem>>(null);
  const items = useMemo(() => routeItems(day, filter), [day, filter]);

  const nextId = nextStopOf([...day.planned, ...day.followUps].map(({ visit }) => visit))?.id;
  const nextIndex = items.findIndex((item) => item.key === nextId);
  const showNextStop = useCallback(() => {
    if (nextIndex <= 0) return;
    void list.current?.scrollToIndex({ index: nextIndex, viewPosition: NEXT_STOP_POSITION, animated: false });
  }, [nextIndex]);
  useFocusEffect(showNextStop);

  const renderItem = (item: RouteItem) =>
    item.kind === 'title' ? (
      <SectionTitle title={t(item.title)} />
    ) : (
      <StopRow stop={item.stop} number={item.number} isNext={item.key === nextId} onOpen={onOpen} />
    );

  return (
    // A covered list can have no size, so it may only be able to scroll once it has been laid out again.
    <View style={styles.fill} onLayout={showNextStop}>
      <List
        ref={list}
        items={items}
        keyOf={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        onLoad={showNextStop}
        resetKey={filter}
        header={
          day.planned.length > 0 ? null : (
            <Column padded>
              <Notice text={t(routeWords.noRoute)} />
            </Column>
          )
        }
        footer={
          pendingStopsOf(day).length > 0 ? (
            <Column padded>
              <Button
                mode="outlined"
                icon="flag-checkered"
                label={t(routeWords.closeDay)}
                onPress={() => navigation.navigate('CloseDay')}
              />
            </Column>
          ) : null
        }
        empty={<EmptyState icon="filter-check-outline" title={t(noStopWords[filter])} text={t(routeWords.chooseAll)} />}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
