import { asksForMore, compareReasons, type NonSaleReason, shopNameOf } from '@sfr/domain';
import {
  closeDay,
  everyStopOn,
  type NoSaleInput,
  pendingStopsOf,
  type RouteStop,
  selectReasons,
  selectRouteDay,
} from '@sfr/offline';
import { useState } from 'react';

import {
  Button,
  Dialog,
  EmptyState,
  List,
  ListRow,
  type MarkLook,
  ProblemNotice,
  Screen,
  SectionTitle,
  Text,
  useSnackbar,
} from '../../components';
import { kitWords } from '../../components/words';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats, useTask, useToday, useT } from '../../hooks';

import { ReasonDetails } from './components/ReasonDetails';
import { ReasonRow } from './components/ReasonRow';
import { useUndoOffer } from './useUndoOffer';
import { closeDayWords, noSaleWords } from './words';

export const CloseDayScreen = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const today = useToday();
  const offerUndo = useUndoOffer();
  const { run, busy, problem } = useTask();
  const day = useAppSelector((state) => selectRouteDay(state, today));
  const reasons = useAppSelector(selectReasons);
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosen, setChosen] = useState<NonSaleReason | null>(null);
  const show = useSnackbar();

  const pending = pendingStopsOf(day);
  const markOf = (stop: RouteStop): MarkLook =>
    day.planned.includes(stop) ? { text: day.planned.indexOf(stop) + 1 } : { icon: 'calendar-refresh', tone: 'info' };
  const detailOf = (stop: RouteStop) =>
    day.planned.includes(stop)
      ? stop.customer.area
      : t(day.promises.includes(stop) ? closeDayWords.promise : noSaleWords.followUp);
  const notVisitedReasons = reasons.filter((reason) => reason.active && !reason.countsAsVisited).sort(compareReasons);
  const count = pending.length;

  const closeAll = (reason: NonSaleReason, details?: Omit<NoSaleInput, 'customerId' | 'reasonId'>) =>
    run(
      () => dispatch(closeDay({ reasonId: reason.id, ...details })),
      (changes) => {
        offerUndo(t(closeDayWords.closed, { count: changes.length, reason: reason.label }), changes);
        navigation.popTo('Tabs', { screen: 'Route' });
      },
    );

  const open = ({ customer }: RouteStop) => {
    // The last shop's Undo would seem to be about this one.
    show(null);
    navigation.navigate('NoSale', { customerId: customer.id, closingDay: true });
  };

  const choose = (reason: NonSaleReason) => {
    setIsChoosing(false);
    if (asksForMore(reason)) setChosen(reason);
    else void closeAll(reason);
  };

  if (chosen) {
    return (
      <ReasonDetails
        subtitle={t(closeDayWords.everyStop)}
        reason={chosen}
        visit={everyStopOn(today)}
        busy={busy}
        problem={problem}
        saveLabel={t(closeDayWords.close, { count })}
        onSave={(details) => void closeAll(chosen, details)}
        onBack={() => setChosen(null)}
      />
    );
  }

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      {notVisitedReasons.length > 0 ? (
        <Button
          label={t(closeDayWords.oneReason, { count })}
          icon="check-all"
          busy={busy}
          onPress={() => setIsChoosing(true)}
        />
      ) : (
        <Text variant="detail">{t(closeDayWords.noSuchReason)}</Text>
      )}
    </>
  );

  return (
    <Screen title={t(closeDayWords.title)} subtitle={formats.longDay(today)} footer={pending.length > 0 && footer}>
      <List
        items={pending}
        keyOf={({ visit }) => visit.id}
        header={
          pending.length > 0 ? (
            <SectionTitle title={t(closeDayWords.tapStop)} note={t(closeDayWords.pending, { count })} />
          ) : null
        }
        renderItem={(stop) => (
          <ListRow
            mark={markOf(stop)}
            title={shopNameOf(stop.customer)}
            detail={detailOf(stop)}
            chevron
            onPress={() => open(stop)}
          />
        )}
        empty={
          <EmptyState
            icon="flag-checkered"
            tone="success"
            title={t(closeDayWords.allDone)}
            text={t(closeDayWords.upload)}
            action={{ label: t(kitWords.goToSync), onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
          />
        }
      />
      {isChoosing && (
        <Dialog
          title={t(closeDayWords.why, { count })}
          message={t(closeDayWords.notVisits)}
          dismissLabel={t(kitWords.cancel)}
          onDismiss={() => setIsChoosing(false)}
        >
          {notVisitedReasons.map((reason) => (
            <ReasonRow key={reason.id} reason={reason} onPress={() => choose(reason)} />
          ))}
        </Dialog>
      )}
    </Screen>
  );
};
