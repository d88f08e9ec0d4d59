import { countOf } from '@sfr/domain';
import type { TimelineOrder } from '@sfr/offline';

import { Icon, ListRow, Row, Text } from '../../../components';
import { useFormats } from '../../../hooks';

interface Props {
  order: TimelineOrder;
  /** Undefined for a row that leads to another screen. */
  expanded?: boolean;
  onPress: () => void;
}

export const PastOrderRow = ({ order, expanded, onPress }: Props) => {
  const formats = useFormats();

  return (
    <ListRow
      mark={{ icon: 'cart-outline', tone: 'primary' }}
      title={formats.day(order.date)}
      detail={[order.number, countOf(order.lines.length, 'line')].filter(Boolean).join(' · ')}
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
