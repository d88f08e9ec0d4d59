import { DEBT_FILTERS, type DebtFilter, type DebtSort } from '@sfr/domain';
import { selectDebtCounts, selectDebtList, selectDebtsCollected, selectDebtTotals } from '@sfr/offline';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips, Column, EmptyState, Footer, IconButton, List, Row } from '../../components';
import { useAppSelector, useToday, useT } from '../../hooks';
import { SPACE, useColors } from '../../theme';

import { AgeingBar } from './components/AgeingBar';
import { AgeingLegend } from './components/AgeingLegend';
import { CollectedLine } from './components/CollectedLine';
import { DataAge, StaleNotice } from './components/DataAge';
import { DebtFigures } from './components/DebtFigures';
import { DebtorRow } from './components/DebtorRow';
import { NoPortfolio } from './components/NoPortfolio';
import { SortChoice } from './components/SortChoice';
import { useFreshness } from './useFreshness';
import { useRefreshDebts } from './useRefreshDebts';
import { debtFilterWords, debtSortWords, noDebtorWords, receivableWords } from './words';

const SORTS: readonly DebtSort[] = ['amount', 'age'];

/** All of the seller's debtors. It fills its parent, whose header owns the search. */
export const DebtList = ({ query }: { query: string }) => {
  const t = useT();
  const colors = useColors();
  const today = useToday();
  const [filter, setFilter] = useState<DebtFilter>('all');
  const [sort, setSort] = useState<DebtSort>('amount');
  const view = useMemo(() => ({ today, filter, sort, query }), [today, filter, sort, query]);

  const debtors = useAppSelector((state) => selectDebtList(state, view));
  const counts = useAppSelector((state) => selectDebtCounts(state, view));
  const totals = useAppSelector((state) => selectDebtTotals(state, view));
  const collected = useAppSelector((state) => selectDebtsCollected(state, view));
  const freshness = useFreshness();
  const refresh = useRefreshDebts();
  if (!freshness) return <NoPortfolio />;

  const options = DEBT_FILTERS.map((value) => ({ value, label: t(debtFilterWords[value]), count: counts.get(value) }));
  const isSearching = query.trim() !== '';

  const header = (
    <View style={[styles.header, { borderColor: colors.line }]}>
      <StaleNotice freshness={freshness} />
      <Row spread>
        <SortChoice
          label={t(receivableWords.sortDebtors)}
          options={SORTS.map((value) => ({ value, label: t(debtSortWords[value]) }))}
          value={sort}
          onChange={setSort}
        />
        <IconButton {...refresh} />
      </Row>
      <DataAge freshness={freshness} />
    </View>
  );

  return (
    <View style={styles.fill}>
      <Chips label={t(receivableWords.showDebtors)} options={options} value={filter} onChange={setFilter} />
      <List
        items={debtors}
        keyOf={({ customer }) => customer.id}
        renderItem={(debtor) => <DebtorRow debtor={debtor} query={query} />}
        header={header}
        empty={
          isSearching ? (
            <EmptyState
              icon="magnify"
              title={t(receivableWords.noDebtorMatches)}
              text={t(receivableWords.searchHint)}
            />
          ) : (
            <EmptyState icon="check-circle-outline" tone="success" title={t(noDebtorWords[filter])} />
          )
        }
        resetKey={`${filter} ${sort} ${query}`}
      />
      <Footer>
        <Column gap="xs" testID="debt-totals">
          <DebtFigures brief ageing={totals} />
          <CollectedLine amount={collected} />
          {!isSearching && <AgeingBar ageing={totals} />}
          {!isSearching && <AgeingLegend ageing={totals} />}
        </Column>
      </Footer>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs, borderBottomWidth: StyleSheet.hairlineWidth },
});
