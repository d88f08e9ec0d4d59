import type { LineNotice, OrderLine } from '@sfr/domain';
import { memo } from 'react';

import { ListRow, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';

interface Props extends Partial<LineNotice> {
  line: OrderLine;
  onPress?: (productId: string) => void;
}

/** Every prop is a primitive or keeps its identity, so editing one line draws no other. */
export const LineRow = memo(({ line, flag = null, stockLeft = null, previousPrice = null, onPress }: Props) => {
  const t = useT();
  const formats = useFormats();
  const discount = line.discountPct > 0 ? ` · ${formats.number(line.discountPct)}% off` : '';

  return (
    <ListRow
      mark={{ text: `${line.qty}×`, tone: flag ? 'danger' : 'mark' }}
      title={line.productName}
      detail={`${formats.price(line.unitPrice)} each${discount} · ${line.productCode}`}
      right={<Text variant="name">{formats.money(line.lineTotal)}</Text>}
      onPress={onPress && (() => onPress(line.productId))}
    >
      {flag !== null && (
        <Text variant="label" tone="danger">
          {t(flag)}
        </Text>
      )}
      {stockLeft !== null && (
        <Text variant="label" tone="warning">
          Above the stock of {formats.number(stockLeft)}
        </Text>
      )}
      {previousPrice !== null && (
        <Text variant="label" tone="info">
          Price changed from {formats.price(previousPrice)}
        </Text>
      )}
    </ListRow>
  );
});
