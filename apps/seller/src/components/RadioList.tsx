import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '../theme';

import type { ChoiceProps } from './Chips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of several, a row for each. */
export const RadioList = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.option}
      >
        <Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} />
        <Text style={styles.label}>{option.label}</Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, borderRadius: CORNER },
  label: { flex: 1 },
});
