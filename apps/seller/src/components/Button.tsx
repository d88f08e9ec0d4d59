import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { CORNER, SPACE, TARGET, type Tone, useColors } from '../theme';

import type { IconName } from './Icon';
import { singleTap } from './TapShield';
import { TextGrowth } from './textSize';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  mode?: 'contained' | 'outlined' | 'text';
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export const Button = ({ label, onPress, mode = 'contained', icon, tone = 'primary', disabled, busy, grow }: Props) => {
  const colors = useColors();
  const filled = mode === 'contained';

  return (
    <PaperButton
      mode={mode}
      icon={icon}
      loading={busy}
      disabled={disabled || busy}
      onPress={singleTap(onPress)}
      accessibilityLabel={label}
      buttonColor={filled ? colors[tone] : undefined}
      textColor={filled ? colors.onFill : colors[tone]}
      maxFontSizeMultiplier={Math.min(use(TextGrowth), 1.4)}
      style={[styles.button, grow && styles.grow, !disabled && !busy && { borderColor: colors[tone] }]}
      contentStyle={styles.content}
      labelStyle={[styles.label, { marginHorizontal: icon || busy ? SPACE.xl : SPACE.lg }]}
    >
      {label}
    </PaperButton>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: CORNER },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { minHeight: TARGET },
  label: { fontSize: 16 },
});
