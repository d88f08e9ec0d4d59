import { categoryOf, type Day, needsNote, type NonSaleReason, noteProblem, type Which } from '@sfr/domain';
import type { Problem, VisitRef } from '@sfr/offline';
import { useState } from 'react';

import { Button, Card, Column, ProblemNotice, Screen, Text } from '../../../components';
import { useT } from '../../../hooks';
import { useNoteDraft } from '../useNoteDraft';
import { nameInNoteWords, noSaleWords } from '../words';

import { type FollowUp, FollowUpChoice, followUpFor, TOMORROW } from './FollowUpChoice';
import { NoteField } from './NoteField';

interface Props {
  subtitle?: string;
  visit: VisitRef;
  reason: NonSaleReason;
  which?: Which | null;
  /** Undefined when this reason has not been saved before. */
  savedFollowUp?: Day | null;
  /** What the note starts as, unless one was begun for this reason. */
  startingNote?: string;
  busy: boolean;
  problem: Problem | null;
  saveLabel?: string;
  onSave: (details: FollowUp & { note: string }) => void;
  onBack?: () => void;
}

/** The step after the reason: its note and its follow-up day. A note typed here belongs to this reason alone. */
export const ReasonDetails = (props: Props) => {
  const { visit, reason, which = null, savedFollowUp } = props;
  const t = useT();
  const [note, setNote] = useNoteDraft({ ...visit, reasonId: reason.id }, props.startingNote);
  const firstOffer = reason.asksFollowUp ? TOMORROW : {};
  const [followUp, setFollowUp] = useState(
    savedFollowUp === undefined ? firstOffer : followUpFor(savedFollowUp, visit.date),
  );
  const [triedSaving, setTriedSaving] = useState(false);

  const isNoteNeeded = needsNote(reason, which);
  const usualHint = isNoteNeeded ? noSaleWords.required : noSaleWords.optional;
  const save = () => {
    setTriedSaving(true);
    if (noteProblem(note, isNoteNeeded) === null) props.onSave({ note, ...followUp });
  };

  return (
    <Screen
      title={t(noSaleWords.title)}
      subtitle={props.subtitle}
      onBack={props.onBack}
      scroll
      footer={
        <>
          <ProblemNotice problem={props.problem} />
          <Button label={props.saveLabel ?? t(noSaleWords.save)} icon="check" busy={props.busy} onPress={save} />
        </>
      }
    >
      <Column padded>
        <Card tone="warning">
          <Text variant="caption">{categoryOf(reason, t.language)}</Text>
          <Text variant="name">{reason.label}</Text>
          {which && <Text>{which.label}</Text>}
          {reason.opensTask && <Text variant="detail">{t(noSaleWords.tellsOffice)}</Text>}
        </Card>
        <NoteField
          value={note}
          onChange={setNote}
          hint={t(reason.asksWhich && !which ? nameInNoteWords[reason.asksWhich] : usualHint)}
          isDemanded={isNoteNeeded && triedSaving}
          autoFocus={!reason.asksFollowUp}
        />
      </Column>
      {(reason.asksFollowUp || savedFollowUp) && (
        <FollowUpChoice today={visit.date} value={followUp} onChange={setFollowUp} />
      )}
    </Screen>
  );
};
