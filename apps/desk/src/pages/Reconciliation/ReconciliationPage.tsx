import { Typography } from '@mui/material';
import { ordersApi, type Reconciliation } from '@sfr/contract';
import { batchLabel, firstOfMonth, ORDER_STATE_LABELS } from '@sfr/domain';

import { useOfficeQuery } from '../../api';
import { FilterBar, Loaded, Page, PeriodFilters, ReportExportButtons, Section } from '../../components';
import { useFilters, useToday } from '../../hooks';

import { FiguresTable } from './components/FiguresTable';

interface Props {
  reconciliation: Reconciliation;
  period: { from: string; to: string };
}

const Tables = ({ reconciliation: { received, states, batches, uninvoiced }, period }: Props) => {
  const ordersWith = (filters: Record<string, string>) => `/orders?${new URLSearchParams({ ...period, ...filters })}`;
  const stateRows = states.map(({ state, ...totals }) => ({
    state,
    label: ORDER_STATE_LABELS[state],
    to: ordersWith({ state }),
    totals,
  }));
  const batchRows = batches.map(({ batch, ...totals }) => ({
    label: batchLabel(batch),
    to: batch === null ? ordersWith({ state: 'exported' }) : `/batches?batch=${batch}`,
    totals,
  }));

  return (
    <>
      <Section
        flush
        title="What became of the orders"
        hint="Received = exported + waiting + held + withdrawn + cancelled."
      >
        <FiguresTable
          heading="State"
          rows={stateRows}
          sum={{ label: 'Received', to: ordersWith({}), totals: received }}
        />
      </Section>
      <Section
        flush={uninvoiced !== null}
        title="Exported, and named by no invoice"
        hint="From the order numbers in the imported portfolio. An invoice that was paid before any import listed it stays here."
      >
        {uninvoiced ? (
          <FiguresTable
            heading="Orders"
            rows={[{ label: 'Not invoiced yet', to: ordersWith({ uninvoiced: 'true' }), totals: uninvoiced }]}
          />
        ) : (
          <Typography variant="body2">
            The portfolio carries no order numbers. Add an order column to its file to see this.
          </Typography>
        )}
      </Section>
      {batchRows.length > 0 && (
        <Section flush title="Exported, by batch" hint="Only the orders of this period that still stand in each batch.">
          <FiguresTable heading="Batch" rows={batchRows} sum={stateRows.find((row) => row.state === 'exported')} />
        </Section>
      )}
    </>
  );
};

export const ReconciliationPage = () => {
  const today = useToday();
  const [period, setPeriod] = useFilters({ from: firstOfMonth(today), to: today });
  const query = useOfficeQuery(ordersApi.reconcile, { query: period });

  return (
    <Page
      title="Reconciliation"
      purpose="Account for every order dated in a period. Each row opens its orders."
      actions={<ReportExportButtons name="reconciliation" query={period} disabled={!query.data} />}
    >
      <FilterBar>
        <PeriodFilters openEnded {...period} onChange={setPeriod} />
      </FilterBar>
      <Loaded query={query}>{(reconciliation) => <Tables reconciliation={reconciliation} period={period} />}</Loaded>
    </Page>
  );
};
