import { type Freshness, type Reduction, REDUCTION_DAYS } from '@sfr/domain';

import { Column, EmptyState, List, Text } from '../../../components';
import { useT } from '../../../hooks';
import { receivableWords } from '../words';

import { DataAge } from './DataAge';
import { ReductionRow } from './ReductionRow';

const keyOf = ({ number, dueDate, noticedOn, previousBalance }: Reduction) =>
  JSON.stringify([number, dueDate, noticedOn, previousBalance]);

/** The answer to "I already paid that". */
export const RecentReductions = ({ reductions, freshness }: { reductions: Reduction[]; freshness: Freshness }) => {
  const t = useT();
  return (
    <List
      items={reductions}
      keyOf={keyOf}
      renderItem={(reduction) => <ReductionRow reduction={reduction} />}
      header={
        <Column padded gap="xs">
          <Text variant="detail">{t(receivableWords.reducedAbout, { count: REDUCTION_DAYS })}</Text>
          <DataAge freshness={freshness} flagStale />
        </Column>
      }
      empty={
        <EmptyState icon="history" title={t(receivableWords.noReduction)} text={t(receivableWords.noReductionHelp)} />
      }
    />
  );
};
