import { asksForMore, compareReasons, countOf, type Day, type NonSaleReason } from '@sfr/domain';
import { closeDay, everyStopOn, selectReasons, selectRouteDay } from '@sfr/offline';
import { useState } from 'react';

import { Button, Dialog, EmptyState, List, ListRow, ProblemNotice, Screen, SectionTitle, Text } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats, useTask, useToday } from '../../hooks';

import { ReasonDetails } from './components/ReasonDetails';
import { ReasonRow } from './components/ReasonRow';
import { useNoteDraft } from './useNoteDraft';
import { useUndoOffer } from './useUndoOffer';

export const CloseDayScreen = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const today = useToday();
  const offerUndo = useUndoOffer();
  const { run, busy, problem } = useTask();
  const { planned } = useAppSelector((state) => selectRouteDay(state, today));
  const reasons = useAppSelector(selectReasons);
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosen, setChosen] = useState<NonSaleReason | null>(null);
  const [note, setNote] = useNoteDraft(everyStopOn(today));

  const pending = planned
    .map((stop, index) => ({ ...stop, number: index + 1 }))
    .filter(({ visit }) => visit.status === 'pending');
  const notVisitedReasons = reasons.filter((reason) => reason.active && !reason.countsAsVisited).sort(compareReasons);
  const stopCount = countOf(pending.length, 'stop');

  const closeAll = (reason: NonSaleReason, details?: { note: string; followUpOn: Day | null }) =>
    run(
      () => dispatch(closeDay({ reasonId: reason.id, ...details })),
      (changes) => {
        offerUndo(`${countOf(changes.length, 'stop')} closed: ${reason.label}`, changes);
        navigation.popTo('Tabs', { screen: 'Route' });
      },
    );

  const choose = (reason: NonSaleReason) => {
    setIsChoosing(false);
    if (asksForMore(reason)) setChosen(reason);
    else void closeAll(reason);
  };

  if (chosen) {
    return (
      <ReasonDetails
        subtitle="Every pending stop"
        reason={chosen}
        today={today}
        note={note}
        onNoteChange={setNote}
        busy={busy}
        problem={problem}
        saveLabel={`Close ${stopCount}`}
        onSave={(followUpOn) => void closeAll(chosen, { note, followUpOn })}
        onBack={() => setChosen(null)}
      />
    );
  }

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      {notVisitedReasons.length > 0 ? (
        <Button
          label={`One reason for ${stopCount}`}
          icon="check-all"
          busy={busy}
          onPress={() => setIsChoosing(true)}
        />
      ) : (
        <Text variant="detail">
          To close them all at once, ask the office for a reason that does not count as a visit.
        </Text>
      )}
    </>
  );

  return (
    <Screen title="Close the day" subtitle={formats.longDay(today)} footer={pending.length > 0 && footer}>
      <List
        items={pending}
        keyOf={({ visit }) => visit.id}
        header={
          pending.length > 0 ? (
            <SectionTitle title="Tap a stop to give its reason" note={`${pending.length} pending`} />
          ) : null
        }
        renderItem={({ customer, number }) => (
          <ListRow
            mark={{ text: number }}
            title={customer.name}
            detail={customer.area}
            chevron
            onPress={() => navigation.navigate('NoSale', { customerId: customer.id, closingDay: true })}
          />
        )}
        empty={
          <EmptyState
            icon="flag-checkered"
            tone="success"
            title="Every stop has an outcome"
            text="Upload your work, so that the office has it today."
            action={{ label: 'Go to Sync', onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
          />
        }
      />
      {isChoosing && (
        <Dialog
          title={`Why ${pending.length === 1 ? 'was' : 'were'} ${stopCount} not visited?`}
          message="These reasons do not count as a visit, and no position is recorded."
          dismissLabel="Cancel"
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
