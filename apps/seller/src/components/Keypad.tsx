import { StyleSheet, View } from 'react-native';

import { useFormats, useT } from '../hooks/useLanguage';
import { CORNER, SPACE, useColors } from '../theme';

import { Icon, type IconName } from './Icon';
import type { Digit, Key } from './keypadEntry';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { keyWords, kitWords } from './words';

/** These act on the list, and type nothing. */
export type MoveKey = 'hide' | 'previous' | 'next';

interface Props<Offered extends Key | MoveKey> {
  rows: readonly (readonly Offered[])[];
  isOff: (key: Offered) => boolean;
  onKey: (key: Offered) => void;
}

/** A telephone's layout, with one key of choice. */
export const keysWith = (extra: Key): Key[][] => [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [extra, '0', 'erase'],
];

const ICONS: Partial<Record<Key | MoveKey, IconName>> = {
  erase: 'backspace-outline',
  hide: 'keyboard-close',
  previous: 'arrow-up',
  next: 'arrow-down',
};

const isDigit = (key: string): key is Digit => key.length === 1;

export const useDecimalMark = () => useFormats().number(0.5).charAt(1);

export const Keypad = <Offered extends Key | MoveKey>({ rows, isOff, onKey }: Props<Offered>) => {
  const t = useT();
  const colors = useColors();
  const decimalMark = useDecimalMark();

  const nameOf = (key: Key | MoveKey) => (isDigit(key) ? key : t(keyWords[key]));

  const faceOf = (key: Key | MoveKey) => {
    const icon = ICONS[key];
    if (icon) return <Icon name={icon} />;
    const isWord = key === 'cases';
    return (
      <Text variant={isWord ? 'label' : 'display'} maxFontSizeMultiplier={1.2} style={!isWord && styles.digit}>
        {key === 'point' ? decimalMark : nameOf(key)}
      </Text>
    );
  };

  return (
    <View role="group" aria-label={t(kitWords.keypad)} style={styles.pad}>
      {rows.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={nameOf(key)}
              repeatable={key !== 'hide'}
              disabled={isOff(key)}
              onPress={() => onKey(key)}
              style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.line }]}
            >
              {faceOf(key)}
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
