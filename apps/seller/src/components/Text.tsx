import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type Tone, TYPE, useColors } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  /** Detail lines and captions are muted unless told otherwise. */
  tone?: Tone | 'onFill';
  align?: 'center' | 'right';
  children: ReactNode;
}

export const Text = ({ variant = 'body', tone, align, style, ...props }: Props) => {
  const colors = useColors();
  const usualTone = variant === 'detail' || variant === 'caption' ? 'muted' : 'text';

  return (
    <PaperText
      maxFontSizeMultiplier={1.6}
      style={[styles.figures, styles[variant], { color: colors[tone ?? usualTone], textAlign: align }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPE,
  figures: { fontVariant: ['tabular-nums'] },
});
