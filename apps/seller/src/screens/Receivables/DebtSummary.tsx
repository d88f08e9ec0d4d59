import { type Standing, standingOf } from '@sfr/domain';
import { selectCollectedAmount, selectCustomerDebt } from '@sfr/offline';

import { Card, Column, Icon, Notice, Row } from '../../components';
import { useAppNavigation, useAppSelector, useToday, useT } from '../../hooks';
import type { Tone } from '../../theme';

import { AgeingBar } from './components/AgeingBar';
import { AgeingLegend } from './components/AgeingLegend';
import { CollectedLine } from './components/CollectedLine';
import { DataAge, StaleNotice } from './components/DataAge';
import { DebtAges } from './components/DebtAges';
import { DebtFigures } from './components/DebtFigures';
import { useFreshness } from './useFreshness';
import { useRefreshDebts } from './useRefreshDebts';
import { receivableWords } from './words';

const EDGES: Record<Standing, Tone> = {
  overdue: 'danger',
  current: 'primary',
  settled: 'success',
  inCredit: 'success',
};

/** What the customer owes, since when, and how much more can be sold. A tap opens the invoices. */
export const DebtSummary = ({ customerId }: { customerId: string }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const today = useToday();
  const debt = useAppSelector((state) => selectCustomerDebt(state, customerId, today));
  const collected = useAppSelector((state) => selectCollectedAmount(state, customerId));
  const freshness = useFreshness();
  const { onPress: refresh } = useRefreshDebts();

  if (!debt || !freshness) {
    return (
      <Notice
        tone="warning"
        icon="file-question-outline"
        title={t(receivableWords.noPortfolio)}
        text={t(receivableWords.debtUnknown)}
        action={{ label: t(receivableWords.refresh), onPress: refresh }}
      />
    );
  }

  return (
    <Column gap="sm">
      <Card
        testID="debt-summary"
        tone={EDGES[standingOf(debt)]}
        onPress={() => navigation.navigate('Portfolio', { customerId })}
      >
        <Column gap="sm">
          <DebtFigures ageing={debt} />
          <CollectedLine amount={collected} />
          {debt.total > 0 && (
            <Column gap="xs">
              <AgeingBar ageing={debt} />
              <AgeingLegend ageing={debt} />
            </Column>
          )}
          <DebtAges customerId={customerId} debt={debt} />
          <Row spread gap="xs">
            <DataAge freshness={freshness} />
            <Icon name="chevron-right" size={20} />
          </Row>
        </Column>
      </Card>
      <StaleNotice freshness={freshness} />
    </Column>
  );
};
