import { Card } from '@mui/material';
import type { OrderDetail } from '@sfr/contract';
import { sumByRate } from '@sfr/domain';
import { reportWords } from '@sfr/messages';

import { DataTable, useColumns } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { ordersWords } from '../words';

type Line = OrderDetail['lines'][number];

export const OrderLines = ({ order }: { order: OrderDetail }) => {
  const t = useT();
  const formats = useFormats();
  const column = useColumns<Line>();
  const taxes = sumByRate(order.lines);
  const rateColumn = column.number('taxRate', t(reportWords.taxRate), { width: 85, valueFormatter: formats.percent });
  const columns = [
    column.code('productCode', t(ordersWords.code), { width: 90 }),
    column.text('productName', t(ordersWords.product)),
    column.number('qty', t(ordersWords.qty), { width: 70 }),
    column.price('unitPrice', t(ordersWords.price), { width: 100 }),
    ...(order.priceDiffers ? [column.price('listPrice', t(ordersWords.listPrice), { width: 125 })] : []),
    column.number('discountPct', t(ordersWords.discount), {
      width: 100,
      valueFormatter: (pct: number) => (pct ? formats.percent(pct / 100) : '–'),
    }),
    column.money('net', t(ordersWords.net), { width: 120 }),
    ...(taxes.length > 1 ? [rateColumn] : []),
    column.money('tax', t(ordersWords.tax), { width: 110 }),
  ];
  return (
    <Card>
      <DataTable
        label={t(ordersWords.lines)}
        columns={columns}
        rows={order.lines}
        idOf={(line) => line.line}
        empty={t(ordersWords.noLines)}
        totals={[
          [t(ordersWords.net), formats.money(order.subtotal)],
          ...taxes.map(({ taxRate: rate, tax }) => [t(ordersWords.taxAt, { rate }), formats.money(tax)] as const),
          [t(ordersWords.total), formats.money(order.total)],
        ]}
      />
    </Card>
  );
};
