import { type AgedDocument, type Band, type DocumentSort, sortDocuments } from '@sfr/domain';
import type { Statement } from '@sfr/offline';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, EmptyState, List, Row, Text } from '../../../components';
import { useT } from '../../../hooks';
import { SPACE, useColors } from '../../../theme';
import { debtSortWords, receivableWords } from '../words';

import { AgeingBar } from './AgeingBar';
import { BandPicker } from './BandPicker';
import { CollectedLine } from './CollectedLine';
import { CreditWorking } from './CreditWorking';
import { DataAge, StaleNotice } from './DataAge';
import { DebtFigures } from './DebtFigures';
import { DocumentRow } from './DocumentRow';
import { InvoiceDialog } from './InvoiceDialog';
import { SortChoice } from './SortChoice';

const SORTS: readonly DocumentSort[] = ['due', 'newest', 'balance'];

interface Props {
  statement: Statement;
  /** The documents that the search found; all of them with no query. */
  found: readonly AgedDocument[];
  query: string;
}

export const OpenDocuments = ({ statement, found, query }: Props) => {
  const { company, customer, debt, freshness, collecting } = statement;
  const [chosen, setChosen] = useState<AgedDocument | null>(null);
  const t = useT();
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
        <CollectedLine amount={collecting.collected} />
        <AgeingBar ageing={debt} chosen={band} />
        {found.length > 0 && <BandPicker ageing={debt} chosen={band} onChoose={setBand} />}
        <DataAge freshness={freshness} />
      </Column>
      {found.length > 0 && (
        <Row spread wrap style={[styles.tools, { borderColor: colors.line }]}>
          <Text variant="detail">
            {band === null
              ? t(receivableWords.items, { count: shown.length })
              : t(receivableWords.someItems, { shown: shown.length, count: found.length })}
          </Text>
          <SortChoice
            label={t(receivableWords.sortDocuments)}
            options={SORTS.map((value) => ({ value, label: t(debtSortWords[value]) }))}
            value={sort}
            onChange={setSort}
          />
        </Row>
      )}
    </View>
  );

  const empty = () => {
    if (isSearching) {
      return (
        <EmptyState icon="magnify" title={t(receivableWords.noSuchNumber)} text={t(receivableWords.lookUnderReduced)} />
      );
    }
    if (found.length === 0)
      return <EmptyState icon="check-circle-outline" tone="success" title={t(receivableWords.owesNothing)} />;
    const showAll = { label: t(receivableWords.showAll), onPress: () => setBand(null) };
    return <EmptyState icon="filter-outline" title={t(receivableWords.noneOfThatAge)} action={showAll} />;
  };

  return (
    <>
      <List
        extraData={collecting}
        items={shown}
        keyOf={(document) => document.id}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            collecting={collecting}
            onPress={company.collecting && document.balance > 0 ? () => setChosen(document) : undefined}
          />
        )}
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
      {chosen && found.includes(chosen) && (
        <InvoiceDialog invoice={chosen} collecting={collecting} onDismiss={() => setChosen(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tools: { rowGap: 0, paddingLeft: SPACE.md, paddingRight: SPACE.xs, borderBottomWidth: StyleSheet.hairlineWidth },
});
