import { selectCustomerMatches, selectHasMasterData } from '@sfr/offline';

import { EmptyState, List, NoMasterData } from '../../../components';
import { useAppSelector } from '../../../hooks';

import { CustomerRow } from './CustomerRow';

export const CustomerList = ({ query }: { query: string }) => {
  const customers = useAppSelector((state) => selectCustomerMatches(state, query));
  const hasMasterData = useAppSelector(selectHasMasterData);

  return (
    <List
      items={customers}
      keyOf={(customer) => customer.id}
      renderItem={(customer) => <CustomerRow customer={customer} />}
      resetKey={query}
      empty={
        hasMasterData ? (
          <EmptyState
            icon="store-search-outline"
            title="No customer found"
            text="Search by name, code or tax ID, or add a new customer."
          />
        ) : (
          <NoMasterData missing="customers" />
        )
      }
    />
  );
};
