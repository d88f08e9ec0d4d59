import type { ControlTotals } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useT, useFormats } from '../../../hooks';
import { batchWords, batchKindWords } from '../words';

export const ControlTotalStats = ({ kind, totals }: { kind: BatchKind; totals: ControlTotals }) => {
  const t = useT();
  const formats = useFormats();
  const hasLines = kind === 'orders';
  return (
    <StatRow>
      <Stat
        label={t(batchKindWords[kind])}
        value={formats.number(totals.orders)}
        hint={hasLines ? t(batchWords.lines, { count: totals.lines }) : undefined}
      />
      {hasLines && <Stat label={t(batchWords.net)} value={formats.money(totals.subtotal)} />}
      {hasLines && <Stat label={t(batchWords.tax)} value={formats.money(totals.tax)} />}
      <Stat label={t(batchWords.total)} value={formats.money(totals.total)} />
    </StatRow>
  );
};
