import type { AgeingAnswer } from '@sfr/contract';
import { debtWords } from '@sfr/messages';

import { Stat, StatRow } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { ageingPageWords } from '../words';

export const AgeingStats = ({ ageing: { totals } }: { ageing: AgeingAnswer }) => {
  const t = useT();
  const { money } = useFormats();
  const late = t(ageingPageWords.late, { count: totals.overdueCustomers, days: totals.worstDaysOverdue });

  return (
    <StatRow>
      <Stat
        label={t(debtWords.totalDue)}
        value={money(totals.total)}
        hint={t(ageingPageWords.customers, { count: totals.customers })}
      />
      <Stat
        label={t(debtWords.overdue)}
        value={money(totals.overdue)}
        tone={totals.overdue > 0 ? 'error' : undefined}
        hint={totals.overdueCustomers > 0 ? late : t(ageingPageWords.noneLate)}
      />
      <Stat label={t({ code: 'band_not_due' })} value={money(totals.notDue)} hint={t(ageingPageWords.notDueHint)} />
      <Stat label={t({ code: 'band_credits' })} value={money(totals.credits)} hint={t(ageingPageWords.creditsHint)} />
    </StatRow>
  );
};
