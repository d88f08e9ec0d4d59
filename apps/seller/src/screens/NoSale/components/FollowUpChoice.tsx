import { addDays, type Day } from '@sfr/domain';
import type { NoSaleInput } from '@sfr/offline';

import { Chips, Column, SectionTitle, Text } from '../../../components';
import { DateField } from '../../../device';
import { useT } from '../../../hooks';
import { followUpWords, noSaleWords } from '../words';

/** "Tomorrow" is kept as a number of days, so that it is still tomorrow when midnight passes with the form open. */
export type FollowUp = Pick<NoSaleInput, 'followUpOn' | 'followUpInDays'>;

type Option = keyof typeof followUpWords;

const OPTIONS: Option[] = ['tomorrow', 'nextWeek', 'date', 'none'];

export const TOMORROW = { followUpInDays: 1 };
const NEXT_WEEK = { followUpInDays: 7 };

/** The choice that gives a saved day. */
export const followUpFor = (followUpOn: Day | null, today: Day): FollowUp =>
  [TOMORROW, NEXT_WEEK].find(({ followUpInDays }) => addDays(today, followUpInDays) === followUpOn) ?? { followUpOn };

const optionOf = (value: FollowUp): Option => {
  if (value.followUpOn) return 'date';
  if (value.followUpInDays === undefined) return 'none';
  return value.followUpInDays === TOMORROW.followUpInDays ? 'tomorrow' : 'nextWeek';
};

interface Props {
  today: Day;
  value: FollowUp;
  onChange: (followUp: FollowUp) => void;
}

export const FollowUpChoice = ({ today, value, onChange }: Props) => {
  const t = useT();
  const tomorrow = addDays(today, 1);
  const day = value.followUpInDays === undefined ? value.followUpOn : addDays(today, value.followUpInDays);
  const choices = { tomorrow: TOMORROW, nextWeek: NEXT_WEEK, date: { followUpOn: day ?? tomorrow }, none: {} };

  return (
    <>
      <SectionTitle title={t(noSaleWords.followUp)} />
      <Chips
        label={t(noSaleWords.followUp)}
        options={OPTIONS.map((option) => ({ value: option, label: t(followUpWords[option]) }))}
        value={optionOf(value)}
        onChange={(option) => onChange(choices[option])}
      />
      <Column padded>
        {value.followUpOn && (
          <DateField
            label={t(noSaleWords.followUpDay)}
            value={value.followUpOn}
            min={tomorrow}
            onChange={(followUpOn) => onChange({ followUpOn })}
          />
        )}
        <Text variant="detail">{day ? t(noSaleWords.followUpFrom, { day }) : t(noSaleWords.noFollowUp)}</Text>
      </Column>
    </>
  );
};
