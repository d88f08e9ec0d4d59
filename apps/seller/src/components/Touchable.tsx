import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TARGET, useColors } from '../theme';

import { singleTap } from './TapShield';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Takes every tap, however quick. Only for a control that stays as it is when tapped, such as a key. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a thumb-sized target and a visible press. */
export const Touchable = ({ style, disabled, onPress, repeatable, ...props }: Props) => {
  const colors = useColors();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={repeatable ? () => onPress() : singleTap(onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { backgroundColor: colors.line },
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  disabled: { opacity: 0.4 },
});
