import { type Freshness, type Reduction, REDUCTION_DAYS } from '@sfr/domain';

import { Column, EmptyState, List, Text } from '../../../components';

import { DataAge } from './DataAge';
import { ReductionRow } from './ReductionRow';

const keyOf = ({ number, dueDate, noticedOn, previousBalance }: Reduction) =>
  JSON.stringify([number, dueDate, noticedOn, previousBalance]);

/** The answer to "I already paid that". */
export const RecentReductions = ({ reductions, freshness }: { reductions: Reduction[]; freshness: Freshness }) => (
  <List
    items={reductions}
    keyOf={keyOf}
    renderItem={(reduction) => <ReductionRow reduction={reduction} />}
    header={
      <Column padded gap="xs">
        <Text variant="detail">
          Invoices that accounting reduced or stopped listing in the last {REDUCTION_DAYS} days.
        </Text>
        <DataAge freshness={freshness} flagStale />
      </Column>
    }
    empty={
      <EmptyState
        icon="history"
        title="No reduction found"
        text="A payment shows here once accounting has entered it and the debts are refreshed."
      />
    }
  />
);
