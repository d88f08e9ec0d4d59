import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { CORNER, SPACE, useColors } from '../../../theme';
import type { Entry } from '../keypadEntry';

interface Props {
  label: string;
  entry: Entry;
  /** The keypad types into the active box. */
  active: boolean;
  invalid: boolean;
  onPress: () => void;
}

export const EntryBox = ({ label, entry, active, invalid, onPress }: Props) => {
  const colors = useColors();
  const borderColor = colors[active ? 'primary' : 'line'];

  return (
    <Touchable
      role="radio"
      aria-checked={active}
      aria-label={`${label}: ${entry.text}`}
      onPress={onPress}
      style={[styles.box, { backgroundColor: colors.surface, borderColor: invalid ? colors.danger : borderColor }]}
    >
      <Text variant="caption" tone={active ? 'primary' : 'muted'}>
        {label}
      </Text>
      <Text
        variant="display"
        tone={invalid ? 'danger' : 'text'}
        style={[styles.value, active && entry.selected && { backgroundColor: colors.line }]}
      >
        {entry.text || ' '}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderWidth: 2, borderRadius: CORNER },
  value: { alignSelf: 'flex-start' },
});
