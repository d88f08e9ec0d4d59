import { type Order, taxesOf } from '@sfr/domain';

import { Figure, Row, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { orderWords } from '../words';

export const OrderTotals = ({ order }: { order: Order }) => {
  const t = useT();
  const formats = useFormats();
  const taxes = taxesOf(order);
  const [sole] = taxes.length === 1 ? taxes : [];
  const taxed = taxes.filter(({ taxRate }) => taxRate > 0);

  return (
    <>
      <Row wrap>
        <Figure grow label={t(orderWords.subtotal)} value={formats.money(order.subtotal)} />
        <Figure
          grow
          label={sole ? t(orderWords.taxAt, { rate: sole.taxRate }) : t(orderWords.tax)}
          value={formats.money(order.tax)}
        />
        <Figure grow total label={t(orderWords.total)} value={formats.money(order.total)} align="right" />
      </Row>
      {taxes.length > 1 && (
        <Text variant="caption">
          {taxed.map(({ taxRate, tax }) => t(orderWords.taxOfRate, { taxRate, tax })).join(' · ')}
        </Text>
      )}
    </>
  );
};
