import { StyleSheet } from 'react-native';

import { useFormats, useT } from '../hooks/useLanguage';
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
  active?: boolean;
  invalid?: boolean;
  /** For money, whose thousands are marked as they are typed: a missing zero is the usual mistake. */
  amount?: 'wide' | 'narrow';
  onPress: () => void;
}

export const EntryBox = ({ label, entry, active = true, invalid, amount, onPress }: Props) => {
  const t = useT();
  const { number } = useFormats();
  const colors = useColors();
  const borderColor = colors[active ? 'primary' : 'line'];
  const decimalMark = useDecimalMark();
  const { cases, rest } = partsOf(entry);
  const typed = rest.replace('.', decimalMark).replace(/^\d+/, (whole) => (amount ? number(Number(whole)) : whole));
  const text = cases === null ? typed : t(kitWords.typedCases, { cases, units: rest });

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
        variant={amount === 'narrow' ? 'name' : cases === null ? 'display' : 'total'}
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
