import { findByNumber } from '@sfr/domain';
import { selectCustomer, selectCustomerReductions, selectStatement } from '@sfr/offline';
import { useMemo, useState } from 'react';

import { Button, EmptyState, Notice, Row, Screen, Segments } from '../../components';
import { useAppSelector, useCustomerReader, useToday, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { statementPage, statementTitle, usePrinting } from '../../printing';

import { NoPortfolio } from './components/NoPortfolio';
import { OpenDocuments } from './components/OpenDocuments';
import { RecentReductions } from './components/RecentReductions';
import { useRefreshDebts } from './useRefreshDebts';
import { receivableWords } from './words';

export const PortfolioScreen = ({ route }: ScreenProps<'Portfolio'>) => {
  const { customerId, find = '', isReduced } = route.params;
  const t = useT();
  const today = useToday();
  const reader = useCustomerReader();
  const refresh = useRefreshDebts();
  const { print, sharePdf } = usePrinting();
  const [typed, setTyped] = useState('');
  // A number searched for in Debts stays out of the header, which would hide the customer and open the keyboard.
  const [handedOver, setHandedOver] = useState(find);
  const query = typed || handedOver;
  const [view, setView] = useState<'open' | 'reduced'>(isReduced ? 'reduced' : 'open');

  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  const statement = useAppSelector((state) => selectStatement(state, customerId, today));
  const reductions = useAppSelector((state) => selectCustomerReductions(state, customerId, today));
  const foundDocuments = useMemo(() => findByNumber(statement?.documents ?? [], query), [statement, query]);
  const foundReductions = useMemo(() => findByNumber(reductions, query), [reductions, query]);

  if (!statement) {
    return (
      <Screen title={t(receivableWords.portfolio)} subtitle={customer?.name}>
        {customer ? <NoPortfolio /> : <EmptyState icon="account-off-outline" title={t(receivableWords.notYours)} />}
      </Screen>
    );
  }

  const page = () => statementPage(statement, reader);
  const views = [
    { value: 'open', label: t(receivableWords.open), count: foundDocuments.length },
    { value: 'reduced', label: t(receivableWords.reduced), count: foundReductions.length },
  ] as const;

  return (
    <Screen
      title={t(receivableWords.portfolio)}
      subtitle={statement.customer.name}
      search={{ label: t(receivableWords.findInvoice), value: typed, onChange: setTyped }}
      actions={[refresh]}
      top={<Segments label={t(receivableWords.documents)} options={views} value={view} onChange={setView} />}
      footer={
        <Row>
          <Button
            mode="outlined"
            icon="printer-outline"
            label={t(receivableWords.print)}
            onPress={() => void print(page())}
          />
          <Button
            grow
            icon="share-variant-outline"
            label={t(receivableWords.shareStatement)}
            onPress={() => void sharePdf(statementTitle(statement, reader.t), page())}
          />
        </Row>
      }
    >
      {typed === '' && handedOver !== '' && (
        <Notice
          icon="magnify"
          text={t(receivableWords.onlyNumbers, { text: handedOver.trim() })}
          action={{ label: t(receivableWords.showAll), onPress: () => setHandedOver('') }}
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
