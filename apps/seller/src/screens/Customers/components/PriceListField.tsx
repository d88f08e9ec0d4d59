import { selectDefaultPriceListId, selectPriceLists } from '@sfr/offline';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceDialog, Icon, Text, Touchable } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { CORNER, SPACE, useColors } from '../../../theme';
import { customerWords } from '../words';

interface Props {
  /** Null is the company's default list. */
  value: string | null;
  onChange: (priceListId: string | null) => void;
}

export const PriceListField = ({ value, onChange }: Props) => {
  const t = useT();
  const colors = useColors();
  const priceLists = useAppSelector(selectPriceLists);
  const defaultId = useAppSelector(selectDefaultPriceListId);
  const [choosing, setChoosing] = useState(false);
  const chosenId = value ?? defaultId;
  const name = priceLists.find(({ id }) => id === chosenId)?.name ?? t(customerWords.defaultList);

  return (
    <>
      <Touchable
        aria-label={t(customerWords.priceListIs, { name })}
        disabled={priceLists.length === 0}
        onPress={() => setChoosing(true)}
        style={[styles.field, { borderColor: colors.muted, backgroundColor: colors.page }]}
      >
        <View style={[styles.label, { backgroundColor: colors.page }]}>
          <Text variant="caption">{t(customerWords.priceList)}</Text>
        </View>
        <Text style={styles.name}>{name}</Text>
        <Icon name="menu-down" tone="muted" />
      </Touchable>
      {choosing && (
        <ChoiceDialog
          label={t(customerWords.priceList)}
          options={priceLists.map((list) => ({ value: list.id, label: list.name }))}
          value={chosenId}
          onChange={onChange}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER,
  },
  label: { position: 'absolute', top: -SPACE.sm, left: SPACE.sm, paddingHorizontal: 7 },
  name: { flex: 1 },
});
