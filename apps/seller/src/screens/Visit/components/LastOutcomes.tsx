import { type Day, describeStreak, noSaleStreak, openFollowUp } from '@sfr/domain';
import { selectCustomerVisits } from '@sfr/offline';

import { Notice } from '../../../components';
import { useAppSelector, useFormats } from '../../../hooks';

/** What happened before today, so that the visit starts where the last one ended. */
export const LastOutcomes = ({ customerId, today }: { customerId: string; today: Day }) => {
  const formats = useFormats();
  const visits = useAppSelector((state) => selectCustomerVisits(state, customerId));
  const streak = noSaleStreak(visits.filter((visit) => visit.date < today));
  const followUp = openFollowUp(visits, today);
  const last = streak[0] ?? followUp;
  if (!last) return null;

  const lines = [
    `${formats.day(last.date)}${last.note === null ? '' : `: “${last.note}”`}`,
    followUp?.followUpOn && `Follow-up due ${formats.day(followUp.followUpOn)}`,
  ];

  return (
    <Notice
      tone="warning"
      icon="history"
      title={describeStreak(streak) ?? `Not visited last time: ${last.reasonLabel}`}
      text={lines.filter(Boolean).join('\n')}
    />
  );
};
