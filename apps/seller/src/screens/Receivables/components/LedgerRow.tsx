import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '../../../components';
import { useT } from '../../../hooks';
import { SPACE, type Tone, useColors } from '../../../theme';
import { receivableWords } from '../words';

interface Props {
  /** Before the number. */
  lead: ReactNode;
  number: string;
  amount: string;
  amountTone?: Tone;
  when: string;
  status: ReactNode;
  story: string;
  /** Further lines. */
  children?: ReactNode;
  onPress?: () => void;
  testID: string;
}

/** One document on three lines: its number and amount, when it is due and how that stands, and the rest in words. */
export const LedgerRow = ({
  lead,
  number,
  amount,
  amountTone,
  when,
  status,
  story,
  children,
  onPress,
  testID,
}: Props) => {
  const t = useT();
  const colors = useColors();

  const frame = { testID, style: [styles.row, { borderBottomColor: colors.line }] };

  const content = (
    <>
      <Row>
        {lead}
        <Text variant="name" numberOfLines={2} style={styles.number}>
          {number || t(receivableWords.noNumber)}
        </Text>
        <Text variant="name" tone={amountTone}>
          {amount}
        </Text>
      </Row>
      <View style={styles.details}>
        <Row spread wrap style={styles.when}>
          <Text variant="detail" tone="text">
            {when}
          </Text>
          {status}
        </Row>
        <Text variant="caption">{story}</Text>
        {children}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} {...frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...frame}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  number: { flex: 1 },
  details: { gap: 2, paddingLeft: 18 },
  when: { rowGap: 0 },
});
