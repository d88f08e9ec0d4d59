import { findByNumber } from '@sfr/domain';
import { selectCustomer, selectCustomerReductions, selectStatement } from '@sfr/offline';
import { useMemo, useState } from 'react';

import { Button, EmptyState, Notice, Row, Screen, Segments } from '../../components';
import { useAppSelector, useFormats, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { statementPage, statementTitle, usePrinting } from '../../printing';

import { NoPortfolio } from './components/NoPortfolio';
import { OpenDocuments } from './components/OpenDocuments';
import { RecentReductions } from './components/RecentReductions';
import { useRefreshDebts } from './useRefreshDebts';

export const PortfolioScreen = ({ route }: ScreenProps<'Portfolio'>) => {
  const { customerId, find = '' } = route.params;
  const today = useToday();
  const formats = useFormats();
  const refresh = useRefreshDebts();
  const { print, sharePdf } = usePrinting();
  const [typed, setTyped] = useState('');
  // A number searched for in Debts stays out of the header, which would hide the customer and open the keyboard.
  const [handedOver, setHandedOver] = useState(find);
  const query = typed || handedOver;
  const [view, setView] = useState<'open' | 'reduced'>('open');

  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  const statement = useAppSelector((state) => selectStatement(state, customerId, today));
  const reductions = useAppSelector((state) => selectCustomerReductions(state, customerId, today));
  const foundDocuments = useMemo(() => findByNumber(statement?.documents ?? [], query), [statement, query]);
  const foundReductions = useMemo(() => findByNumber(reductions, query), [reductions, query]);

  if (!statement) {
    return (
      <Screen title="Portfolio" subtitle={customer?.name}>
        {customer ? (
          <NoPortfolio />
        ) : (
          <EmptyState icon="account-off-outline" title="This customer is no longer yours" />
        )}
      </Screen>
    );
  }

  const page = () => statementPage(statement, formats);
  const views = [
    { value: 'open', label: 'Open', count: foundDocuments.length },
    { value: 'reduced', label: 'Recently reduced', count: foundReductions.length },
  ] as const;

  return (
    <Screen
      title="Portfolio"
      subtitle={statement.customer.name}
      search={{ label: 'Find an invoice', value: typed, onChange: setTyped }}
      actions={[refresh]}
      top={<Segments label="Documents" options={views} value={view} onChange={setView} />}
      footer={
        <Row>
          <Button mode="outlined" icon="printer-outline" label="Print" onPress={() => void print(page())} />
          <Button
            grow
            icon="share-variant-outline"
            label="Share statement"
            onPress={() => void sharePdf(statementTitle(statement), page())}
          />
        </Row>
      }
    >
      {typed === '' && handedOver !== '' && (
        <Notice
          icon="magnify"
          text={`Only numbers with “${handedOver.trim()}”`}
          action={{ label: 'Show all', onPress: () => setHandedOver('') }}
        />
      )}
      {view === 'open' ? (
        <OpenDocuments statement={statement} found={foundDocuments} query={query} />
      ) : (
        <RecentReductions reductions={foundReductions} freshness={statement.freshness} />
      )}
    </Screen>
  );
};
