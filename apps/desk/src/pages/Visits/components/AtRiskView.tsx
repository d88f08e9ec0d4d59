import { Box } from '@mui/material';
import { type CustomerAtRisk, MAX_ANALYSIS_DAYS, visitsApi } from '@sfr/contract';
import { addDays, describeReasons, type ReasonCount } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { useToday } from '../../../hooks';
import type { ViewProps } from '../selection';

const TWO_LINES = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
  overflow: 'hidden',
  whiteSpace: 'normal',
  lineHeight: 1.25,
};

export const AtRiskView = ({ period: { seller }, inARow, onOpen }: ViewProps & { inARow: string }) => {
  const today = useToday();
  const column = useColumns<CustomerAtRisk>();
  const query = useOfficeQuery(visitsApi.atRisk, { query: { inARow, seller } });
  const lastYear = { from: addDays(today, 1 - MAX_ANALYSIS_DAYS), to: today };

  const columns = [
    column.text('name', 'Customer', { flex: 1.2, minWidth: 160 }),
    column.text('sellerName', 'Last visited by', { flex: 0.7, minWidth: 125 }),
    column.number('noSales', 'In a row', { width: 85 }),
    column.text('reasons', 'Reasons', {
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
    column.day('lastOrderOn', 'Last order'),
    column.money('usualOrder', 'Usual order', {
      width: 115,
      description: 'The average of the last ten orders, with tax',
    }),
    column.money('overdue', 'Overdue', { width: 115, description: 'A dash while no portfolio is imported' }),
  ];

  return (
    <Loaded query={query}>
      {(customers) => (
        <Section
          title="Customers at risk"
          hint="Visited several times since their last order. The largest usual order comes first."
          flush
        >
          <DataTable
            label="Customers at risk"
            columns={columns}
            rows={customers}
            idOf={(customer) => customer.code}
            loading={query.isFetching}
            empty={`No customer has had ${inARow} no-sales in a row.`}
            onOpen={({ name, code }) => onOpen({ ...lastYear, title: name, by: 'customer', key: code })}
          />
        </Section>
      )}
    </Loaded>
  );
};
