import { reasonText, shopNameOf } from '@sfr/domain';
import type { RouteStop } from '@sfr/offline';

import { Badge, ListRow, type MarkLook, STATUS_LOOKS, Text, useSnackbar } from '../../../components';
import { dial } from '../../../device';
import { useFormats, useT } from '../../../hooks';
import { PromiseLine } from '../../Payments';
import { OverdueLine } from '../../Receivables';
import { routeWords } from '../words';

interface Props {
  stop: RouteStop;
  number: number | null;
  isNext: boolean;
  onOpen: (customerId: string) => void;
}

export const StopRow = ({ stop: { visit, customer, followsUp }, number, isNext, onOpen }: Props) => {
  const t = useT();
  const formats = useFormats();
  const show = useSnackbar();
  const look = STATUS_LOOKS[visit.status];
  const tone = visit.status === 'pending' ? 'mark' : look.tone;
  const unnumbered: MarkLook = followsUp ? { icon: 'calendar-refresh', tone: 'info' } : { icon: 'storefront', tone };
  const name = shopNameOf(customer);
  const { phone } = customer;
  const call = () => void dial(phone).catch(() => show(t(routeWords.cannotCall, { phone })));

  return (
    <ListRow
      mark={number === null ? unnumbered : { text: number, tone }}
      title={name}
      detail={[customer.address, customer.area].filter(Boolean).join(' · ')}
      right={
        <>
          <Badge {...look} />
          {isNext && (
            <Text variant="label" tone="mark">
              {t(routeWords.next)}
            </Text>
          )}
          {visit.visitedAt !== null && <Text variant="caption">{formats.time(visit.visitedAt)}</Text>}
        </>
      }
      action={/\d/.test(phone) && { icon: 'phone-outline', label: t(routeWords.call, { name }), onPress: call }}
      onPress={() => onOpen(customer.id)}
    >
      <OverdueLine customerId={customer.id} />
      <PromiseLine customerId={customer.id} day={visit.date} />
      {visit.status === 'no_sale' && visit.reasonLabel !== null && (
        <Text variant="detail" tone="warning" numberOfLines={3}>
          {reasonText(visit)}
        </Text>
      )}
      {followsUp && visit.status === 'pending' && (
        <Text variant="detail" tone="info" numberOfLines={3}>
          {t(routeWords.followsUp, {
            date: followsUp.date,
            reason: reasonText(followsUp) ?? t(STATUS_LOOKS.no_sale.label),
          })}
        </Text>
      )}
    </ListRow>
  );
};
