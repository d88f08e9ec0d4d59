import { Box } from '@mui/material';
import { addDays, type Day, type DayRange, firstOfMonth, mondayOf } from '@sfr/domain';
import { type Wording } from '@sfr/messages';

import { useT, useToday } from '../hooks';

import { ChoiceFilter, DayFilter } from './filters';
import { kitWords } from './words';

const ALL_DAYS = { label: kitWords.allDays, from: '', to: '' };

const periodsUpTo = (today: Day): (DayRange & { label: Wording })[] => {
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return [
    { label: kitWords.thisMonth, from: firstOfMonth(today), to: today },
    { label: kitWords.today, from: today, to: today },
    { label: kitWords.thisWeek, from: mondayOf(today), to: today },
    { label: kitWords.last14Days, from: addDays(today, -13), to: today },
    { label: kitWords.lastMonth, from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    { label: kitWords.thisYear, from: `${today.slice(0, 4)}-01-01`, to: today },
  ];
};

interface Props extends DayRange {
  /** Whether a day may be left empty, to set no limit. */
  openEnded?: boolean;
  onChange: (period: Partial<DayRange>) => void;
}

export const PeriodFilters = ({ from, to, openEnded = false, onChange }: Props) => {
  const t = useT();
  const periods = [...(openEnded ? [ALL_DAYS] : []), ...periodsUpTo(useToday())].map((period) => ({
    ...period,
    label: t(period.label),
  }));
  const choose = (label: string) => {
    const period = periods.find((candidate) => candidate.label === label);
    if (period) onChange({ from: period.from, to: period.to });
  };
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.5 }}>
      <ChoiceFilter
        label={t(kitWords.period)}
        value={periods.find((period) => period.from === from && period.to === to)?.label ?? ''}
        onChange={choose}
        choices={[
          ...periods.map(({ label }) => ({ value: label, label })),
          { value: '', label: t(kitWords.otherDays) },
        ]}
      />
      <DayFilter label={t(kitWords.from)} value={from} onChange={(day) => onChange({ from: day })} />
      <DayFilter label={t(kitWords.to)} value={to} onChange={(day) => onChange({ to: day })} />
    </Box>
  );
};
