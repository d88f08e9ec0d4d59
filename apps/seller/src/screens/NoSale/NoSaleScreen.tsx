import { asksForMore, groupReasons, type NonSaleReason } from '@sfr/domain';
import { selectCustomer, selectReasons, selectVisit } from '@sfr/offline';
import { useState } from 'react';

import { Button, Column, Notice, ProblemNotice, Screen } from '../../components';
import { useAppNavigation, useAppSelector, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { NoReasons } from './components/NoReasons';
import { NoteField } from './components/NoteField';
import { ReasonDetails } from './components/ReasonDetails';
import { ReasonList } from './components/ReasonList';
import { useNoteDraft } from './useNoteDraft';
import { useSaveNoSale } from './useSaveNoSale';

/** A list of this length or less is quicker to read than to search. */
const REASONS_WITHOUT_SEARCH = 12;

export const NoSaleScreen = ({ route: { params } }: ScreenProps<'NoSale'>) => {
  const { customerId, editing, closingDay } = params;
  const navigation = useAppNavigation();
  const today = useToday();
  const visit = useAppSelector((state) => selectVisit(state, customerId, today));
  const customerName = useAppSelector((state) => selectCustomer(state, customerId)?.name);
  const reasons = useAppSelector(selectReasons);

  const [note, setNote] = useNoteDraft(visit);
  const [wantsNote, setWantsNote] = useState(note !== '');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(editing ? reasons.find(({ id }) => id === visit.nonSaleReasonId) : undefined);

  const leave = () => (closingDay || editing ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Route' }));
  const { save, busy, problem, hasDraft } = useSaveNoSale(customerId, leave);

  if (chosen) {
    return (
      <ReasonDetails
        subtitle={customerName}
        reason={chosen}
        today={today}
        savedFollowUp={chosen.id === visit.nonSaleReasonId ? visit.followUpOn : undefined}
        note={note}
        onNoteChange={setNote}
        busy={busy}
        problem={problem}
        onSave={(followUpOn) => void save({ reasonId: chosen.id, note, followUpOn })}
        onBack={editing ? undefined : () => setChosen(undefined)}
      />
    );
  }

  const activeCount = reasons.filter((reason) => reason.active).length;
  if (activeCount === 0) {
    return (
      <Screen title="No sale" subtitle={customerName}>
        <NoReasons />
      </Screen>
    );
  }

  const choose = (reason: NonSaleReason) =>
    asksForMore(reason) ? setChosen(reason) : void save({ reasonId: reason.id, note });

  return (
    <Screen
      title="No sale"
      subtitle={customerName}
      search={
        activeCount > REASONS_WITHOUT_SEARCH
          ? { label: 'Search reasons', value: search, onChange: setSearch }
          : undefined
      }
      footer={
        <>
          <ProblemNotice problem={problem} />
          {wantsNote ? (
            <NoteField value={note} onChange={setNote} hint="Optional. Tap a reason to save." autoFocus={note === ''} />
          ) : (
            <Button mode="outlined" icon="note-edit-outline" label="Add a note" onPress={() => setWantsNote(true)} />
          )}
        </>
      }
    >
      <ReasonList
        groups={groupReasons(reasons, search)}
        search={search}
        currentId={visit.nonSaleReasonId}
        onChoose={choose}
        header={
          hasDraft ? (
            <Column padded>
              <Notice text="This customer has a draft order. It stays, and confirming it later makes the visit ordered." />
            </Column>
          ) : null
        }
      />
    </Screen>
  );
};
