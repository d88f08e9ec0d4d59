import { type Customer, shopNameOf } from '@sfr/domain';
import { customerStatusWords } from '@sfr/messages';
import { selectCustomerRejection } from '@sfr/offline';
import { memo } from 'react';

import { Badge, ListRow, STATUS_LOOKS } from '../../../components';
import { useAppNavigation, useAppSelector } from '../../../hooks';
import { OverdueLine } from '../../Receivables';
import { customerWords } from '../words';

const UNSENT_LABELS = { new: customerWords.unsentNew, edited: customerWords.unsentEdited };

export const CustomerRow = memo(({ customer }: { customer: Customer }) => {
  const navigation = useAppNavigation();
  const { id, name, code, area, address, syncState, status } = customer;
  const rejected = useAppSelector((state) => selectCustomerRejection(state, id) !== null);
  const unsent = syncState !== 'synced' && <Badge {...STATUS_LOOKS.ready} label={UNSENT_LABELS[syncState]} />;
  const blocked = status === 'blocked' && (
    <Badge tone="warning" icon="lock-outline" label={customerStatusWords.blocked} />
  );

  return (
    <ListRow
      mark={{ icon: 'storefront-outline' }}
      title={shopNameOf(customer)}
      detail={[code, customer.shopName && name, area, address].filter(Boolean).join(' · ')}
      right={rejected ? <Badge {...STATUS_LOOKS.rejected} /> : unsent || blocked}
      onPress={() => navigation.navigate('Visit', { customerId: id })}
    >
      <OverdueLine customerId={id} />
    </ListRow>
  );
});
