import { Box, Button, TextField, type TextFieldProps } from '@mui/material';
import { hasAtMostDecimals } from '@sfr/domain';
import { readTypedNumber } from '@sfr/exchange/portable';
import { type Message, saying } from '@sfr/messages';
import { useField } from 'formik';
import { type ReactNode, useState } from 'react';

import { useLanguage, useT } from '../hooks';

import { useFieldLook } from './clashes';
import { useFieldProblem } from './fields';
import { kitWords } from './words';

interface Limits {
  min?: number;
  max?: number;
  /** 0 for a whole number. Null allows any. */
  decimals?: number | null;
}

type Props = Limits & Omit<TextFieldProps, 'value' | 'onChange' | 'type'> & { hint?: ReactNode };

interface InputProps extends Props {
  /** Null while it is blank, and NaN while the text is no number or could be two. */
  value: number | null;
  onChange: (value: number | null) => void;
  problem?: string;
}

const problemOf = (value: number | null, { min = -Infinity, max = Infinity, decimals }: Limits): Message | null => {
  if (value === null) return null;
  if (Number.isNaN(value)) return { code: 'field_not_number' };
  if (value < min) return { code: 'field_too_low', params: { least: min } };
  if (value > max) return { code: 'field_too_high', params: { most: max } };
  if (typeof decimals !== 'number' || hasAtMostDecimals(value, decimals)) return null;
  return decimals === 0 ? { code: 'field_not_whole' } : { code: 'field_too_fine', params: { decimals } };
};

/** With the reader's decimal mark and no thousands marks, so that it reads one way only. */
const useFigureText = () => {
  const { locale } = useLanguage();
  return (value: number, useGrouping = false) =>
    value.toLocaleString(locale, { useGrouping, maximumFractionDigits: 20 });
};

/** A figure outside a form. It is read as the importer reads a cell, and asks when it could be either of two. */
export const NumberInput = ({ value, onChange, problem, hint, min, max, decimals, onBlur, ...rest }: InputProps) => {
  const t = useT();
  const textOf = useFigureText();
  const [typed, setTyped] = useState<{ text: string; value: number | null; readings: number[] } | null>(null);
  const shown = typed && Object.is(typed.value, value) ? typed : null;

  const type = (text: string) => {
    const readings = readTypedNumber(text, max ?? Infinity);
    const read = text.trim() === '' ? null : readings.length === 1 ? Number(readings[0]) : NaN;
    setTyped({ text, value: read, readings });
    onChange(read);
  };

  const question = shown && shown.readings.length > 1 && (
    <>
      <Box component="span" sx={{ display: 'block' }}>
        {t(kitWords.whichFigure)}
      </Box>
      {shown.readings.map((reading) => (
        <Button key={reading} size="small" variant="outlined" sx={{ mr: 1, mt: 0.5 }} onClick={() => onChange(reading)}>
          {textOf(reading)}
        </Button>
      ))}
    </>
  );
  const own = problemOf(value, { min, max, decimals });
  const said = own ? t(own) : problem;

  return (
    <TextField
      fullWidth
      autoComplete="off"
      {...rest}
      value={shown?.text ?? (value === null || Number.isNaN(value) ? '' : textOf(value))}
      onChange={({ target }) => type(target.value)}
      onBlur={(event) => {
        // Shows the figure as it was understood.
        if (!Number.isNaN(value)) setTyped(null);
        onBlur?.(event);
      }}
      error={said !== undefined}
      helperText={question || (said ?? hint)}
    />
  );
};

/** Moves the decimal point in the text, since multiplying would turn 0.07 into 7.000000000000001. */
const shifted = (value: number | null, places: number) => {
  if (value === null || !Number.isFinite(value)) return value;
  const [digits, exponent] = value.toExponential().split('e');
  return Number(`${digits}e${Number(exponent) + places}`);
};

interface FieldProps extends Props {
  name: string;
  label: string;
  /** The form's value is a fraction, and is typed as a percentage, to which the limits apply. */
  asPercent?: boolean;
}

/** Every number field of a form. The form's value is a number, or null while the field is blank. */
export const NumberField = ({ name, asPercent = false, ...rest }: FieldProps) => {
  const places = asPercent ? 2 : 0;
  const textOf = useFigureText();
  const shownOf = (held: number | null | undefined | '') => (typeof held === 'number' ? shifted(held, places) : null);
  const validate = (held: number | null) => {
    const problem = problemOf(shownOf(held), rest);
    return problem ? saying(problem) : undefined;
  };
  const [{ value, onBlur }, , { setValue }] = useField<number | null>({ name, validate });
  useFieldLook(name, { label: rest.label, describe: (held: number) => textOf(Number(shownOf(held)), true) });

  return (
    <NumberInput
      {...rest}
      name={name}
      value={shownOf(value)}
      onChange={(typed) => void setValue(shifted(typed, -places))}
      onBlur={onBlur}
      problem={useFieldProblem(name)}
    />
  );
};
