import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { CORNER, SPACE, useColors } from '../../../theme';
import type { Key } from '../keypadEntry';

const ROWS: readonly (readonly Key[])[] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'erase'],
];

const SPOKEN: Partial<Record<Key, string>> = { '.': 'Decimal point', erase: 'Erase' };

export const Keypad = ({ decimals, onKey }: { decimals: boolean; onKey: (key: Key) => void }) => {
  const colors = useColors();

  return (
    <View role="group" aria-label="Keypad" style={styles.pad}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={SPOKEN[key] ?? key}
              disabled={key === '.' && !decimals}
              onPress={() => onKey(key)}
              style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.line }]}
            >
              {key === 'erase' ? (
                <Icon name="backspace-outline" />
              ) : (
                <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.digit}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.xs },
  row: { flexGrow: 1, maxHeight: 76, flexDirection: 'row', gap: SPACE.xs },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: CORNER },
  digit: { fontWeight: '400' },
});
