import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, type Tone, useColors } from '../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  /** A count in the corner; 0 shows nothing. */
  badge?: number;
}

export const IconButton = ({ icon, label, onPress, tone, disabled, badge = 0 }: IconAction) => {
  const colors = useColors();

  return (
    <Touchable
      aria-label={badge > 0 ? `${label}, ${badge}` : label}
      onPress={onPress}
      disabled={disabled}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} />
      {badge > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.mark }]}>
          <Text variant="caption" tone="onFill" maxFontSizeMultiplier={1}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    minWidth: SPACE.lg,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.sm,
    alignItems: 'center',
  },
});
