import { type AgedDocument, type Band, countOf, type DocumentSort, sortDocuments } from '@sfr/domain';
import type { Statement } from '@sfr/offline';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, EmptyState, List, Row, Text } from '../../../components';
import { SPACE, useColors } from '../../../theme';

import { AgeingBar } from './AgeingBar';
import { BandPicker } from './BandPicker';
import { CreditWorking } from './CreditWorking';
import { DataAge, StaleNotice } from './DataAge';
import { DebtFigures } from './DebtFigures';
import { DocumentRow } from './DocumentRow';
import { SortChoice } from './SortChoice';

const SORTS = [
  { value: 'due', label: 'Due date' },
  { value: 'newest', label: 'Newest' },
  { value: 'balance', label: 'Balance' },
] as const;

interface Props {
  statement: Statement;
  /** The documents that the search found; all of them with no query. */
  found: readonly AgedDocument[];
  query: string;
}

export const OpenDocuments = ({ statement, found, query }: Props) => {
  const { customer, debt, freshness } = statement;
  const colors = useColors();
  const [chosenBand, setBand] = useState<Band | null>(null);
  const [sort, setSort] = useState<DocumentSort>('due');

  // A search hides the bands, to leave room above the keyboard, so it must not be narrowed by one.
  const isSearching = query.trim() !== '';
  const band = isSearching ? null : chosenBand;
  const shown = useMemo(
    () => sortDocuments(band === null ? found : found.filter((document) => document.band === band), sort),
    [found, band, sort],
  );

  const overview = (
    <View>
      <Column padded gap="sm" style={{ backgroundColor: colors.surface }}>
        <StaleNotice freshness={freshness} />
        <DebtFigures ageing={debt} />
        <AgeingBar ageing={debt} chosen={band} />
        {found.length > 0 && <BandPicker ageing={debt} chosen={band} onChoose={setBand} />}
        <DataAge freshness={freshness} />
      </Column>
      {found.length > 0 && (
        <Row spread wrap style={[styles.tools, { borderColor: colors.line }]}>
          <Text variant="detail">
            {band === null ? countOf(shown.length, 'item') : `${shown.length} of ${found.length}`}
          </Text>
          <SortChoice label="Sort documents by" options={SORTS} value={sort} onChange={setSort} />
        </Row>
      )}
    </View>
  );

  const empty = () => {
    if (isSearching) {
      return <EmptyState icon="magnify" title="No open document has that number" text="Look under Recently reduced." />;
    }
    if (found.length === 0) return <EmptyState icon="check-circle-outline" tone="success" title="Owes nothing" />;
    const showAll = { label: 'Show all', onPress: () => setBand(null) };
    return <EmptyState icon="filter-outline" title="Nothing of that age" action={showAll} />;
  };

  return (
    <List
      items={shown}
      keyOf={(document) => document.id}
      renderItem={(document) => <DocumentRow document={document} />}
      header={
        isSearching ? (
          <Column padded>
            <DataAge freshness={freshness} flagStale />
          </Column>
        ) : (
          overview
        )
      }
      footer={isSearching ? null : <CreditWorking customerId={customer.id} />}
      empty={empty()}
      resetKey={query}
    />
  );
};

const styles = StyleSheet.create({
  tools: { rowGap: 0, paddingLeft: SPACE.md, paddingRight: SPACE.xs, borderBottomWidth: StyleSheet.hairlineWidth },
});
