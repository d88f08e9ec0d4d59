import { Box } from '@mui/material';
import { type NoSaleTrend, visitsApi } from '@sfr/contract';
import { isDay, type NoSaleGrouping } from '@sfr/domain';
import { groupingWords, reportWords, visitWords } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, Stat, StatRow, useColumns } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { type ViewProps } from '../selection';
import { analysisWords } from '../words';

import { NoSaleCharts } from './NoSaleCharts';

type Row = NoSaleTrend['rows'][number];

const changeOf = ({ count, countBefore }: Pick<Row, 'count' | 'countBefore'>) => count - countBefore;

/** More no-sales is the bad direction. */
const Change = ({ change }: { change: number }) => {
  const t = useT();
  if (change === 0) return t(analysisWords.noChange);

  return (
    <Box component="span" sx={{ color: change > 0 ? 'error.main' : 'success.main' }}>
      {t(change > 0 ? analysisWords.more : analysisWords.fewer, { count: Math.abs(change) })}
    </Box>
  );
};

export const NoSalesView = ({ period, by, onOpen }: ViewProps & { by: NoSaleGrouping }) => {
  const t = useT();
  const formats = useFormats();
  const column = useColumns<Row>();
  const query = useOfficeQuery(visitsApi.noSales, { query: { ...period, by } });

  // While another grouping loads, the rows are still those of the last one.
  const labelOf = ({ key, label }: Row) => {
    if (by === 'area' && key === '') return t(visitWords.noArea);
    return by === 'date' && isDay(label) ? formats.day(label) : label;
  };
  const openRow = (row: Row) => onOpen({ ...period, title: labelOf(row), result: 'no_sale', by, key: row.key });

  const columns = [
    column.text('label', t(groupingWords[by]), { valueFormatter: (_, row) => labelOf(row) }),
    column.number('count', t(reportWords.noSales), { width: 110 }),
    column.percent('share', t(reportWords.shareOfNoSales), { width: 180 }),
    column.number('countBefore', t(analysisWords.periodBefore), { width: 140 }),
    column.number('change', t(analysisWords.trend), {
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
              <Stat
                label={t(reportWords.noSales)}
                value={formats.number(totals.count)}
                hint={t(analysisWords.noSalesAre)}
              />
              <Stat
                label={t(analysisWords.against)}
                value={<Change change={changeOf(totals)} />}
                hint={t(analysisWords.before, { count: totals.countBefore, ...before })}
              />
              {risen && changeOf(risen) > 0 && (
                <Stat
                  label={t(analysisWords.largestRise)}
                  value={<Change change={changeOf(risen)} />}
                  hint={labelOf(risen)}
                />
              )}
            </StatRow>
            {rows.length > 0 && (
              <NoSaleCharts
                trend={trend}
                grouping={t(groupingWords[by]).toLowerCase()}
                labelOf={labelOf}
                onOpenRow={openRow}
              />
            )}
            <Section flush>
              <DataTable
                label={t(reportWords.noSales)}
                columns={columns}
                rows={rows}
                idOf={(row) => `key:${row.key}`}
                loading={query.isFetching}
                empty={t(analysisWords.noNoSales)}
                onOpen={openRow}
                totals={[
                  [t(reportWords.noSales), formats.number(totals.count)],
                  [t(analysisWords.periodBefore), formats.number(totals.countBefore)],
                ]}
              />
            </Section>
          </>
        );
      }}
    </Loaded>
  );
};
