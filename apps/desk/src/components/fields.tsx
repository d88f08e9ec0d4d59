import {
  Checkbox,
  FormControl,
  FormControlLabel,
  FormHelperText,
  MenuItem,
  TextField,
  type TextFieldProps,
} from '@mui/material';
import { messageIn } from '@sfr/messages';
import { useField } from 'formik';
import type { ReactNode } from 'react';

import { useFormats, useT } from '../hooks';

import { type FieldLook, useFieldLook } from './clashes';
import type { Choice } from './filters';
import { kitWords } from './words';

interface FieldProps {
  name: string;
  label: string;
  hint?: ReactNode;
}

/** A field's error in the reader's words, once they have left the field or tried to save. */
export const useFieldProblem = (name: string): string | undefined => {
  const t = useT();
  const [, { touched, error }] = useField(name);
  return touched && error ? t(messageIn(error)) : undefined;
};

type InputProps = FieldProps & Pick<FieldLook, 'describe'> & Omit<TextFieldProps, 'name' | 'label'>;

export const InputField = ({ name, hint, describe, ...rest }: InputProps) => {
  const [field] = useField<string | number | null>(name);
  const problem = useFieldProblem(name);
  const formats = useFormats();
  useFieldLook(name, { label: rest.label, describe: rest.type === 'date' ? formats.day : describe });
  return (
    <TextField
      fullWidth
      slotProps={rest.type === 'date' ? { inputLabel: { shrink: true } } : undefined}
      {...rest}
      {...field}
      value={field.value ?? ''}
      error={problem !== undefined}
      helperText={problem ?? hint}
    />
  );
};

export const ChoiceField = ({ choices, ...rest }: FieldProps & { choices: readonly Choice[]; disabled?: boolean }) => (
  <InputField
    select
    slotProps={{ inputLabel: { shrink: true }, select: { displayEmpty: true } }}
    describe={(held: string) => choices.find(({ value }) => value === String(held))?.label ?? held}
    {...rest}
  >
    {choices.map(({ value, label }) => (
      <MenuItem key={value} value={value}>
        {label}
      </MenuItem>
    ))}
  </InputField>
);

export const CheckField = ({ name, label, hint }: FieldProps) => {
  const [field] = useField<boolean>({ name, type: 'checkbox' });
  const t = useT();
  useFieldLook(name, { label, describe: (isOn: boolean) => t(isOn ? kitWords.yes : kitWords.no) });
  return (
    <FormControl>
      <FormControlLabel
        label={label}
        control={<Checkbox name={name} checked={field.checked} onChange={field.onChange} />}
      />
      {hint && <FormHelperText sx={{ mt: -0.75, ml: 4 }}>{hint}</FormHelperText>}
    </FormControl>
  );
};
