import { LIMITS, noteProblem } from '@sfr/domain';

import { Field } from '../../../components';
import { useT } from '../../../hooks';
import { noSaleWords } from '../words';

interface Props {
  value: string;
  onChange: (note: string) => void;
  hint: string;
  /** Says that the note is missing, once the seller has tried to save without it. */
  isDemanded?: boolean;
  autoFocus?: boolean;
}

const VISIBLE_LINES = 3;

/** A long paste is not cut short: the field says how far over it is, and the seller chooses what goes. */
export const NoteField = ({ value, onChange, hint, isDemanded = false, autoFocus }: Props) => {
  const t = useT();
  const { length } = value.trim();
  const counter = `${length}/${LIMITS.noteLength}`;
  const problem = noteProblem(value, isDemanded);

  return (
    <Field
      label={t(noSaleWords.note)}
      multiline
      numberOfLines={VISIBLE_LINES}
      autoFocus={autoFocus}
      value={value}
      onChangeText={onChange}
      hint={`${counter} · ${hint}`}
      error={problem && (length > 0 ? `${counter} · ${t(problem)}` : t(problem))}
    />
  );
};
