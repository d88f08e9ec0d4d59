import type { Day } from '@sfr/domain';
import { selectCurrentTasks } from '@sfr/offline';

import { Card, Text } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { visitScreenWords } from '../words';

/** What earlier no-sales asked of the office, and what it answered. */
export const OfficeAnswers = ({ customerId, today }: { customerId: string; today: Day }) => {
  const t = useT();
  const formats = useFormats();
  const tasks = useAppSelector((state) => selectCurrentTasks(state, customerId, today));

  return tasks.map(({ id, date, reasonLabel, note, answer, answeredOn }) => (
    <Card key={id} tone="info">
      <Text variant="label" tone="info">
        {answeredOn === null ? t(visitScreenWords.taskWaits) : t(visitScreenWords.taskAnswered, { day: answeredOn })}
      </Text>
      {answer !== null && <Text>{answer}</Text>}
      <Text variant="detail">{`${formats.day(date)} · ${reasonLabel}${note === null ? '' : `: “${note}”`}`}</Text>
    </Card>
  ));
};
