import type { RouteStop } from '@sfr/offline';

import { Badge, ListRow, type MarkLook, STATUS_LOOKS, Text } from '../../../components';
import { useFormats } from '../../../hooks';
import { OverdueLine } from '../../Receivables';

interface Props {
  stop: RouteStop;
  number: number | null;
  isNext: boolean;
  onOpen: (customerId: string) => void;
}

export const StopRow = ({ stop: { visit, customer, followsUp }, number, isNext, onOpen }: Props) => {
  const formats = useFormats();
  const look = STATUS_LOOKS[visit.status];
  const tone = visit.status === 'pending' ? 'mark' : look.tone;
  const unnumbered: MarkLook = followsUp ? { icon: 'calendar-refresh', tone: 'info' } : { icon: 'storefront', tone };

  return (
    <ListRow
      mark={number === null ? unnumbered : { text: number, tone }}
      title={customer.name}
      detail={customer.area || customer.address}
      right={
        <>
          <Badge {...look} />
          {isNext && (
            <Text variant="label" tone="mark">
              Next stop
            </Text>
          )}
          {visit.visitedAt !== null && <Text variant="caption">{formats.time(visit.visitedAt)}</Text>}
        </>
      }
      onPress={() => onOpen(customer.id)}
    >
      <OverdueLine customerId={customer.id} />
      {visit.status === 'no_sale' && visit.reasonLabel !== null && (
        <Text variant="detail" tone="warning" numberOfLines={2}>
          {visit.reasonLabel}
        </Text>
      )}
      {followsUp && visit.status === 'pending' && (
        <Text variant="detail" tone="info" numberOfLines={2}>
          {`Follow-up from ${formats.day(followsUp.date)}: ${followsUp.reasonLabel ?? 'no sale'}`}
        </Text>
      )}
    </ListRow>
  );
};
