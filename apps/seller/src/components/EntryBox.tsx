import { StyleSheet } from 'react-native';

import { useT } from '../hooks/useLanguage';
import { CORNER, SPACE, TYPE, useColors } from '../theme';

import { useDecimalMark } from './Keypad';
import { type Entry, partsOf } from './keypadEntry';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { kitWords } from './words';

interface Props {
  label: string;
  entry: Entry;
  /** The keypad types into the active box. */
  active: boolean;
  invalid: boolean;
  onPress: () => void;
}

export const EntryBox = ({ label, entry, active, invalid, onPress }: Props) => {
  const t = useT();
  const colors = useColors();
  const borderColor = colors[active ? 'primary' : 'line'];
  const decimalMark = useDecimalMark();
  const { cases, rest } = partsOf(entry);
  const text = cases === null ? rest.replace('.', decimalMark) : t(kitWords.typedCases, { cases, units: rest });

  return (
    <Touchable
      role="radio"
      aria-checked={active}
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, { backgroundColor: colors.surface, borderColor: invalid ? colors.danger : borderColor }]}
    >
      <Text variant="caption" tone={active ? 'primary' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={cases === null ? 'display' : 'total'}
        tone={invalid ? 'danger' : 'text'}
        style={[styles.value, active && entry.selected && { backgroundColor: colors.line }]}
      >
        {text || ' '}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderWidth: 2, borderRadius: CORNER },
  value: { alignSelf: 'flex-start', minHeight: TYPE.display.lineHeight },
});
