import { addDays, categoryOf, type Day, type NonSaleReason, noteProblem } from '@sfr/domain';
import type { Problem } from '@sfr/offline';
import { useState } from 'react';

import { Button, Card, Column, ProblemNotice, Screen, Text } from '../../../components';

import { FollowUpChoice } from './FollowUpChoice';
import { NoteField } from './NoteField';

interface Props {
  subtitle?: string;
  reason: NonSaleReason;
  today: Day;
  /** Undefined when this reason has not been saved before. */
  savedFollowUp?: Day | null;
  note: string;
  onNoteChange: (note: string) => void;
  busy: boolean;
  problem: Problem | null;
  saveLabel?: string;
  onSave: (followUpOn: Day | null) => void;
  onBack?: () => void;
}

/** The step after the reason: its note and its follow-up day. */
export const ReasonDetails = (props: Props) => {
  const { reason, today, savedFollowUp, note, saveLabel = 'Save no-sale' } = props;
  const firstOffer = reason.asksFollowUp ? addDays(today, 1) : null;
  const [followUpOn, setFollowUpOn] = useState(savedFollowUp === undefined ? firstOffer : savedFollowUp);
  const [triedSaving, setTriedSaving] = useState(false);

  const save = () => {
    setTriedSaving(true);
    if (noteProblem(note, reason) === null) props.onSave(followUpOn);
  };

  return (
    <Screen
      title="No sale"
      subtitle={props.subtitle}
      onBack={props.onBack}
      scroll
      footer={
        <>
          <ProblemNotice problem={props.problem} />
          <Button label={saveLabel} icon="check" busy={props.busy} onPress={save} />
        </>
      }
    >
      <Column padded>
        <Card tone="warning">
          <Text variant="caption">{categoryOf(reason)}</Text>
          <Text variant="name">{reason.label}</Text>
        </Card>
        <NoteField
          value={note}
          onChange={props.onNoteChange}
          hint={reason.requiresNote ? 'Required' : 'Optional'}
          isDemanded={reason.requiresNote && triedSaving}
          autoFocus={!reason.asksFollowUp}
        />
      </Column>
      {(reason.asksFollowUp || savedFollowUp) && (
        <FollowUpChoice today={today} value={followUpOn} onChange={setFollowUpOn} />
      )}
    </Screen>
  );
};
