import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, useColors } from '../theme';

import { MOST_GROWTH, TextGrowth } from './textSize';

/** Totals and the main action, pinned under the thumb. */
export const Footer = ({ children }: { children: ReactNode }) => {
  const colors = useColors();
  return (
    <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <TextGrowth value={MOST_GROWTH.pinned}>{children}</TextGrowth>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, padding: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
});
