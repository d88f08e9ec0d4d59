import { type Day, describeStreak, noSaleStreak, openFollowUps } from '@sfr/domain';
import { selectCustomerVisits } from '@sfr/offline';

import { Notice } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { visitScreenWords } from '../words';

/** What happened before today, so that the visit starts where the last one ended. */
export const LastOutcomes = ({ customerId, today }: { customerId: string; today: Day }) => {
  const t = useT();
  const formats = useFormats();
  const visits = useAppSelector((state) => selectCustomerVisits(state, customerId));
  const streak = noSaleStreak(visits.filter((visit) => visit.date < today));
  const followUps = openFollowUps(visits, today);
  const last = streak[0] ?? followUps[0];
  if (!last) return null;

  // A follow-up's note is still wanted after a routine no-sale has come between.
  const lines = [...new Set([last, ...followUps])].flatMap((visit) => {
    const { date, sellerName, which, note, followUpOn } = visit;
    const when = [formats.day(date), sellerName, which?.label].filter(Boolean).join(' · ');
    const isOpen = followUpOn !== null && followUps.includes(visit);
    return [
      note === null ? when : `${when}: “${note}”`,
      isOpen && t(visitScreenWords.followUpDue, { day: followUpOn }),
    ];
  });

  return (
    <Notice
      tone="warning"
      icon="history"
      title={describeStreak(streak, t) ?? t(visitScreenWords.notVisited, { reason: last.reasonLabel ?? '' })}
      text={lines.filter(Boolean).join('\n')}
    />
  );
};
