import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';

import { SectionTitle } from './SectionTitle';

/** Rows that belong together, on one white sheet under their title. */
export const Group = ({ title, note, children }: { title: string; note?: string; children: ReactNode }) => {
  const colors = useColors();

  return (
    <View>
      <SectionTitle title={title} note={note} />
      <View style={[styles.sheet, { backgroundColor: colors.surface, borderColor: colors.line }]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { borderTopWidth: StyleSheet.hairlineWidth },
});
