import { addDays, type Day, type DayRange, firstOfMonth } from '@sfr/domain';
import { StyleSheet } from 'react-native';

import { Chips, Row } from '../../../components';
import { DateField } from '../../../device';
import { useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { periodWords, reportScreenWords } from '../words';

const PRESETS = {
  today: (today: Day) => ({ from: today, to: today }),
  week: (today: Day) => ({ from: addDays(today, -6), to: today }),
  month: (today: Day) => ({ from: firstOfMonth(today), to: today }),
};

/** A preset is kept by name, so that it follows the day while the app stays open overnight. */
export type Period = keyof typeof PRESETS | DayRange;

export const rangeOf = (period: Period, today: Day): DayRange =>
  typeof period === 'string' ? PRESETS[period](today) : period;

const OPTIONS = ['today', 'week', 'month', 'dates'] as const;

interface Props {
  period: Period;
  today: Day;
  onChange: (period: Period) => void;
}

export const PeriodChoice = ({ period, today, onChange }: Props) => {
  const t = useT();
  const { from, to } = rangeOf(period, today);
  const chosen = typeof period === 'string' ? period : 'dates';

  return (
    <>
      <Chips<(typeof OPTIONS)[number]>
        label={t(reportScreenWords.period)}
        options={OPTIONS.map((value) => ({ value, label: t(periodWords[value]) }))}
        value={chosen}
        onChange={(option) => onChange(option === 'dates' ? { from, to } : option)}
      />
      {chosen === 'dates' && (
        <Row style={styles.dates}>
          <DateField
            label={t(reportScreenWords.from)}
            value={from}
            onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
          />
          <DateField
            label={t(reportScreenWords.to)}
            value={to}
            onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
          />
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  dates: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
