import { Stack } from '@mui/material';
import { type ReasonEdit, type ReasonInput, reasonInputSchema, type ReasonUse } from '@sfr/contract';
import { categoryOf, foldText, REASON_POSITION_STEP, TASK_KINDS, WHICH_KINDS } from '@sfr/domain';
import { columnWords, groupingWords, saying, taskKindWords, visitWords } from '@sfr/messages';
import { useId } from 'react';

import {
  CheckField,
  ChoiceField,
  FormDialog,
  InputField,
  kitWords,
  NumberField,
  validateWith,
} from '../../../components';
import { useCompany, useT } from '../../../hooks';
import { reasonPageWords } from '../words';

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
  asksWhich: null,
  opensTask: null,
  countsAsVisited: true,
  active: true,
});

/** A choice field holds "no" as an empty text. */
const withNulls = (values: ReasonInput): ReasonInput => ({
  ...values,
  asksWhich: values.asksWhich || null,
  opensTask: values.opensTask || null,
});

export const ReasonDialog = ({ reason, reasons, onSave, onClose }: Props) => {
  const t = useT();
  const { language } = useCompany();
  const categoriesId = useId();
  const isTaken = (code: string) => reason === null && reasons.some((other) => foldText(other.code) === foldText(code));
  const schema = reasonInputSchema.refine(({ code }) => !isTaken(code), {
    path: ['code'],
    message: saying({ code: 'reason_code_taken' }),
  });
  const no = { value: '', label: t(kitWords.no) };

  return (
    <FormDialog<ReasonInput>
      title={t(reason ? reasonPageWords.editTitle : reasonPageWords.add)}
      submitLabel={t(reasonPageWords.save)}
      initialValues={reason ?? blankReason(reasons)}
      toFields={withNulls}
      validate={validateWith(schema, withNulls)}
      onSubmit={(values, edit) => onSave(withNulls(values), edit)}
      onClose={onClose}
    >
      <InputField
        name="label"
        label={t(columnWords.label)}
        autoFocus
        hint={t(reason?.uses ? reasonPageWords.labelUsedHint : reasonPageWords.labelHint)}
      />
      <Stack direction="row" spacing={2}>
        <InputField
          name="code"
          label={t(columnWords.code)}
          disabled={reason !== null}
          hint={t(reasonPageWords.codeHint)}
        />
        <InputField
          name="category"
          label={t(columnWords.category)}
          hint={t(reasonPageWords.categoryHint)}
          slotProps={{ htmlInput: { list: categoriesId } }}
        />
        <NumberField
          name="position"
          label={t(columnWords.position)}
          decimals={0}
          hint={t(reasonPageWords.positionHint)}
          sx={{ maxWidth: 120 }}
        />
      </Stack>
      <datalist id={categoriesId}>
        {[...new Set(reasons.map((other) => categoryOf(other, language)))].map((category) => (
          <option key={category} value={category} />
        ))}
      </datalist>
      <Stack direction="row" spacing={2}>
        <ChoiceField
          name="asksWhich"
          label={t(columnWords.asksWhich)}
          hint={t(reasonPageWords.whichHint)}
          choices={[no, ...WHICH_KINDS.map((value) => ({ value, label: t(groupingWords[value]) }))]}
        />
        <ChoiceField
          name="opensTask"
          label={t(columnWords.opensTask)}
          hint={t(reasonPageWords.taskHint)}
          choices={[no, ...TASK_KINDS.map((value) => ({ value, label: t(taskKindWords[value]) }))]}
        />
      </Stack>
      <CheckField name="requiresNote" label={t(visitWords.needsNote)} hint={t(reasonPageWords.noteHint)} />
      <CheckField name="asksFollowUp" label={t(visitWords.offersFollowUp)} hint={t(reasonPageWords.followUpHint)} />
      <CheckField
        name="countsAsVisited"
        label={t(reasonPageWords.countsAsVisit)}
        hint={t(reasonPageWords.countsHint)}
      />
    </FormDialog>
  );
};
