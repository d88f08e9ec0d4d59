import type { OrderDetails } from '@sfr/domain';

import { Text } from '../../../components';
import { useT } from '../../../hooks';
import { detailWords } from '../words';

/** Draws nothing for an order that has no details. */
export const OrderDetailLines = ({ order: { deliveryDate, poNumber, note } }: { order: OrderDetails }) => {
  const t = useT();
  const lines = [
    deliveryDate !== null && t(detailWords.deliverOn, { day: deliveryDate }),
    poNumber !== null && t(detailWords.po, { number: poNumber }),
    note,
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Text variant="detail" tone="text">
        {lines.join('\n')}
      </Text>
    )
  );
};
