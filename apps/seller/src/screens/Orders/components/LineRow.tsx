import { inCases, type LineNotice, type OrderLine } from '@sfr/domain';
import { memo } from 'react';

import { ListRow, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import type { Tone } from '../../../theme';
import { useProductTexts } from '../../Products';
import { lineWords } from '../words';

interface Props extends Partial<LineNotice> {
  line: OrderLine;
  /** A line names its rate only where it is another. */
  usualRate: number;
  onPress?: (productId: string) => void;
}

const remark = (tone: Tone, text: string) => (
  <Text variant="label" tone={tone}>
    {text}
  </Text>
);

/** Every prop is a primitive or keeps its identity, so editing one line draws no other. */
export const LineRow = memo(
  ({ line, usualRate, flag, stockLeft = null, previousPrice = null, previousRate = null, onPress }: Props) => {
    const t = useT();
    const formats = useFormats();
    const texts = useProductTexts();
    const { qty, unitPrice, discountPct, taxRate } = line;
    const cases = inCases(qty, line.caseQty);
    const details = [
      cases && t(cases),
      t(lineWords.each, { price: unitPrice }),
      texts.withTax && taxRate > 0 && t(lineWords.withTax, { price: texts.price(unitPrice, taxRate) }),
      discountPct > 0 && t(lineWords.off, { discount: discountPct }),
      taxRate !== usualRate && t(lineWords.taxed, { rate: taxRate }),
      line.productCode,
    ];

    return (
      <ListRow
        mark={{ text: `${qty}×`, tone: flag ? 'danger' : 'mark' }}
        title={line.productName}
        right={<Text variant="name">{formats.money(line.lineTotal)}</Text>}
        onPress={onPress && (() => onPress(line.productId))}
      >
        <Text variant="detail">{details.filter(Boolean).join(' · ')}</Text>
        {flag && remark('danger', t(flag))}
        {stockLeft !== null && remark('warning', t(lineWords.aboveStock, { stock: stockLeft }))}
        {previousPrice !== null && remark('info', t(lineWords.priceChanged, { price: previousPrice }))}
        {previousRate !== null && remark('info', t(lineWords.taxChanged, { rate: previousRate }))}
      </ListRow>
    );
  },
);
