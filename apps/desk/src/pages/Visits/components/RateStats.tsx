import type { VisitRates } from '@sfr/domain';
import { reportWords } from '@sfr/messages';

import { Stat, StatRow } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { analysisWords } from '../words';

/** Each rate says what it divides by. */
export const RateStats = ({ rates }: { rates: VisitRates }) => {
  const t = useT();
  const { money, number, percent } = useFormats();
  const { ordered, made, plannedMade, planned, assignedVisited, assigned, notSynced, averageOrder } = rates;
  const shown = (rate: number | null) => (rate === null ? '–' : percent(rate));

  return (
    <StatRow>
      <Stat
        label={t(analysisWords.strikeRate)}
        value={shown(rates.strikeRate)}
        hint={t(analysisWords.strikeRateOf, { ordered, made })}
      />
      <Stat
        label={t(analysisWords.compliance)}
        value={shown(rates.compliance)}
        hint={t(analysisWords.complianceOf, { plannedMade, planned })}
      />
      <Stat
        label={t(analysisWords.coverage)}
        value={shown(rates.coverage)}
        hint={t(analysisWords.coverageOf, { assignedVisited, assigned })}
      />
      <Stat
        label={t(reportWords.missed)}
        value={number(rates.missed)}
        tone={rates.missed > 0 ? 'error' : undefined}
        hint={t(analysisWords.missedAnd, { notSynced })}
      />
      {averageOrder !== null && (
        <Stat
          label={t(reportWords.averageOrder)}
          value={money(averageOrder)}
          hint={t(analysisWords.averageOf, { lines: rates.linesPerOrder ?? 0 })}
        />
      )}
    </StatRow>
  );
};
