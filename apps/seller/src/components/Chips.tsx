import { ScrollView, StyleSheet, View } from 'react-native';

import { CORNER, SPACE, useColors } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const choiceText = ({ label, count }: Choice<unknown>): string =>
  count === undefined ? label : `${label} ${count}`;

/** One choice of several, in a row that scrolls sideways. Paper's Chip is a 32 dp target and cannot say "checked". */
export const Chips = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const fill = chosen
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.line };
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, fill]}>
                {chosen && <Icon name="check" tone="onFill" size={16} />}
                <Text variant="detail" tone={chosen ? 'onFill' : 'text'}>
                  {choiceText(option)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.sm },
  target: { justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: CORNER },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 34,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER,
  },
});
