import { selectCustomerMatches, selectHasMasterData } from '@sfr/offline';

import { EmptyState, List, NoMasterData } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { customerWords } from '../words';

import { CustomerRow } from './CustomerRow';

export const CustomerList = ({ query }: { query: string }) => {
  const t = useT();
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
            title={t(customerWords.noneFound)}
            text={t(customerWords.noneFoundAdvice)}
          />
        ) : (
          <NoMasterData missing="customers" />
        )
      }
    />
  );
};
