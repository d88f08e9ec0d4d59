import { type LostSales, visitsApi } from '@sfr/contract';
import type { LossGrouping } from '@sfr/domain';
import { groupingWords, reportWords } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, Stat, StatRow, useColumns } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import type { ViewProps } from '../selection';
import { analysisWords } from '../words';

export const LostView = ({ period, by, onOpen }: ViewProps & { by: LossGrouping }) => {
  const t = useT();
  const formats = useFormats();
  const column = useColumns<LostSales['rows'][number]>();
  const query = useOfficeQuery(visitsApi.lostSales, { query: { ...period, by } });

  const columns = [
    column.text('label', t(groupingWords[by])),
    column.number('count', t(reportWords.noSales), { width: 110 }),
    column.money('lost', t(reportWords.lost), { width: 170 }),
    column.number('shops', t(reportWords.shops)),
    column.number('shopsBack', t(reportWords.shopsBack), { width: 240 }),
  ];

  return (
    <Loaded query={query}>
      {({ rows, totals }) => (
        <>
          <StatRow>
            <Stat label={t(reportWords.lost)} value={formats.money(totals.lost)} hint={t(analysisWords.lostIs)} />
            <Stat
              label={t(reportWords.noSales)}
              value={formats.number(totals.count)}
              hint={t(analysisWords.unvalued, { count: totals.unvalued })}
            />
            <Stat
              label={t(reportWords.shopsBack)}
              value={formats.number(totals.shopsBack)}
              hint={t(analysisWords.backOf, { shops: totals.shops })}
            />
          </StatRow>
          <Section flush>
            <DataTable
              label={t(analysisWords.lost)}
              columns={columns}
              rows={rows}
              idOf={(row) => row.key}
              loading={query.isFetching}
              empty={t(by === 'reason' ? analysisWords.noNoSales : analysisWords.noneNamed)}
              onOpen={({ key, label }) => onOpen({ ...period, title: label, result: 'no_sale', by, key })}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
};
