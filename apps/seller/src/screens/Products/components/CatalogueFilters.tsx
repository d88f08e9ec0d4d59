import { type CatalogueFilter, filterChoices, type Product } from '@sfr/domain';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceDialog, Icon, Row, Text, Touchable } from '../../../components';
import { useT } from '../../../hooks';
import { CORNER, SPACE } from '../../../theme';
import { productWords } from '../words';

interface Props {
  /** The whole catalogue, unfiltered. */
  products: readonly Product[];
  filter: CatalogueFilter;
  onChange: (filter: CatalogueFilter) => void;
}

const LABELS = {
  category: { name: productWords.category, any: productWords.anyCategory },
  supplier: { name: productWords.supplier, any: productWords.anySupplier },
};

const Filter = ({ products, filter, onChange, part }: Props & { part: keyof CatalogueFilter }) => {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const choices = useMemo(() => filterChoices(products, filter, part), [products, filter, part]);
  const chosen = filter[part];
  if (chosen === null && choices.length < 2) return null;

  const name = t(LABELS[part].name);
  const any = t(LABELS[part].any);
  return (
    <>
      <Touchable
        aria-label={t(productWords.chosen, { filter: name, choice: chosen ?? any })}
        onPress={() => setChoosing(true)}
        style={styles.filter}
      >
        <Text variant={chosen === null ? 'detail' : 'label'} tone="primary" numberOfLines={2} style={styles.label}>
          {chosen ?? name}
        </Text>
        <Icon name={chosen === null ? 'menu-down' : 'filter'} size={20} />
      </Touchable>
      {choosing && (
        <ChoiceDialog<string | null>
          label={name}
          options={[{ value: null, label: any }, ...choices.map((choice) => ({ value: choice, label: choice }))]}
          value={chosen}
          onChange={(choice) => onChange({ ...filter, [part]: choice })}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export const CatalogueFilters = memo((props: Props) => (
  <Row gap="xs">
    <Filter {...props} part="category" />
    <Filter {...props} part="supplier" />
  </Row>
));

const styles = StyleSheet.create({
  filter: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER,
  },
  label: { flexShrink: 1 },
});
