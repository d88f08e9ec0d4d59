import type { Which, WhichKind } from '@sfr/domain';
import { type Problem, selectCompetitors, selectProductMatches } from '@sfr/offline';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, List, ListRow, ProblemNotice, Row, Screen, SearchField } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { noSaleWords, whichWords } from '../words';

interface Props {
  kind: WhichKind;
  subtitle?: string;
  problem: Problem | null;
  /** Null when it is not on the list. */
  onChoose: (which: Which | null) => void;
  onBack: () => void;
}

/** Asks which product we lacked, or which competitor sold. */
export const WhichList = ({ kind, subtitle, problem, onChoose, onBack }: Props) => {
  const t = useT();
  const [search, setSearch] = useState('');
  const isProduct = kind === 'product';
  const items = useAppSelector((state) => (isProduct ? selectProductMatches(state, search) : selectCompetitors(state)));

  return (
    <Screen
      title={t(whichWords[kind])}
      subtitle={subtitle}
      onBack={onBack}
      top={
        isProduct && (
          <Row style={styles.search}>
            <SearchField label={t(noSaleWords.searchProducts)} value={search} onChange={setSearch} />
          </Row>
        )
      }
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button mode="outlined" label={t(noSaleWords.notListed)} onPress={() => onChoose(null)} />
        </>
      }
    >
      <List<{ id: string; name: string; code?: string }>
        items={items}
        keyOf={({ id }) => id}
        resetKey={search}
        renderItem={({ id, name, code }) => (
          <ListRow title={name} detail={code} onPress={() => onChoose({ kind, id, label: name })} />
        )}
        empty={<EmptyState icon="magnify" title={t(noSaleWords.noWhichMatch)} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
