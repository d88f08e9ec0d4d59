import { visitsApi } from '@sfr/contract';
import { isDay, type VisitGrouping, type VisitRates } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { useFormats } from '../../../hooks';
import { GROUPING_LABELS, type ViewProps } from '../selection';

import { RateStats } from './RateStats';

type Row = VisitRates & { key: string; label: string };

export const RatesView = ({ period, by, onOpen }: ViewProps & { by: VisitGrouping }) => {
  const formats = useFormats();
  const column = useColumns<Row>();
  const query = useOfficeQuery(visitsApi.rates, { query: { ...period, by } });
  const labelOf = ({ label }: Row) => (by === 'date' && isDay(label) ? formats.day(label) : label);

  const columns = [
    column.text('label', GROUPING_LABELS[by], { valueFormatter: (_, row) => labelOf(row) }),
    column.number('planned', 'Planned'),
    column.number('made', 'Made', { width: 75 }),
    column.number('ordered', 'Ordered'),
    column.number('noSale', 'No sale'),
    column.number('missed', 'Missed', { width: 85 }),
    column.number('notSynced', 'Not synced', { width: 105 }),
    column.percent('strikeRate', 'Strike rate', { width: 105, description: 'Visits with an order over visits made' }),
    column.percent('compliance', 'Compliance', {
      width: 115,
      description: 'Planned visits made on their day over visits planned',
    }),
    column.percent('coverage', 'Coverage', { description: 'Assigned customers visited over assigned customers' }),
  ];

  return (
    <Loaded query={query}>
      {({ rows, totals }) => (
        <>
          <RateStats rates={totals} />
          <Section flush>
            <DataTable
              label="Visits"
              columns={columns}
              rows={rows}
              idOf={(row) => row.key}
              loading={query.isFetching}
              empty="No visits were planned or made in this period. Import routes, or choose other days."
              onOpen={(row) => onOpen({ ...period, title: labelOf(row), by, key: row.key })}
              totals={[
                ['Planned', formats.number(totals.planned)],
                ['Made', formats.number(totals.made)],
                ['Ordered', formats.number(totals.ordered)],
                ['No sale', formats.number(totals.noSale)],
              ]}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
};
