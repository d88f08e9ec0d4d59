import { groupReasons, hasDetails, needsNote, type NonSaleReason, shopNameOf, type Which } from '@sfr/domain';
import { selectCompetitors, selectCustomer, selectReasons, selectVisit } from '@sfr/offline';
import { useState } from 'react';

import { Button, Column, EmptyState, Notice, ProblemNotice, Screen } from '../../components';
import { kitWords } from '../../components/words';
import { useAppNavigation, useAppSelector, useT, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { NoteField } from './components/NoteField';
import { ReasonDetails } from './components/ReasonDetails';
import { ReasonList } from './components/ReasonList';
import { WhichList } from './components/WhichList';
import { useNoteDraft } from './useNoteDraft';
import { useSaveNoSale } from './useSaveNoSale';
import { noSaleWords } from './words';

/** A list of this length or less is quicker to read than to search. */
const REASONS_WITHOUT_SEARCH = 15;

/** `which` is undefined until the reason's question has been answered. */
interface Chosen {
  reason: NonSaleReason;
  which?: Which | null;
}

const NoReasons = () => {
  const t = useT();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="playlist-remove"
      title={t(noSaleWords.noReasons)}
      text={t(noSaleWords.noReasonsAdvice)}
      action={{ label: t(kitWords.goToSync), onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
    />
  );
};

export const NoSaleScreen = ({ route: { params } }: ScreenProps<'NoSale'>) => {
  const { customerId, editing, closingDay } = params;
  const t = useT();
  const navigation = useAppNavigation();
  const today = useToday();
  const visit = useAppSelector((state) => selectVisit(state, customerId, today));
  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  const customerName = customer && shopNameOf(customer);
  const reasons = useAppSelector(selectReasons);
  const hasCompetitors = useAppSelector((state) => selectCompetitors(state).length > 0);

  const [note, setNote] = useNoteDraft({ customerId, date: today }, visit.note);
  const [wantsNote, setWantsNote] = useState(note !== '');
  const [search, setSearch] = useState('');
  const saved = reasons.find(({ id }) => id === visit.nonSaleReasonId);
  const [chosen, setChosen] = useState<Chosen | null>(editing && saved ? { reason: saved, which: visit.which } : null);

  const leave = () => (closingDay || editing ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Route' }));
  const { save, busy, problem, hasDraft } = useSaveNoSale(customerId, leave, closingDay ? customerName : undefined);

  const answer = (reason: NonSaleReason, which: Which | null) => {
    if (hasDetails(reason) || needsNote(reason, which)) setChosen({ reason, which });
    else void save({ reasonId: reason.id, which, note });
  };
  const choose = (reason: NonSaleReason) => {
    const hasList = reason.asksWhich === 'product' || (reason.asksWhich === 'competitor' && hasCompetitors);
    if (hasList) setChosen({ reason });
    else answer(reason, null);
  };

  if (chosen?.reason.asksWhich && chosen.which === undefined) {
    return (
      <WhichList
        kind={chosen.reason.asksWhich}
        subtitle={customerName}
        problem={problem}
        onChoose={(which) => answer(chosen.reason, which)}
        onBack={() => setChosen(null)}
      />
    );
  }

  if (chosen) {
    const { reason, which } = chosen;
    return (
      <ReasonDetails
        subtitle={customerName}
        visit={{ customerId, date: today }}
        reason={reason}
        which={which}
        savedFollowUp={reason.id === visit.nonSaleReasonId ? visit.followUpOn : undefined}
        startingNote={note}
        busy={busy}
        problem={problem}
        onSave={(details) => void save({ reasonId: reason.id, which, ...details })}
        onBack={editing ? undefined : () => setChosen(null)}
      />
    );
  }

  const activeCount = reasons.filter((reason) => reason.active).length;
  if (activeCount === 0) {
    return (
      <Screen title={t(noSaleWords.title)} subtitle={customerName}>
        <NoReasons />
      </Screen>
    );
  }

  return (
    <Screen
      title={t(noSaleWords.title)}
      subtitle={customerName}
      search={
        activeCount > REASONS_WITHOUT_SEARCH
          ? { label: t(noSaleWords.search), value: search, onChange: setSearch }
          : undefined
      }
      footer={
        <>
          <ProblemNotice problem={problem} />
          {wantsNote ? (
            <NoteField value={note} onChange={setNote} hint={t(noSaleWords.optionalOnList)} autoFocus={note === ''} />
          ) : (
            <Button
              mode="outlined"
              icon="note-edit-outline"
              label={t(noSaleWords.addNote)}
              onPress={() => setWantsNote(true)}
            />
          )}
        </>
      }
    >
      <ReasonList
        groups={groupReasons(reasons, t.language, search)}
        search={search}
        currentId={visit.nonSaleReasonId}
        onChoose={choose}
        header={
          hasDraft ? (
            <Column padded>
              <Notice text={t(noSaleWords.hasDraft)} />
            </Column>
          ) : null
        }
      />
    </Screen>
  );
};
