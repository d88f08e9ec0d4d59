import SearchIcon from '@mui/icons-material/Search';
import { InputAdornment, MenuItem, TextField } from '@mui/material';
import { isDay } from '@sfr/domain';
import { useEffect, useEffectEvent, useState } from 'react';

const TYPING_PAUSE_MS = 250;

export interface Choice {
  value: string;
  label: string;
}

interface FilterProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Holds what is being typed, and reports it after a pause or on leaving the field. */
const useTyping = ({ value, onChange }: FilterProps, isComplete: (text: string) => boolean = () => true) => {
  const [typing, setTyping] = useState<string | null>(null);
  const [seenValue, setSeenValue] = useState(value);
  if (value !== seenValue) {
    setSeenValue(value);
    if (typing === value) setTyping(null);
  }

  const report = (text: string) => text !== value && isComplete(text) && onChange(text);
  const reportLatest = useEffectEvent(report);
  useEffect(() => {
    if (typing === null) return;
    const timer = setTimeout(() => reportLatest(typing), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  return {
    value: typing ?? value,
    onChange: (event: { target: { value: string } }) => setTyping(event.target.value),
    onBlur: () => {
      if (typing !== null) report(typing);
      setTyping(null);
    },
  };
};

export const SearchFilter = (props: FilterProps) => (
  <TextField
    type="search"
    label={props.label}
    {...useTyping(props)}
    slotProps={{
      input: {
        startAdornment: (
          <InputAdornment position="start">
            <SearchIcon fontSize="small" />
          </InputAdornment>
        ),
      },
    }}
    sx={{ flex: '1 1 220px', maxWidth: 380 }}
  />
);

export const DayFilter = (props: FilterProps) => (
  <TextField
    type="date"
    label={props.label}
    {...useTyping(props, (text) => text === '' || (isDay(text) && !text.startsWith('0')))}
    slotProps={{ inputLabel: { shrink: true } }}
  />
);

export const ChoiceFilter = ({ label, value, onChange, choices }: FilterProps & { choices: readonly Choice[] }) => (
  <TextField
    select
    label={label}
    value={choices.some((choice) => choice.value === value) ? value : ''}
    onChange={(event) => onChange(event.target.value)}
    slotProps={{ inputLabel: { shrink: true }, select: { displayEmpty: true } }}
    sx={{ minWidth: 160, maxWidth: 280 }}
  >
    {choices.map((choice) => (
      <MenuItem key={choice.value} value={choice.value}>
        {choice.label}
      </MenuItem>
    ))}
  </TextField>
);
