import type { ControlTotals } from '@sfr/contract';
import { countOf } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useFormats } from '../../../hooks';

export const ControlTotalStats = ({ totals }: { totals: ControlTotals }) => {
  const formats = useFormats();
  return (
    <StatRow>
      <Stat label="Orders" value={formats.number(totals.orders)} hint={countOf(totals.lines, 'line')} />
      <Stat label="Net" value={formats.money(totals.subtotal)} />
      <Stat label="Tax" value={formats.money(totals.tax)} />
      <Stat label="Total" value={formats.money(totals.total)} />
    </StatRow>
  );
};
