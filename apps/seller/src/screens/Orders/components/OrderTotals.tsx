import type { Order } from '@sfr/domain';

import { Figure, Row } from '../../../components';
import { useFormats } from '../../../hooks';

export const OrderTotals = ({ order }: { order: Order }) => {
  const formats = useFormats();

  return (
    <Row wrap>
      <Figure grow label="Subtotal" value={formats.money(order.subtotal)} />
      <Figure grow label={`Tax ${formats.percent(order.taxRate)}`} value={formats.money(order.tax)} />
      <Figure grow total label="Total" value={formats.money(order.total)} align="right" />
    </Row>
  );
};
