import { StyleSheet, View } from 'react-native';

import { MARK_SIZE, type Tone, useColors } from '../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type MarkLook = { tone?: Tone } & ({ icon: IconName } | { text: string | number });

/** The round number or icon that leads a row. */
export const Mark = ({ tone = 'mark', ...content }: MarkLook) => {
  const colors = useColors();

  return (
    <View style={[styles.mark, { backgroundColor: colors[tone] }]}>
      {'icon' in content ? (
        <Icon name={content.icon} tone="onFill" size={18} />
      ) : (
        <Text variant="label" tone="onFill" maxFontSizeMultiplier={1.1}>
          {content.text}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    minWidth: MARK_SIZE,
    height: MARK_SIZE,
    paddingHorizontal: 3,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
