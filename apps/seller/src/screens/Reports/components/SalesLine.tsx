import { type LocalSalesGrouping, salesLabel, type SalesRow } from '@sfr/domain';

import { ListRow, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { reportScreenWords } from '../words';

export const SalesLine = ({ row, by }: { row: SalesRow; by: LocalSalesGrouping }) => {
  const t = useT();
  const formats = useFormats();
  const quantity = t(reportScreenWords.quantity, { qty: row.qty });

  return (
    <ListRow
      testID="report-row"
      title={by === 'date' ? formats.day(row.key) : salesLabel(row, by, t)}
      detail={by === 'product' ? `${row.key} · ${quantity}` : quantity}
      right={
        <>
          <Text testID="report-amount" variant="name">
            {formats.money(row.amount)}
          </Text>
          <Text variant="caption">{t(reportScreenWords.netAndTax, { net: row.net, tax: row.tax })}</Text>
        </>
      }
    />
  );
};
