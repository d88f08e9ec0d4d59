import { visitsApi } from '@sfr/contract';
import { isDay, type VisitGrouping, type VisitRates } from '@sfr/domain';
import { reportWords, groupingWords } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { type ViewProps } from '../selection';
import { analysisWords } from '../words';

import { RateStats } from './RateStats';

type Row = VisitRates & { key: string; label: string };

export const RatesView = ({ period, by, onOpen }: ViewProps & { by: VisitGrouping }) => {
  const t = useT();
  const formats = useFormats();
  const column = useColumns<Row>();
  const query = useOfficeQuery(visitsApi.rates, { query: { ...period, by } });
  const labelOf = ({ label }: Row) => (by === 'date' && isDay(label) ? formats.day(label) : label);

  const columns = [
    column.text('label', t(groupingWords[by]), { minWidth: 160, valueFormatter: (_, row) => labelOf(row) }),
    column.number('planned', t(reportWords.planned), { width: 115 }),
    column.number('made', t(reportWords.made), { width: 75 }),
    column.number('ordered', t(reportWords.ordered), { width: 105 }),
    column.number('noSale', t(reportWords.noSale)),
    column.number('missed', t(reportWords.missed), { width: 100 }),
    column.number('notSynced', t(reportWords.notSynced), { width: 125 }),
    column.percent('strikeRate', t(analysisWords.strikeRate), {
      width: 105,
      description: t(analysisWords.strikeRateIs),
    }),
    column.percent('compliance', t(analysisWords.compliance), {
      width: 125,
      description: t(analysisWords.complianceIs),
    }),
    column.percent('coverage', t(analysisWords.coverage), { description: t(analysisWords.coverageIs) }),
    column.money('averageOrder', t(reportWords.averageOrder), { width: 145 }),
    column.number('linesPerOrder', t(reportWords.linesPerOrder), { width: 145 }),
  ];

  return (
    <Loaded query={query}>
      {({ rows, totals }) => (
        <>
          <RateStats rates={totals} />
          <Section flush>
            <DataTable
              label={t(analysisWords.title)}
              columns={columns}
              rows={rows}
              idOf={(row) => row.key}
              loading={query.isFetching}
              empty={t(analysisWords.noVisits)}
              onOpen={(row) => onOpen({ ...period, title: labelOf(row), by, key: row.key })}
              totals={[
                [t(reportWords.planned), formats.number(totals.planned)],
                [t(reportWords.made), formats.number(totals.made)],
                [t(reportWords.ordered), formats.number(totals.ordered)],
                [t(reportWords.noSale), formats.number(totals.noSale)],
              ]}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
};
