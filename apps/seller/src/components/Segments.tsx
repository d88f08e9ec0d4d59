import { StyleSheet, View } from 'react-native';

import { SPACE, useColors } from '../theme';

import { type ChoiceProps, choiceText } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A switch between two or three views that share the full width. */
export const Segments = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.bar, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { borderBottomColor: chosen ? colors.primary : 'transparent' }]}
          >
            <Text variant={chosen ? 'label' : 'detail'} tone={chosen ? 'primary' : 'muted'} align="center">
              {choiceText(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm, paddingTop: 3, borderBottomWidth: 3 },
});
