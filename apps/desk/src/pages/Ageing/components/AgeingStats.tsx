import type { AgeingAnswer } from '@sfr/contract';
import { countOf } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useFormats } from '../../../hooks';

export const AgeingStats = ({ ageing: { totals } }: { ageing: AgeingAnswer }) => {
  const { money } = useFormats();
  const late = `${countOf(totals.overdueCustomers, 'customer')}, up to ${countOf(totals.worstDaysOverdue, 'day')}`;

  return (
    <StatRow>
      <Stat label="Total due" value={money(totals.total)} hint={countOf(totals.customers, 'customer')} />
      <Stat
        label="Overdue"
        value={money(totals.overdue)}
        tone={totals.overdue > 0 ? 'error' : undefined}
        hint={totals.overdueCustomers > 0 ? late : 'No debtor is late'}
      />
      <Stat label="Not due" value={money(totals.notDue)} hint="Due on the day or later" />
      <Stat label="Credits" value={money(totals.credits)} hint="Credit notes and payments on account" />
    </StatRow>
  );
};
