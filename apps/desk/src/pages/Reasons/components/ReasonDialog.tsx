import { Stack } from '@mui/material';
import { type ReasonEdit, type ReasonInput, reasonInputSchema, type ReasonUse } from '@sfr/contract';
import { categoryOf, foldText, REASON_POSITION_STEP } from '@sfr/domain';
import { saying } from '@sfr/messages';
import { useId } from 'react';

import { CheckField, FormDialog, InputField, NumberField, validateWith } from '../../../components';

interface Props {
  /** Null for a new one. */
  reason: ReasonUse | null;
  reasons: ReasonUse[];
  onSave: (reason: ReasonInput, edit: Partial<ReasonEdit>) => Promise<unknown>;
  onClose: () => void;
}

const blankReason = (reasons: ReasonUse[]): ReasonInput => ({
  code: '',
  label: '',
  category: '',
  position: Math.max(0, ...reasons.map((reason) => reason.position)) + REASON_POSITION_STEP,
  requiresNote: false,
  asksFollowUp: false,
  countsAsVisited: true,
  active: true,
});

export const ReasonDialog = ({ reason, reasons, onSave, onClose }: Props) => {
  const categoriesId = useId();
  const isTaken = (code: string) => reason === null && reasons.some((other) => foldText(other.code) === foldText(code));
  const schema = reasonInputSchema.refine(({ code }) => !isTaken(code), {
    path: ['code'],
    message: saying({ code: 'reason_code_taken' }),
  });

  return (
    <FormDialog<ReasonInput>
      title={reason ? 'Edit reason' : 'Add a reason'}
      submitLabel="Save"
      initialValues={reason ?? blankReason(reasons)}
      validate={validateWith(schema)}
      onSubmit={onSave}
      onClose={onClose}
    >
      <InputField
        name="label"
        label="Label"
        autoFocus
        hint={
          reason?.uses ? 'Past visits keep the words that the seller saw' : 'A few words, as a seller would say them'
        }
      />
      <Stack direction="row" spacing={2}>
        <InputField name="code" label="Code" disabled={reason !== null} hint="For files; never changes" />
        <InputField
          name="category"
          label="Category"
          hint="Groups the phone’s list"
          slotProps={{ htmlInput: { list: categoriesId } }}
        />
        <NumberField name="position" label="Position" decimals={0} hint="Lowest first" sx={{ maxWidth: 120 }} />
      </Stack>
      <datalist id={categoriesId}>
        {[...new Set(reasons.map(categoryOf))].map((category) => (
          <option key={category} value={category} />
        ))}
      </datalist>
      <CheckField name="requiresNote" label="Needs a note" hint="The seller cannot save until they have written one." />
      <CheckField
        name="asksFollowUp"
        label="Offers a follow-up"
        hint="The seller picks a day, and the customer shows on that day’s route."
      />
      <CheckField
        name="countsAsVisited"
        label="Counts as a visit"
        hint="Clear it for reasons such as “ran out of time”. A change applies to no-sales that arrive after it."
      />
    </FormDialog>
  );
};
