import type { VisitRates } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useFormats } from '../../../hooks';

/** Each rate says what it divides by. */
export const RateStats = ({ rates }: { rates: VisitRates }) => {
  const { number, percent } = useFormats();
  const shown = (rate: number | null) => (rate === null ? '–' : percent(rate));

  return (
    <StatRow>
      <Stat
        label="Strike rate"
        value={shown(rates.strikeRate)}
        hint={`${number(rates.ordered)} with an order, of ${number(rates.made)} visits made`}
      />
      <Stat
        label="Compliance"
        value={shown(rates.compliance)}
        hint={`${number(rates.plannedMade)} made on their day, of ${number(rates.planned)} visits planned`}
      />
      <Stat
        label="Coverage"
        value={shown(rates.coverage)}
        hint={`${number(rates.assignedVisited)} visited, of ${number(rates.assigned)} customers now assigned`}
      />
      <Stat
        label="Missed"
        value={number(rates.missed)}
        tone={rates.missed > 0 ? 'error' : undefined}
        hint={`Another ${number(rates.notSynced)} not synced: their outcome may still be on a phone`}
      />
    </StatRow>
  );
};
