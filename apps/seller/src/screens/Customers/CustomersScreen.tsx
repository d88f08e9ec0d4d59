import { useState } from 'react';

import { Button, Screen, Segments } from '../../components';
import { useAppNavigation, useSettledQuery } from '../../hooks';
import { DebtList } from '../Receivables';

import { CustomerList } from './components/CustomerList';

const VIEWS = [
  { value: 'customers', label: 'All customers' },
  { value: 'debts', label: 'Debts' },
] as const;

export const CustomersScreen = () => {
  const navigation = useAppNavigation();
  const [view, setView] = useState<'customers' | 'debts'>('customers');
  const [query, setQuery] = useState('');
  const listedQuery = useSettledQuery(query);

  return (
    <Screen
      title="Customers"
      search={{ label: `Search ${view}`, value: query, onChange: setQuery }}
      top={<Segments label="List" options={VIEWS} value={view} onChange={setView} />}
      footer={
        view === 'customers' && (
          <Button
            mode="outlined"
            icon="plus"
            label="New customer"
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )
      }
    >
      {view === 'debts' ? <DebtList query={listedQuery} /> : <CustomerList query={listedQuery} />}
    </Screen>
  );
};
