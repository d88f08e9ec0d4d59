import { DEBT_FILTERS, type DebtFilter, type DebtSort } from '@sfr/domain';
import { selectDebtCounts, selectDebtList, selectDebtTotals } from '@sfr/offline';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips, Column, EmptyState, Footer, IconButton, List, Row } from '../../components';
import { useAppSelector, useToday } from '../../hooks';
import { SPACE, useColors } from '../../theme';

import { AgeingBar } from './components/AgeingBar';
import { AgeingLegend } from './components/AgeingLegend';
import { DataAge, StaleNotice } from './components/DataAge';
import { DebtFigures } from './components/DebtFigures';
import { DebtorRow } from './components/DebtorRow';
import { NoPortfolio } from './components/NoPortfolio';
import { SortChoice } from './components/SortChoice';
import { useFreshness } from './useFreshness';
import { useRefreshDebts } from './useRefreshDebts';

const FILTERS: Record<DebtFilter, { label: string; none: string }> = {
  all: { label: 'All', none: 'Nobody owes anything' },
  overdue: { label: 'Overdue', none: 'Nobody is overdue' },
  overLimit: { label: 'Over the limit', none: 'Nobody is over the credit limit' },
  dueSoon: { label: 'Due this week', none: 'Nothing falls due in the next 7 days' },
  onRoute: { label: 'On today’s route', none: 'Nobody on today’s route owes anything' },
  inCredit: { label: 'In credit', none: 'Nobody is in credit' },
};

const SORTS = [
  { value: 'amount', label: 'Amount' },
  { value: 'age', label: 'Age' },
] as const;

/** All of the seller's debtors. It fills its parent, whose header owns the search. */
export const DebtList = ({ query }: { query: string }) => {
  const colors = useColors();
  const today = useToday();
  const [filter, setFilter] = useState<DebtFilter>('all');
  const [sort, setSort] = useState<DebtSort>('amount');
  const view = useMemo(() => ({ today, filter, sort, query }), [today, filter, sort, query]);

  const debtors = useAppSelector((state) => selectDebtList(state, view));
  const counts = useAppSelector((state) => selectDebtCounts(state, view));
  const totals = useAppSelector((state) => selectDebtTotals(state, view));
  const freshness = useFreshness();
  const refresh = useRefreshDebts();
  if (!freshness) return <NoPortfolio />;

  const options = DEBT_FILTERS.map((value) => ({ value, label: FILTERS[value].label, count: counts.get(value) }));
  const isSearching = query.trim() !== '';

  const header = (
    <View style={[styles.header, { borderColor: colors.line }]}>
      <StaleNotice freshness={freshness} />
      <Row spread>
        <SortChoice label="Sort debtors by" options={SORTS} value={sort} onChange={setSort} />
        <IconButton {...refresh} />
      </Row>
    </View>
  );

  return (
    <View style={styles.fill}>
      <Chips label="Show debtors" options={options} value={filter} onChange={setFilter} />
      <List
        items={debtors}
        keyOf={({ customer }) => customer.id}
        renderItem={(debtor) => <DebtorRow debtor={debtor} query={query} />}
        header={header}
        empty={
          isSearching ? (
            <EmptyState icon="magnify" title="No debtor matches" text="Try a name, code, tax ID or invoice number." />
          ) : (
            <EmptyState icon="check-circle-outline" tone="success" title={FILTERS[filter].none} />
          )
        }
        resetKey={`${filter} ${sort} ${query}`}
      />
      <Footer>
        <Column gap="xs" testID="debt-totals">
          <DebtFigures ageing={totals} />
          {!isSearching && <AgeingBar ageing={totals} />}
          {!isSearching && <AgeingLegend ageing={totals} />}
          <DataAge freshness={freshness} />
        </Column>
      </Footer>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACE.md, borderBottomWidth: StyleSheet.hairlineWidth },
});
