import type { ReportTable } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useFormats } from '../../../hooks';
import { totalsOf } from '../totalsOf';

const MOST_SHOWN = 4;

/** A report ends in the figures that matter most, and its totals can be a long scroll away. */
export const HeadlineTotals = ({ table }: { table: ReportTable }) => (
  <StatRow>
    {totalsOf(table, useFormats())
      .slice(-MOST_SHOWN)
      .map(([label, value]) => (
        <Stat key={label} label={label} value={value} />
      ))}
  </StatRow>
);
