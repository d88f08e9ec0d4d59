import { StyleSheet } from 'react-native';

import { type ChoiceProps, Icon, Row, Text, Touchable } from '../../../components';
import { CORNER, SPACE } from '../../../theme';

/** Quieter than chips, so that a sort is not taken for a filter. */
export const SortChoice = <Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <Row role="radiogroup" aria-label={label} wrap style={styles.row}>
    <Icon name="sort" tone="muted" size={18} />
    {options.map((option) => {
      const isChosen = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isChosen}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <Text
            variant={isChosen ? 'label' : 'detail'}
            tone={isChosen ? 'primary' : 'muted'}
            style={isChosen && styles.chosen}
          >
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  row: { gap: 0 },
  option: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm, borderRadius: CORNER },
  chosen: { textDecorationLine: 'underline' },
});
