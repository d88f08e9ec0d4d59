import {
  Checkbox,
  FormControl,
  FormControlLabel,
  FormHelperText,
  MenuItem,
  TextField,
  type TextFieldProps,
} from '@mui/material';
import { useField } from 'formik';
import type { ReactNode } from 'react';

import type { Choice } from './filters';

interface FieldProps {
  name: string;
  label: string;
  hint?: ReactNode;
}

export const InputField = ({ name, hint, ...rest }: FieldProps & Omit<TextFieldProps, 'name' | 'label'>) => {
  const [field, { touched, error }] = useField<string | number | null>(name);
  const problem = touched ? error : undefined;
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
  <InputField select slotProps={{ inputLabel: { shrink: true }, select: { displayEmpty: true } }} {...rest}>
    {choices.map(({ value, label }) => (
      <MenuItem key={value} value={value}>
        {label}
      </MenuItem>
    ))}
  </InputField>
);

export const CheckField = ({ name, label, hint }: FieldProps) => {
  const [field] = useField<boolean>({ name, type: 'checkbox' });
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
