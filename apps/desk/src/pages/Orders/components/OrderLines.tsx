import { Card } from '@mui/material';
import type { OrderDetail } from '@sfr/contract';

import { DataTable, useColumns } from '../../../components';
import { useFormats } from '../../../hooks';

type Line = OrderDetail['lines'][number];

export const OrderLines = ({ order }: { order: OrderDetail }) => {
  const formats = useFormats();
  const column = useColumns<Line>();
  const columns = [
    column.code('productCode', 'Code', { width: 90 }),
    column.text('productName', 'Product'),
    column.number('qty', 'Qty', { width: 70 }),
    column.price('unitPrice', 'Price', { width: 100 }),
    ...(order.priceDiffers ? [column.price('listPrice', 'List price', { width: 100 })] : []),
    column.number('discountPct', 'Discount', {
      valueFormatter: (pct: number) => (pct ? formats.percent(pct / 100) : '–'),
    }),
    column.money('net', 'Net', { width: 120 }),
    column.money('tax', 'Tax', { width: 110 }),
  ];
  return (
    <Card>
      <DataTable
        label="Lines"
        columns={columns}
        rows={order.lines}
        idOf={(line) => line.line}
        empty="The order has no lines."
        totals={[
          ['Net', formats.money(order.subtotal)],
          [`Tax ${formats.percent(order.taxRate)}`, formats.money(order.tax)],
          ['Total', formats.money(order.total)],
        ]}
      />
    </Card>
  );
};
