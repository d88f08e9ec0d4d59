import { weakMapMemoize } from '@reduxjs/toolkit';
import { type ReactNode, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type Colors, THEMES, type Tone, TYPE, useColors } from '../theme';

import { TextGrowth } from './textSize';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  /** Detail lines and captions are muted unless told otherwise. */
  tone?: Tone | 'onFill';
  align?: 'center' | 'right';
  children: ReactNode;
}

const inksOf = weakMapMemoize((colors: Colors) =>
  StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))),
);

/** Lists draw it by the hundred, so it takes only ready-made styles. Paper's own Text makes two objects each time. */
export const Text = ({ variant = 'body', tone, align, style, ...props }: Props) => {
  const inks = inksOf(useColors());
  const usualTone = variant === 'detail' || variant === 'caption' ? 'muted' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={use(TextGrowth)}
      style={[styles.text, styles[variant], inks[tone ?? usualTone], align && styles[align], style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPE,
  text: { fontFamily: THEMES.light.paper.fonts.default.fontFamily, fontVariant: ['tabular-nums'], textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
