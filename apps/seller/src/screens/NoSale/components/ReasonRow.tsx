import { asksForMore, type NonSaleReason, reasonTraits } from '@sfr/domain';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '../../../components';
import { useT } from '../../../hooks';
import { SPACE, useColors } from '../../../theme';
import { noSaleWords } from '../words';

interface Props {
  reason: NonSaleReason;
  isCurrent?: boolean;
  onPress: () => void;
}

/** The label is never cut short, since two reasons may differ only at their end. */
export const ReasonRow = ({ reason, isCurrent, onPress }: Props) => {
  const t = useT();
  const colors = useColors();
  const traits = reasonTraits(reason)
    .map((trait) => t(trait))
    .join(' · ');

  return (
    <Touchable onPress={onPress} style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <View style={styles.words}>
        <Text>{reason.label}</Text>
        {traits !== '' && <Text variant="caption">{traits}</Text>}
      </View>
      {isCurrent && <Badge label={noSaleWords.current} tone="warning" icon="check" />}
      {asksForMore(reason) && <Icon name="chevron-right" tone="muted" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
