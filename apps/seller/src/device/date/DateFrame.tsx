import type { Day } from '@sfr/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { CORNER, SPACE, TARGET, useColors } from '../../theme';

export interface DateFieldProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}

/** The label and box around each system's own date picker. Two of them share a row evenly. */
export const DateFrame = ({ label, children }: { label: string; children: ReactNode }) => {
  const colors = useColors();

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="primary">
        {label}
      </Text>
      <View style={[styles.box, { borderColor: colors.muted, backgroundColor: colors.surface }]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  box: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, borderWidth: 1, borderRadius: CORNER },
});
