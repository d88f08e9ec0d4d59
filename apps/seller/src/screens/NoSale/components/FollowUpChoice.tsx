import { addDays, type Day } from '@sfr/domain';
import { useState } from 'react';

import { Chips, Column, SectionTitle, Text } from '../../../components';
import { DateField } from '../../../device';
import { useFormats } from '../../../hooks';

interface Props {
  today: Day;
  value: Day | null;
  onChange: (day: Day | null) => void;
}

const OPTIONS = [
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'nextWeek', label: 'Next week' },
  { value: 'date', label: 'Date' },
  { value: 'none', label: 'None' },
] as const;

type Option = (typeof OPTIONS)[number]['value'];

export const FollowUpChoice = ({ today, value, onChange }: Props) => {
  const formats = useFormats();
  const tomorrow = addDays(today, 1);
  const days: Record<Option, Day | null> = {
    tomorrow,
    nextWeek: addDays(today, 7),
    date: value ?? tomorrow,
    none: null,
  };
  const [option, setOption] = useState(OPTIONS.find((offered) => days[offered.value] === value)?.value ?? 'date');

  const choose = (chosen: Option) => {
    setOption(chosen);
    onChange(days[chosen]);
  };

  return (
    <>
      <SectionTitle title="Follow-up" />
      <Chips label="Follow-up" options={OPTIONS} value={option} onChange={choose} />
      <Column padded>
        {option === 'date' && (
          <DateField label="Follow-up day" value={value ?? tomorrow} min={tomorrow} onChange={onChange} />
        )}
        <Text variant="detail">
          {value === null
            ? 'The customer comes up again with their usual route.'
            : `On your Route from ${formats.longDay(value)}, until visited.`}
        </Text>
      </Column>
    </>
  );
};
