import type { TimelineOrder } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { useColors } from '../../../theme';
import { historyWords } from '../words';

export const PastLines = ({ lines, onRepeat }: Pick<TimelineOrder, 'lines'> & { onRepeat: () => void }) => {
  const t = useT();
  const colors = useColors();
  const formats = useFormats();

  return (
    <Column padded gap="sm" style={[styles.sheet, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <Button mode="outlined" icon="repeat" label={t(historyWords.again)} onPress={onRepeat} />
      {lines.map((line) => (
        <Row key={line.id} style={styles.line}>
          <Text variant="label" align="right" style={styles.qty}>{`${formats.number(line.qty)} ×`}</Text>
          <Text variant="detail" tone="text" style={styles.name}>
            {line.productName}
          </Text>
          {line.lineTotal !== null && <Text variant="detail">{formats.money(line.lineTotal)}</Text>}
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  sheet: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { alignItems: 'flex-start' },
  qty: { minWidth: 36 },
  name: { flex: 1 },
});
