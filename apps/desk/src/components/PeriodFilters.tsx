import { Box } from '@mui/material';
import { addDays, type Day, type DayRange, firstOfMonth, weekdayOf } from '@sfr/domain';

import { useToday } from '../hooks';

import { ChoiceFilter, DayFilter } from './filters';

const ALL_DAYS = { label: 'All days', from: '', to: '' };

const periodsUpTo = (today: Day): (DayRange & { label: string })[] => {
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return [
    { label: 'This month', from: firstOfMonth(today), to: today },
    { label: 'Today', from: today, to: today },
    { label: 'This week', from: addDays(today, 1 - weekdayOf(today)), to: today },
    { label: 'Last 14 days', from: addDays(today, -13), to: today },
    { label: 'Last month', from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    { label: 'This year', from: `${today.slice(0, 4)}-01-01`, to: today },
  ];
};

interface Props extends DayRange {
  /** Whether a day may be left empty, to set no limit. */
  openEnded?: boolean;
  onChange: (period: Partial<DayRange>) => void;
}

export const PeriodFilters = ({ from, to, openEnded = false, onChange }: Props) => {
  const periods = [...(openEnded ? [ALL_DAYS] : []), ...periodsUpTo(useToday())];
  const choose = (label: string) => {
    const period = periods.find((candidate) => candidate.label === label);
    if (period) onChange({ from: period.from, to: period.to });
  };
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.5 }}>
      <ChoiceFilter
        label="Period"
        value={periods.find((period) => period.from === from && period.to === to)?.label ?? ''}
        onChange={choose}
        choices={[...periods.map(({ label }) => ({ value: label, label })), { value: '', label: 'Other days' }]}
      />
      <DayFilter label="From" value={from} onChange={(day) => onChange({ from: day })} />
      <DayFilter label="To" value={to} onChange={(day) => onChange({ to: day })} />
    </Box>
  );
};
