import { type NoSaleTrend, visitsApi } from '@sfr/contract';
import { isDay, type NoSaleGrouping } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, Stat, StatRow, useColumns } from '../../../components';
import { useFormats } from '../../../hooks';
import { GROUPING_LABELS, type ViewProps } from '../selection';

import { Change } from './Change';
import { NoSaleCharts } from './NoSaleCharts';

type Row = NoSaleTrend['rows'][number];

const changeOf = ({ count, countBefore }: Pick<Row, 'count' | 'countBefore'>) => count - countBefore;

export const NoSalesView = ({ period, by, onOpen }: ViewProps & { by: NoSaleGrouping }) => {
  const formats = useFormats();
  const column = useColumns<Row>();
  const query = useOfficeQuery(visitsApi.noSales, { query: { ...period, by } });

  // While another grouping loads, the rows are still those of the last one.
  const labelOf = ({ label }: Row) => (by === 'date' && isDay(label) ? formats.day(label) : label);
  const openRow = (row: Row) => onOpen({ ...period, title: labelOf(row), result: 'no_sale', by, key: row.key });

  const columns = [
    column.text('label', GROUPING_LABELS[by], { valueFormatter: (_, row) => labelOf(row) }),
    column.number('count', 'No-sales', { width: 110 }),
    column.percent('share', 'Share of all no-sales', { width: 180 }),
    column.number('countBefore', 'Period before', { width: 140 }),
    column.number('change', 'Trend', {
      width: 130,
      valueGetter: (_, row) => changeOf(row),
      renderCell: ({ row }) => <Change change={changeOf(row)} />,
    }),
  ];

  return (
    <Loaded query={query}>
      {(trend) => {
        const { rows, totals, before } = trend;
        const [risen] = [...rows].sort((a, b) => changeOf(b) - changeOf(a));
        return (
          <>
            <StatRow>
              <Stat label="No-sales" value={formats.number(totals.count)} hint="Visits with a reason and no order" />
              <Stat
                label="Against the period before"
                value={<Change change={changeOf(totals)} />}
                hint={`${formats.number(totals.countBefore)} from ${formats.day(before.from)} to ${formats.day(before.to)}`}
              />
              {risen && changeOf(risen) > 0 && (
                <Stat label="Largest rise" value={<Change change={changeOf(risen)} />} hint={labelOf(risen)} />
              )}
            </StatRow>
            {rows.length > 0 && (
              <NoSaleCharts
                trend={trend}
                grouping={GROUPING_LABELS[by].toLowerCase()}
                labelOf={labelOf}
                onOpenRow={openRow}
              />
            )}
            <Section flush>
              <DataTable
                label="No-sales"
                columns={columns}
                rows={rows}
                idOf={(row) => `key:${row.key}`}
                loading={query.isFetching}
                empty="No no-sales in this period. They show here once sellers have uploaded them."
                onOpen={openRow}
                totals={[
                  ['No-sales', formats.number(totals.count)],
                  ['Period before', formats.number(totals.countBefore)],
                ]}
              />
            </Section>
          </>
        );
      }}
    </Loaded>
  );
};
