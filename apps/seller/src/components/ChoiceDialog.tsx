import { StyleSheet, View } from 'react-native';

import { useT } from '../hooks/useLanguage';
import { CORNER, SPACE } from '../theme';

import type { ChoiceProps } from './Chips';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { kitWords } from './words';

/** One tap chooses and closes. */
export const ChoiceDialog = <Value,>({
  label,
  options,
  value,
  onChange,
  onDismiss,
}: ChoiceProps<Value> & { onDismiss: () => void }) => {
  const t = useT();

  return (
    <Dialog title={label} dismissLabel={t(kitWords.cancel)} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onDismiss();
              onChange(option.value);
            }}
            style={styles.option}
          >
            <Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} />
            <Text style={styles.label}>{option.label}</Text>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, borderRadius: CORNER },
  label: { flex: 1 },
});
