import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TARGET, useColors } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a thumb-sized target and a visible press. */
export const Touchable = ({ style, disabled, ...props }: Props) => {
  const colors = useColors();

  return (
    <Pressable
      role="button"
      disabled={disabled}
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
