import { Box } from '@mui/material';
import { type CustomerAtRisk, MAX_ANALYSIS_DAYS, visitsApi } from '@sfr/contract';
import { addDays, describeReasons, type ReasonCount } from '@sfr/domain';
import { reportWords, groupingWords } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { useToday, useT } from '../../../hooks';
import type { ViewProps } from '../selection';
import { analysisWords } from '../words';

const TWO_LINES = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
  overflow: 'hidden',
  whiteSpace: 'normal',
  lineHeight: 1.25,
};

export const AtRiskView = ({ period: { seller }, inARow, onOpen }: ViewProps & { inARow: string }) => {
  const t = useT();
  const today = useToday();
  const column = useColumns<CustomerAtRisk>();
  const query = useOfficeQuery(visitsApi.atRisk, { query: { inARow, seller } });
  const lastYear = { from: addDays(today, 1 - MAX_ANALYSIS_DAYS), to: today };

  const columns = [
    column.text('name', t(groupingWords.customer), { flex: 1.2, minWidth: 160 }),
    column.text('sellerName', t(analysisWords.lastVisitedBy), { flex: 0.7, minWidth: 125 }),
    column.number('noSales', t(analysisWords.inARow), { width: 95 }),
    column.text('reasons', t(reportWords.reasons), {
      flex: 1.8,
      minWidth: 200,
      valueGetter: (reasons: ReasonCount[]) => describeReasons(reasons),
      display: 'flex',
      renderCell: ({ value }) => (
        <Box title={value} sx={TWO_LINES}>
          {value}
        </Box>
      ),
    }),
    column.day('lastOrderOn', t(analysisWords.lastOrder)),
    column.money('usualOrder', t(analysisWords.usualOrder), {
      width: 135,
      description: t(analysisWords.usualOrderIs),
    }),
    column.money('overdue', t(reportWords.overdue), { width: 115, description: t(analysisWords.overdueIs) }),
  ];

  return (
    <Loaded query={query}>
      {(customers) => (
        <Section title={t(analysisWords.atRisk)} hint={t(analysisWords.atRiskHint)} flush>
          <DataTable
            label={t(analysisWords.atRisk)}
            columns={columns}
            rows={customers}
            idOf={(customer) => customer.code}
            loading={query.isFetching}
            empty={t(analysisWords.noneAtRisk, { count: inARow })}
            onOpen={({ name, code }) => onOpen({ ...lastYear, title: name, by: 'customer', key: code })}
          />
        </Section>
      )}
    </Loaded>
  );
};
