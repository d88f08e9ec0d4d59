import { isDay } from '@sfr/domain';
import { type ChangeEvent, useState } from 'react';
import { useColorScheme } from 'react-native';

import { SPACE, TARGET, TYPE, useColors } from '../../theme';

import { type DateFieldProps, DateFrame } from './DateFrame';

export const DateField = ({ label, value, onChange, min, max }: DateFieldProps) => {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  /** A day is typed digit by digit, and is wrong or out of range on the way. */
  const [typed, setTyped] = useState<string | null>(null);

  const change = ({ target }: ChangeEvent<HTMLInputElement>) => {
    const isUsable = target.validity.valid && isDay(target.value);
    setTyped(isUsable ? null : target.value);
    if (isUsable) onChange(target.value);
  };

  return (
    <DateFrame label={label}>
      <input
        type="date"
        aria-label={label}
        value={typed ?? value}
        min={min ?? '2000-01-01'}
        max={max ?? '9999-12-31'}
        onChange={change}
        onBlur={() => setTyped(null)}
        style={{ ...INPUT, color: colors.text, colorScheme }}
      />
    </DateFrame>
  );
};

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: TARGET,
  padding: `0 ${SPACE.sm}px`,
  border: 0,
  background: 'none',
  font: `${TYPE.body.fontSize}px system-ui, sans-serif`,
};
