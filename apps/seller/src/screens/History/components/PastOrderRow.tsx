import type { TimelineOrder } from '@sfr/offline';

import { Icon, kitWords, ListRow, Row, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';

interface Props {
  order: TimelineOrder;
  /** Undefined for a row that leads to another screen. */
  expanded?: boolean;
  onPress: () => void;
}

export const PastOrderRow = ({ order, expanded, onPress }: Props) => {
  const t = useT();
  const formats = useFormats();

  return (
    <ListRow
      mark={{ icon: 'cart-outline', tone: 'primary' }}
      title={formats.day(order.date)}
      detail={[order.number, t(kitWords.lines, { count: order.lines.length })].filter(Boolean).join(' · ')}
      right={
        <Row gap="xs">
          {order.total !== null && <Text variant="name">{formats.money(order.total)}</Text>}
          {expanded !== undefined && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        </Row>
      }
      chevron={expanded === undefined}
      aria-expanded={expanded}
      onPress={onPress}
    />
  );
};
