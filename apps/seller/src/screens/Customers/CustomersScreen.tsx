import { useState } from 'react';

import { Button, Screen, Segments } from '../../components';
import { useAppNavigation, useSettledQuery, useT } from '../../hooks';
import { DebtList } from '../Receivables';

import { CustomerList } from './components/CustomerList';
import { customerWords } from './words';

export const CustomersScreen = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const [view, setView] = useState<'customers' | 'debts'>('customers');
  const [query, setQuery] = useState('');
  const listedQuery = useSettledQuery(query);
  const views = [
    { value: 'customers', label: t(customerWords.all) },
    { value: 'debts', label: t(customerWords.debts) },
  ] as const;

  return (
    <Screen
      title={t(customerWords.title)}
      search={{
        label: t(view === 'debts' ? customerWords.searchDebts : customerWords.searchCustomers),
        value: query,
        onChange: setQuery,
      }}
      top={<Segments label={t(customerWords.list)} options={views} value={view} onChange={setView} />}
      footer={
        view === 'customers' && (
          <Button
            mode="outlined"
            icon="plus"
            label={t(customerWords.newCustomer)}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )
      }
    >
      {view === 'debts' ? <DebtList query={listedQuery} /> : <CustomerList query={listedQuery} />}
    </Screen>
  );
};
