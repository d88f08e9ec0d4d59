import { addDays, type Day, type DayRange, firstOfMonth } from '@sfr/domain';
import { StyleSheet } from 'react-native';

import { Chips, Row } from '../../../components';
import { DateField } from '../../../device';
import { SPACE } from '../../../theme';

const PRESETS = {
  today: (today: Day) => ({ from: today, to: today }),
  week: (today: Day) => ({ from: addDays(today, -6), to: today }),
  month: (today: Day) => ({ from: firstOfMonth(today), to: today }),
};

/** A preset is kept by name, so that it follows the day while the app stays open overnight. */
export type Period = keyof typeof PRESETS | DayRange;

export const rangeOf = (period: Period, today: Day): DayRange =>
  typeof period === 'string' ? PRESETS[period](today) : period;

const OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: '7 days' },
  { value: 'month', label: 'This month' },
  { value: 'dates', label: 'Dates' },
] as const;

interface Props {
  period: Period;
  today: Day;
  onChange: (period: Period) => void;
}

export const PeriodChoice = ({ period, today, onChange }: Props) => {
  const { from, to } = rangeOf(period, today);
  const chosen = typeof period === 'string' ? period : 'dates';

  return (
    <>
      <Chips<(typeof OPTIONS)[number]['value']>
        label="Period"
        options={OPTIONS}
        value={chosen}
        onChange={(option) => onChange(option === 'dates' ? { from, to } : option)}
      />
      {chosen === 'dates' && (
        <Row style={styles.dates}>
          <DateField label="From" value={from} onChange={(day) => onChange({ from: day, to: day > to ? day : to })} />
          <DateField label="To" value={to} onChange={(day) => onChange({ from: day < from ? day : from, to: day })} />
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  dates: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
