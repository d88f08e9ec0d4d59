import type { Customer } from '@sfr/domain';
import { selectCustomerRejection } from '@sfr/offline';
import { memo } from 'react';

import { Badge, ListRow, STATUS_LOOKS } from '../../../components';
import { useAppNavigation, useAppSelector } from '../../../hooks';
import { OverdueLine } from '../../Receivables';

const UNSENT_LABELS = { new: 'New', edited: 'Edited' };

export const CustomerRow = memo(({ customer }: { customer: Customer }) => {
  const navigation = useAppNavigation();
  const { id, name, code, area, address, syncState } = customer;
  const rejected = useAppSelector((state) => selectCustomerRejection(state, id) !== null);
  const unsent = syncState !== 'synced' && <Badge {...STATUS_LOOKS.ready} label={UNSENT_LABELS[syncState]} />;

  return (
    <ListRow
      mark={{ icon: 'storefront-outline' }}
      title={name}
      detail={[code, area, address].filter(Boolean).join(' · ')}
      right={rejected ? <Badge {...STATUS_LOOKS.rejected} /> : unsent}
      onPress={() => navigation.navigate('Visit', { customerId: id })}
    >
      <OverdueLine customerId={id} />
    </ListRow>
  );
});
