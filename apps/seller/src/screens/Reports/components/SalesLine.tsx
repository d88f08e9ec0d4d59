import type { LocalSalesGrouping, SalesRow } from '@sfr/domain';

import { ListRow, Text } from '../../../components';
import { useFormats } from '../../../hooks';

export const SalesLine = ({ row, by }: { row: SalesRow; by: LocalSalesGrouping }) => {
  const formats = useFormats();
  const quantity = `Quantity ${formats.number(row.qty)}`;

  return (
    <ListRow
      testID="report-row"
      title={by === 'date' ? formats.day(row.key) : row.label}
      detail={by === 'product' ? `${row.key} · ${quantity}` : quantity}
      right={
        <>
          <Text testID="report-amount" variant="name">
            {formats.money(row.amount)}
          </Text>
          <Text variant="caption">{`${formats.money(row.net)} + ${formats.money(row.tax)} tax`}</Text>
        </>
      }
    />
  );
};
